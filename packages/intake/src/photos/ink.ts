import { quantile } from '../statistics';
import { WHITE, type GrayImage } from './gray-image';

/** Measured from the middle of the image. */
export interface Point {
  x: number;
  y: number;
}

const MAX_POINTS = 20_000;
const MIN_CONTRAST = 30;
const GOLDEN_RATIO = 0.618034;
const PLASTIC_RATIO = 0.754878;

const inkThreshold = (pixels: Uint8Array) => {
  const step = 101;
  const sample = Uint8Array.from(
    { length: pixels.length / step },
    (_, at) => pixels[at * step] ?? WHITE,
  );
  const paper = quantile(sample, 0.5);
  return paper - Math.max((paper - quantile(sample, 0.003)) / 2, MIN_CONTRAST);
};

/** An even sample of the dark pixels of an evenly lit page. */
export const sampleInk = ({ pixels, width, height }: GrayImage): Point[] => {
  const threshold = inkThreshold(pixels);
  let count = 0;
  for (let index = 0; index < pixels.length; index++) {
    if ((pixels[index] ?? WHITE) < threshold) count++;
  }
  const step = Math.ceil(count / MAX_POINTS);
  const points: Point[] = [];
  for (let index = 0, seen = 0; index < pixels.length; index++) {
    if ((pixels[index] ?? WHITE) >= threshold || seen++ % step !== 0) continue;
    // Scattered inside its pixel, or the grid itself would look like rows at some angles.
    points.push({
      x: (index % width) - width / 2 + ((points.length * GOLDEN_RATIO) % 1),
      y: Math.floor(index / width) - height / 2 + ((points.length * PLASTIC_RATIO) % 1),
    });
  }
  return points;
};
