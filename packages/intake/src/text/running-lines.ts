import { distance } from 'fastest-levenshtein';
import { parsePageNumber, type PageNumber } from './page-numbers';
import { endsSentence, startsMidSentence } from './sentences';

interface EdgeLine {
  index: number;
  text: string;
  /** Its letters alone, so that page numbers, dates and blanks don't tell two copies apart. */
  key: string;
  amounts: string;
}

const EDGE_LINES = 4;
const MAX_LINE_LENGTH = 200;
const SLIP_SHARE = 0.15;
const NUMBER_LINE_LETTERS = 45;
const SENTENCE_WORDS = 6;
const NUMBERED_HEADING =
  /^(?:(?:article|section|exhibit|schedule|addendum) \S{1,5}$|\d{1,2}[.)] )/i;

/** A page's outermost lines, from the edge inward: first the top's, then the bottom's. */
const edgesOf = (lines: string[]): EdgeLine[][] => {
  const printed = lines.flatMap((text, index) => (text ? [{ text, index }] : []));
  return [printed.slice(0, EDGE_LINES), printed.slice(-EDGE_LINES).reverse()].map((edge) =>
    edge.map(({ text, index }) => ({
      index,
      text,
      key: text.toLowerCase().replace(/[^a-z]/g, ''),
      amounts: text.match(/\$ ?[\d,.]{1,15}|\d{1,3}%/g)?.join() ?? '',
    })),
  );
};

const isSameLine = (a: EdgeLine, b: EdgeLine) => {
  // Two sentences that differ in a word or a figure may be two different terms.
  if (endsSentence(a.text) && endsSentence(b.text) && !parsePageNumber(a.text))
    return a.text === b.text;
  const slips = a.key.length * SLIP_SHARE;
  return (
    a.amounts === b.amounts &&
    Math.abs(a.key.length - b.key.length) <= slips &&
    distance(a.key, b.key) <= slips
  );
};

const couldBeTerm = ({ text, amounts }: EdgeLine) =>
  amounts !== '' ||
  (text.match(/\b[a-z]{2,}/g) ?? []).length >= SENTENCE_WORDS ||
  (endsSentence(text) && text.split(' ').length >= SENTENCE_WORDS);

/** Removes running headers, footers and page numbers, and gives each page's printed number. */
export const stripRunningLines = (pages: string[]) => {
  const pageLines = pages.map((page) => page.split('\n'));
  const edges = pageLines.map(edgesOf);
  // Under half, since left and right pages can differ and an addendum has its own footer.
  const minRepeats = Math.min(Math.max(2, Math.ceil(pages.filter(Boolean).length * 0.4)), 3);

  return pageLines.map((lines, pageIndex) => {
    const dropped = new Set<number>();
    const numbers: PageNumber[] = [];
    edges[pageIndex]?.forEach((edge, side) => {
      for (const line of edge) {
        if (line.text.length > MAX_LINE_LENGTH || NUMBERED_HEADING.test(line.text)) break;
        const number = parsePageNumber(line.text);
        if (number && !number.isLabeled && numbers.length > 0) break;
        if (number) numbers.push(number);
        const holders = edges.flatMap((other, index) =>
          line.key && other[side]?.some((twin) => isSameLine(line, twin)) ? [index] : [],
        );
        const isNumberLine = number && line.key.length <= NUMBER_LINE_LETTERS && !couldBeTerm(line);
        const isSentenceEnd =
          startsMidSentence(line.text) && endsSentence(line.text) && holders.length < 3;
        if (!isNumberLine && (holders.length < minRepeats || isSentenceEnd)) break;
        // A term printed on every page is still a term, so its last copy stays.
        if (!couldBeTerm(line) || holders.at(-1) !== pageIndex) dropped.add(line.index);
      }
    });
    return {
      text: lines
        .filter((_, index) => !dropped.has(index))
        .join('\n')
        .trim(),
      printedNumber: numbers.find((number) => number.isLabeled) ?? numbers[0],
    };
  });
};
