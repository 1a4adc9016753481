import { neighbors } from '../lists';
import { quantile, shareOf } from '../statistics';
import { endsMidPhrase, endsSentence, startsMidSentence } from '../text/sentences';
import { widthOf } from './boxes';
import { startTogether } from './columns';
import { columnsOf, type Gutter } from './gutters';
import { rowText } from './paragraphs';
import type { Row } from './rows';
import { columnsBySection } from './sections';

const MAX_WIDTH_EMS = 16;
const MIN_LINES = 8;
const MIN_SIZE_RATIO = 0.7;
/** A table's cells end where their phrases do, and running text breaks anywhere. */
const MIN_MID_PHRASE_SHARE = 0.1;

const widthInEms = (column: Row[]) =>
  quantile(
    column.map((row) => widthOf(row) / row.size),
    0.95,
  );

const areAlike = (sizes: number[]) => Math.min(...sizes) > Math.max(...sizes) * MIN_SIZE_RATIO;

const hasSentences = (column: Row[]) =>
  column.some(({ words }) => words.some(({ text }) => /\p{L}{3}\.$/u.test(text.slice(-4))));

const breaksMidPhrase = (row: Row) => endsMidPhrase(rowText(row).toLowerCase());

const runsOver = (left: Row[], [head]: Row[]) => {
  const foot = left.at(-1);
  if (!foot || !head || endsSentence(rowText(foot))) return false;
  const isAllCapitals = !/\p{Ll}/u.test(left.map(rowText).join(''));
  return startsMidSentence(rowText(head)) || breaksMidPhrase(foot) || isAllCapitals;
};

/**
 * Lines of a few words look like a table's cells. They are columns only if those are of one size,
 * and a sentence runs from the foot of one to the head of the next.
 */
export const splitNarrowColumns = (rows: Row[], gutters: Gutter[]) => {
  if (rows.length < MIN_LINES) return undefined;
  const columns = columnsOf(rows, gutters);
  // The text may run out early in the last one.
  const full = columns.length > 2 ? columns.slice(0, -1) : columns;
  const areColumns =
    columns.every((column) => widthInEms(column) < MAX_WIDTH_EMS) &&
    areAlike(full.map(widthInEms)) &&
    areAlike(full.map((column) => column.length)) &&
    full.every(hasSentences) &&
    shareOf(full.flat(), breaksMidPhrase) >= MIN_MID_PHRASE_SHARE &&
    neighbors(columns).some((pair) => runsOver(...pair)) &&
    !neighbors(full).every((pair) => startTogether(...pair));
  return areColumns ? columnsBySection(rows, gutters) : undefined;
};
