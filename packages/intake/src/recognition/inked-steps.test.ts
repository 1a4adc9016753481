import { expect, test } from 'vitest';
import { inkDepths, pickInked } from './inked-steps';
import { LINE_HEIGHT, STEP_WIDTH } from './network';

test('a step meets the ink that lies one pixel beside or below it, and no ripple', () => {
  const pixels = new Float32Array(5 * STEP_WIDTH * LINE_HEIGHT).fill(0.9);
  pixels[2 * STEP_WIDTH * LINE_HEIGHT + 12] = -1;
  expect(inkDepths(pixels)).toEqual([0, 11, 11, Infinity, 0]);
});

test('steps that have met no ink yet share the blank step', () => {
  expect(pickInked([0, 9, 8, Infinity], 9)).toEqual({
    picked: [0, 1, 3],
    sources: [0, 1, 0, 2, 0],
  });
});
