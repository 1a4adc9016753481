import { formatCents } from '@evenhand/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAmount } from './read-amount';

test.each([
  ['Defendant owes $l,2O4.5O.', 120_450],
  ['Defendant owes $1.204.50.', 120_450],
  ['Defendant owes $ 1, 204.50', 120_450],
  ['Defendant owes $800on a loan.', 80_000],
  ['Plaintiff seeks $900.00 principal, $80.00 interest and $75.00 costs.', 90_000],
  ["Plaintiff asks for attorney's fees in the amount of $500 and damages of $2,000.", 200_000],
  ['Principal Interest Total $1,200.00 $150.00 $1,350.00', 120_000],
  ['Demand: $4,200.00 $10,000 or less', 420_000],
  ['This is an action for damages that do not exceed $8,000.00.', null],
  ['Plaintiff seeks monetary relief of $250,000 or less.', null],
  ['Small claims may be filed for up to $12,500. The filing fee is $75.', null],
  ['Defendant owes $1,2 04.50.', null],
  ['Defendant owes $900 on one card. Defendant owes $700 on another.', null],
])('%s', (text, cents) => {
  expect(readAmount(text, 'summons')).toBe(cents);
});

test('reads back any sum claimed, and not the costs beside it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), fc.boolean(), (cents, hasCommas) => {
      const sum = hasCommas ? formatCents(cents) : formatCents(cents).replaceAll(',', '');
      expect(readAmount(`Amount claimed: ${sum}, plus costs of $85.00`, 'summons')).toBe(cents);
    }),
    { seed: 2027, numRuns: 300 },
  );
});
