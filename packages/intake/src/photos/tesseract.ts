import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import Tesseract from 'tesseract.js';
import type { GrayImage } from './gray-image';

const MODEL = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';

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

let started: ReturnType<typeof start> | undefined;

const LAYOUTS = { block: Tesseract.PSM.SINGLE_BLOCK, columns: Tesseract.PSM.AUTO };

/** PGM is the pixels behind a one-line header, so nothing is compressed only to be unpacked. */
const toPgm = ({ pixels, width, height }: GrayImage) =>
  Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);

export const recognizeLines = async (image: GrayImage, layout: keyof typeof LAYOUTS) => {
  const worker = await (started ??= start());
  await worker.setParameters({ tessedit_pageseg_mode: LAYOUTS[layout] });
  const { data } = await worker.recognize(toPgm(image), {}, { text: false, blocks: true });
  return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
};
