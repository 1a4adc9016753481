import { neighbors } from '../lists';
import { quantile, shareOf } from '../statistics';
import { endsMidPhrase, startsMidSentence } from '../text/sentences';
import { holdsProse } from './fields';
import { columnsOf, type Gutter } from './gutters';
import { rowText } from './paragraphs';
import { pitch, sharesRow, type Row } from './rows';
import { columnsBySection, splitOffBlocks } from './sections';
import { isSidebar } from './sidebars';

const MIN_COLUMN_CHARACTERS = 22;
const MIN_PAGE_CHARACTERS = 60;
const MIN_FLOWING_LINES = 4;
const OPENS_CELL = /^(?:\p{Lu}[\p{Ll} ]|[$\d])/u;

const lengthAt = (cells: string[], share: number) =>
  quantile(
    cells.map((cell) => cell.length),
    share,
  );

const isWide = (cells: string[]) => lengthAt(cells, 0.7) >= MIN_COLUMN_CHARACTERS;

/** As where two pages share a sheet. Short clauses seldom wrap at this width. */
const isPageWide = (cells: string[]) =>
  cells.filter((cell) => cell.length >= MIN_PAGE_CHARACTERS).length >= MIN_FLOWING_LINES;

/** Running text fills its lines, and breaks them in mid-sentence. */
const flows = (cells: string[]) => {
  const fullLength = lengthAt(cells, 0.85) * 0.7;
  const full = cells.filter((cell) => cell.length >= fullLength && !cell.includes('___'));
  return (
    full.length >= Math.max(MIN_FLOWING_LINES, cells.length * 0.35) &&
    shareOf(cells, (cell) => !OPENS_CELL.test(cell)) >= 0.3
  );
};

const blockStarts = (rows: Row[]) => {
  const pairs = neighbors(rows);
  const spacing = Math.min(
    quantile(
      pairs.map((pair) => pitch(...pair)),
      0.25,
    ),
    2.4,
  );
  return pairs.filter((pair) => pitch(...pair) > spacing * 1.15).map(([, below]) => below);
};

const isUnfinished = (row?: Row) => row !== undefined && endsMidPhrase(rowText(row));

/** In a table, whenever one side starts afresh the other does too, and no cell ends mid-phrase. */
export const startTogether = (left: Row[], right: Row[], minStarts = 2) => {
  const opensBeside = (side: Row[]) => (start: Row) =>
    side.some(
      (row, index) =>
        sharesRow(row, start) && OPENS_CELL.test(rowText(row)) && !isUnfinished(side[index - 1]),
    );
  const matches = [
    ...blockStarts(left).map(opensBeside(right)),
    ...blockStarts(right).map(opensBeside(left)),
    ...(isUnfinished(left.at(-1)) ? [false] : []),
  ];
  return matches.length >= minStarts && shareOf(matches, Boolean) >= 0.8;
};

/** The two sides of a gutter if they are read one after the other, and not across like a table. */
export const splitColumns = (rows: Row[], gutter: Gutter) => {
  const band = rows.slice(gutter.start, gutter.end);
  const [left = [], right = []] = columnsOf(band, [gutter]);
  const leftCells = left.map((row) => rowText(row).split('\t').at(-1) ?? '');
  const rightCells = right.map((row) => rowText(row).split('\t')[0] ?? '');
  const isRunningText =
    isWide(leftCells) &&
    isWide(rightCells) &&
    (flows(leftCells) || (flows(rightCells) && left.length >= right.length * 0.7));
  // Fields and signatures start side by side, whatever is between them.
  const isTable = () => {
    if (!startTogether(left, right)) return false;
    const [leftText = [], rightText = []] = splitOffBlocks(band, [gutter]).text;
    return !holdsProse(leftText) || startTogether(leftText, rightText, 1);
  };
  const areColumns =
    (isRunningText || [leftCells, rightCells].every(isPageWide)) &&
    (startsMidSentence(rightCells[0] ?? '') || !isTable());
  if (areColumns) return columnsBySection(band, [gutter]);
  const hasSidebar = isWide(leftCells)
    ? !isWide(rightCells) && isSidebar(right, left)
    : isWide(rightCells) && isSidebar(left, right);
  return hasSidebar ? [left, right] : undefined;
};
