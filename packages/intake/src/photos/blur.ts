import type { Word } from '../layout/rows';
import { range } from '../lists';
import { quantile, sum } from '../statistics';
import { DARK, WHITE, type GrayImage } from './gray-image';

const CELL = 24;
/** Darker than print that shows through from the back of the sheet. */
const SMUDGE = 195;
const MAX_GRAIN = 7;
/** In cells. A wider gap is the page's margin, and what lies past it is the table. */
const MAX_GAP = 3;

const isSmudged = ({ pixels, width }: GrayImage, left: number, top: number) => {
  let darkest = WHITE;
  let grain = 0;
  let gray = 0;
  for (let y = top; y < top + CELL; y += 2) {
    for (let x = left; x < left + CELL; x += 2) {
      const own = pixels[y * width + x] ?? WHITE;
      darkest = Math.min(darkest, own);
      if (own < SMUDGE) gray++;
      grain += Math.abs(own - (pixels[y * width + x + 1] ?? WHITE));
    }
  }
  const samples = (CELL / 2) ** 2;
  return gray > samples / 4 && darkest > DARK / 2 && grain < MAX_GRAIN * samples;
};

/** The area in and next to the text that is too out of focus to show letters, over the text's own. */
export const blurredShare = (page: GrayImage, words: Word[]) => {
  const left = Math.round(
    quantile(
      words.map((word) => word.left),
      0.02,
    ),
  );
  const right = quantile(
    words.map((word) => word.right),
    0.98,
  );
  const columns = range((right - left) / CELL).map((column) => left + column * CELL);
  const smudgedCells = (row: number) => {
    const { length } = columns.filter((x) => isSmudged(page, x, row * CELL));
    return length > columns.length / 4 ? length : 0;
  };

  const rows = words.map((word) => Math.floor(word.baseline / CELL));
  const [first, last] = [quantile(rows, 0.02), quantile(rows, 0.98)];
  let cells = sum(range(last - first + 1).map((offset) => smudgedCells(first + offset)));
  for (const [start, step] of [
    [first, -1],
    [last, 1],
  ] as const) {
    for (let row = start + step, gap = 0; gap < MAX_GAP; row += step) {
      const found = smudgedCells(row);
      cells += found;
      gap = found ? 0 : gap + 1;
    }
  }
  return (cells * CELL * CELL) / sum(words.map((word) => (word.right - word.left) * word.size));
};
