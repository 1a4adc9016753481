import { LIMITS, type Scan } from '@evenhand/api';
import type { ExtractionTasks } from './extraction.thread';
import { checkPageCount, checkSizes } from './refusals';
import { sum } from './statistics';
import { createThreadPool } from './threads/thread-pool';

export interface Intake {
  inspect(files: Uint8Array[]): Promise<Pick<Scan, 'sourceType' | 'pageCount'>>;
  read(
    files: Uint8Array[],
    options?: { onProgress?: (pagesDone: number) => void },
  ): Promise<string[]>;
  close(): Promise<void>;
}

export const createIntake = ({ threads = 2 }: { threads?: number } = {}): Intake => {
  const extraction = createThreadPool<ExtractionTasks>(import.meta.url, 'extraction', {
    minThreads: 1,
    maxThreads: threads,
    timeoutMs: LIMITS.scanStepMs,
  });
  return {
    inspect: async (files) => {
      checkSizes(files);
      const found = await Promise.all(files.map((file) => extraction.run('inspectFile', file)));
      const pageCount = sum(found.map((file) => file.pageCount));
      checkPageCount(pageCount);
      const kind = found[0]?.kind;
      return { sourceType: kind === 'pdf' || kind === 'docx' ? kind : 'photos', pageCount };
    },
    read: async (files, { onProgress } = {}) => {
      const pages = (
        await Promise.all(files.map((file) => extraction.run('extract', file)))
      ).flat();
      onProgress?.(pages.length);
      return pages;
    },
    close: extraction.close,
  };
};
