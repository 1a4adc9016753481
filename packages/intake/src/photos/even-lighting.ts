import { range } from '../lists';
import { quantile } from '../statistics';
import { toGray, toSharp, WHITE, type GrayImage } from './gray-image';

const CELL = 6;
/** In cells. Anything dark and narrower than twice this is ink; anything wider is shadow. */
const INK_REACH = 2;
const BAR_STRIDE = 3;
const POLARITY_TILE = 64;
/** Darker areas, such as the table top, aren't brightened in full, or their grain would be ink. */
const DEEPEST_SHADOW = 0.4;
const SAMPLE_STEP = 101;
const MIN_CONTRAST = 90;
/** Keeps gray small print from being taken for paper. */
const GAMMA = 1.3;

/** Text is the minority in its neighborhood, so brightness is skewed toward it. */
const hasLightText = ({ pixels, width, height }: GrayImage) => {
  let skew = 0;
  for (let y = 0; y < height; y += 11) {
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

const spread = (
  image: GrayImage,
  pick: (a: number, b: number) => number,
  stride = 1,
): GrayImage => {
  let { pixels } = image;
  for (const step of [stride, stride * image.width]) {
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

const paperByCell = (image: GrayImage): GrayImage => {
  const widened = spread(brightestByCell(image), Math.max);
  const near = spread(widened, Math.min);
  const far = spread(spread(spread(widened, Math.max, BAR_STRIDE), Math.min, BAR_STRIDE), Math.min);
  // A narrow band far darker than both its sides is no shadow, but a bar behind a heading.
  const pixels = near.pixels.map((own, index) => {
    const beside = far.pixels[index] ?? own;
    return own < beside / 2 ? beside : own;
  });
  return { ...near, pixels };
};

/** Stretches faint print to black, and the grain of the paper to white. */
const fullContrast = (pixels: Uint8Array) => {
  const sample = range(pixels.length / SAMPLE_STEP).map((at) => pixels[at * SAMPLE_STEP] ?? WHITE);
  const paper = quantile(sample, 0.5);
  const contrast = Math.max(paper - quantile(sample, 0.003), MIN_CONTRAST);
  const levels = Uint8ClampedArray.from(
    range(256),
    (level) => WHITE * Math.max(1 - (paper - level) / contrast, 0) ** GAMMA,
  );
  for (let index = 0; index < pixels.length; index++)
    pixels[index] = levels[pixels[index] ?? WHITE] ?? WHITE;
  return pixels;
};

/** Makes the paper white and the text dark, under shadows and in dark mode alike. */
export const evenLighting = async (photo: GrayImage): Promise<GrayImage> => {
  const image = hasLightText(photo) ? await toGray(toSharp(photo).negate()) : photo;
  const { width, height } = image;
  const cells = paperByCell(image);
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
  return { pixels: fullContrast(pixels), width, height };
};
