import { describe, expect, it } from 'vitest';
import { isCharge, labelAmount } from './amount-roles';
import { readAmounts } from './read-amounts';
import { readFigures } from './read-figures';

const read = (text) => readAmounts(readFigures(text));

describe('readAmounts', () => {
  it.each([
    ['grows by $250, and by $25 more each day', '$250 plus $25 each day'],
    [
      'the lesser of five percent of such installment or $30',
      '5% of the installment or $30, whichever is less',
    ],
    [
      '$20 or 10% of my balance, whichever is greater',
      '$20 or 10% of your balance, whichever is more',
    ],
    ['not to exceed $50/hr', 'up to $50 per hour'],
    ['150% of the then-current monthly rent', '150% of the current monthly rent'],
    ["85% of one month's rent", "85% of one month's rent"],
    [
      'Tenant shall pay a monthly administrative fee of $85',
      'an administrative fee of $85 per month',
    ],
    ['Everyone pays a $175 cleaning and inspection fee', 'a cleaning and inspection fee of $175'],
    ['Each bill carries $14 for the parcel lockers', '$14 for the parcel lockers'],
  ])('words "%s" as one amount', (text, label) => {
    expect(read(text).map(labelAmount)).toEqual([label]);
  });

  it('keeps two fees apart', () => {
    expect(read('a key fee of $35 and a $90 network charge').map(({ name }) => name)).toEqual([
      'key fee',
      'network charge',
    ]);
  });

  it.each([
    'on orders over $100',
    'if you leave the $89 plan',
    'Tuition is $300',
    'we will refund $40',
  ])('does not take "%s" for a charge', (text) => {
    expect(read(text).map(isCharge)).toEqual([false]);
  });
});
