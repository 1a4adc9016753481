import { formatCents, STATE_CODES, STATE_NAMES } from '@evenhand/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readQuestion } from './read-question';

test('reads back any sum and state', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999_999 }),
      fc.constantFrom(formatCents, (cents) => `${cents / 100} bucks`),
      fc.constantFrom(...STATE_CODES),
      (cents, write, state) => {
        const message = `can i sue for ${write(cents)} in ${STATE_NAMES[state]}?`;
        expect(readQuestion(message, String)).toMatchObject({ amounts: [cents], states: [state] });
      },
    ),
    { seed: 2027, numRuns: 500 },
  );
});
