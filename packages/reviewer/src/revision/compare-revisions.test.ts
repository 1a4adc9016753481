import { CATEGORY_OF_TOPIC } from '@evenhand/api';
import { describe, expect, it } from 'vitest';
import { compareRevisions } from './compare-revisions';

const flag = (topic, quote, { severity = 3, ...figures } = {}) => ({
  topic,
  category: CATEGORY_OF_TOPIC[topic],
  quote,
  severity,
  figures,
});

const changesOf = (before, after) => compareRevisions(before, after).map(({ change }) => change);

describe('compareRevisions', () => {
  it('accounts for every flag once', () => {
    const before = [
      flag('jury_waiver', 'Tenant waives a jury.'),
      flag('personal_guaranty', 'Owner guarantees everything.', { severity: 5 }),
      flag('setoff', 'We may debit any account.'),
    ];
    const after = [
      flag('gag_clause', 'No reviews.'),
      flag('setoff', 'WE MAY DEBIT ANY ACCOUNT'),
      flag('personal_guaranty', 'Liability is capped at $5,000.'),
    ];
    expect(compareRevisions(before, after)).toEqual([
      { change: 'removed', before: before[0], after: null },
      { change: 'softened', before: before[1], after: after[2] },
      { change: 'unchanged', before: before[2], after: after[1] },
      { change: 'new', before: null, after: after[0] },
    ]);
  });

  it.each([
    ['softened', 'late_fee', { amountCents: 7500 }, { amountCents: 5000 }],
    ['softened', 'term_renewal', { noticeDays: 90 }, { noticeDays: 60 }],
    ['softened', 'unilateral_change', {}, { noticeDays: 30 }],
    ['softened', 'binding_arbitration', {}, { optOutDays: 30 }],
    ['softened', 'shortened_claim_period', { termMonths: 6 }, { termMonths: 12 }],
    ['worsened', 'price_escalator', { noticeDays: 60 }, { noticeDays: 30 }],
    ['worsened', 'non_competition', { termMonths: 24, miles: 10 }, { termMonths: 12, miles: 50 }],
    ['unchanged', 'late_fee', { amountCents: 7500 }, { percent: 5 }],
  ])(
    'at the same severity, calls it %s when %s goes from %o to %o',
    (change, topic, before, after) => {
      expect(changesOf([flag(topic, 'A term.', before)], [flag(topic, 'A term.', after)])).toEqual([
        change,
      ]);
    },
  );

  it('does not take a new fee for a smaller version of another', () => {
    const parking = flag('recurring_fee', 'Parking is $90 per month.', { amountCents: 9000 });
    const trash = flag('recurring_fee', 'Trash is $20 per month.', { amountCents: 2000 });
    expect(changesOf([parking], [trash])).toEqual(['removed', 'new']);
    expect(changesOf([parking, trash], [{ ...trash }])).toEqual(['removed', 'unchanged']);
  });

  it('follows a clause that was filed under another topic', () => {
    const quote = 'A processing charge of $40 is added to every statement.';
    expect(changesOf([flag('admin_fee', quote)], [flag('recurring_fee', quote)])).toEqual([
      'unchanged',
    ]);
  });
});
