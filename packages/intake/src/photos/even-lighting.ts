import { quantile } from '../statistics';
import { toGray, toSharp, WHITE, type GrayImage } from './gray-image';

const CELL = 6;
/** In cells. Anything dark and narrower than twice this is ink; anything wider is shadow. */
const INK_REACH = 2;
const POLARITY_TILE = 64;
/** Darker areas, such as the table top, aren't brightened in full, or their grain would be ink. */
const DEEPEST_SHADOW = 0.4;

/** Text is the minority in its neighborhood, so brightness is skewed toward it. */
const hasLightText = ({ pixels, width, height }: GrayImage) => {
  let skew = 0;
  for (let y = 0; y < height; y += 3) {
    for (let x = 0; x + POLARITY_TILE <= width; x += POLARITY_TILE) {
      const tile = pixels.subarray(y * width + x, y * width + x + POLARITY_TILE);
      let total = 0;
      for (const value of tile) total += value;
      for (const value of tile) {
        const deviation = value - total / tile.length;
        skew += deviation * deviation * deviation;
      }
    }
  }
  return skew > 0;
};

const brightestByCell = ({ pixels, width, height }: GrayImage): GrayImage => {
  const [columns, rows] = [Math.ceil(width / CELL), Math.ceil(height / CELL)];
  const cells = new Uint8Array(columns * rows);
  for (let y = 0; y < height; y += 2) {
    const rowStart = Math.floor((y * rows) / height) * columns;
    for (let x = 0; x < width; x += 2) {
      const cell = rowStart + Math.floor((x * columns) / width);
      cells[cell] = Math.max(cells[cell] ?? 0, pixels[y * width + x] ?? 0);
    }
  }
  return { pixels: cells, width: columns, height: rows };
};

const spread = (image: GrayImage, pick: (a: number, b: number) => number): GrayImage => {
  let { pixels } = image;
  for (const step of [1, image.width]) {
    const source = pixels;
    pixels = source.map((own, index) => {
      let value = own;
      for (let offset = -INK_REACH; offset <= INK_REACH; offset++) {
        value = pick(value, source[index + offset * step] ?? own);
      }
      return value;
    });
  }
  return { ...image, pixels };
};

/** Makes the paper white and the text dark, under shadows and in dark mode alike. */
export const evenLighting = async (photo: GrayImage): Promise<GrayImage> => {
  const image = hasLightText(photo) ? await toGray(toSharp(photo).negate()) : photo;
  const { width, height } = image;
  const cells = spread(spread(brightestByCell(image), Math.max), Math.min);
  const paper = await toGray(
    toSharp(cells).resize(width, height, { fit: 'fill', kernel: 'linear' }),
  );
  const dimmest = Math.max(quantile(cells.pixels, 0.9) * DEEPEST_SHADOW, 1);

  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const bright = paper.pixels[index] ?? WHITE;
    const ink = Math.max(bright - (image.pixels[index] ?? WHITE), 0);
    pixels[index] = WHITE - (WHITE * ink) / Math.max(bright, dimmest);
  }
  return { pixels, width, height };
};
