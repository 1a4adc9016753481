import { heightOf, middleOf, touches, widen, widthOf, type Box } from '../layout/boxes';
import { neighbors } from '../lists';
import { quantile } from '../statistics';
import { DARK, findBlobs, findRuns, PALEST_INK, type Blob } from './blobs';
import { levelAtShare, samplePixels, WHITE, type GrayImage } from './gray-image';
import { underHighlight } from './highlights';

const GRAIN_ALLOWANCE = 3;
export const MIN_LETTER_HEIGHT = 6;
/** Too small to read, but it must be noticed. */
const MIN_PRINT_HEIGHT = 4;
// The next four are in letter heights. Under the first lie both commas and fine print.
const MAX_SPECK = 0.6;
const MAX_ONE_LINE = 2.2;
export const MAX_TITLE = 6;
const NEIGHBORHOOD = 5;

/** Each letter of a line with the one to its right. */
export const sideBySide = (letters: Box[]) =>
  neighbors(letters.toSorted((a, b) => a.left - b.left));

const findInk = (page: GrayImage) => {
  const grain = WHITE - levelAtShare(samplePixels(page.pixels), 0.25);
  const runs = findRuns(page, Math.max(PALEST_INK - grain * GRAIN_ALLOWANCE, DARK));
  return findBlobs(runs).flatMap((blob) => underHighlight(page, blob));
};

const inkShare = (blob: Blob) => blob.area / (widthOf(blob) * heightOf(blob));

/** A letter or a blurred word, unlike a dot or a sliver of the paper's edge. */
const mayBePrint = (blob: Blob, letterHeight: number) =>
  heightOf(blob) >= MIN_PRINT_HEIGHT &&
  (inkShare(blob) < 0.8 || heightOf(blob) > letterHeight / 2) &&
  widthOf(blob) < heightOf(blob) * 10;

/** Parts letters that touch from one line to the next, halfway between the lines beside them. */
const cutBetweenLines = (blob: Blob, ordinary: Blob[], letterHeight: number) => {
  const neighborhood = widen(blob, letterHeight * NEIGHBORHOOD);
  const middles = ordinary
    .filter((letter) => touches(letter, neighborhood))
    .map(middleOf)
    .sort((a, b) => a - b);
  const cuts = neighbors(middles)
    .filter(([above, below]) => below - above > letterHeight)
    .map(([above, below]) => (above + below) / 2);
  return neighbors([blob.top, ...cuts, blob.bottom]).flatMap(([top, bottom]) =>
    findBlobs(blob.runs.filter(({ y }) => y >= top && y < bottom)),
  );
};

/** Sorts a level page's ink by size. The usual letter is sought among those of `minHeight` or more. */
export const findLetters = (page: GrayImage, minHeight = MIN_LETTER_HEIGHT) => {
  const blobs = findInk(page);
  const letterHeight = quantile(
    blobs
      .filter((blob) => heightOf(blob) >= minHeight && widthOf(blob) >= MIN_LETTER_HEIGHT)
      .map(heightOf),
    0.6,
  );

  const sized = (min: number, max: number) => (blob: Blob) =>
    heightOf(blob) > min * letterHeight && heightOf(blob) <= max * letterHeight;
  const ordinary = blobs.filter(sized(MAX_SPECK, MAX_ONE_LINE));
  const large = blobs
    .filter(sized(MAX_ONE_LINE, MAX_TITLE))
    .flatMap((blob) => cutBetweenLines(blob, ordinary, letterHeight))
    .filter(sized(MAX_SPECK, MAX_TITLE));
  const specks = blobs.filter(sized(0, MAX_SPECK));
  return {
    letterHeight,
    letters: [...ordinary, ...large],
    fine: specks.filter((blob) => mayBePrint(blob, letterHeight)),
    specks,
    drawings: blobs.filter(sized(MAX_TITLE, Infinity)),
  };
};
