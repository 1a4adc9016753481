import { flagSchema, TOPICS } from '@evenhand/api';
import { describe, expect, it } from 'vitest';
import { describeClause } from './describe-clause';

const explain = (
  topic,
  quote,
  { context = quote, rent = null, termMonths = null, noticePeriod = null, ...sides } = {},
) =>
  describeClause({
    topic,
    quote,
    context,
    viewpoint: {
      contractKind: 'lease',
      userParty: 'Tenant',
      otherParty: 'Landlord',
      partyChoices: [],
      ...sides,
    },
    glance: { monthlyPriceCents: rent, termMonths, noticePeriod },
  });

describe('an explanation', () => {
  it.each([
    [
      'term_renewal',
      'It renews for successive twelve-month terms unless you send notice by certified mail at least sixty days before the term ends.',
      'This renews for another 12 months unless you cancel by certified mail 60 days before it ends.',
    ],
    [
      'term_renewal',
      'It renews for one (1) year terms unless notice is given not less than 90 nor more than 120 days prior to expiration.',
      'for 1 year unless you cancel 90 days to 120 days before',
    ],
    [
      'trial_conversion',
      "The first 7 days are free, then it's $12.99/mo.",
      'ends after 7 days, you start paying $12.99 per month',
    ],
    [
      'late_fee',
      'Rent that arrives after the first grows by $250.',
      'Paying after the 1st costs you $250.',
    ],
    [
      'returned_payment_fee',
      'A late fee of $15 applies, and a returned check costs $35.',
      'is declined costs you $35.',
    ],
    [
      'recurring_fee',
      'An upkeep fee of $79.00 is charged each March and September.',
      '$79 each March and September. Over a year that is $158.',
    ],
    [
      'admin_fee',
      'Tenant pays a monthly administrative fee of $85.',
      'Over a year that is $1,020.',
    ],
    [
      'penalty_rate',
      'Arrears bear one and one-half percent per month.',
      '1.5% per month, which is 18% a year',
    ],
    ['penalty_rate', 'Your 9.9% APR becomes 29.99% if you pay late.', 'interest of 29.99%'],
    [
      'non_competition',
      'For two years after leaving, stay out of the trade within 50 miles.',
      'for 2 years after this ends, within 50 miles',
    ],
    [
      'liability_limit',
      'Our liability is limited to 60 cents per pound.',
      'The most you can get is 60 cents per pound.',
    ],
    [
      'repair_shift',
      'Tenant bears the first $200.00 of every repair.',
      'The clause mentions the first $200 of every repair.',
    ],
    [
      'acceleration',
      'If an installment is thirty days overdue, all is due.',
      'Note the timing: 30 days overdue.',
    ],
  ])('of %s gives its figures: %s', (topic, quote, words) => {
    expect(explain(topic, quote).explanation).toContain(words);
  });

  it.each([
    ['late_fee', 'If the $1,200 monthly payment is late, a fee is charged.', 'costs you $1,200'],
    ['late_fee', 'Rent is $2,100 by the first and $2,250 on any day after.', 'costs you $2,'],
    [
      'early_termination_fee',
      'If you leave the $89 plan early, you owe all remaining months.',
      'costs you $89',
    ],
    [
      'term_renewal',
      'We will email you 30 days before your plan renews for another year.',
      'cancel 30 days',
    ],
    ['term_renewal', 'It renews yearly. Cancellation by phone is not accepted.', 'by phone'],
    [
      'personal_guaranty',
      "Owner guarantees all sums, plus attorney's fees of up to 25%.",
      'own money, up to',
    ],
    [
      'customer_non_solicit',
      'I will not call on anyone I served in my last two years.',
      'for 2 years',
    ],
    [
      'one_way_indemnity',
      "Tenant covers all claims, except those due to Landlord's negligence.",
      'at fault',
    ],
    [
      'binding_arbitration',
      'You may not opt out. Claims must be arbitrated within 90 days.',
      'opt out',
    ],
  ])('of %s claims nothing that is not there: %s', (topic, quote, words) => {
    expect(explain(topic, quote).explanation).not.toContain(words);
  });

  it.each([
    ['admin_fee', 'A late fee of $50 applies.', 'late_fee'],
    [
      'end_of_term_fee',
      'Tenant hands over $900 against damage, which Landlord keeps.',
      'non_refundable_payment',
    ],
  ])('follows the words of a fee that was taken for %s: %s', (topic, quote, settled) => {
    expect(explain(topic, quote).topic).toBe(settled);
  });

  it('weighs a sum against the rent', () => {
    const kept = explain('non_refundable_payment', 'The $5,400 deposit is non-refundable.', {
      rent: 1800_00,
    });
    expect(kept.explanation).toContain('That is 3 months of rent.');
    const held = explain('large_deposit', "Tenant deposits three months' rent.", { rent: 1800_00 });
    expect(held.figures).toEqual({ amountCents: 5400_00 });
  });
});

describe('severity', () => {
  it.each([
    [1, 'term_renewal', 'It continues month to month until either side gives 30 days notice.'],
    [4, 'term_renewal', 'It renews for another three years unless you give 180 days notice.'],
    [1, 'recurring_billing', 'Dues are billed each month until you cancel.'],
    [1, 'returned_payment_fee', 'A returned check costs $25.'],
    [2, 'late_fee', 'A late fee of $50 applies.'],
    [4, 'late_fee', 'A late fee of $250 plus $25 per day applies.'],
    [3, 'binding_arbitration', 'All disputes go to binding arbitration.'],
    [4, 'binding_arbitration', 'All disputes go to arbitration. Tenant waives any class action.'],
    [3, 'personal_guaranty', "Guarantor's liability shall not exceed $5,000."],
    [5, 'personal_guaranty', 'Guarantor guarantees the debts without limit.'],
    [4, 'injury_release', 'Tenant uses the pool at her own risk.'],
    [
      5,
      'injury_release',
      "Tenant releases all injury claims, including for Landlord's negligence.",
    ],
    [1, 'liability_limit', 'Neither party is liable for consequential damages.'],
  ])('is %i for %s: %s', (severity, topic, quote) => {
    expect(explain(topic, quote).severity).toBe(severity);
  });
});

describe('a reminder', () => {
  it('comes with an opt-out that stands later in the section', () => {
    const quote = 'All disputes shall be resolved by binding arbitration.';
    const rules = 'The arbitrator will rule within 14 days of the hearing. '.repeat(9);
    const context = `${quote} ${rules}You may opt out. To do so, send written notice within thirty (30) days of signing.`;
    expect(explain('binding_arbitration', quote, { context })).toMatchObject({
      explanation: expect.stringContaining('You can opt out in writing within 30 days.'),
      figures: { optOutDays: 30 },
      reminder: { title: 'Last day to opt out of arbitration', months: 0, days: 30 },
    });
  });

  it.each([
    ['To cancel, give 60 days notice.', { months: 24, days: -61 }],
    ['To cancel, give three months notice.', { months: 21, days: -1 }],
    ['To cancel, give ten business days notice.', { months: 24, days: -16 }],
    ['', { months: 24, days: -1 }],
  ])('counts back from the end of the first term: %s', (notice, reminder) => {
    const quote = 'This renews for successive one-year terms.';
    expect(
      explain('term_renewal', quote, { context: `${quote} ${notice}`, termMonths: 24 }).reminder,
    ).toMatchObject(reminder);
  });

  it('allows for a notice period that stands elsewhere in the contract', () => {
    const glance = { termMonths: 12, noticePeriod: '30 days, in writing' };
    expect(explain('term_renewal', 'This renews yearly.', glance).reminder).toMatchObject({
      months: 12,
      days: -31,
    });
  });

  it.each([
    'Unless we hear from you by May 1, you are in for another twelve months.',
    'Do nothing until the last 45 days and you are in for another twelve months.',
  ])('is withheld where it could come too late: %s', (quote) => {
    expect(explain('term_renewal', quote, { termMonths: 12 }).reminder).toBeNull();
  });
});

describe('replacement wording', () => {
  it.each([
    ['Tenant', 'Landlord', 'Landlord may not', "without Tenant's written"],
    ['you', 'we', 'We may not', 'without your written'],
    ['I', 'you', 'You may not', 'without my written'],
    ['Member', 'Club', 'The Club may not', "without Member's written"],
  ])('speaks of %s and %s', (userParty, otherParty, opening, consent) => {
    const { replacement } = explain('unilateral_change', 'The Club may change these terms.', {
      userParty,
      otherParty,
    });
    expect(replacement).toMatch(new RegExp(`^${opening}.*${consent}`));
  });
});

describe.each(TOPICS)('the entry for %s', (topic) => {
  it.each([
    ['', null, null],
    ['This costs $123 and lasts 47 days.', 'I', 'we'],
  ])('is complete and well formed for "%s"', (quote, userParty, otherParty) => {
    const description = explain(topic, quote, { userParty, otherParty });
    expect(flagSchema.partial().parse(description)).toEqual(description);
    for (const text of [
      description.explanation,
      description.suggestedAsk,
      description.replacement,
    ]) {
      expect(text).toMatch(/^[A-Z].{15,}\.$/);
      expect(text).not.toMatch(
        /undefined|NaN|false| {2}|\b(?:by|to|from|give|tell|against) (?:I|we)\b|\b(?:I|we)'s|\byou should/,
      );
    }
    if (quote) expect(description.explanation).toMatch(/(?=.*\$123)(?=.*47 days)/);
  });
});
