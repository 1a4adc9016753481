import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinLine, SLICE_STEPS, toSlices } from './slices';

const FEATURES = 3;

test('slices hold every line whole, and pad none by a whole slice', () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 70 })), (lengths) => {
    const lines = lengths
      .toSorted((a, b) => b - a)
      .map((steps, place) => ({
        steps,
        values: Float32Array.from({ length: steps * FEATURES }, (_, at) => place * 1000 + at),
      }));
    const slices = toSlices(lines);
    lines.forEach(({ steps, values }, place) => {
      expect(joinLine(slices, place)).toEqual(values);
      expect(slices.filter((slice) => place < slice.lengths.length)).toHaveLength(
        Math.ceil(steps / SLICE_STEPS),
      );
    });
  });
  fc.assert(property, { seed: 2 });
});
