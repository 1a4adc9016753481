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

/** Its sides are made true integers: one that is held as a float slows every loop over pixels. */
export const plainImage = (width: number, height: number): GrayImage => ({
  pixels: new Uint8Array(width * height).fill(WHITE),
  width: width | 0,
  height: height | 0,
});

export const toSharp = ({ pixels, width, height }: GrayImage) =>
  sharp(pixels, { raw: { width, height, channels: 1 } });

export const toGray = async (image: Sharp): Promise<GrayImage> => {
  // `grayscale` would convert a photo before it is shrunk, at twice the cost.
  const { data, info } = await image
    .toColorspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    pixels: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
  };
};

/** The step is prime, so that it falls on every row and column. */
export const samplePixels = (pixels: ArrayLike<number>, step = 101) => {
  const sample = new Float32Array(Math.floor(pixels.length / step));
  for (let at = 0; at < sample.length; at++) sample[at] = pixels[at * step] ?? WHITE;
  return sample;
};

/** A quantile of whole levels of gray, which are counted far faster than they are sorted. */
export const levelAtShare = (levels: ArrayLike<number>, share: number) => {
  const counts = new Uint32Array(WHITE + 1);
  for (let at = 0; at < levels.length; at++) {
    const level = levels[at] ?? WHITE;
    counts[level] = (counts[level] ?? 0) + 1;
  }
  let darker = Math.floor((levels.length - 1) * share);
  return counts.findIndex((count) => (darker -= count) < 0);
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
