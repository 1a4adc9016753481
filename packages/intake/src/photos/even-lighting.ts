import { range } from '../lists';
import { clamp } from '../statistics';
import { extremeByCell, spread } from './extremes';
import {
  levelAtShare,
  plainImage,
  samplePixels,
  toGray,
  toSharp,
  WHITE,
  type GrayImage,
} from './gray-image';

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

/** The evenly lit level for each level of paper and each level on it. */
const levelsByPaper = (dimmest: number) =>
  new Uint8Array(256 * 256).map((_, at) => {
    const bright = at >> 8;
    return WHITE - (WHITE * Math.max(bright - (at % 256), 0)) / Math.max(bright, dimmest);
  });

/** `paper` is as wide as the image. Its rows are blended here, at a fraction of sharp's cost. */
const lightRow = (
  image: GrayImage,
  paper: GrayImage,
  y: number,
  levels: Uint8Array,
  lit: Uint8Array,
) => {
  const { pixels, width, height } = image;
  const place = clamp(((y + 0.5) * paper.height) / height - 0.5, 0, paper.height - 1);
  const above = paper.pixels.subarray(Math.floor(place) * width);
  const below = paper.pixels.subarray(Math.ceil(place) * width);
  const share = ((place % 1) * 256) | 0;
  for (let x = 0, index = y * width; x < width; x++, index++) {
    const own = pixels[index] ?? 0;
    if (own === WHITE) continue;
    const bright = ((above[x] ?? 0) * (256 - share) + (below[x] ?? 0) * share + 128) >> 8;
    lit[index] = levels[bright * 256 + own] ?? WHITE;
  }
};

/** Stretches faint print to black, and the grain of the paper to white. */
const fullContrast = (pixels: Uint8Array) => {
  const sample = samplePixels(pixels);
  const paper = levelAtShare(sample, 0.5);
  const contrast = Math.max(paper - levelAtShare(sample, 0.003), MIN_CONTRAST);
  const levels = Uint8ClampedArray.from(
    range(256),
    (level) => WHITE * Math.max(1 - (paper - level) / contrast, 0) ** GAMMA,
  );
  for (let index = 0; index < pixels.length; index++)
    pixels[index] = levels[pixels[index] ?? WHITE] ?? WHITE;
  return pixels;
};

const lightBy = async (cells: GrayImage, image: GrayImage): Promise<GrayImage> => {
  const { width, height } = image;
  const paper = await toGray(
    toSharp(cells).resize(width, cells.height, { fit: 'fill', kernel: 'linear' }),
  );
  const levels = levelsByPaper(Math.max(levelAtShare(cells.pixels, 0.9) * DEEPEST_SHADOW, 1));
  const { pixels } = plainImage(width, height);
  for (let y = 0; y < height; y++) lightRow(image, paper, y, levels, pixels);
  return { pixels: fullContrast(pixels), width, height };
};

/** Makes the paper white, under shadows too. */
export const evenLighting = (image: GrayImage) => lightBy(paperByCell(image), image);

/**
 * Even lighting leaves a dark outline where shade begins abruptly. The sheet's shows how it lies,
 * but a shaded band's passes for ink, so the copy for reading has its shade grown by a cell.
 */
export const lightBothWays = async (image: GrayImage) => {
  const cells = paperByCell(image);
  const grown = spread(cells, 'dark', 1);
  const outlined = await lightBy(cells, image);
  const hasShade = Buffer.compare(cells.pixels, grown.pixels) !== 0;
  return { outlined, plain: hasShade ? await lightBy(grown, image) : outlined };
};
