import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

/** Under this, the text is noise from a blurred or upside-down page. */
const MIN_CONFIDENCE = 50;

let worker: Promise<Worker> | undefined;

const startWorker = async () => {
  // Any path left out would be fetched from a CDN.
  const started = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/recognizer/worker.min.js',
    corePath: '/recognizer/tesseract-core-simd-lstm.wasm.js',
    langPath: '/recognizer',
    workerBlobURL: false,
    cacheMethod: 'none',
  });
  await started.setParameters({ tessedit_pageseg_mode: PSM.AUTO, user_defined_dpi: '230' });
  return started;
};

/** Divides a photo by a blurred copy of itself, which leaves even paper where a shadow fell. */
const withoutShadows = async (uri: string) => {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = new OffscreenCanvas(photo.width, photo.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw the photo');
  context.filter = 'grayscale(1)';
  context.drawImage(photo, 0, 0);
  context.globalCompositeOperation = 'color-dodge';
  context.filter = `grayscale(1) invert(1) blur(${photo.width / 80}px)`;
  context.drawImage(photo, 0, 0);
  photo.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
};

export const recognizeInBrowser = async (uri: string) => {
  worker ??= startWorker();
  const [recognizer, page] = await Promise.all([worker, withoutShadows(uri)]);
  const { data } = await recognizer.recognize(page, { rotateAuto: true });
  return data.confidence < MIN_CONFIDENCE ? '' : data.text;
};
