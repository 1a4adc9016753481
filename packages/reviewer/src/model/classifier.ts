import { emitFeatures, type Wording } from './features';
import { OUTPUTS, type Scores } from './outputs';

/** Arrays are in base64. Feature number n has `counts[n]` pairs of output and weight in `entries`. */
export interface Weights {
  step: number;
  biases: number[];
  features: string;
  counts: string;
  entries: string;
}

declare const atob: (base64: string) => string;

export type Classifier = (wording: Wording) => Scores;

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

/** Keeps a long sentence from outweighing a short one. */
export const featureValue = (featureCount: number): number => 1 / Math.sqrt(featureCount + 50);

const bytesOf = (base64: string): Int8Array => {
  const binary = atob(base64);
  return new Int8Array(binary.length).map((_, index) => binary.charCodeAt(index));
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

  return (wording) => {
    const sums = new Float32Array(OUTPUTS.length);
    const features = new Set<number>();
    emitFeatures(wording, (feature) => features.add(feature));
    for (const feature of features) {
      const row = rows.get(feature);
      if (row === undefined) continue;
      for (let at = starts[row] ?? 0; at < (starts[row + 1] ?? 0); at += 2) {
        const output = entries[at] ?? 0;
        sums[output] = (sums[output] ?? 0) + (entries[at + 1] ?? 0);
      }
    }
    const scale = weights.step * featureValue(features.size);
    return sums.map((sum, output) => sigmoid(sum * scale + (weights.biases[output] ?? 0)));
  };
};
