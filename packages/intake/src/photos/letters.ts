import { heightOf, middleOf, touches, widen, widthOf } from '../layout/boxes';
import { neighbors } from '../lists';
import { quantile } from '../statistics';
import { bridgeRuns, DARK, findBlobs, findRuns, type Blob } from './blobs';
import { samplePixels, WHITE, type GrayImage } from './gray-image';

/** On paper with no grain, hairlines this pale still hold a letter together. */
const PALEST_INK = 195;
const GRAIN_ALLOWANCE = 3;
const MIN_LETTER_HEIGHT = 6;
// The next five are in letter heights. Between the first two lie both commas and fine print.
const MIN_FINE_PRINT = 0.3;
const MAX_SPECK = 0.6;
const MAX_ONE_LINE = 2.2;
const MAX_TITLE = 6;
const NEIGHBORHOOD = 5;

const findInk = (page: GrayImage) => {
  const grain = WHITE - quantile(samplePixels(page.pixels), 0.25);
  return findBlobs(findRuns(page, Math.max(PALEST_INK - grain * GRAIN_ALLOWANCE, DARK)));
};

const inkShare = (blob: Blob) => blob.area / (widthOf(blob) * heightOf(blob));

/** Unlike a dot, or a sliver of the paper's edge. */
const isLetterShaped = (blob: Blob, letterHeight: number) =>
  (inkShare(blob) < 0.7 || heightOf(blob) > letterHeight / 2) && widthOf(blob) < heightOf(blob) * 5;

const isLightOnDark = (blob: Blob, letterHeight: number) =>
  heightOf(blob) > letterHeight * 1.5 &&
  widthOf(blob) > Math.max(letterHeight * 8, heightOf(blob) * 2) &&
  inkShare(blob) > 0.62;

const invertBars = (page: GrayImage, bars: Blob[]): GrayImage => {
  const pixels = new Uint8Array(page.pixels);
  for (const { y, left, right } of bars.flatMap(({ runs }) => bridgeRuns(runs, Infinity))) {
    for (let index = y * page.width + left; index < y * page.width + right; index++)
      pixels[index] = WHITE - (page.pixels[index] ?? WHITE);
  }
  return { ...page, pixels };
};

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

/** Sorts a level page's ink by size, once its white-on-black headings are black on white. */
export const findLetters = (page: GrayImage) => {
  const ink = findInk(page);
  const letterHeight = quantile(
    ink
      .filter((blob) => Math.min(heightOf(blob), widthOf(blob)) >= MIN_LETTER_HEIGHT)
      .map(heightOf),
    0.6,
  );
  const bars = ink.filter((blob) => isLightOnDark(blob, letterHeight));
  const image = bars.length > 0 ? invertBars(page, bars) : page;
  const blobs = image === page ? ink : findInk(image);

  const sized = (min: number, max: number) => (blob: Blob) =>
    heightOf(blob) > min * letterHeight && heightOf(blob) <= max * letterHeight;
  const ordinary = blobs.filter(sized(MAX_SPECK, MAX_ONE_LINE));
  const large = blobs
    .filter(sized(MAX_ONE_LINE, MAX_TITLE))
    .flatMap((blob) => cutBetweenLines(blob, ordinary, letterHeight))
    .filter(sized(MAX_SPECK, MAX_TITLE));
  const fine = blobs
    .filter(sized(Math.max(MIN_FINE_PRINT, MIN_LETTER_HEIGHT / letterHeight), MAX_SPECK))
    .filter((blob) => isLetterShaped(blob, letterHeight));
  return {
    image,
    letterHeight,
    letters: [...ordinary, ...large],
    fine,
    specks: blobs.filter(sized(0, MAX_SPECK)),
    drawings: blobs.filter(sized(MAX_TITLE, Infinity)),
  };
};
