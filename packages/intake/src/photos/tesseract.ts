import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import Tesseract from 'tesseract.js';
import type { GrayImage } from './gray-image';

const MODEL = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';

const start = () =>
  Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: dirname(createRequire(import.meta.url).resolve(MODEL)),
    cacheMethod: 'none',
    // The failed call rejects too. Without a handler, the error would also end the thread.
    errorHandler: () => undefined,
  });

let started: ReturnType<typeof start> | undefined;

const SETTINGS = {
  page: { tessedit_pageseg_mode: Tesseract.PSM.AUTO, tessedit_do_invert: '1' },
  sample: { tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK, tessedit_do_invert: '0' },
};

/** PGM is the pixels behind a one-line header, so nothing is compressed only to be unpacked. */
const toPgm = ({ pixels, width, height }: GrayImage) =>
  Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);

export const recognizeLines = async (image: GrayImage, purpose: keyof typeof SETTINGS) => {
  const worker = await (started ??= start());
  await worker.setParameters({ ...SETTINGS[purpose], debug_file: '/dev/null' });
  const { data } = await worker.recognize(toPgm(image), {}, { text: false, blocks: true });
  return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
};
