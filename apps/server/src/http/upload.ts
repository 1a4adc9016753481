import { AppError, LIMITS, pagesSchema } from '@evenhand/api';
import {
  isMultipartRequest,
  MaxFileSizeExceededError,
  MaxPartsExceededError,
  MaxTotalSizeExceededError,
  parseMultipartRequest,
} from '@remix-run/multipart-parser';
import type { Context } from 'hono';
import type { z } from 'zod';
import type { Source } from '../review/inspect-source';
import { jsonBody } from './router';

export const UPLOAD_PATHS = ['/scans', '/papers'];

const FIELDS_BESIDE_FILES = 8;

/** A body that is either JSON or files. The form has no Zod schema, so nothing buffers it whole. */
export const jsonOrFilesBody = <Schema extends z.ZodType>(schema: Schema) => ({
  required: true,
  content: {
    ...jsonBody(schema).content,
    'multipart/form-data': {
      schema: {
        type: 'object' as const,
        description: 'The files in page order. Other JSON fields go beside them as form fields.',
        required: ['files'],
        properties: {
          files: { type: 'array' as const, items: { type: 'string' as const, format: 'binary' } },
        },
      },
    },
  },
});

export const isUpload = (context: Context) => isMultipartRequest(context.req.raw);

const refusalFor = (error: unknown): AppError => {
  if (error instanceof AppError) return error;
  if (error instanceof MaxFileSizeExceededError) return new AppError('file_too_large');
  if (error instanceof MaxPartsExceededError) return new AppError('too_many_pages');
  if (error instanceof MaxTotalSizeExceededError) {
    const megabytes = LIMITS.uploadBytes / 1024 ** 2;
    return new AppError(
      'too_large',
      `The files can be ${megabytes} MB in all. Send smaller photos.`,
    );
  }
  return new AppError('invalid_input', 'The upload did not arrive whole. Send it again.');
};

const readUpload = async (context: Context) => {
  const files: Uint8Array[] = [];
  const fields = new Map<string, string>();
  try {
    const parts = parseMultipartRequest(context.req.raw, {
      maxFileSize: LIMITS.fileBytes,
      maxTotalSize: LIMITS.uploadBytes,
      maxParts: LIMITS.scanPages + FIELDS_BESIDE_FILES,
    });
    for await (const part of parts) {
      if (part.name === 'files') files.push(part.bytes);
      else if (part.name && !part.isFile && part.size > 0) fields.set(part.name, part.text);
    }
  } catch (error) {
    throw refusalFor(error);
  }
  if (files.length === 0) throw new AppError('invalid_input', 'Add at least one file.');
  return { source: { files }, fields: Object.fromEntries(fields) };
};

/** The request's files or pages, and the fields that came beside them. */
export const readSource = async (
  context: Context,
): Promise<{ source: Source; fields: unknown }> => {
  if (isUpload(context)) return readUpload(context);
  const fields: unknown = await context.req.json();
  return { source: pagesSchema.parse(fields), fields };
};
