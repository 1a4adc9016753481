import { finished } from 'node:stream/promises';
import { LIMITS } from '@evenhand/api';
import type { HttpBindings } from '@hono/node-server';
import { createMiddleware } from 'hono/factory';

const MAX_SILENCE_MS = 3_000;

/** With its body left unread, a caller may not hear the refusal, and would lose its next request. */
export const discardRefusedBody = createMiddleware<{ Bindings: HttpBindings }>(
  async (context, next) => {
    await next();
    if (!context.error) return;
    const waiting = new AbortController();
    const silence = setTimeout(() => waiting.abort(), MAX_SILENCE_MS);
    let bytes = 0;
    const rest = context.env.incoming
      .removeAllListeners('data')
      .on('data', ({ length }: Buffer) => {
        bytes += length;
        if (bytes <= LIMITS.uploadBytes) silence.refresh();
      });
    await finished(rest.resume(), { signal: waiting.signal }).catch(() =>
      context.header('Connection', 'close'),
    );
    clearTimeout(silence);
  },
);
