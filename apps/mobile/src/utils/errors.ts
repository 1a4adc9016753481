import { AppError, ERRORS } from '@evenhand/api';

/** The server gave no reply, so the request may or may not have taken effect. */
export class ConnectionError extends Error {}

/** Whether the same request could succeed later. */
export const isTransient = (error: unknown): boolean =>
  error instanceof ConnectionError || (error instanceof AppError && ERRORS[error.code][0] >= 500);

export const hasErrorCode = (error: unknown, code: AppError['code']): boolean =>
  error instanceof AppError && error.code === code;

export const describeError = (error: unknown): string =>
  error instanceof AppError || error instanceof ConnectionError
    ? error.message
    : 'Something went wrong. Try again.';
