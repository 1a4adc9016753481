import {
  CATEGORIES,
  CATEGORY_OF_TOPIC,
  TOPICS_BY_CATEGORY,
  type Category,
  type Topic,
} from '@evenhand/api';
import type { Output, Wording } from '@evenhand/reviewer/stages';

export interface Example {
  /** The sentences that a label covers; the model learns from the one that fits it best. */
  wordings: Wording[];
  /** Whether each output applies. Nothing is learned about one that is absent. */
  truths: ReadonlyMap<Output, boolean>;
  weight: number;
  source: 'own' | 'outside';
  /** The contract that it comes from. */
  document: string;
}

export const withCategories = (topics: Topic[]): Output[] =>
  topics.flatMap((topic) => [topic, CATEGORY_OF_TOPIC[topic]]);

export const withTopics = (categories: Category[]): Output[] =>
  categories.flatMap((category) => [category, ...TOPICS_BY_CATEGORY[category]]);

export const EVERYDAY_OUTPUTS = withTopics(CATEGORIES);

export const truthsOf = (known: Output[], applying: Output[]): Example['truths'] =>
  new Map(known.map((output) => [output, applying.includes(output)]));
