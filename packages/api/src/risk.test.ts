import { expect, test } from 'vitest';
import { riskBandOf, riskScoreOf } from './risk';

test.each([
  [[], 0],
  [[5], 20],
  [[4, 3, 2], 36],
  [[5, 5, 5, 5, 5, 5], 100],
])('severities %j score %i', (severities, score) => {
  expect(riskScoreOf(severities.map((severity) => ({ severity })))).toBe(score);
});

test('the bands change after 33 and 66', () => {
  expect([0, 33, 34, 66, 67, 100].map(riskBandOf).join()).toBe('low,low,medium,medium,high,high');
});
