import sharp, { type Sharp } from 'sharp';

/** One byte a pixel, row by row; 0 is black. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const WHITE = 255;

// No image is opened twice.
sharp.cache(false);

export const toSharp = ({ pixels, width, height }: GrayImage) =>
  sharp(pixels, { raw: { width, height, channels: 1 } });

export const toGray = async (image: Sharp): Promise<GrayImage> => {
  // `grayscale` would convert a photo before it is shrunk, at twice the cost.
  const { data, info } = await image
    .toColorspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
};

/** The step is prime, so that it falls on every row and column. */
export const samplePixels = (pixels: ArrayLike<number>, step = 101) => {
  const sample = new Float32Array(Math.floor(pixels.length / step));
  for (let at = 0; at < sample.length; at++) sample[at] = pixels[at * step] ?? WHITE;
  return sample;
};

/** Blends the four pixels around a point. Beyond the image lies white paper. */
export const brightnessAt = ({ pixels, width, height }: GrayImage, x: number, y: number) => {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return WHITE;
  const column = x | 0;
  const row = y | 0;
  const index = row * width + column;
  const upperLeft = pixels[index] ?? 0;
  const upperRight = pixels[index + 1] ?? 0;
  const lowerLeft = pixels[index + width] ?? 0;
  const lowerRight = pixels[index + width + 1] ?? 0;
  if ((upperLeft & upperRight & lowerLeft & lowerRight) === WHITE) return WHITE;
  const upper = upperLeft + (upperRight - upperLeft) * (x - column);
  const lower = lowerLeft + (lowerRight - lowerLeft) * (x - column);
  return upper + (lower - upper) * (y - row) + 0.5;
};
