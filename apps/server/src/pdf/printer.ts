import { AppError } from '@evenhand/api';
import { createThreadPool } from '@evenhand/intake/threads';
import type { PrintingTasks, PrintJob } from './printing.thread';

export interface Printer {
  print(job: PrintJob): Promise<Uint8Array>;
  close(): Promise<void>;
}

export const createPrinter = (): Printer => {
  const threads = createThreadPool<PrintingTasks>(import.meta.url, 'printing', {
    minThreads: 1,
    maxThreads: 2,
    timeoutMs: 60_000,
  });
  return {
    print: (job) =>
      threads.run('print', job).catch((cause: unknown) => {
        throw new AppError('document_failed', undefined, { cause });
      }),
    close: threads.close,
  };
};
