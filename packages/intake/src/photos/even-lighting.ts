import { range } from '../lists';
import { quantile } from '../statistics';
import { samplePixels, toGray, toSharp, WHITE, type GrayImage } from './gray-image';

const CELL = 6;
/** In cells. Anything dark and narrower than twice this is ink; anything wider is shadow. */
const INK_REACH = 2;
const BAR_STRIDE = 3;
/** Darker areas, such as the table top, aren't brightened in full, or their grain would be ink. */
const DEEPEST_SHADOW = 0.4;
const MIN_CONTRAST = 90;
/** Keeps gray small print from being taken for paper. */
const GAMMA = 1.3;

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

const spread = (image: GrayImage, winner: 'light' | 'dark', stride = 1): GrayImage => {
  const pixels = image.pixels.slice();
  const isLight = winner === 'light';
  for (const step of [stride, stride * image.width]) {
    const source = pixels.slice();
    for (let shift = -INK_REACH * step; shift <= INK_REACH * step; shift += step) {
      const end = pixels.length - Math.max(shift, 0);
      for (let index = Math.max(-shift, 0); index < end; index++) {
        const own = pixels[index] ?? 0;
        const other = source[index + shift] ?? 0;
        pixels[index] = isLight ? Math.max(own, other) : Math.min(own, other);
      }
    }
  }
  return { ...image, pixels };
};

const paperByCell = (image: GrayImage): GrayImage => {
  const widened = spread(brightestByCell(image), 'light');
  const near = spread(widened, 'dark');
  const far = spread(spread(spread(widened, 'light', BAR_STRIDE), 'dark', BAR_STRIDE), 'dark');
  // A narrow band far darker than both its sides is no shadow, but a bar behind a heading.
  const pixels = near.pixels.map((own, index) => {
    const beside = far.pixels[index] ?? own;
    return own < beside / 2 ? beside : own;
  });
  return { ...near, pixels };
};

const againstPaper = (
  lit: Uint8Array,
  paper: Uint8Array,
  { dimmest, white }: { dimmest: number; white: number },
) => {
  const pixels = new Uint8Array(lit.length);
  for (let index = 0; index < pixels.length; index++) {
    const bright = paper[index] ?? white;
    const ink = Math.max(bright - (lit[index] ?? white), 0);
    pixels[index] = white - (white * ink) / Math.max(bright, dimmest);
  }
  return pixels;
};

/** Stretches faint print to black, and the grain of the paper to white. */
const fullContrast = (pixels: Uint8Array) => {
  const sample = samplePixels(pixels);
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

/** Makes the paper white, under shadows too. */
export const evenLighting = async (image: GrayImage): Promise<GrayImage> => {
  const { width, height } = image;
  const cells = paperByCell(image);
  const paper = await toGray(
    toSharp(cells).resize(width, height, { fit: 'fill', kernel: 'linear' }),
  );
  const dimmest = Math.max(quantile(cells.pixels, 0.9) * DEEPEST_SHADOW, 1);
  const pixels = againstPaper(image.pixels, paper.pixels, { dimmest, white: WHITE });
  return { pixels: fullContrast(pixels), width, height };
};
