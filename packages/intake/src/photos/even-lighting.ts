import { range } from '../lists';
import { quantile } from '../statistics';
import { extremeByCell, spread } from './extremes';
import { samplePixels, toGray, toSharp, WHITE, type GrayImage } from './gray-image';

const CELL = 6;
/** In cells. Anything dark and narrower than twice this is ink; anything wider is shadow. */
const INK_REACH = 2;
/** Darker areas, such as the table top, aren't brightened in full, or their grain would be ink. */
const DEEPEST_SHADOW = 0.4;
const MIN_CONTRAST = 90;
/** Keeps gray small print from being taken for paper. */
const GAMMA = 1.3;

const paperByCell = (image: GrayImage) =>
  spread(spread(extremeByCell(image, 'light', CELL), 'light', INK_REACH), 'dark', INK_REACH);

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
