import { expect, it } from 'vitest';
import { CALIFORNIA_DEPOSIT, TEXAS_SUIT, deadline, packFor } from '../../../fixtures/packs';
import { readGiven } from '../writing/given';
import { prepPackV1 } from './prep-pack-v1';

const savedHearing = deadline({ kind: 'hearing', dueAt: '2027-03-16T16:00:00Z' });

it.each([
  [TEXAS_SUIT, [], 'Not set yet'],
  [{ ...TEXAS_SUIT, appearOn: '2027-01-08' }, [], 'Not set yet'],
  [
    { ...TEXAS_SUIT, state: 'FL', court: 'small_claims', appearOn: '2027-01-22' },
    [],
    'Fri, Jan 22, 2027',
  ],
  [CALIFORNIA_DEPOSIT, [savedHearing], '9:00 a.m. on Tue, Mar 16, 2027'],
])('gives the same hearing on the cover as in the pack (%#)', (facts, deadlines, text) => {
  const background = {
    state: facts.state,
    today: '2027-01-07',
    case: facts,
    pack: packFor(facts, { deadlines }),
  };
  const [{ blocks }] = prepPackV1.write(readGiven({}), background).papers;
  expect(blocks.find(({ type }) => type === 'table').rows).toContainEqual(['Hearing', { text }]);
});
