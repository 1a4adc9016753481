import { AppError, type ErrorCode } from '@evenhand/api';

export type TaskMap = Record<string, (input: never) => unknown>;

export type TaskReply<Value> = { value: Value } | { refusal: { code: ErrorCode; message: string } };

/** Builds the default export of a `*.thread.ts` file. */
export const serveTasks =
  <Tasks extends TaskMap>(tasks: Tasks) =>
  async ({ name, input }: { name: keyof Tasks; input: never }): Promise<TaskReply<unknown>> => {
    try {
      return { value: await tasks[name]?.(input) };
    } catch (error) {
      // A thrown error loses its class and its code on the way to the main thread.
      if (!(error instanceof AppError)) throw error;
      return { refusal: { code: error.code, message: error.message } };
    }
  };
