const { cpSync, statSync } = require('node:fs');
const { basename, join } = require('node:path');

const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

const sizeOf = (path) => statSync(path, { throwIfNoEntry: false })?.size;

/** Puts the files that tesseract.js would fetch from a CDN where Expo serves and exports them. */
exports.publishRecognizer = () => {
  for (const file of FILES) {
    const source = require.resolve(file);
    const copy = join(__dirname, 'public/recognizer', basename(file));
    if (sizeOf(copy) !== sizeOf(source)) cpSync(source, copy);
  }
};
