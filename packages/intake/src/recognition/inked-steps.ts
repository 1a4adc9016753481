import { range } from '../lists';
import { LINE_HEIGHT, STEP_WIDTH } from './network';

/** Paper is 1, and compression leaves ripples in it down to this. */
const PALEST_INK = 0.8;

/** For each step, the first row in which it meets ink. Its filters see one pixel past each side. */
export const inkDepths = (pixels: Float32Array) => {
  const byColumn = new Float32Array(pixels.length / LINE_HEIGHT).map((_, column) => {
    for (let row = 0; row < LINE_HEIGHT; row++)
      if ((pixels[column * LINE_HEIGHT + row] ?? 0) < PALEST_INK) return row - 1;
    return Infinity;
  });
  return range(byColumn.length / STEP_WIDTH).map((step) => {
    let depth = Infinity;
    // Past the line's ends the network sees gray.
    for (let column = step * STEP_WIDTH - 1; column <= (step + 1) * STEP_WIDTH; column++)
      depth = Math.min(depth, byColumn[column] ?? 0);
    return depth;
  });
};

/**
 * The steps to run down to a row, and for every step which of those gives its result. They are
 * counted from 1, after a blank step that stands for all that have met no ink yet.
 */
export const pickInked = (depths: number[], endRow: number) => {
  const picked = [0];
  const sources = [
    0,
    ...depths.map((depth, step) => (depth < endRow ? picked.push(step + 1) - 1 : 0)),
  ];
  return { picked, sources };
};
