import { AppError, ERRORS } from '@evenhand/api';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ZodError } from 'zod';
import type { Log } from '../adapters/log';

const reply = (context: Context, { code, message }: AppError) =>
  context.json({ error: { code, message } }, ERRORS[code][0]);

const describeFirstIssue = ({ issues: [issue] }: ZodError) =>
  issue?.path.length ? `${issue.message} (${issue.path.join('.')})` : issue?.message;

const toAppError = (error: Error): AppError => {
  if (error instanceof AppError) return error;
  if (error instanceof ZodError) return new AppError('invalid_input', describeFirstIssue(error));
  if (error instanceof HTTPException && error.status < 500) {
    return new AppError('invalid_input', 'The request must be valid JSON.');
  }
  return new AppError('internal');
};

export const replyWithError =
  (log: Log): ErrorHandler =>
  (error, context) => {
    const known = toAppError(error);
    if (ERRORS[known.code][0] >= 500) log.error({ error }, 'request failed');
    return reply(context, known);
  };

export const replyNotFound = (context: Context) => reply(context, new AppError('not_found'));
