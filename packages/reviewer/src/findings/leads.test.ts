import { describe, expect, it } from 'vitest';
import { reviewContract } from '../review-contract';

const pages = ['A late fee of $50 applies.\n\nTowels are kept at the front desk.'];

const quotesWith = (leads) =>
  reviewContract({ pages, leads })
    .findings.map(({ quote }) => quote)
    .sort();

describe("a language model's leads", () => {
  it('never show words that the contract lacks', () => {
    const leads = [
      { topic: 'late_fee', quote: 'A late fee of $50 applies each day.' },
      { topic: 'usage_fee', quote: 'TOWELS are kept at the front desk, for $9' },
    ];
    expect(quotesWith(leads)).toEqual([
      'A late fee of $50 applies.',
      'Towels are kept at the front desk.',
    ]);
  });

  it.each([
    'You waive every right that you have.',
    'the',
    '',
    'Towels are kept by the gym, which may sell all your belongings.',
  ])('are dropped when not in the contract: %j', (quote) => {
    expect(quotesWith([{ topic: 'rights_waiver', quote }])).toEqual(['A late fee of $50 applies.']);
  });

  it('leave a built-in flag as it is', () => {
    const leads = [{ topic: 'admin_fee', quote: 'A late fee of $50 applies.' }];
    expect(reviewContract({ pages, leads })).toEqual(reviewContract({ pages }));
  });
});
