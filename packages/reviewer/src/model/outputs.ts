import { CATEGORIES, TOPICS, type Category, type Topic } from '@evenhand/api';

export type Output = Category | Topic;

export const OUTPUTS: Output[] = [...CATEGORIES, ...TOPICS];

export const OUTPUT_INDEX = Object.fromEntries(
  OUTPUTS.map((output, index) => [output, index]),
) as Record<Output, number>;

/** A sentence's margin for each output: about 1 where it clearly applies, -1 where it clearly doesn't. */
export type Margins = number[];

export const marginFor = (margins: Margins, output: Output): number =>
  margins[OUTPUT_INDEX[output]] ?? 0;
