import { distance } from 'fastest-levenshtein';
import { shareOf } from '../statistics';

const RUN_WORDS = 3;
const MIN_SHARED = 0.6;
const MAX_SLIP_SHARE = 0.4;
const MAX_STRAY_LETTERS = 2;
const MAX_SLIP_LETTERS = 400;

const toWords = (page: string) => page.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];

/** Where each run of words starts, in order. */
const indexRuns = (words: string[]) => {
  const runs = words.slice(RUN_WORDS - 1).map((_, at) => words.slice(at, at + RUN_WORDS).join(' '));
  const places = new Map<string, number>();
  runs.forEach((run, at) => places.set(run, places.has(run) ? -1 : at));
  return places;
};

/** The stretches where two pages differ, found between the runs that each has exactly once. */
const differences = (a: string[], b: string[]) => {
  const placesInB = indexRuns(b);
  const stretches: [string, string][] = [];
  let [doneA, doneB] = [0, 0];
  for (const [run, atA] of indexRuns(a)) {
    const atB = placesInB.get(run) ?? -1;
    const isSameStretch = atA >= 0 && atB >= 0 && atA - doneA === atB - doneB;
    if (!isSameStretch && (atA < doneA || atB < doneB)) continue;
    stretches.push([a.slice(doneA, atA).join(''), b.slice(doneB, atB).join('')]);
    [doneA, doneB] = [atA + RUN_WORDS, atB + RUN_WORDS];
  }
  stretches.push([a.slice(doneA).join(''), b.slice(doneB).join('')]);
  return stretches.filter(([inA, inB]) => inA !== inB);
};

const digitsOf = (text: string) => text.replace(/\D/g, '');

const DIGIT_LOOKALIKES: Record<string, string> = { o: '0', l: '1', i: '1', s: '5', b: '8' };

const foldLookalikes = (text: string) =>
  text.replace(/[olisb]/g, (letter) => DIGIT_LOOKALIKES[letter] ?? letter);

/** Whether the later page says nothing here that the earlier one doesn't. */
const isSlip = ([earlier, later]: [string, string]) => {
  if (later === '' || foldLookalikes(earlier) === foldLookalikes(later)) return true;
  if (Math.max(earlier.length, later.length) > MAX_SLIP_LETTERS) return false;
  const figures = [digitsOf(earlier), digitsOf(later)];
  if (figures.every(Boolean) && figures[0] !== figures[1]) return false;
  return distance(earlier, later) <= Math.max(MAX_STRAY_LETTERS, later.length * MAX_SLIP_SHARE);
};

/**
 * Pages that repeat an earlier one but for slips of recognition. A page with a figure, name or
 * sentence of its own is kept, however alike the rest is: dropping it could hide a term.
 */
export const findRepeatedPages = (pages: string[]) => {
  const indexed = pages.map(toWords).map((words) => ({ words, vocabulary: new Set(words) }));
  return indexed.flatMap((page, index) => {
    const vocabulary = [...page.vocabulary];
    const isRepeat = indexed
      .slice(0, index)
      .some(
        (earlier) =>
          shareOf(vocabulary, (word) => earlier.vocabulary.has(word)) >= MIN_SHARED &&
          differences(earlier.words, page.words).every(isSlip),
      );
    return isRepeat ? [index] : [];
  });
};
