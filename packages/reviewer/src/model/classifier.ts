import { emitFeatures, type Wording } from './features';
import { OUTPUTS, type Margins } from './outputs';

/**
 * A sparse linear model, its arrays in base64. The feature with the nth hash in `features` has
 * `counts[n]` pairs in `entries`: an output, and its weight in multiples of `step`.
 */
export interface Weights {
  step: number;
  features: string;
  counts: string;
  entries: string;
}

export type Classifier = (wording: Wording) => Margins;

// Every JavaScript runtime has this, but the language's own typings don't.
declare const atob: (base64: string) => string;

/** A sentence is harmless until its features say otherwise. */
export const BIAS = -1;

/** Keeps a long sentence from outweighing a short one. */
export const featureValueOf = ({ words }: Wording): number => 0.25 / (words.length + 6) ** 0.42;

const bytesOf = (base64: string): Int8Array => {
  const binary = atob(base64);
  const bytes = new Int8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
};

/** A slot of the table holds a feature's hash, its entries' start and end, and the turn it was last counted. */
const [HASH, START, END, TURN, SLOT_SIZE] = [0, 1, 2, 3, 4];

/** Open addressing in one typed array, since a long contract makes 200,000 look-ups. */
const slotOf = (table: Int32Array, feature: number): number => {
  const mask = table.length - 1;
  let slot = (feature << 2) & mask;
  while (table[slot + END] !== 0 && table[slot + HASH] !== feature)
    slot = (slot + SLOT_SIZE) & mask;
  return slot;
};

const tableOf = (features: Int32Array, counts: Int8Array): Int32Array => {
  const table = new Int32Array(SLOT_SIZE * 2 ** Math.ceil(Math.log2(1.5 * features.length + 1)));
  let start = 0;
  features.forEach((feature, row) => {
    const slot = slotOf(table, feature);
    table[slot + HASH] = feature;
    table[slot + START] = start;
    start += 2 * (counts[row] ?? 0);
    table[slot + END] = start;
  });
  return table;
};

export const createClassifier = (weights: Weights): Classifier => {
  const entries = bytesOf(weights.entries);
  const table = tableOf(new Int32Array(bytesOf(weights.features).buffer), bytesOf(weights.counts));
  const sums = new Int32Array(OUTPUTS.length);
  let turn = 0;

  const count = (feature: number): void => {
    const slot = slotOf(table, feature);
    if (table[slot + TURN] === turn) return;
    table[slot + TURN] = turn;
    for (let at = table[slot + START] ?? 0, end = table[slot + END] ?? 0; at < end; at += 2) {
      const output = entries[at] ?? 0;
      sums[output] = (sums[output] ?? 0) + (entries[at + 1] ?? 0);
    }
  };

  return (wording) => {
    turn = (turn + 1) | 0;
    sums.fill(0);
    emitFeatures(wording, count);
    const scale = weights.step * featureValueOf(wording);
    return OUTPUTS.map((_, output) => (sums[output] ?? 0) * scale + BIAS);
  };
};
