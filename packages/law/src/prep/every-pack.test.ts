import {
  CLAIM_KINDS,
  STATE_CODES,
  STATE_NAMES,
  SUPPORTED_STATES,
  caseInputSchema,
  prepPackSchema,
} from '@evenhand/api';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { CALIFORNIA_DEPOSIT, TEXAS_SUIT, deadline, itemsOf, packFor } from '../../fixtures/packs';
import { courtsOf, lawOf } from '../states';

const SIDES = [
  { type: 'debt_lawsuit', role: 'defendant' },
  { type: 'small_claims', role: 'defendant' },
  { type: 'small_claims', role: 'plaintiff' },
  { type: 'other' },
];

const STAGES = [
  {},
  {
    servedOn: '2027-01-04',
    appearOn: '2027-01-14',
    hearingOn: '2027-03-15',
    amountCents: 90_000,
    claimKind: 'deposit',
    debtKind: 'medical',
    aroseOn: '2020-02-29',
  },
  { servedOn: '2026-09-01', appearOn: '2026-10-01', judgment: 'none', claimKind: 'unpaid_loan' },
  {
    servedOn: '2026-09-01',
    judgment: 'entered',
    judgmentOn: '2027-01-04',
    amountCents: 9_000_000,
    claimKind: 'damage',
  },
];

const packsOf = (state) =>
  [null, ...courtsOf(state).map(({ key }) => key)].flatMap((court) =>
    SIDES.flatMap((side) => STAGES.map((stage) => packFor({ state, court, ...side, ...stage }))),
  );

const otherStatesIn = (text, state) => {
  const rest = text.replaceAll(STATE_NAMES[state], '');
  return Object.values(STATE_NAMES).filter((name) => rest.includes(name));
};

describe('every state, court and side', { timeout: 60_000 }, () => {
  it.each(STATE_CODES)('%s has whole, cited packs with only its own rules', (state) => {
    for (const pack of packsOf(state)) {
      const text = JSON.stringify(pack);
      const items = itemsOf(pack);
      const filled = pack.sections
        .filter((section) => section.items.length > 0)
        .map(({ key }) => key);

      expect(prepPackSchema.parse(pack)).toEqual(pack);
      expect(filled).toEqual(
        expect.arrayContaining(['filing', 'copies', 'service', 'deadlines', 'hearing']),
      );
      expect(items.filter(({ citation, reason }) => !citation || !reason)).toEqual([]);
      expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
      expect(text).not.toMatch(/:""|undefined|NaN| null|Invalid|\{opponent|\.\.| {2}/);
      expect(otherStatesIn(text, state)).toEqual([]);
      expect(pack.nextStep).not.toBeNull();
    }
  });

  it.each(SUPPORTED_STATES)('every step and date written for %s reaches some pack', (state) => {
    const { defendant, plaintiff, bothSides, late, dates } = lawOf(state);
    const packs = packsOf(state);
    const reasons = new Set(packs.flatMap(itemsOf).map(({ reason }) => reason));
    const notes = packs.flatMap(({ timeline }) => timeline.map(({ note }) => note)).join();
    const steps = [defendant, plaintiff, bothSides, late].flatMap(Object.values).flat();

    expect(steps.filter(({ reason }) => !reasons.has(reason))).toEqual([]);
    expect(dates.filter(({ note }) => !notes.includes(note))).toEqual([]);
    expect([...steps, ...dates].filter(({ source }) => !source?.citation)).toEqual([]);
  });

  it('builds from any case that the API accepts', () => {
    const day = fc.option(
      fc.constantFrom(
        '0000-01-01',
        '0026-12-26',
        '1900-01-01',
        '2024-02-29',
        '2027-01-07',
        '2999-12-31',
        '9999-12-31',
      ),
    );
    const facts = fc.record({
      state: fc.constantFrom(...SUPPORTED_STATES, 'HI'),
      court: fc.constantFrom('justice', 'small_claims', 'superior', 'up_to_50k', '', '__proto__'),
      claimKind: fc.constantFrom(...CLAIM_KINDS),
      amountCents: fc.constantFrom(null, 0, 1, 2_000_000_000),
      opposingParty: fc.string(),
      ...Object.fromEntries(
        ['servedOn', 'appearOn', 'hearingOn', 'filedOn', 'aroseOn', 'judgmentOn'].map((field) => [
          field,
          day,
        ]),
      ),
    });
    const property = fc.property(
      facts,
      fc.constantFrom(...SIDES),
      day,
      fc.constantFrom('hearing', 'answer_due'),
      (given, side, savedOn, kind) => {
        const parsed = caseInputSchema.parse({
          ...given,
          ...side,
          title: 'A case',
          updatedAt: '2027-01-07T00:00:00Z',
        });
        const deadlines = savedOn ? [deadline({ kind, dueAt: `${savedOn}T23:00:00Z` })] : [];
        expect(prepPackSchema.safeParse(packFor(parsed, { deadlines })).error).toBeUndefined();
      },
    );
    fc.assert(property, { seed: 20270107, numRuns: 500 });
  });
});

describe("the device's time zone", () => {
  afterEach(() => vi.unstubAllEnvs());

  const packsIn = (zone) => {
    vi.stubEnv('TZ', zone);
    // Santiago has no midnight on September 5, 2027, and March 14 is 23 hours long in New York.
    const suits = ['2026-12-24', '2026-12-26', '2027-02-28', '2027-08-22', '2027-10-24'].map(
      (servedOn) => ({ ...TEXAS_SUIT, servedOn }),
    );
    return [...suits, { ...CALIFORNIA_DEPOSIT, hearingOn: '2027-03-29' }].map((facts) =>
      packFor(facts),
    );
  };

  it.each([
    'Pacific/Honolulu',
    'Pacific/Kiritimati',
    'America/New_York',
    'America/Santiago',
    'Asia/Kathmandu',
  ])('changes nothing in %s', (zone) => {
    const inUtc = packsIn('UTC');
    expect(packsIn(zone)).toEqual(inUtc);
    expect(new Date(2027, 0).getTimezoneOffset()).not.toBe(0);
  });
});
