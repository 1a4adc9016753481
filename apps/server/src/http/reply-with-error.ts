import { AppError, ERRORS } from '@evenhand/api';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ZodError } from 'zod';
import type { Log } from '../adapters/log';

const reply = (context: Context, { code, message }: AppError) =>
  context.json({ error: { code, message } }, ERRORS[code][0]);

/** Names the field, unless the message already does. */
const describeFirstIssue = ({ issues: [issue] }: ZodError) => {
  const key = issue?.path.findLast((part) => typeof part === 'string');
  if (!issue || !key) return issue?.message;
  const words = key.split(/(?=[A-Z])/).map((word) => word.toLowerCase());
  const isNamed = words.some((word) => word.length > 2 && issue.message.split(' ').includes(word));
  const label = words.join(' ').replace(/^./, (first) => first.toUpperCase());
  return isNamed ? issue.message : `${label}: ${issue.message}`;
};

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
