import { distance } from 'fastest-levenshtein';
import { figuresIn } from './sentences';

const RUN_WORDS = 3;
const MIN_SHARED = 0.6;
const MAX_SLIP_SHARE = 0.4;
const MAX_STRAY_LETTERS = 2;
const MAX_SLIP_LETTERS = 400;
const MAX_GARBLED_SHARE = 0.25;
const MAX_GARBLED_LETTERS = 12;
/** "This page is intentionally left blank" may rightly appear twice. */
const MIN_EXACT_WORDS = 20;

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
  const gainsPrefix = earlier !== '' && later.length > earlier.length + 1;
  if (gainsPrefix) return false;
  const figures = [digitsOf(earlier), digitsOf(later)];
  if (figures.every(Boolean) && figures[0] !== figures[1]) return false;
  return distance(earlier, later) <= Math.max(MAX_STRAY_LETTERS, later.length * MAX_SLIP_SHARE);
};

interface Page {
  text: string;
  isExact: boolean;
}

const indexPage = (page: Page) => {
  const words = toWords(page.text);
  return {
    ...page,
    words,
    vocabulary: new Set(words),
    figures: new Set(figuresIn(page.text).map(digitsOf)),
  };
};

type IndexedPage = ReturnType<typeof indexPage>;

const repeats = (later: IndexedPage, earlier: IndexedPage) => {
  if (later.isExact) return later.text === earlier.text && later.words.length >= MIN_EXACT_WORDS;
  const shared = [...later.vocabulary].filter((word) => earlier.vocabulary.has(word)).length;
  if (shared <= Math.max(later.vocabulary.size, earlier.vocabulary.size) * MIN_SHARED) return false;
  if ([...later.figures].some((figure) => !earlier.figures.has(figure))) return false;

  const found = differences(earlier.words, later.words);
  const unexplained = found.filter((difference) => !isSlip(difference));
  // Among many slips, a few words will be garbled past recognition.
  return (
    unexplained.length <= found.length * MAX_GARBLED_SHARE &&
    unexplained.every(([, garbled]) => garbled.length <= MAX_GARBLED_LETTERS)
  );
};

/**
 * Pages that repeat an earlier one but for slips of recognition. A page with a figure, name or
 * sentence of its own is kept, however alike the rest is: dropping it could hide a term.
 */
export const findRepeatedPages = (pages: Page[]) => {
  const indexed = pages.map(indexPage);
  return indexed.flatMap((page, index) =>
    indexed.slice(0, index).some((earlier) => repeats(page, earlier)) ? [index] : [],
  );
};
