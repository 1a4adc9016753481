import { startsMidSentence } from '../text/sentences';
import type { Gutter } from './gutters';
import { rowText, type Line } from './paragraphs';
import { neighbors, pitch, toRow, type Row } from './rows';

type Cells = (Row | undefined)[];

const WRAPPED_LINE_EMS = 1.6;

const splitIntoCells = (row: Row, edges: number[]): Cells =>
  neighbors([-Infinity, ...edges, Infinity]).map(([left, right]) => {
    const words = row.words.filter((word) => word.left >= left && word.left < right);
    return words.length > 0 ? toRow(words) : undefined;
  });

/** Whether a printed line carries on the cells above it, or begins a row of the table. */
const continues = (tableRow: Row[][], cells: Cells) => {
  const wraps = cells.flatMap((cell, column) => {
    const above = tableRow[column]?.at(-1);
    return cell && above ? [{ cell, distance: pitch(above, cell) }] : [];
  });
  if (wraps.some(({ distance }) => distance > WRAPPED_LINE_EMS)) return false;
  const midSentence = wraps.filter(({ cell }) => startsMidSentence(rowText(cell)));
  if (midSentence.length * 2 > wraps.length || midSentence[0]?.cell === cells[0]) return true;
  return !cells[0] || wraps.length < tableRow.filter((lines) => lines.length > 0).length;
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
