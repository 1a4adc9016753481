import { type DestinationStream, pino } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** Leaves out the message: a database or model error quotes the text that it was given. */
const withoutMessage = (error: unknown): LoggedError => {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: Reflect.get(error, 'code') ?? Reflect.get(error, 'statusCode'),
    frames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: error.cause ? withoutMessage(error.cause) : undefined,
  };
};

export const createLog = (level: string, destination?: DestinationStream) =>
  pino({ level, serializers: { error: withoutMessage } }, destination);

export type Log = ReturnType<typeof createLog>;
