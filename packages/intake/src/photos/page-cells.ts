import { range } from '../lists';
import { mean, quantile } from '../statistics';
import { DARK } from './blobs';
import { WHITE, type GrayImage } from './gray-image';

/** A level, evenly lit page that remembers how it was lit. */
export interface LitPage extends GrayImage {
  /** The photo's own brightness at a point of the page, or NaN outside the photo. */
  lightAt: (x: number, y: number) => number;
}

export type Cell = ReturnType<typeof inspectCell>;

export const CELL = 24;
/** Darker than print that shows through from the back of the sheet. */
const SMUDGE = 195;
const MAX_GRAIN = 7;
const SAMPLE_STEP = 6;
const SAMPLES = range(CELL / SAMPLE_STEP).map((at) => at * SAMPLE_STEP);
const GRID = SAMPLES.flatMap((y) => SAMPLES.map((x) => ({ x, y })));
/** In samples, on each side of a margin's edge. The second reaches past ragged line ends. */
const OUTSIDE = 10;
const INSIDE = 35;
/** A shaded box gets all of its shade at once, and a blur by degrees. */
const ABRUPT_SHARE = 0.9;

export const inspectCell = ({ pixels, width, lightAt }: LitPage, left: number, top: number) => {
  let darkest = WHITE;
  let grain = 0;
  let gray = 0;
  for (let y = top; y < top + CELL; y += 2) {
    for (let x = left; x < left + CELL; x += 2) {
      const own = pixels[y * width + x] ?? WHITE;
      darkest = Math.min(darkest, own);
      if (own < SMUDGE) gray++;
      grain += Math.abs(own - (pixels[y * width + x + 1] ?? WHITE));
    }
  }
  const count = (CELL / 2) ** 2;
  const lights = GRID.map(({ x, y }) => lightAt(left + x, top + y));
  return {
    left,
    top,
    darkest,
    isPrinted: darkest < DARK,
    isSmudged: gray > count / 4 && darkest > DARK / 2 && grain < MAX_GRAIN * count,
    light: mean(lights),
    paper: quantile(lights, 0.75) || 0,
  };
};

/** The share by which a row grows gradually darker on the way in from a margin. */
export const shadeAtMargin = ({ lightAt }: LitPage, edge: number, inward: 1 | -1, top: number) => {
  const lights = range(OUTSIDE + INSIDE).map((at) =>
    mean(SAMPLES.map((y) => lightAt(edge + (at - OUTSIDE) * SAMPLE_STEP * inward, top + y))),
  );
  const margin = mean(lights.slice(0, OUTSIDE / 2));
  const drop = margin - mean(lights.slice(OUTSIDE));
  const isAbrupt = lights
    .slice(0, OUTSIDE)
    .some((light, at) => light - (lights[at + 2] ?? light) > drop * ABRUPT_SHARE);
  return isAbrupt ? 0 : drop / margin || 0;
};
