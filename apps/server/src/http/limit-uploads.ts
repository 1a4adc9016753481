import { AppError, LIMITS } from '@evenhand/api';
import { createMiddleware } from 'hono/factory';
import type { SessionEnv } from './router';
import { isUpload } from './upload';

/** The largest upload, with room for its form's own bytes. */
const BYTES_FOR_ONE_USER = LIMITS.uploadBytes + 8 * 1024 ** 2;
const BYTES_FOR_ALL = 2 * BYTES_FOR_ONE_USER;
/** A phone that loses its signal never closes the connection, and its next try needs the room. */
const MAX_SILENCE_MS = 60_000;

/**
 * Bounds the memory that uploads hold together. Bytes count as they arrive, so a slow sender
 * keeps no one waiting, and one user can never take all the room.
 */
export const limitUploads = () => {
  const uploads = new Set<{ userId: string; bytes: number }>();

  const hasRoom = (userId: string) => {
    let [own, all] = [0, 0];
    for (const upload of uploads) {
      all += upload.bytes;
      if (upload.userId === userId) own += upload.bytes;
    }
    return own <= BYTES_FOR_ONE_USER && all <= BYTES_FOR_ALL;
  };

  return createMiddleware<SessionEnv>(async (context, next) => {
    if (!isUpload(context)) return next();
    const upload = { userId: context.var.userId, bytes: 0 };
    const stalled = new AbortController();
    const silence = setTimeout(() => stalled.abort(), MAX_SILENCE_MS);
    const counter = new TransformStream<Uint8Array>({
      transform: (chunk, onward) => {
        silence.refresh();
        upload.bytes += chunk.length;
        if (hasRoom(upload.userId)) return onward.enqueue(chunk);
        uploads.delete(upload);
        throw new AppError(
          'too_often',
          'Many files are arriving just now. Send yours again in a minute.',
        );
      },
    });
    // Canceling the body would close the connection before the refusal is sent.
    const body = context.req.raw.body?.pipeThrough(counter, {
      preventCancel: true,
      signal: stalled.signal,
    });
    context.req.raw = new Request(context.req.raw, { body, duplex: 'half' });
    uploads.add(upload);
    await next().finally(() => {
      clearTimeout(silence);
      uploads.delete(upload);
    });
  });
};
