import { neighbors } from '../lists';
import { startsMidSentence } from '../text/sentences';
import type { Gutter } from './gutters';
import { rowText, type Line } from './paragraphs';
import { pitch, toRow, type Row } from './rows';

type Cells = (Row | undefined)[];

const WRAPPED_LINE_EMS = 1.6;
const ENDS_MID_PHRASE = /(?:,| (?:the|an?|of|to|in|on|for|by|with|and|or))$/;
const AMOUNT = /^\$? ?[\d,.]{1,15}%?$|^\$/;

const splitIntoCells = (row: Row, edges: number[]): Cells =>
  neighbors([-Infinity, ...edges, Infinity]).map(([left, right]) => {
    const words = row.words.filter((word) => word.left >= left && word.left < right);
    return words.length > 0 ? toRow(words) : undefined;
  });

const runsOn = (above: string, below: string) =>
  ENDS_MID_PHRASE.test(above.slice(-8)) ||
  (startsMidSentence(below) && above.split(' ').length > 2);

/** Whether a printed line carries on the cells above it, or begins a row of the table. */
const continues = (tableRow: Row[][], cells: Cells) => {
  const wraps = cells.flatMap((cell, column) => {
    const last = tableRow[column]?.at(-1);
    if (!cell || !last) return [];
    return [{ column, above: rowText(last), below: rowText(cell), distance: pitch(last, cell) }];
  });
  if (wraps.some(({ distance }) => distance > WRAPPED_LINE_EMS)) return false;
  const label = wraps.find(({ column }) => column === 0);
  if (!label) return true;
  if (wraps.some(({ above, below }) => AMOUNT.test(above) && AMOUNT.test(below))) return false;
  if (startsMidSentence(label.below) || wraps.some(({ above, below }) => runsOn(above, below)))
    return true;
  const hasFewerCells = wraps.length < tableRow.filter((lines) => lines.length > 0).length;
  return hasFewerCells && !/[:_]$/.test(label.above);
};

const cellText = (lines: Row[]) =>
  lines
    .map(rowText)
    .join('\n')
    .replace(/(?<!\p{L}-)\n/gu, ' ');

/** One line for each row of the table, with a wrapped cell's lines kept together. */
export const tableLines = (rows: Row[], gutters: Gutter[]): Line[] => {
  const edges = gutters.map((gutter) => gutter.right).sort((a, b) => a - b);
  const tableRows: { first: Row; last: Row; columns: Row[][] }[] = [];
  for (const row of rows) {
    const cells = splitIntoCells(row, edges);
    const open = tableRows.at(-1);
    if (open && pitch(open.last, row) <= WRAPPED_LINE_EMS && continues(open.columns, cells)) {
      cells.forEach((cell, column) => cell && open.columns[column]?.push(cell));
      open.last = row;
    } else {
      tableRows.push({ first: row, last: row, columns: cells.map((cell) => (cell ? [cell] : [])) });
    }
  }
  return tableRows.map(({ first, last, columns }) => ({
    first,
    last,
    text: columns.map(cellText).filter(Boolean).join('\t'),
  }));
};
