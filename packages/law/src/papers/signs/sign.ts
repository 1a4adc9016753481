import { hasHeading } from '../headings';
import { has, loose } from '../loose';

/** What a text earns for showing the sign, however often it does. */
export type Sign = (text: string) => number;

export const sign =
  (shows: typeof has, weight: number, pattern: RegExp): Sign =>
  (text) =>
    shows(text, pattern) ? weight : 0;

export const words = (weight: number, ...patterns: RegExp[]): Sign =>
  sign(has, weight, loose(...patterns));

export const title = (weight: number, ...patterns: RegExp[]): Sign =>
  sign(hasHeading, weight, loose(...patterns));

export const times =
  (factor: number, base: Sign): Sign =>
  (text) =>
    factor * base(text);

/** The weight of signs that it takes to name a kind. */
export const ENOUGH = 4;

export const allOf =
  (signs: Sign[]): Sign =>
  (text) =>
    signs.reduce((sum, weigh) => sum + weigh(text), 0);

/** Spares a long contract the work of looking for each sign of a subject that it never touches. */
export const ifAbout = (subject: RegExp, signs: Sign[]): Sign => {
  const [pattern, weigh] = [loose(subject), allOf(signs)];
  return (text) => (has(text, pattern) ? weigh(text) : 0);
};
