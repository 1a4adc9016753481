import { expect, test } from 'vitest';
import { widthOf } from '../typeface';
import { fitText } from './fit-text';

test('a name too long for its line starts there, and is attached whole', () => {
  const signer = 'Jordan Alexander Reyes-Whitlock, Managing Member and Chief Financial Officer';
  const { lines, fontSize, rest } = fitText(signer, { width: 220, height: 12 });
  expect(lines).toEqual([expect.stringMatching(/^Jordan Alexander Reyes-Whitlock.*attachment/)]);
  expect(widthOf(lines[0], fontSize)).toBeLessThan(220);
  expect(rest).toBe(signer);
});
