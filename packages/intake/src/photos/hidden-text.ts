import type { Word } from '../layout/rows';
import { range } from '../lists';
import { median, quantile, shareOf, sum } from '../statistics';
import { createTableTest } from './ground';
import { CELL, type Cell, inspectCell, type LitPage, shadeAtMargin } from './page-cells';

/** In cells past the text. Farther off, a gray or bright patch may be the table. */
const PATCH_REACH = 3;
const INK_REACH = 8;
/** This much brighter than any paper on which print shows. */
const GLARE = 1.06;
/** With less than this share of the text's light, print is lost in noise. */
const GLOOM = 0.18;
/** Paper that varies less is a screenshot's, where white is only the page around a gray panel. */
const MIN_UNEVENNESS = 0.5;
/** A wall of print has too little bare paper to tell. */
const MIN_BARE_CELLS = 30;
/** More than print on the back of the sheet adds. */
const MIN_INK_SHADE = 0.03;
/** A header or footer has fewer words than this, in so many rows of cells. */
const RUNNING_LINE = { words: 16, rows: 8 };

const spanOf = (values: number[]) => [quantile(values, 0.02), quantile(values, 0.98)] as const;

const printedOf = (cells: Cell[]) => cells.filter((cell) => cell.isPrinted);

const glareLevel = (cells: Cell[]) => {
  const [, brightest] = spanOf(printedOf(cells).map((cell) => cell.paper));
  // Measured away from the letters, around which compression leaves ripples.
  const bare = cells
    .filter((cell) => !cell.isPrinted && cell.light <= brightest)
    .map((cell) => cell.light);
  const isScreenshot =
    bare.length >= MIN_BARE_CELLS && quantile(bare, 0.9) - median(bare) < MIN_UNEVENNESS;
  return isScreenshot ? Infinity : brightest * GLARE;
};

/** Beside a header or footer lie the paper's edge and, on a short page, bare paper in other light. */
const withoutRunningLines = (textRows: Set<number>, wordRows: number[]) => {
  const isAt = (end: number) => (row: number) => Math.abs(row - end) < RUNNING_LINE.rows;
  const sparseEnds = [Math.min(...textRows), Math.max(...textRows)].filter(
    (end) => wordRows.filter(isAt(end)).length < RUNNING_LINE.words,
  );
  const body = [...textRows].filter((row) => !sparseEnds.some(isAt(row)));
  return body.length > 0 ? new Set(body) : textRows;
};

/** Counts outward from each row of text, for as long as something is found. */
const countBeside = (textRows: Set<number>, reach: number, countIn: (row: number) => number) => {
  const counts = new Map<number, number>();
  for (const start of textRows) {
    for (const step of [-1, 1]) {
      for (let row = start, gap = 0; gap <= reach; row += step) {
        const found = counts.get(row) ?? countIn(row);
        counts.set(row, found);
        gap = found ? 0 : gap + 1;
      }
    }
  }
  return sum([...counts.values()]);
};

/** The area in and next to the text where blur, glare or shadow may hide more, over its own. */
export const hiddenShare = (page: LitPage, words: Word[]) => {
  const [left] = spanOf(words.map((word) => Math.round(word.left)));
  const right = quantile(
    words.map((word) => word.right),
    0.995,
  );
  const wordRows = words.map((word) => Math.floor(word.baseline / CELL));
  const [first, last] = spanOf(wordRows);
  const textRows = new Set(wordRows.filter((row) => row >= first && row <= last));
  const columns = range((right - left) / CELL).map((column) => left + column * CELL);
  const inspectRow = (row: number) => columns.map((x) => inspectCell(page, x, row * CELL));

  const rows = range(last - first + 1).map((offset) => inspectRow(first + offset));
  const printed = printedOf(rows.flat());
  const glare = glareLevel(rows.flat());
  const gloom = median(printed.map((cell) => cell.paper)) * GLOOM;
  const ink = median(printed.map((cell) => 1 - cell.light / cell.paper || 0));
  const inkShade = Math.max(ink / 4, MIN_INK_SHADE);

  const wasRead = (cell: Cell) =>
    words.some(
      (word) =>
        Math.abs(word.baseline - word.size / 4 - cell.top - CELL / 2) < (word.size + CELL) / 2 &&
        word.left < cell.left + CELL &&
        cell.left < word.right,
    );
  const rowAt = (row: number) => rows[row - first] ?? inspectRow(row);
  const isOnTable = createTableTest(page, words);
  const isOnSheet = (cell: Cell) => !isOnTable(cell.left, cell.top, cell.paper);
  const isHidden = (cell: Cell) =>
    (cell.isSmudged || cell.light < gloom || (!cell.isPrinted && cell.light > glare)) &&
    !wasRead(cell) &&
    isOnSheet(cell);
  const isClearOfEdge = (row: number) =>
    [row - 1, row + 1].every((beside) => shareOf(rowAt(beside), isOnSheet) > 0.5);
  // Blur spreads ink but keeps it, so the row is still darker than both of the text's margins.
  const holdsInk = (row: number) =>
    printedOf(rowAt(row)).length === 0 &&
    shadeAtMargin(page, left, 1, row * CELL) > inkShade &&
    shadeAtMargin(page, right, -1, row * CELL) > inkShade &&
    isClearOfEdge(row);

  const inPatches = countBeside(withoutRunningLines(textRows, wordRows), PATCH_REACH, (row) => {
    const { length } = rowAt(row).filter(isHidden);
    return length > columns.length / 4 ? length : 0;
  });
  const inBlurredRows = countBeside(textRows, INK_REACH, (row) =>
    holdsInk(row) ? columns.length : 0,
  );
  return (
    (Math.max(inPatches, inBlurredRows) * CELL ** 2) /
    sum(words.map((word) => (word.right - word.left) * word.size))
  );
};
