import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scoreQuestions } from './score-questions';

const score = (file) => scoreQuestions(join(import.meta.dirname, 'fixtures', file));

test.each(score('sample-questions.json'))('$state: $question', ({ faults }) => {
  expect(faults).toEqual([]);
});

test('97% of the questions that the search was tuned on are still answered rightly', () => {
  const results = score('tuning-questions.json');
  const misses = results.filter(({ faults }) => faults.length > 0);
  expect(misses.length / results.length, JSON.stringify(misses, null, 1)).toBeLessThan(0.03);
});
