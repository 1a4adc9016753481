import { CATEGORIES, TOPICS, type Category, type Topic } from '@evenhand/api';

export type Output = Category | Topic;

/** The model gives each sentence a probability for every category and topic, in this order. */
export const OUTPUTS: Output[] = [...CATEGORIES, ...TOPICS];

export const OUTPUT_INDEX = Object.fromEntries(
  OUTPUTS.map((output, index) => [output, index]),
) as Record<Output, number>;

export type Scores = Float32Array;

export const scoreFor = (scores: Scores, output: Output): number =>
  scores[OUTPUT_INDEX[output]] ?? 0;
