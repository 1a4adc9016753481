import { widthOf } from '../layout/boxes';
import { range } from '../lists';
import { LINE_HEIGHT } from '../recognition/network';
import { MAX_COLUMNS } from '../recognition/read-strips';
import { between, clamp, median, quantile } from '../statistics';
import { brightnessAt, samplePixels } from './gray-image';
import type { TextLine } from './text-lines';

/** In letter heights. The baseline is measured anew at this distance. */
const SPAN = 12;
const CAPITAL_TO_SMALL = 1.3;
// In capitals' heights, as in the lines that the network learned from. It reads a wider side
// margin as a quotation mark.
const ABOVE = 1.27;
const BELOW = 0.5;
const BESIDE = 0.12;
const MIN_CAPITAL = 6;

const baselinesOf = ({ letters, left, right }: TextLine, span: number) => {
  const overall = median(letters.map(({ bottom }) => bottom));
  return range(Math.ceil((right - left) / span) + 1).map((index) => {
    const x = Math.max(Math.min(left + index * span, right - span / 2), left + span / 2);
    const near = letters.filter((letter) => letter.right > x - span && letter.left < x + span);
    return median(near.map(({ bottom }) => bottom)) || overall;
  });
};

/** From -1 for the line's own ink to 1 for its paper. */
const stretch = (pixels: Float32Array) => {
  const sample = samplePixels(pixels, 13);
  const ink = quantile(sample, 0.02);
  const contrast = Math.max(quantile(sample, 0.6) - ink, 1);
  for (let index = 0; index < pixels.length; index++)
    pixels[index] = clamp(((pixels[index] ?? 0) - ink) / contrast, 0, 1) * 2 - 1;
  return pixels;
};

/** A line as the network takes it: on a straight baseline and at a set height. */
export const toStrip = (line: TextLine) => {
  const span = line.letterHeight * SPAN;
  const baselines = baselinesOf(line, span);
  const baselineAt = (x: number) => between(baselines, (x - line.left) / span);
  const tallest = quantile(
    line.letters.map(({ left, top }) => baselineAt(left) - top),
    0.95,
  );
  // A word or two may have no tall letter.
  const least =
    line.right - line.left < span ? Math.min(tallest, line.letterHeight) * CAPITAL_TO_SMALL : 0;
  const capital = Math.max(tallest, least, MIN_CAPITAL);

  const box = {
    left: Math.floor(line.left - capital * BESIDE),
    right: Math.ceil(line.right + capital * BESIDE) + 1,
    top: Math.floor(Math.min(...baselines) - capital * ABOVE) - 1,
    bottom: Math.ceil(Math.max(...baselines) + capital * BELOW) + 1,
  };
  const scale = Math.max((capital * (ABOVE + BELOW)) / LINE_HEIGHT, widthOf(box) / MAX_COLUMNS);
  const width = Math.ceil((widthOf(box) - 1) / scale);

  const draw = () => {
    const image = line.cutOut(box);
    const pixels = new Float32Array(width * LINE_HEIGHT);
    for (let column = 0; column < width; column++) {
      const x = column * scale;
      const top = baselineAt(box.left + x) - capital * ABOVE - box.top + (scale - 1) / 2;
      for (let row = 0; row < LINE_HEIGHT; row++)
        pixels[column * LINE_HEIGHT + row] = brightnessAt(image, x, top + row * scale);
    }
    return stretch(pixels);
  };
  const xOf = (column: number) => box.left + column * scale;
  return { width, draw, xOf, capital, baseline: median(baselines) };
};
