import { OpenAPIHono } from '@hono/zod-openapi';
import { z } from 'zod';

// Plain words for the usual faults that a schema has no message of its own for.
z.config({
  customError: (issue) => {
    if (issue.input === undefined || issue.input === null) return 'This is required';
    return issue.code === 'invalid_value' ? `Choose one of ${issue.values.join(', ')}` : undefined;
  },
});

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
