import { OpenAPIHono } from '@hono/zod-openapi';
import type { z } from 'zod';

export interface SessionEnv {
  Variables: { userId: string; tokenHash: string };
}

export const createRouter = () =>
  new OpenAPIHono<SessionEnv>({
    defaultHook: (result) => {
      if (!result.success) throw result.error;
    },
  });

export type Router = ReturnType<typeof createRouter>;

export const jsonBody = <Schema extends z.ZodType>(schema: Schema) => ({
  required: true,
  content: { 'application/json': { schema } },
});

export const jsonReply = <Schema extends z.ZodType>(schema: Schema, description: string) => ({
  description,
  content: { 'application/json': { schema } },
});
