import { DARK, WHITE, type GrayImage } from './gray-image';

/** Measured from the middle of the image. */
export interface Point {
  x: number;
  y: number;
}

const MAX_POINTS = 8_000;
const STROKE = 4;
const GOLDEN_RATIO = 0.618034;
const PLASTIC_RATIO = 0.754878;

/** An even sample of the dark pixels of an evenly lit page, leaving out the inside of solid areas. */
export const sampleInk = ({ pixels, width, height }: GrayImage): Point[] => {
  const diagonal = STROKE * width + STROKE;
  const isDark = (index: number) => (pixels[index] ?? WHITE) < DARK;
  const dark: number[] = [];
  for (let index = diagonal; index < pixels.length - diagonal; index++) {
    if (isDark(index) && !(isDark(index - diagonal) && isDark(index + diagonal))) dark.push(index);
  }
  const step = Math.ceil(dark.length / MAX_POINTS);
  return dark
    .filter((_, order) => order % step === 0)
    .map((index, order) => ({
      // Scattered inside its pixel, or the grid itself would look like rows at some angles.
      x: (index % width) - width / 2 + ((order * GOLDEN_RATIO) % 1),
      y: Math.floor(index / width) - height / 2 + ((order * PLASTIC_RATIO) % 1),
    }));
};
