import { quantile } from '../statistics';
import { samplePixels, toGray, toSharp, type GrayImage } from './gray-image';

const TILE = 64;
const ROW_STEP = 11;
const MIN_CROSSINGS = 6;

/** Print goes from light to dark and back again and again. The paper's edge does so once. */
const holdsPrint = (tile: Uint8Array) => {
  const middle = (Math.min(...tile) + Math.max(...tile)) / 2;
  let crossings = 0;
  for (let x = 1; x < tile.length; x++) {
    if ((tile[x] ?? 0) > middle !== (tile[x - 1] ?? 0) > middle) crossings++;
  }
  return crossings >= MIN_CROSSINGS;
};

/** Text is the minority in its neighborhood, so brightness is skewed toward it. */
const hasLightText = ({ pixels, width, height }: GrayImage) => {
  let skew = 0;
  for (let y = 0; y < height; y += ROW_STEP) {
    for (let x = 0; x + TILE <= width; x += TILE) {
      const tile = pixels.subarray(y * width + x, y * width + x + TILE);
      if (!holdsPrint(tile)) continue;
      const mean = tile.reduce((total, value) => total + value) / TILE;
      for (const value of tile) skew += (value - mean) * (value - mean) * (value - mean);
    }
  }
  return skew > 0;
};

const hasDarkGround = ({ pixels }: GrayImage) => {
  const sample = samplePixels(pixels);
  return quantile(sample, 0.5) < (quantile(sample, 0.001) + quantile(sample, 0.999)) / 2;
};

/** Inverts a screenshot in dark mode. */
export const withDarkText = async (photo: GrayImage) =>
  hasDarkGround(photo) && hasLightText(photo) ? toGray(toSharp(photo).negate()) : photo;
