import { LIMITS } from '@evenhand/api';
import { neighbors, range } from '../lists';

interface PageNumber {
  number: number;
  total?: number;
  /** False for a bare number, which could as well be a figure from the text. */
  isLabeled: boolean;
}

const LABELED = /(?<![a-z] )\b(?:page|pg\.?) ?(\d{1,3})(?: ?(?:of|\/) ?(\d{1,3}))?\b(?![.,)])/i;
const CAPITALIZED = /\b(?:Page|PAGE) ?(\d{1,3})(?: ?(?:[o0O]{1,2}[fF]|\/) ?(\d{1,3})\b|$)/;
const OF_TOTAL = /(?:^|\t)(\d{1,3}) ?(?:of|\/) ?(\d{1,3})$/;
const BARE = /^[-–—[(]? ?(\d{1,3}) ?[-–—\])]?$/;
const FACING_PAGES = /^(\d{1,3})\t(\d{1,3})$/;
const REFERS_TO_PAGE = /\b(?:on|see|to|from|continued)\W{1,3}(?:page|pg)/i;
const MAX_PAGES_TO_A_SHEET = 4;

/** Recognition reads the 1 of a small "Page 1 of" as a letter, or as both. */
const MISREAD_ONE = /Page ?(?:[lI|i]1?|1[lI|i]) ?(?=[o0O]{1,2}[fF])/;

export const parsePageNumber = (text: string): PageNumber | undefined => {
  const line = text
    .replace(MISREAD_ONE, 'Page 1 ')
    .replaceAll('_', ' ')
    .replace(FACING_PAGES, (both, left, right) =>
      Number(right) === Number(left) + 1 ? right : both,
    );
  const labeled = CAPITALIZED.exec(line) ?? LABELED.exec(line) ?? OF_TOTAL.exec(line);
  const match = labeled ?? BARE.exec(line);
  if (!match) return undefined;
  const [read, total] = [Number(match[1]), Number(match[2]) || undefined];
  const last = total ?? Infinity;
  // The o of "of" is sometimes read twice, first as a zero.
  const number = read > last && read % 10 === 0 ? read / 10 : read;
  return number > last ? undefined : { number, total, isLabeled: !!labeled };
};

const numbersInLine = (line: string) => {
  const cells = line.split(/\t|(?<=\d\/\d{1,2}) /).filter((cell) => !REFERS_TO_PAGE.test(cell));
  const numbers = cells.flatMap((cell) => parsePageNumber(cell) ?? []);
  // A table of contents has numbers too, but beside other words and with no total.
  return numbers.length === cells.length
    ? numbers
    : numbers.filter(({ total, isLabeled }) => total ?? (isLabeled && numbers.length > 1));
};

/** The numbers of pages that are printed two or four to this sheet. */
const sharingSheet = (sheet: string) => {
  const pages = sheet
    .split('\n')
    .flatMap(numbersInLine)
    .sort((a, b) => a.number - b.number);
  const isRun = neighbors(pages).every(([a, b]) => b.number === a.number + 1);
  return isRun && pages.length > 1 && pages.length <= MAX_PAGES_TO_A_SHEET ? pages : [];
};

/** One run of numbering, such as a lease's "of 14" apart from its addendum's "of 2". */
const missingFromSeries = (printed: (PageNumber | undefined)[], total: number | undefined) => {
  const series = printed.flatMap((page, index) =>
    page && page.total === total ? [{ ...page, index }] : [],
  );
  const seen = new Set(series.map((page) => page.number));
  const last = total ?? Math.max(...seen);
  const isCertain = series.some((page) => page.isLabeled);
  if (!isCertain && (seen.size < 2 || last > seen.size * 2 + 1)) return [];
  if (last > LIMITS.scanPages * 2) return [];

  // A page whose number is unprinted or illegible stands in for the one next to its neighbor's.
  const unnumbered = new Set(printed.flatMap((page, index) => (page ? [] : [index])));
  for (const step of [1, -1]) {
    for (const { index, number } of series) {
      for (let offset = step; unnumbered.has(index + offset); offset += step) {
        if (seen.has(number + offset) || number + offset > last) break;
        unnumbered.delete(index + offset);
        seen.add(number + offset);
      }
    }
  }
  return range(last + 1).filter((number) => number > 0 && !seen.has(number));
};

/** A number that breaks an otherwise unbroken run, as in 4, 8, 6, was misread. */
const dropMisread = (printed: (PageNumber | undefined)[]) =>
  printed.map((page, index) => {
    const [before, after] = [printed[index - 1], printed[index + 1]];
    const others = printed.filter((other) => other !== page);
    const sharesTotal = others.some((other) => other && other.total === page?.total);
    const followsOn = before && page?.number === before.number + 1;
    const leadsOn = after && page?.number === after.number - 1;
    const isAdrift = !others.some(
      (other) => other && page && Math.abs(other.number - page.number) === 1,
    );
    const isTaken = others.some((other) => other?.number === page?.number);
    if (!sharesTotal && (followsOn || leadsOn)) return undefined;
    return before && after?.number === before.number + 2 && (isTaken || (isAdrift && !page?.total))
      ? undefined
      : page;
  });

/** The printed numbers that are skipped, given each page's own. The pages may be in any order. */
export const findMissingPages = (printed: (PageNumber | undefined)[], sheets: string[]) => {
  const trusted = dropMisread(printed);
  const totals = new Set(trusted.flatMap((page) => (page ? [page.total] : [])));
  const missing = [...totals].flatMap((total) => {
    const skipped = missingFromSeries(trusted, total);
    if (skipped.length === 0) return [];
    const shared = sheets.flatMap(sharingSheet).filter((page) => page.total === total);
    return skipped.filter((number) => shared.every((page) => page.number !== number));
  });
  return [...new Set(missing)].sort((a, b) => a - b);
};

/** Puts shuffled pages back, but only if each says which it is of the same total. Empty ones stay. */
export const inPrintedOrder = <Page extends { text: string; printedNumber?: PageNumber }>(
  pages: Page[],
) => {
  const numberOf = (page: Page) => page.printedNumber?.number ?? 0;
  const sorted = pages.filter((page) => page.text).sort((a, b) => numberOf(a) - numberOf(b));
  const total = sorted[0]?.printedNumber?.total;
  const isWhole = sorted.every(
    (page, index) => page.printedNumber?.total === total && numberOf(page) === index + 1,
  );
  if (!isWhole || total !== sorted.length) return pages;
  return pages.map((page) => (page.text && sorted.shift()) || page);
};
