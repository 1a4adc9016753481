import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { dirname } from 'node:path';
import pLimit from 'p-limit';
import Tesseract from 'tesseract.js';
import type { GrayImage } from './gray-image';

const MODEL = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
/** More would take the server past 1 GB. */
const MAX_WORKERS = 3;

const start = async () => {
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: dirname(createRequire(import.meta.url).resolve(MODEL)),
    cacheMethod: 'none',
    // The failed call rejects too. Without a handler, the error would also end the thread.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    user_defined_dpi: '220',
    tessedit_do_invert: '0',
    debug_file: '/dev/null',
  });
  return worker;
};

const idleWorkers: Tesseract.Worker[] = [];
const whenWorkerIsFree = pLimit(Math.min(availableParallelism(), MAX_WORKERS));

const LAYOUTS = { block: Tesseract.PSM.SINGLE_BLOCK, columns: Tesseract.PSM.AUTO };

/** PGM is the pixels behind a one-line header, so nothing is compressed only to be unpacked. */
const toPgm = ({ pixels, width, height }: GrayImage) =>
  Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);

export const recognizeLines = (cutOut: () => GrayImage, layout: keyof typeof LAYOUTS) =>
  whenWorkerIsFree(async () => {
    const worker = idleWorkers.pop() ?? (await start());
    try {
      await worker.setParameters({ tessedit_pageseg_mode: LAYOUTS[layout] });
      const { data } = await worker.recognize(toPgm(cutOut()), {}, { text: false, blocks: true });
      return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
    } finally {
      idleWorkers.push(worker);
    }
  });
