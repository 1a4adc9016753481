import { AppError, errorBodySchema } from '@evenhand/api';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ConnectionError, hasErrorCode } from '../../utils/errors';

const DEFAULT_TIMEOUT_MS = 20_000;

export type Download = { url: string; headers: Record<string, string> };

type HttpOptions = {
  baseUrl: string;
  getToken: () => string | null;
  onSessionExpired: () => void;
  onAccountDeleted: () => void;
};

const errorInBody = (body: unknown): AppError => {
  try {
    // A request for bytes gets its error as bytes too.
    const json: unknown =
      body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body;
    const { error } = errorBodySchema.parse(json);
    return new AppError(error.code, error.message);
  } catch (cause) {
    return new AppError('internal', undefined, { cause });
  }
};

const translate = (error: unknown): unknown => {
  if (!isAxiosError(error)) return error;
  if (error.response) return errorInBody(error.response.data);
  return new ConnectionError(
    error.code === 'ECONNABORTED'
      ? 'This is taking too long. Check your connection and try again.'
      : 'Evenhand could not be reached. Check your connection and try again.',
  );
};

const bearer = (token: string | null): Download['headers'] =>
  token ? { Authorization: `Bearer ${token}` } : {};

export const createHttp = ({
  baseUrl,
  getToken,
  onSessionExpired,
  onAccountDeleted,
}: HttpOptions) => {
  const client = axios.create({ baseURL: baseUrl, timeout: DEFAULT_TIMEOUT_MS });

  const request = async <Body>(config: AxiosRequestConfig): Promise<Body> => {
    const token = getToken();
    const headers = { ...bearer(token), ...config.headers };
    try {
      return (await client.request<Body>({ ...config, headers })).data;
    } catch (thrown) {
      const error = translate(thrown);
      // A late refusal of an earlier token says nothing about the present one.
      if (token && token === getToken()) {
        if (hasErrorCode(error, 'no_session')) onSessionExpired();
        if (hasErrorCode(error, 'account_deleted')) onAccountDeleted();
      }
      throw error;
    }
  };

  const read = async <Reply>(schema: z.ZodType<Reply>, config: AxiosRequestConfig) => {
    const reply = schema.safeParse(await request(config));
    if (!reply.success) throw new AppError('internal', undefined, { cause: reply.error });
    return reply.data;
  };

  const withBody =
    (method: string) =>
    <Reply>(url: string, schema: z.ZodType<Reply>, data?: unknown, config?: AxiosRequestConfig) =>
      read(schema, { ...config, method, url, data });

  return {
    get: <Reply>(url: string, schema: z.ZodType<Reply>, config?: AxiosRequestConfig) =>
      read(schema, { ...config, url }),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: async (url: string, config?: AxiosRequestConfig) => {
      await request({ ...config, method: 'DELETE', url });
    },
    downloadOf: (url: string): Download => ({
      url: client.getUri({ url }),
      headers: bearer(getToken()),
    }),
    getBytes: async (url: string, config?: AxiosRequestConfig) =>
      new Uint8Array(await request<ArrayBuffer>({ ...config, url, responseType: 'arraybuffer' })),
  };
};

export type Http = ReturnType<typeof createHttp>;
