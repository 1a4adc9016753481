import { neighbors } from '../lists';
import { clamp, median, quantile } from '../statistics';
import { endsMidPhrase, endsSentence, startsMidSentence } from '../text/sentences';
import { columnLimits, type Gutter } from './gutters';
import { rowText, type Line } from './paragraphs';
import { pitch, toRow, type Row } from './rows';

interface TableRow {
  first: Row;
  last: Row;
  columns: Row[][];
}

const WRAPPED_LINE_EMS = 1.6;
const MAX_WRAPPED_LINE_EMS = 2;
const CENTERED_EMS = 0.3;
const MAX_LABEL_LINES = 4;
const AMOUNT = /^\$? ?[\d,.]{1,15}%?$|^\$/;

const splitIntoCells = (row: Row, gutters: Gutter[]) =>
  columnLimits(gutters).map(([left, right]) => {
    const words = row.words.filter((word) => word.left >= left && word.left < right);
    return words.length > 0 ? [toRow(words)] : [];
  });

const runsOn = (above: string, below: string) =>
  endsMidPhrase(above.slice(-8)) || (startsMidSentence(below) && above.split(' ').length > 2);

/** How far apart the lines of one cell may be, which is further in a table that is loosely set. */
const wrapLimit = (pairs: [Row, Row][]) => {
  const firstWraps = pairs.filter((pair) => {
    const [above, below] = [rowText(pair[0]), rowText(pair[1])];
    return /^\p{Lu}/u.test(above) && !endsSentence(above) && runsOn(above, below);
  });
  const usual = firstWraps.length < 2 ? 0 : median(firstWraps.map((pair) => pitch(...pair)));
  return clamp(usual * 1.08, WRAPPED_LINE_EMS, MAX_WRAPPED_LINE_EMS);
};

/** Whether a printed line carries on the cells above it, or begins a row of the table. */
const continues = (open: TableRow, line: TableRow, limit: number) => {
  const wraps = line.columns.flatMap(([cell], column) => {
    const last = open.columns[column]?.at(-1);
    if (!cell || !last) return [];
    return [{ column, above: rowText(last), below: rowText(cell), distance: pitch(last, cell) }];
  });
  if (wraps.some(({ distance }) => distance > limit)) return false;
  const isMidSentence = wraps.some(({ above, below }) => runsOn(above, below));
  if (!isMidSentence && pitch(open.last, line.first) > limit) return false;
  const label = wraps.find(({ column }) => column === 0);
  if (!label) return true;
  if (wraps.some(({ above, below }) => AMOUNT.test(above) && AMOUNT.test(below))) return false;
  if (startsMidSentence(label.below) || isMidSentence) return true;
  const hasFewerCells = wraps.length < open.columns.filter((lines) => lines.length > 0).length;
  return hasFewerCells && !/[:_]$/.test(label.above);
};

const cellText = (lines: Row[]) =>
  lines
    .map(rowText)
    .join('\n')
    .replace(/(?<!\p{L}-)\n/gu, ' ');

const gather = (parts: TableRow[], belongs: (open: TableRow, part: TableRow) => boolean) => {
  const gathered: (TableRow & { parts: TableRow[] })[] = [];
  for (const part of parts) {
    const open = gathered.at(-1);
    if (open && belongs(open, part)) {
      part.columns.forEach((lines, column) => open.columns[column]?.push(...lines));
      open.last = part.last;
      open.parts.push(part);
    } else {
      const { first, last } = part;
      gathered.push({
        first,
        last,
        columns: part.columns.map((lines) => [...lines]),
        parts: [part],
      });
    }
  }
  return gathered;
};

/** The stretches of printed lines that have no cell's padding between them. */
const findBands = (printed: TableRow[], pairs: [Row, Row][], limit: number) => {
  const pitches = pairs.map((pair) => pitch(...pair));
  const spacing = Math.min(quantile(pitches, 0.1) * 1.12, limit);
  return gather(printed, (open, part) =>
    open.columns.some((lines) => {
      const last = lines.at(-1);
      return last && part.columns.some(([cell]) => cell && pitch(last, cell) < spacing);
    }),
  );
};

/** Whether a label is set beside the middle or the end of a longer cell, and not beside its start. */
const hasLoweredLabel = ({ columns: [label = [], ...others] }: TableRow) =>
  others.some((cell) => {
    const [first, last, top, bottom] = [label[0], label.at(-1), cell[0], cell.at(-1)];
    if (!first || !last || !top || !bottom || label.length > MAX_LABEL_LINES) return false;
    const [above, below] = [pitch(top, first), pitch(last, bottom)];
    const isOneCell = () => neighbors(cell.map(rowText)).some((pair) => runsOn(...pair));
    return (
      above > CENTERED_EMS &&
      neighbors(label).every((pair) => pitch(...pair) < WRAPPED_LINE_EMS) &&
      (Math.abs(above - below) < CENTERED_EMS || (below < CENTERED_EMS && isOneCell()))
    );
  });

/** One line for each row of the table, with a wrapped cell's lines kept together. */
export const tableLines = (rows: Row[], gutters: Gutter[]): Line[] => {
  const printed = rows.map((row) => ({
    first: row,
    last: row,
    columns: splitIntoCells(row, gutters),
  }));
  const pairs = gather(printed, () => true).flatMap(({ columns }) => columns.flatMap(neighbors));
  const limit = wrapLimit(pairs);
  const wholeRows = new Map(
    findBands(printed, pairs, limit)
      .filter(hasLoweredLabel)
      .flatMap((band) => band.parts.map(({ first }) => [first, band] as const)),
  );
  const tableRows = gather(printed, (open, line) =>
    wholeRows.has(open.last) || wholeRows.has(line.first)
      ? wholeRows.get(open.last) === wholeRows.get(line.first)
      : continues(open, line, limit),
  );
  return tableRows.map(({ first, last, columns }) => ({
    first,
    last,
    text: columns.map(cellText).filter(Boolean).join('\t'),
  }));
};
