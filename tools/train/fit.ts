import { CATEGORIES, TOPICS_BY_CATEGORY } from '@evenhand/api';
import { ONLINE_OUTPUTS, OUTPUT_INDEX, type Output, type Weights } from '@evenhand/reviewer/stages';
import type { Example } from './example';
import { createRandom } from './random';
import { marginOf, solve } from './solve';
import { buildVocabulary } from './vocabulary';

const SEED = 1;
const STEP = 0.035;
const LEAST_STEPS = 2;
const MOST_STEPS = 127;
const CONFUSABLE_MARGIN = -0.85;
const EASY_SHARE_KEPT = 0.1;

const base64Of = (array: Int8Array | Int32Array): string =>
  Buffer.from(array.buffer).toString('base64');

const pack = (features: number[], columns: Map<Output, Float32Array>): Weights => {
  const rows = features.map((feature) => ({ feature, entries: [] as number[] }));
  for (const [output, column] of columns) {
    column.forEach((weight, row) => {
      const steps = Math.max(-MOST_STEPS, Math.min(MOST_STEPS, Math.round(weight / STEP)));
      if (Math.abs(steps) >= LEAST_STEPS) rows[row]?.entries.push(OUTPUT_INDEX[output], steps);
    });
  }
  const used = rows.filter(({ entries }) => entries.length > 0);
  return {
    step: STEP,
    features: base64Of(Int32Array.from(used, ({ feature }) => feature)),
    counts: base64Of(Int8Array.from(used, ({ entries }) => entries.length / 2)),
    entries: base64Of(Int8Array.from(used.flatMap(({ entries }) => entries))),
  };
};

/** Fits each category on every example, then its topics mostly on those that could be mistaken for it. */
export const fit = (examples: Example[]): Weights => {
  const random = createRandom(SEED);
  const { features, freedom, encode } = buildVocabulary(examples);
  const encoded = examples.map(({ wordings, truths, weight }) => ({
    inputs: wordings.map(encode),
    truths,
    weight,
  }));
  const columns = new Map<Output, Float32Array>();

  const fitOutput = (output: Output, from: typeof encoded): Float32Array => {
    const cases = from
      .filter(({ truths }) => truths.has(output))
      .map(({ inputs, truths, weight }) => ({
        inputs,
        isPositive: truths.get(output) === true,
        cost: weight,
      }));
    const column = solve(cases, freedom, random);
    columns.set(output, column);
    return column;
  };

  for (const category of CATEGORIES) {
    const column = fitOutput(category, encoded);
    const topics = TOPICS_BY_CATEGORY[category];
    const confusable = encoded.filter(
      ({ inputs, truths }) =>
        topics.some((topic) => truths.get(topic)) ||
        inputs.some((input) => marginOf(column, input) > CONFUSABLE_MARGIN) ||
        random() < EASY_SHARE_KEPT,
    );
    for (const topic of topics) fitOutput(topic, confusable);
  }
  for (const output of ONLINE_OUTPUTS) fitOutput(output, encoded);
  return pack(features, columns);
};
