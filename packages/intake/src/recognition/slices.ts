import { range } from '../lists';
import { sum } from '../statistics';

export interface Line {
  steps: number;
  /** By step and feature. */
  values: Float32Array;
}

/** The same few steps of each line that is long enough to have any of them. */
export interface Slice {
  /** How many of them each line has. */
  lengths: number[];
  /** By line, step and feature. */
  values: Float32Array;
}

export const SLICE_STEPS = 16;

export const featureCount = ({ lengths, values }: Slice) =>
  values.length / lengths.length / SLICE_STEPS;

/** The lines must be longest first, so that each keeps its place as the shorter ones end. */
export const toSlices = (lines: Line[]): Slice[] => {
  const [longest] = lines;
  if (!longest) return [];
  const size = (longest.values.length / longest.steps) * SLICE_STEPS;
  return range(Math.ceil(longest.steps / SLICE_STEPS)).map((index) => {
    const start = index * SLICE_STEPS;
    const open = lines.filter(({ steps }) => steps > start);
    const values = new Float32Array(open.length * size);
    open.forEach((line, place) =>
      values.set(line.values.subarray(index * size, (index + 1) * size), place * size),
    );
    return { lengths: open.map(({ steps }) => Math.min(steps - start, SLICE_STEPS)), values };
  });
};

/** The values of the line that has this place in the slices. */
export const joinLine = (slices: Slice[], place: number) => {
  const parts = slices.map((slice) => {
    const [start, count] = [place * SLICE_STEPS, featureCount(slice)];
    return slice.values.subarray(start * count, (start + (slice.lengths[place] ?? 0)) * count);
  });
  const values = new Float32Array(sum(parts.map(({ length }) => length)));
  let end = 0;
  for (const part of parts) {
    values.set(part, end);
    end += part.length;
  }
  return values;
};
