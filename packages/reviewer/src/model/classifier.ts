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

export const createClassifier = (weights: Weights): Classifier => {
  const entries = bytesOf(weights.entries);
  const counts = bytesOf(weights.counts);
  const rows = new Map<number, number>();
  const starts = new Int32Array(counts.length + 1);
  new Int32Array(bytesOf(weights.features).buffer).forEach((feature, row) => {
    rows.set(feature, row);
    starts[row + 1] = (starts[row] ?? 0) + 2 * (counts[row] ?? 0);
  });
  const sums = new Int32Array(OUTPUTS.length);
  // Marks the rows already counted for this sentence, so that nothing is cleared between sentences.
  const countedIn = new Int32Array(counts.length);
  let turn = 0;

  const count = (feature: number): void => {
    const row = rows.get(feature);
    if (row === undefined || countedIn[row] === turn) return;
    countedIn[row] = turn;
    for (let at = starts[row] ?? 0, end = starts[row + 1] ?? 0; at < end; at += 2) {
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
