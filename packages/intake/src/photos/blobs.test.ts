import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findBlobs, findRuns } from './blobs';

const SIDE = 12;

const floodedAreas = (pixels) => {
  const unvisited = pixels.map((value) => value === 0);
  const flood = (x, y) => {
    if (x < 0 || x >= SIDE || !unvisited[y * SIDE + x]) return 0;
    unvisited[y * SIDE + x] = false;
    return [-1, 0, 1]
      .flatMap((dx) => [-1, 0, 1].map((dy) => flood(x + dx, y + dy)))
      .reduce((a, b) => a + b, 1);
  };
  return pixels.map((_, index) => flood(index % SIDE, Math.floor(index / SIDE))).filter(Boolean);
};

test('finds the same blobs as a flood fill', () => {
  const picture = fc.array(fc.constantFrom(0, 255, 255), {
    minLength: SIDE ** 2,
    maxLength: SIDE ** 2,
  });
  const property = fc.property(picture, (pixels) => {
    const blobs = findBlobs(
      findRuns({ pixels: Uint8Array.from(pixels), width: SIDE, height: SIDE }),
    );
    expect(blobs.map((blob) => blob.area)).toEqual(floodedAreas(pixels));
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});
