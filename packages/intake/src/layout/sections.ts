import { neighbors } from '../lists';
import { median } from '../statistics';
import { endsMidPhrase, endsSentence, startsMidSentence } from '../text/sentences';
import { widthOf } from './boxes';
import { holdsProse, isField } from './fields';
import { columnsOf, type Gutter } from './gutters';
import { rowText, toLine } from './paragraphs';
import { stepOf, type Row } from './rows';

/** How far a section's first row is, in lines, from all the text above and below it. */
const CLEARANCE = { above: 1.15, below: 0.85 };
/** A line that ends any nearer to the gutter may be a full one. */
const SHORT_EMS = 3;
const LONG_WORD_EMS = 6;
/** The most that a block of fields or signatures has. */
const MAX_BLOCK_ROWS = 12;
const OPEN_END = /[\p{L}\d,-]$/u;

const firstEdge = (gutters: Gutter[]) => Math.min(...gutters.map(({ left }) => left));

const lineStep = ([first = []]: Row[][]) => median(neighbors(first).map(stepOf));

const resumes = ([head]: Row[]) => head !== undefined && startsMidSentence(rowText(head));

/** The short rows that stand alone in the first column, where the others stop and start again. */
const findHeadings = (band: Row[], line: number, edge: number) =>
  band.flatMap((row, index) => {
    const [above, below] = [band[index - 1], band[index + 1]];
    const isHeading =
      above &&
      below &&
      edge - row.right > row.size * SHORT_EMS &&
      stepOf([above, row]) > line * CLEARANCE.above &&
      stepOf([row, below]) > line * CLEARANCE.below &&
      below.left < edge &&
      below.right > edge &&
      !resumes([row]) &&
      !resumes([below]);
    return isHeading ? [index] : [];
  });

/** Whether a column stops in mid-sentence, for want of room for the word that comes next. */
const breaksOff = (column: Row[], edge: number, [head]: Row[] = []) => {
  const [foot, word] = [column.at(-1), head?.words[0]];
  if (!foot || !OPEN_END.test(rowText(foot))) return false;
  const needed = word ? widthOf(word) : foot.size * LONG_WORD_EMS;
  const isFull = edge - foot.right < needed + foot.size && !toLine(foot).text.includes('\t');
  return (isFull && !isField(foot)) || endsMidPhrase(rowText(foot));
};

const isForm = (block: Row[][]) =>
  block.every((part) => part.some(isField) && !holdsProse(part)) &&
  block.some((part) => part.length > 1);

/** Fields over the columns are known by their labels, or by a sentence that passes them by. */
const isBlockAbove = (block: Row[][], [first = [], second = []]: Row[][], edge: number) => {
  const [, part = []] = block;
  const foot = first.at(-1);
  if (!foot || resumes(part)) return false;
  if (resumes(second) && !endsSentence(rowText(foot)))
    return !(part.some(isField) ? [part] : block).some(holdsProse);
  if (breaksOff(first, edge, second)) return part.some(isField) && !block.some(holdsProse);
  return isForm(block);
};

/** So are signatures under them. */
const isBlockBelow = (block: Row[][], [first = []]: Row[][], edge: number) => {
  const [part = []] = block;
  if (part.length === 0 || block.some(resumes) || breaksOff(part, edge)) return false;
  const areNames = block.every((rows) => rows.length === 1 && !holdsProse(rows));
  if (!breaksOff(first, edge)) return areNames || isForm(block);
  return !block.some(holdsProse) || block.every((rows) => isField(rows.at(-1)));
};

/** The gaps across all the columns, whose lines may not be level, widest first. */
const findGaps = (band: Row[], line: number) =>
  neighbors(band)
    .flatMap(([above, below], index) => {
      const top = above.words.reduce((low, word) => Math.max(low, word.baseline), -Infinity);
      const bottom = below.words.reduce((high, word) => Math.min(high, word.baseline), Infinity);
      const step = bottom - top;
      return step > line * CLEARANCE.above ? { index: index + 1, level: top + step / 2, step } : [];
    })
    .sort((a, b) => b.step - a.step);

const between = (columns: Row[][], top: number, bottom: number) =>
  columns.map((column) => column.filter(({ baseline }) => baseline > top && baseline <= bottom));

/** Headings that are too short to cross a gutter count if the sentences run on that way. */
const splitAtHeadings = (band: Row[], gutters: Gutter[], line: number) => {
  const edge = firstEdge(gutters);
  const headings = findHeadings(band, line, edge);
  if (headings.length === 0) return undefined;
  const sections = neighbors([0, ...headings, band.length]).map((limits) =>
    columnsOf(band.slice(...limits), gutters),
  );
  const areApart = neighbors(sections).some(
    ([[first = [], second = []], [, nextSecond = []]]) =>
      (second.length > 0 && breaksOff(first, edge, second)) ||
      (resumes(nextSecond) && !resumes(second)),
  );
  return areApart ? sections.flat() : undefined;
};

/** Parts the columns' text from fields over it and signatures under it, which share its gutters. */
export const splitOffBlocks = (band: Row[], gutters: Gutter[]) => {
  const columns = columnsOf(band, gutters);
  const edge = firstEdge(gutters);
  const gaps = findGaps(band, lineStep(columns));
  const over = (level: number) => between(columns, -Infinity, level);
  const under = (level: number) => between(columns, level, Infinity);

  const end = gaps.find(
    ({ index, level }) =>
      band.length - index <= MAX_BLOCK_ROWS && isBlockBelow(under(level), over(level), edge),
  ) ?? { index: band.length, level: Infinity };
  const start = gaps.find(
    ({ index, level }) =>
      index <= MAX_BLOCK_ROWS &&
      isBlockAbove(over(level), between(columns, level, end.level), edge),
  ) ?? { index: 0, level: -Infinity };
  return {
    above: over(start.level),
    text: between(columns, start.level, end.level),
    textRows: band.slice(start.index, end.index),
    below: under(end.level),
  };
};

/** The columns in reading order, where each section has a set of its own. */
export const columnsBySection = (band: Row[], gutters: Gutter[]) => {
  const { above, text, textRows, below } = splitOffBlocks(band, gutters);
  return [...above, ...(splitAtHeadings(textRows, gutters, lineStep(text)) ?? text), ...below];
};
