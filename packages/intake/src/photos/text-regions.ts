import { median } from '../statistics';
import { findBlobs, findRuns, heightOf, widthOf, type Blob, type Box, type Run } from './blobs';
import { WHITE, type GrayImage } from './gray-image';

/** A line of text, a table's cell, or a few lines that touch, cut out with a margin. */
export interface TextRegion extends Box {
  cutOut: () => GrayImage;
  /** The height of the page's usual letter, in pixels. */
  letterHeight: number;
}

const MIN_LETTER_HEIGHT = 6;
const MARGIN = 8;
/** Bounds the work on a page that is mostly a picture. */
const MAX_REGIONS = 800;
// The next three are in letter heights.
const MAX_SPACE = 2.5;
const MAX_TITLE = 6;
const MAX_SPECK = 0.6;

const isLightOnDark = (blob: Blob, letterHeight: number) =>
  heightOf(blob) > letterHeight * 1.5 &&
  widthOf(blob) > Math.max(letterHeight * 8, heightOf(blob) * 2) &&
  blob.area > widthOf(blob) * heightOf(blob) * 0.62;

const bridgeSpaces = (letters: Blob[], maxSpace: number) => {
  const bridged: Run[] = [];
  for (const run of letters
    .flatMap(({ runs }) => runs)
    .sort((a, b) => a.y - b.y || a.left - b.left)) {
    const last = bridged.at(-1);
    if (last?.y === run.y && run.left - last.right <= maxSpace) last.right = run.right;
    else bridged.push({ ...run });
  }
  return bridged;
};

const withMargin = (blob: Blob, letterHeight: number): Box => ({
  left: blob.left - MARGIN - letterHeight,
  right: blob.right + MARGIN + letterHeight,
  top: blob.top - MARGIN,
  bottom: blob.bottom + MARGIN,
});

const overlap = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Copies a box out of the page, with the given blobs painted over. */
const cutOut = (page: GrayImage, box: Box, unwanted: Blob[]): GrayImage => {
  const [width, height] = [widthOf(box), heightOf(box)];
  const pixels = new Uint8Array(width * height).fill(WHITE);
  const [left, right] = [Math.max(box.left, 0), Math.min(box.right, page.width)];
  for (let y = Math.max(box.top, 0); y < box.bottom; y++) {
    const row = page.pixels.subarray(y * page.width + left, y * page.width + right);
    pixels.set(row, (y - box.top) * width + left - box.left);
  }
  for (const run of unwanted.filter((blob) => overlap(blob, box)).flatMap(({ runs }) => runs)) {
    const [from, to] = [Math.max(run.left - 1, left), Math.min(run.right + 1, right)];
    for (let y = Math.max(run.y - 1, box.top); y <= run.y + 1 && from < to; y++) {
      const start = (y - box.top) * width - box.left;
      pixels.fill(WHITE, start + from, start + to);
    }
  }
  return { pixels, width, height };
};

const cutOutNegative = (page: GrayImage, bar: Blob, letterHeight: number) => {
  const image = cutOut(page, bar, []);
  const whole = { ...bar, left: 0, top: 0, right: image.width, bottom: image.height };
  const negative = { ...image, pixels: image.pixels.map((value) => WHITE - value) };
  return cutOut(negative, withMargin(whole, letterHeight), []);
};

/**
 * Finds the text on a level page, widest first. Tesseract can do this itself, but it silently
 * skips whatever it takes for a picture or a speck: table cells, short lines, clause numbers.
 */
export const findTextRegions = (page: GrayImage): TextRegion[] => {
  const blobs = findBlobs(findRuns(page));
  const letterHeight = median(
    blobs
      .filter((blob) => Math.min(heightOf(blob), widthOf(blob)) >= MIN_LETTER_HEIGHT)
      .map(heightOf),
  );
  const bars = blobs.filter((blob) => isLightOnDark(blob, letterHeight)).slice(0, MAX_REGIONS);
  const drawings = blobs.filter((blob) => heightOf(blob) > letterHeight * MAX_TITLE);
  const letters = blobs.filter(
    (blob) =>
      heightOf(blob) > letterHeight * MAX_SPECK &&
      heightOf(blob) <= letterHeight * MAX_TITLE &&
      !bars.some((bar) => overlap(bar, blob)),
  );
  const lines = findBlobs(bridgeSpaces(letters, letterHeight * MAX_SPACE))
    .sort((a, b) => widthOf(b) - widthOf(a))
    .slice(0, MAX_REGIONS);

  return [...lines, ...bars].map((blob) => {
    const box = withMargin(blob, letterHeight);
    const others = () => [...drawings, ...lines.filter((line) => line !== blob)];
    return {
      ...box,
      letterHeight,
      cutOut: () =>
        bars.includes(blob)
          ? cutOutNegative(page, blob, letterHeight)
          : cutOut(page, box, others()),
    };
  });
};
