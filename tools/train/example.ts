import { CATEGORY_OF_TOPIC, TOPICS_BY_CATEGORY, type Category, type Topic } from '@evenhand/api';
import { OUTPUT_INDEX, OUTPUTS, type Output, type Wording } from '@evenhand/reviewer/stages';

export interface Example {
  /** A label often covers several sentences; the model learns from the one that fits it best. */
  wordings: Wording[];
  /** For each output: the probability to learn, or `UNKNOWN`. */
  targets: Float32Array;
  weight: number;
  source: 'own' | 'corpus' | 'terms';
  /** The contract that it comes from. */
  document: string;
}

export const UNKNOWN = -1;

export const withCategories = (topics: Topic[]): Output[] =>
  topics.flatMap((topic) => [topic, CATEGORY_OF_TOPIC[topic]]);

export const withTopics = (categories: Category[]): Output[] =>
  categories.flatMap((category) => [category, ...TOPICS_BY_CATEGORY[category]]);

/** Every output at `rest`, except those listed; later lists win. */
export const targetsOf = (rest: number, ...lists: [Output[], number][]): Float32Array => {
  const targets = new Float32Array(OUTPUTS.length).fill(rest);
  for (const [outputs, target] of lists) {
    for (const output of outputs) targets[OUTPUT_INDEX[output]] = target;
  }
  return targets;
};
