import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { gunzipSync } from 'node:zlib';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { buildNetwork, LINE_HEIGHT, STEP_WIDTH } from './network';
import { spellWords } from './spell-words';
import { readTrainedData } from './trained-data';

/** One line of text. */
interface Strip {
  width: number;
  /** Its pixels, column by column. */
  draw: () => Float32Array;
}

const MODEL = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
/** In one batch. The network needs about 10 KB for each. */
export const MAX_COLUMNS = 9_000;
const MAX_STRIPS = 8;

const { layers, language } = readTrainedData(
  gunzipSync(readFileSync(createRequire(import.meta.url).resolve(MODEL))),
);

// A second thread adds a third to the CPU time.
env.wasm.numThreads = 1;
let session: InferenceSession | undefined;

const stepsOf = ({ width }: Strip) => Math.floor(width / STEP_WIDTH);

const readBatch = async (strips: Strip[], width: number) => {
  const pixels = new Float32Array(strips.length * width * LINE_HEIGHT);
  strips.forEach((strip, index) => pixels.set(strip.draw(), index * width * LINE_HEIGHT));
  session ??= await InferenceSession.create(buildNetwork(layers));
  const outputs = await session.run({
    pixels: new Tensor(pixels, [strips.length, 1, width, LINE_HEIGHT]),
    lengths: new Tensor(Int32Array.from(strips, stepsOf)),
  });
  const chances = Object.values(outputs)[0]?.data as Float32Array;
  return strips.map((strip, index) => {
    const start = (index * chances.length) / strips.length;
    const own = chances.subarray(start, start + stepsOf(strip) * language.alphabet.length);
    return spellWords(own, language);
  });
};

/** Each strip with its words, widest first. Strips of like width are read together. */
export const readStrips = async <Given extends Strip>(strips: Given[]) => {
  const waiting = strips.toSorted((a, b) => b.width - a.width);
  const read = [];
  while (waiting[0]) {
    const { width } = waiting[0];
    const batch = waiting.splice(0, Math.min(MAX_COLUMNS / width, MAX_STRIPS));
    const words = await readBatch(batch, width);
    read.push(...batch.map((strip, index) => ({ ...strip, words: words[index] ?? [] })));
  }
  return read;
};
