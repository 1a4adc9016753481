import { distance } from 'fastest-levenshtein';
import { parsePageNumber } from './page-numbers';
import { couldBeTerm, endsSentence, figuresIn, startsMidSentence } from './sentences';

type EdgeLine = ReturnType<typeof toEdgeLine>;

const EDGE_LINES = 6;
const MAX_LINE_LENGTH = 200;
const SLIP_SHARE = 0.15;
/** Too few to hide a "not": two sentences that differ by a word may be two different terms. */
const SENTENCE_SLIPS = 2;
const NUMBER_LINE_LETTERS = 45;
/** Initials or a smudge outside the footer don't end the search for it. */
const STRAY_LETTERS = 8;
const SMUDGE = /^\D{1,3}$/;
const SURE_REPEATS = 3;
const NUMBERED_HEADING =
  /^(?:(?:article|section|exhibit|schedule|addendum) \S{1,5}$|\d{1,2}[.)] )/i;

const toEdgeLine = ({ text, index }: { text: string; index: number }) => ({
  index,
  text,
  // Without numbers and codes, so that those don't tell two copies apart.
  letters: text
    .slice(0, MAX_LINE_LENGTH)
    .toLowerCase()
    .split(/\s/)
    .filter((word) => !/\d|page$|^of$/.test(word))
    .join('')
    .replace(/[^a-z]/g, ''),
  figures: figuresIn(text).join(),
  number: parsePageNumber(text),
  couldBeTerm: couldBeTerm(text),
});

/** A page's outermost lines, from the edge inward: first the top's, then the bottom's. */
const edgesOf = (lines: string[]) => {
  const printed = lines.flatMap((text, index) => (text ? [{ text, index }] : []));
  return [printed, printed.toReversed()].map((edge) => edge.slice(0, EDGE_LINES).map(toEdgeLine));
};

const isSameLine = (a: EdgeLine, b: EdgeLine) => {
  const slips = Math.min(a.letters.length * SLIP_SHARE, a.couldBeTerm ? SENTENCE_SLIPS : Infinity);
  return (
    a.letters !== '' &&
    a.figures === b.figures &&
    Math.abs(a.letters.length - b.letters.length) <= slips &&
    (a.letters === b.letters || distance(a.letters, b.letters) <= slips)
  );
};

const isRunning = (line: EdgeLine, copies: number, pageCount: number) => {
  if (line.number && line.letters.length <= NUMBER_LINE_LETTERS && !line.couldBeTerm) return true;
  if (copies >= SURE_REPEATS) return true;
  return copies >= Math.max(2, pageCount * 0.4) && !startsMidSentence(line.text);
};

/** Walks in from one edge of a page, given the same edge of every page. */
const findRunning = (edge: EdgeLine[], allEdges: EdgeLine[][]) => {
  const pageCount = allEdges.filter((other) => other.length > 0).length;
  const holdersOf = (line: EdgeLine) =>
    allEdges.filter((other) => other.some((twin) => isSameLine(line, twin)));
  const running: (EdgeLine & { isLastCopy?: boolean })[] = [];
  for (const [depth, line] of edge.entries()) {
    if (line.text.length > MAX_LINE_LENGTH || NUMBERED_HEADING.test(line.text)) break;
    const isBareNumber = line.number && !line.number.isLabeled;
    if (isBareNumber && (running.length < depth || running.some(({ number }) => number))) break;
    const holders = holdersOf(line);
    if (isRunning(line, holders.length, pageCount)) {
      running.push(...edge.slice(0, depth).filter((outer) => SMUDGE.test(outer.text)));
      running.push({ ...line, isLastCopy: holders.at(-1) === edge });
    } else if (line.letters.length > STRAY_LETTERS) break;
  }
  if (running.every((line) => line.number)) return running;
  // Where the likeness never ends, the pages are two of one form, and these lines are their body.
  const isBody = edge.every((line) => line.number || holdersOf(line).length > 1);
  return running.filter(
    (line, depth) =>
      !isBody || line.number || (depth === 0 && !line.couldBeTerm && !endsSentence(line.text)),
  );
};

/** Removes running headers, footers and page numbers, and gives each page's printed number. */
export const stripRunningLines = (pages: string[]) => {
  const pageLines = pages.map((page) => page.split('\n'));
  const edges = pageLines.map(edgesOf);

  return pageLines.map((lines, pageIndex) => {
    const ownEdges = edges[pageIndex] ?? [];
    const running = ownEdges.flatMap((edge, side) =>
      findRunning(
        edge,
        edges.map((other) => other[side] ?? []),
      ),
    );
    // A term printed on every page is still a term. Its last copy stays, clear of the body.
    const terms = running.filter((line) => line.couldBeTerm && line.isLastCopy);
    const text = [
      lines.filter((_, index) => !running.some((line) => line.index === index)),
      lines.filter((_, index) => terms.some((line) => line.index === index)),
    ].map((part) => part.join('\n').trim());
    const numbers = running.flatMap((line) => line.number ?? []);
    return {
      text: text.join('\n\n').trim(),
      printedNumber: numbers.find((number) => number.isLabeled) ?? numbers.at(-1),
    };
  });
};
