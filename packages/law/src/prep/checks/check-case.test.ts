import { expect, it } from 'vitest';
import { CALIFORNIA_DEPOSIT, TEXAS_SUIT, byId, packFor, ticks } from '../../../fixtures/packs';

const claim = (facts) => ({ ...CALIFORNIA_DEPOSIT, ...facts });
const suit = (facts) => ({ ...TEXAS_SUIT, debtKind: 'credit_card', ...facts });

it.each([
  ['amount', 'ok', 'within', claim({ amountCents: 1_250_000 })],
  ['amount', 'warning', 'over the $12,500', claim({ amountCents: 1_250_001 })],
  ['amount', 'warning', 'over the $6,000', claim({ state: 'OH', amountCents: 700_000 })],
  ['amount', 'warning', 'some small claims courts', claim({ state: 'NY', amountCents: 400_000 })],
  [
    'amount',
    'warning',
    'over the $3,000',
    claim({ state: 'NY', court: 'town_or_village', amountCents: 400_000 }),
  ],
  ['amount', 'ok', 'within', claim({ state: 'NY', court: 'nyc_civil', amountCents: 900_000 })],
  ['amount', 'warning', "Check the court's name", suit({ amountCents: 2_500_000 })],
  ['age', 'warning', 'may be too old', suit({ aroseOn: '2022-12-01' })],
  ['age', 'info', 'does not look too old', suit({ aroseOn: '2022-12-30' })],
  ['age', 'warning', 'may be too old', suit({ state: 'NY', aroseOn: '2023-06-01' })],
  [
    'age',
    'warning',
    'between June 1, 2026 and June 1, 2027',
    suit({ state: 'FL', aroseOn: '2022-06-01' }),
  ],
  ['age', 'info', 'does not look too old', suit({ state: 'AZ', aroseOn: '2022-06-01' })],
  ['age', 'info', 'often have a different limit', suit({ state: 'OH', aroseOn: '2022-06-01' })],
  [
    'age',
    'urgent',
    'may end soon',
    claim({ state: 'TX', claimKind: 'damage', aroseOn: '2025-02-01' }),
  ],
  ['age', 'info', 'We do not have the limit', claim({ state: 'OH', claimKind: 'damage' })],
  ['demand', 'warning', 'before you sue', claim()],
  ['deposit', 'ok', 'Day 21 after you moved out was December 21, 2026', claim()],
  ['deposit', 'warning', 'may still have time', claim({ aroseOn: '2026-12-17' })],
  ['deposit', 'warning', 'Day 30', claim({ state: 'FL', aroseOn: '2026-12-17' })],
  ['deposit', 'warning', 'do not start until you ask', claim({ state: 'AZ' })],
  ['deadline', 'urgent', 'do not know your deadline', suit({ state: 'OH' })],
  [
    'printed-date',
    'urgent',
    'Mon, Jan 25, 2027',
    suit({ state: 'CA', court: 'superior', appearOn: '2027-06-01' }),
  ],
  ['unknown-court', 'warning', 'sooner date', suit({ state: 'FL', court: 'unknown' })],
  [
    'small-amount',
    'warning',
    'pretrial',
    suit({ state: 'FL', court: 'county', amountCents: 800_000 }),
  ],
  ['small-amount', 'warning', '21 days', suit({ state: 'IL', court: 'over_50k' })],
  ['served-contract', 'urgent', 'deadline is running', suit({ type: 'contract' })],
  ['age', 'info', 'shorter limit', suit({ state: 'AZ', debtKind: null, aroseOn: '2023-06-01' })],
  [
    'age',
    'warning',
    'misled you',
    claim({ state: 'TX', claimKind: 'refund', aroseOn: '2024-06-01' }),
  ],
  ['service-day', 'warning', 'in the future', suit({ servedOn: '2027-12-26' })],
  ['service-day', 'info', 'Sunday', suit({ servedOn: '2026-12-27' })],
])('the %s check is %s and says "%s"', (id, tone, words, facts) => {
  const check = byId(packFor(facts).checks, id);
  expect(check.tone).toBe(tone);
  expect(`${check.title} ${check.text}`).toContain(words);
});

it('drops the demand check once the demand is sent, or where none is required', () => {
  expect(
    byId(packFor(claim(), { entries: ticks('send-demand') }).checks, 'demand'),
  ).toBeUndefined();
  expect(byId(packFor(claim({ state: 'IL' })).checks, 'demand')).toBeUndefined();
});
