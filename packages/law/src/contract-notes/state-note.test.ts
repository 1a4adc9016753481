import { CONTRACT_KIND_LABELS, SUPPORTED_STATES, TOPICS } from '@evenhand/api';
import { describe, expect, it } from 'vitest';
import { stateNoteFor } from './state-note';

const noteFor = (
  state,
  contractKind,
  topic,
  { quote = '', rent = 1800_00, term = 12, ...figures } = {},
) =>
  stateNoteFor({
    state,
    viewpoint: { contractKind },
    glance: { monthlyPriceCents: rent, termMonths: term },
    finding: { topic, quote, figures },
  });

describe('stateNoteFor', () => {
  it.each([
    ['CA', 'lease', 'large_deposit', { amountCents: 5400_00 }, '1950.5(c)'],
    ['CA', 'lease', 'non_refundable_payment', { quote: '$900 against damage is kept' }, '(n)'],
    ['CA', 'employment', 'non_competition', {}, '16600'],
    ['CA', 'loan', 'jury_waiver', {}, 'Grafton'],
    ['AZ', 'lease', 'large_deposit', { amountCents: 2701_00 }, '33-1321'],
    ['AZ', 'lease', 'entry_without_notice', { noticeDays: 1 }, '33-1343'],
    ['FL', 'service', 'term_renewal', { termMonths: 12 }, '501.165'],
    ['FL', 'lease', 'term_renewal', { noticeDays: 120 }, '83.575'],
    ['FL', 'employment', 'non_competition', { termMonths: 36 }, '542.335'],
    ['FL', 'loan', 'penalty_rate', { percent: 24 }, '687.03'],
    ['IL', 'loan', 'confession_of_judgment', {}, '2-1301'],
    ['IL', 'membership', 'early_termination_fee', { term: 24 }, '645/6'],
    ['NY', 'lease', 'late_fee', { percent: 4 }, '238-a'],
    ['NY', 'lease', 'late_fee', { amountCents: 45_00, rent: 800_00 }, '238-a'],
    ['NY', 'lease', 'repair_shift', { quote: "Heat is Tenant's to fix." }, '235-b'],
    ['TX', 'lease', 'late_fee', { amountCents: 250_00 }, '92.019'],
    ['TX', 'service', 'shortened_claim_period', { termMonths: 12 }, '16.070'],
    [null, 'service', 'gag_clause', {}, '45b'],
  ])('doubts in %s a %s with %s %o', (state, kind, topic, details, section) => {
    expect(noteFor(state, kind, topic, details)).toEqual({
      text: expect.stringContaining('may not be enforceable'),
      citation: expect.stringContaining(section),
    });
  });

  it.each([
    ['AZ', 'lease', 'large_deposit', { amountCents: 2700_00 }],
    ['CA', 'lease', 'large_deposit', { amountCents: 5400_00, rent: null }],
    ['FL', 'employment', 'non_competition', { termMonths: 24 }],
    [
      'NY',
      'lease',
      'late_fee',
      { amountCents: 50_00, percent: 5, quote: 'the lesser of $50 or 5%' },
    ],
    ['NY', 'service', 'binding_arbitration', {}],
    ['TX', 'lease', 'late_fee', { amountCents: 100_00 }],
  ])('only states the law in %s for a %s with %s %o', (state, kind, topic, details) => {
    expect(noteFor(state, kind, topic, details).text).not.toContain('enforceable');
  });

  it.each([
    ['CA', 'commercial_lease', 'large_deposit'],
    ['NY', 'loan', 'late_fee'],
    ['TX', 'commercial_lease', 'late_fee'],
    ['IL', 'commercial_lease', 'confession_of_judgment'],
    [null, 'employment', 'gag_clause'],
    [null, 'lease', 'large_deposit'],
  ])('says nothing in %s of a %s with %s, which the rule does not cover', (state, kind, topic) => {
    expect(noteFor(state, kind, topic, { amountCents: 9000_00 })).toBeNull();
  });

  it("sets the clause's own figure beside the limit", () => {
    expect(noteFor('CA', 'lease', 'large_deposit', { amountCents: 3600_00 }).text).toContain(
      'the usual limit is $1,800. This deposit is $3,600, so it may not be enforceable unless the exception applies.',
    );
  });

  it('falls back on the deposit deadline or federal law in other states', () => {
    expect(noteFor('OH', 'lease', 'large_deposit').citation).toContain('5321.16');
    expect(noteFor('OH', 'subscription', 'trial_conversion').citation).toContain('8403');
  });

  it('says when a point is unchecked', () => {
    expect(noteFor('NY', 'employment', 'non_competition').text).toContain('not been checked');
  });

  it('always cites, and never predicts or advises', () => {
    const notes = [null, 'OH', ...SUPPORTED_STATES]
      .flatMap((state) =>
        Object.keys(CONTRACT_KIND_LABELS).flatMap((kind) =>
          TOPICS.map((topic) => noteFor(state, kind, topic)),
        ),
      )
      .filter(Boolean);
    const isFaulty = ({ text, citation }) =>
      !/\d/.test(citation) ||
      /undefined|you should|you will win|this clause is (?:void|illegal)/i.test(text);
    expect(notes.length).toBeGreaterThan(500);
    expect(notes.filter(isFaulty)).toEqual([]);
  });
});
