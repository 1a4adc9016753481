import { quantile } from '../statistics';
import type { Ink } from './ink';

/** How a flat page lies in a photo. */
export interface PageShape {
  /** The direction of the lines of text, in radians. */
  angle: number;
  /** How fast lines spread apart toward the right, when that side was nearer the camera. */
  fan: number;
  /** How far the margins lean, and how fast they spread apart toward the bottom. */
  lean: number;
  taper: number;
}

type Pair = [number, number];

const DEGREE = Math.PI / 180;
const BIN_PIXELS = 4;
/** Margins are corrected only on clear evidence, which centered text doesn't give. */
const MIN_MARGIN_GAIN = 1.3;
/** In radii. The letters of a few lines fall into columns by chance. */
const MIN_MARGIN_LENGTH = 0.2;

/** Levels the lines of text, which settles how far down the page each point is. */
const levelLines = ({ angle, fan }: PageShape, { x, y }: Ink, placed: Ink) => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const { x: placedX, y: placedY } = placed;
  for (let index = 0; index < x.length; index++) {
    const across = (x[index] ?? 0) * cos + (y[index] ?? 0) * sin;
    placedY[index] = ((y[index] ?? 0) * cos - (x[index] ?? 0) * sin) / (1 + fan * across);
    placedX[index] = across;
  }
  return placed;
};

/** How far across the page each point of level ink is, once the margins are upright. */
const squareMargins = ({ lean, taper }: PageShape, { x, y }: Ink, places: Float64Array) => {
  for (let index = 0; index < x.length; index++) {
    const down = y[index] ?? 0;
    places[index] = ((x[index] ?? 0) - lean * down) / (1 + taper * down);
  }
  return places;
};

const emptyLike = ({ x, y }: Ink) => ({
  x: new Float64Array(x.length),
  y: new Float64Array(y.length),
});

export const toPage = (shape: PageShape, ink: Ink): Ink => {
  const level = levelLines(shape, ink, emptyLike(ink));
  return { x: squareMargins(shape, level, level.x), y: level.y };
};

export const toPhoto = ({ angle, fan, lean, taper }: PageShape) => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return (x: number, y: number) => {
    const across = x * (1 + taper * y) + lean * y;
    const down = y * (1 + fan * across);
    return { x: across * cos - down * sin, y: across * sin + down * cos };
  };
};

/** How abruptly the amount of ink changes along one axis: greatest when the page is square to it. */
const sharpness = (places: Float64Array, radius: number) => {
  const binsPerPixel = 1 / BIN_PIXELS;
  const bins = new Uint16Array(Math.ceil((4 * radius) / BIN_PIXELS));
  for (let index = 0; index < places.length; index++) {
    const bin = (((places[index] ?? 0) + 2 * radius) * binsPerPixel) | 0;
    bins[bin] = (bins[bin] ?? 0) + 1;
  }
  let total = 0;
  for (let bin = 2; bin < bins.length; bin++) {
    if (bins[bin] === bins[bin - 2]) continue;
    // Roots, so that many lines of text outweigh one heavy rule or the paper's edge.
    const step = Math.sqrt((bins[bin] ?? 0) + 1) - Math.sqrt((bins[bin - 2] ?? 0) + 1);
    total += step * step;
  }
  return total;
};

/** From 0 outward, so that a tie goes to the smaller correction. */
const offsets = (reach: number) =>
  Array.from({ length: 2 * reach + 1 }, (_, index) => Math.ceil(index / 2) * (index % 2 ? 1 : -1));

const best = (shapes: PageShape[], score: (shape: PageShape) => number) =>
  shapes
    .map((shape) => ({ shape, score: score(shape) }))
    .reduce((a, b) => (b.score > a.score ? b : a)).shape;

/** Searches a grid of two values, and then a finer one around the best. */
const refine = (
  start: PageShape,
  [first, second]: [keyof PageShape, keyof PageShape],
  steps: Pair,
  score: (shape: PageShape) => number,
) => {
  const around = (shape: PageShape, reach: number, scale: number) =>
    offsets(reach).flatMap((a) =>
      offsets(reach).map((b) => ({
        ...shape,
        [first]: shape[first] + a * steps[0] * scale,
        [second]: shape[second] + b * steps[1] * scale,
      })),
    );
  return best(around(best(around(start, 7, 1), score), 3, 0.25), score);
};

/** Finds the shape under which the ink falls into the sharpest rows and margins. */
export const findPageShape = (ink: Ink, radius: number): PageShape => {
  const scratch = emptyLike(ink);
  const rows = (shape: PageShape) => sharpness(levelLines(shape, ink, scratch).y, radius);
  const turned = best(
    offsets(90).map((degrees) => ({ angle: degrees * DEGREE, fan: 0, lean: 0, taper: 0 })),
    rows,
  );
  const level = refine(turned, ['angle', 'fan'], [0.6 * DEGREE, 0.025 / radius], rows);
  const leveled = toPage(level, ink);
  const { y } = leveled;
  if (quantile(y, 0.98) - quantile(y, 0.02) < radius * MIN_MARGIN_LENGTH) return level;
  const margins = (shape: PageShape) => sharpness(squareMargins(shape, leveled, scratch.x), radius);
  const square = refine(level, ['lean', 'taper'], [0.015, 0.035 / radius], margins);
  return margins(square) > margins(level) * MIN_MARGIN_GAIN ? square : level;
};
