import {
  emitFeatures,
  featureValue,
  OUTPUTS,
  sigmoid,
  type Weights,
  type Wording,
} from '@evenhand/reviewer/stages';
import { UNKNOWN, type Example } from './example';
import { createRandom, shuffled } from './random';

const WIDTH = OUTPUTS.length;
const STEP = 0.08;

const featuresOf = (wording: Wording): number[] => {
  const features = new Set<number>();
  emitFeatures(wording, (feature) => features.add(feature));
  return [...features];
};

export const fit = (examples: Example[], seed: number): Weights => {
  const random = createRandom(seed);
  const seen = new Map<number, { document: string; count: number }>();
  const featured = examples.map((example) => ({
    ...example,
    sets: example.wordings.map(featuresOf),
  }));
  for (const { sets, document } of featured) {
    for (const feature of sets.flat()) {
      const last = seen.get(feature);
      if (last?.document !== document)
        seen.set(feature, { document, count: (last?.count ?? 0) + 1 });
    }
  }
  const kept = [...seen].filter(([, { count }]) => count >= 3).map(([feature]) => feature);
  const rowOf = new Map(kept.map((feature, row) => [feature, row * WIDTH]));
  const encoded = featured
    .filter(({ sets }) => sets.length > 0)
    .map(({ sets, targets, weight }) => ({
      targets,
      weight,
      inputs: sets.map((set) => ({
        value: featureValue(set.length),
        rows: set.flatMap((feature) => rowOf.get(feature) ?? []),
      })),
    }));
  const matrix = new Float32Array(kept.length * WIDTH);
  const squares = new Float32Array(matrix.length).fill(0.003);
  const biases = OUTPUTS.map(() => -5);
  for (let epoch = 0; epoch < 5; epoch++) {
    for (const { inputs, targets, weight } of shuffled(encoded, random)) {
      const focus = targets.findIndex((target) => target > 0);
      const { rows, value, sums } = inputs
        .map((input) => {
          const sums = new Float32Array(WIDTH);
          for (const row of input.rows)
            for (let k = 0; k < WIDTH; k++)
              sums[k] = (sums[k] ?? 0) + (matrix[row + k] ?? 0) * input.value;
          return { ...input, sums };
        })
        .reduce((a, b) => ((b.sums[focus] ?? 0) > (a.sums[focus] ?? 0) ? b : a));
      targets.forEach((target, k) => {
        const error = sigmoid((sums[k] ?? 0) + (biases[k] ?? 0)) - target;
        if (target === UNKNOWN || Math.abs(error) < 0.01) return;
        const gradient = error * weight * value;
        for (const row of rows) {
          const square = (squares[row + k] ?? 0) + gradient * gradient;
          squares[row + k] = square;
          matrix[row + k] = (matrix[row + k] ?? 0) - (0.5 * gradient) / Math.sqrt(square);
        }
      });
    }
  }
  const packed = kept
    .map((feature, row) => ({
      feature,
      entries: OUTPUTS.flatMap((_, k) => {
        const steps = Math.max(
          -127,
          Math.min(127, Math.round((matrix[row * WIDTH + k] ?? 0) / STEP)),
        );
        return Math.abs(steps) > 4 ? [k, steps] : [];
      }),
    }))
    .filter(({ entries }) => entries.length > 0);
  const base64 = (array: Int8Array | Int32Array) => Buffer.from(array.buffer).toString('base64');
  return {
    step: STEP,
    biases,
    features: base64(Int32Array.from(packed, ({ feature }) => feature)),
    counts: base64(Int8Array.from(packed, ({ entries }) => entries.length / 2)),
    entries: base64(Int8Array.from(packed.flatMap(({ entries }) => entries))),
  };
};
