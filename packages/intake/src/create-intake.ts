import { LIMITS, type Scan } from '@evenhand/api';
import type { ExtractionTasks } from './extraction.thread';
import { finishPages, type PlannedPage } from './finish-pages';
import type { InspectionTasks } from './inspection.thread';
import { range } from './lists';
import { chooseText } from './pdf/choose-text';
import type { RecognitionTasks } from './recognition.thread';
import { checkPageCount, checkSizes } from './refusals';
import { sum } from './statistics';
import { markExact } from './text/exact-page';
import { createThreadPool } from './threads/thread-pool';

interface ReadOptions {
  onProgress?: (pagesDone: number) => void;
  /** Reads no further than this many pages. */
  firstPages?: number;
}

export interface Intake {
  /** The quick check before a scan is accepted. */
  inspect(files: Uint8Array[]): Promise<Pick<Scan, 'sourceType' | 'pageCount'>>;
  /** One string for each page, to be handed to `tidyPages` as it is. */
  read(files: Uint8Array[], options?: ReadOptions): Promise<string[]>;
  close(): Promise<void>;
}

type Planner = (file: Uint8Array, pageCount: number) => Promise<PlannedPage[]>;

/** A shorter PDF is read sooner by one thread than by two. */
const MIN_PAGES_PER_THREAD = 10;

/** Threads read shared bytes in place. Others would be copied for every page. */
const toShared = (bytes: Uint8Array) => {
  const shared = new Uint8Array(new SharedArrayBuffer(bytes.length));
  shared.set(bytes);
  return shared;
};

export const createIntake = (): Intake => {
  // A pool for each kind of work, so that quick work never waits behind slow work.
  const timeoutMs = LIMITS.scanStepMs;
  const keptWarm = { maxThreads: 2, idleMs: Infinity, timeoutMs };
  const inspection = createThreadPool<InspectionTasks>(import.meta.url, 'inspection', keptWarm);
  const extraction = createThreadPool<ExtractionTasks>(import.meta.url, 'extraction', keptWarm);
  const recognition = createThreadPool<RecognitionTasks>(import.meta.url, 'recognition', {
    // A second would take the server past 1 GB.
    maxThreads: 1,
    // With more, a page could run out of time on a busy machine.
    niceness: 5,
    timeoutMs,
  });

  const inspectEach = async (files: Uint8Array[]) => {
    checkSizes(files);
    // Held by the main thread, or its libraries would unload when a worker thread ends.
    await import('sharp');
    const found = [];
    for (const file of files) found.push({ file, ...(await inspection.run('inspectFile', file)) });
    const pageCount = sum(found.map((file) => file.pageCount));
    checkPageCount(pageCount);
    return { found, pageCount };
  };

  const readTextLayers = async (file: Uint8Array, pageCount: number) => {
    const all = range(pageCount);
    const middle = Math.max(Math.ceil(pageCount / 2), MIN_PAGES_PER_THREAD);
    const halves = [all.slice(0, middle), all.slice(middle)].filter((half) => half.length > 0);
    const layers = halves.map((indexes) => extraction.run('readTextLayers', { file, indexes }));
    return (await Promise.all(layers)).flat();
  };

  const recognizePhoto = async (file: Uint8Array) =>
    (await recognition.run('recognizePhoto', file)).text;

  const planners: Record<Scan['sourceType'], Planner> = {
    pdf: async (bytes, pageCount) => {
      const file = toShared(bytes);
      return (await readTextLayers(file, pageCount)).map((layer, index) =>
        layer.state === 'whole'
          ? markExact(layer.text)
          : async () =>
              chooseText(layer, await recognition.run('recognizePdfPage', { file, index })),
      );
    },
    docx: async (file) =>
      (await extraction.run('readWord', file)).map(({ text, pictures }) =>
        pictures.length === 0
          ? markExact(text)
          : async () => [text, ...(await Promise.all(pictures.map(recognizePhoto)))].join('\n\n'),
      ),
    photos: async (file) => [() => recognizePhoto(file)],
  };

  return {
    inspect: async (files) => {
      const { found, pageCount } = await inspectEach(files);
      const document = found.find(({ kind }) => kind !== 'photos');
      return { sourceType: document?.kind ?? 'photos', pageCount };
    },

    read: async (files, { onProgress, firstPages } = {}) => {
      const planned: PlannedPage[] = [];
      for (const { file, kind, pageCount } of (await inspectEach(files)).found) {
        planned.push(...(await planners[kind](file, pageCount)));
      }
      return finishPages(planned.slice(0, firstPages), onProgress);
    },

    close: async () => {
      await Promise.all([inspection.close(), extraction.close(), recognition.close()]);
    },
  };
};
