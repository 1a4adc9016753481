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

export const toPage = (
  { angle, fan, lean, taper }: PageShape,
  ink: Ink,
  placed = structuredClone(ink),
) => {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  for (let index = 0; index < ink.x.length; index++) {
    const x = ink.x[index] ?? 0;
    const y = ink.y[index] ?? 0;
    const across = x * cos + y * sin;
    const down = (y * cos - x * sin) / (1 + fan * across);
    placed.x[index] = (across - lean * down) / (1 + taper * down);
    placed.y[index] = down;
  }
  return placed;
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
  const bins = new Uint16Array(Math.ceil((4 * radius) / BIN_PIXELS));
  for (let index = 0; index < places.length; index++) {
    const bin = Math.floor(((places[index] ?? 0) + 2 * radius) / BIN_PIXELS);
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
  const scratch = structuredClone(ink);
  const rows = (shape: PageShape) => sharpness(toPage(shape, ink, scratch).y, radius);
  const margins = (shape: PageShape) => sharpness(toPage(shape, ink, scratch).x, radius);
  const turned = best(
    offsets(90).map((degrees) => ({ angle: degrees * DEGREE, fan: 0, lean: 0, taper: 0 })),
    rows,
  );
  const level = refine(turned, ['angle', 'fan'], [0.6 * DEGREE, 0.025 / radius], rows);
  const { y } = toPage(level, ink, scratch);
  if (quantile(y, 0.98) - quantile(y, 0.02) < radius * MIN_MARGIN_LENGTH) return level;
  const square = refine(level, ['lean', 'taper'], [0.015, 0.035 / radius], margins);
  return margins(square) > margins(level) * MIN_MARGIN_GAIN ? square : level;
};
