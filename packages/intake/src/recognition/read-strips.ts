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
export const MAX_COLUMNS = 13_000;
/** Running a batch costs as much as this many strips more. */
const BATCH_OVERHEAD = 1.5;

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

/** Each strip is padded to the widest, so one joins only if it lowers the cost of a column. */
const takeBatch = <Given extends Strip>(waiting: Given[], width: number) => {
  let [count, columns] = [0, 0];
  for (const strip of waiting.slice(0, MAX_COLUMNS / width)) {
    if (strip.width * (count + BATCH_OVERHEAD) < columns) break;
    count++;
    columns += strip.width;
  }
  return waiting.splice(0, count);
};

/** Each strip with its words, widest first. Strips of like width are read together. */
export const readStrips = async <Given extends Strip>(strips: Given[]) => {
  const waiting = strips.toSorted((a, b) => b.width - a.width);
  const read = [];
  while (waiting[0]) {
    const { width } = waiting[0];
    const batch = takeBatch(waiting, width);
    const words = await readBatch(batch, width);
    read.push(...batch.map((strip, index) => ({ ...strip, words: words[index] ?? [] })));
  }
  return read;
};
