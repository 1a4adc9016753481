import { expect, test } from 'vitest';
import { readAmount } from './read-amount';

test.each([
  ['Defendant owes $l,2O4.5O.', 120_450],
  ['Defendant owes $1.204.50.', 120_450],
  ['Defendant owes $ 1, 204.50', 120_450],
  ['Defendant owes $800on a loan.', 80_000],
  ['Plaintiff seeks $900.00 principal, $80.00 interest and $75.00 costs.', 90_000],
  ["Plaintiff asks for attorney's fees in the amount of $500 and damages of $2,000.", 200_000],
  ['This is an action for damages that do not exceed $8,000.00.', null],
  ['Plaintiff seeks monetary relief of $250,000 or less.', null],
  ['Small claims may be filed for up to $12,500. The filing fee is $75.', null],
  ['Defendant owes $1,2 04.50.', null],
  ['Defendant owes $900 on one card. Defendant owes $700 on another.', null],
])('%s', (text, cents) => {
  expect(readAmount(text, 'summons')).toBe(cents);
});
