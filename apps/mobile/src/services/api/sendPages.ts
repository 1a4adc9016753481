import type { ScanOptions } from '@evenhand/api';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Capture, PageSource } from '../capture';
import type { Http } from './http';

/** Long enough for 20 MB over a weak mobile signal. */
const UPLOAD_TIMEOUT_MS = 300_000;

export type PagesRequest = {
  source: PageSource;
  fields?: ScanOptions;
  /** Is told the share of the request that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
};

/** Posts recognized text as JSON, and files as a form. */
export const sendPagesTo =
  <Reply>(url: string, schema: z.ZodType<Reply>, http: Http, capture: Capture) =>
  async ({ source, fields = {}, onProgress, signal }: PagesRequest) => {
    const config: AxiosRequestConfig = {
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    };
    if ('pages' in source) return http.post(url, schema, { ...fields, ...source }, config);

    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) if (value) form.append(name, value);
    for (const file of source.files) form.append('files', await capture.toFormPart(file));
    return http.post(url, schema, form, { ...config, timeout: UPLOAD_TIMEOUT_MS });
  };
