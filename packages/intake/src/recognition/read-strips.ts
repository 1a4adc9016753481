import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { gunzipSync } from 'node:zlib';
import { spellWords } from './spell-words';
import { startNetwork } from './start-network';
import { readTrainedData } from './trained-data';

/** One line of text. */
interface Strip {
  width: number;
  /** Its pixels, column by column. */
  draw: () => Float32Array;
}

const MODEL = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
/** In one strip. The network needs about 10 KB for each. */
export const MAX_COLUMNS = 13_000;
// Running a batch costs as much as two strips more, so only memory limits its size.
const MAX_BATCH_STRIPS = 48;
const MAX_BATCH_COLUMNS = 100_000;

const { layers, language } = readTrainedData(
  gunzipSync(readFileSync(createRequire(import.meta.url).resolve(MODEL))),
);

let network: Awaited<ReturnType<typeof startNetwork>> | undefined;

const readBatch = async (strips: Strip[]) => {
  network ??= await startNetwork(layers);
  const lines = [];
  for (const strip of strips) lines.push(await network.readDown(strip.draw()));
  return (await network.readAlong(lines)).map((chances) => spellWords(chances, language));
};

/** Each strip with its words, widest first. */
export const readStrips = async <Given extends Strip>(strips: Given[]) => {
  const waiting = strips.toSorted((a, b) => b.width - a.width);
  const read = [];
  while (waiting[0]) {
    const batch = waiting.splice(
      0,
      Math.min(MAX_BATCH_STRIPS, MAX_BATCH_COLUMNS / waiting[0].width),
    );
    const words = await readBatch(batch);
    read.push(...batch.map((strip, index) => ({ ...strip, words: words[index] ?? [] })));
  }
  return read;
};
