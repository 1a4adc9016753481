import { widthOf } from '../layout/boxes';
import { range } from '../lists';
import { sum } from '../statistics';
import { DARK, findRuns, PALEST_INK } from './blobs';
import { WHITE, type GrayImage } from './gray-image';

/** Points, measured from the middle of the image. */
export interface Ink {
  x: Float64Array;
  y: Float64Array;
}

const MAX_POINTS = 8_000;
const PALE_STEP = 53;
const STROKE = 4;
const GOLDEN_RATIO = 0.618034;
const PLASTIC_RATIO = 0.754878;

/** An even sample of the dark pixels of an evenly lit page, leaving out the inside of solid areas. */
export const sampleInk = (image: GrayImage): Ink => {
  const { pixels, width, height } = image;
  const diagonal = STROKE * width + STROKE;
  const runs = findRuns(image);
  const isDark = (index: number) => (pixels[index] ?? WHITE) < DARK;
  const dark = new Uint32Array(sum(runs.map(widthOf)));
  let count = 0;
  for (const { y, left, right } of runs) {
    const end = Math.min(y * width + right, pixels.length - diagonal);
    for (let index = Math.max(y * width + left, diagonal); index < end; index++) {
      if (!isDark(index - diagonal) || !isDark(index + diagonal)) dark[count++] = index;
    }
  }
  const step = Math.ceil(count / MAX_POINTS);
  const sample = Float64Array.from(range(Math.ceil(count / step)), (at) => dark[at * step] ?? 0);
  return {
    // Scattered inside its pixel, or the grid itself would look like rows at some angles.
    x: sample.map((index, order) => (index % width) - width / 2 + ((order * GOLDEN_RATIO) % 1)),
    y: sample.map(
      (index, order) => Math.floor(index / width) - height / 2 + ((order * PLASTIC_RATIO) % 1),
    ),
  };
};

/** Adds a sample of gray print, which may lie far from the rest. */
export const withPaleInk = (ink: Ink, { pixels, width, height }: GrayImage): Ink => {
  const [x, y] = [[...ink.x], [...ink.y]];
  for (let index = 0; index < pixels.length; index += PALE_STEP) {
    if ((pixels[index] ?? WHITE) >= PALEST_INK) continue;
    x.push((index % width) - width / 2);
    y.push(Math.floor(index / width) - height / 2);
  }
  return { x: new Float64Array(x), y: new Float64Array(y) };
};
