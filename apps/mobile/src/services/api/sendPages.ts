import type { ScanOptions } from '@evenhand/api';
import type { z } from 'zod';
import type { Capture, PageSource } from '../capture';
import type { Http } from './http';

/** Long enough for 20 MB over a weak mobile signal. */
const UPLOAD_TIMEOUT_MS = 300_000;

export type PagesRequest = {
  source: PageSource;
  fields?: ScanOptions;
  /** Is told the share of the files that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
};

/** Posts recognized text as JSON, and files as a form. */
export const sendPagesTo =
  <Reply>(url: string, schema: z.ZodType<Reply>, http: Http, capture: Capture) =>
  async ({ source, fields = {}, onProgress }: PagesRequest) => {
    if ('pages' in source) return http.post(url, schema, { ...fields, ...source });

    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) if (value) form.append(name, value);
    for (const file of source.files) form.append('files', await capture.toFormPart(file));
    return http.post(url, schema, form, {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
  };
