import { CATEGORIES, TOPICS, type Category, type Topic } from '@evenhand/api';

/** These have a second output each, which follows legal experts' labels on online terms. */
export const PLATFORM_TOPICS = [
  'liability_limit',
  'unilateral_termination',
  'unilateral_change',
  'content_removal',
] as const satisfies Topic[];

export type Output = Category | Topic | `online_${(typeof PLATFORM_TOPICS)[number]}`;

export const ONLINE_OUTPUTS = PLATFORM_TOPICS.map((topic): Output => `online_${topic}`);

export const OUTPUTS: Output[] = [...CATEGORIES, ...TOPICS, ...ONLINE_OUTPUTS];

export const OUTPUT_INDEX = Object.fromEntries(
  OUTPUTS.map((output, index) => [output, index]),
) as Record<Output, number>;

/** A sentence's margin for each output: about 1 where it clearly applies, -1 where it clearly doesn't. */
export type Margins = number[];

export const marginFor = (margins: Margins, output: Output): number =>
  margins[OUTPUT_INDEX[output]] ?? 0;
