import { SERVICE_METHODS, SUPPORTED_STATES } from '@evenhand/api';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import workedCases from '../../fixtures/deadlines.json';
import { holidayOn } from '../calendar/court-days';
import { courtsOf, lawOf } from '../states';
import { answerDeadlineFor, answerDueFor } from './answer-due';

const suit = (facts) => ({
  type: 'debt_lawsuit',
  state: 'TX',
  court: 'justice',
  servedOn: '2026-12-26',
  ...facts,
});

describe('answerDueFor', () => {
  it.each(workedCases)(
    '$state $court, $service on $servedOn: $dueOn',
    ({ state, court, service, servedOn, dueOn, dueTime }) => {
      const due = answerDueFor(suit({ state, court, service, servedOn }));
      expect([due?.dueOn ?? null, due?.dueTime ?? null]).toEqual([dueOn, dueTime]);
    },
  );

  it('shows the counting, and never lands on a weekend', () => {
    expect(answerDueFor(suit()).steps.join(' ')).toBe(
      'Served Sat Dec 26. Day 14 is Sat Jan 9. Courts are closed, so Mon Jan 11. This is an estimate, verify with the court.',
    );
  });

  it.each([
    [
      { court: 'county', servedOn: '2027-05-05' },
      'Courts are closed (Memorial Day), so Tue Jun 1.',
    ],
    [{ servedOn: '2027-02-16' }, 'may be closed that day for Texas Independence Day'],
    [
      { state: 'FL', court: 'county', servedOn: '2027-02-05' },
      'A plain count of 20 days gives Thu Feb 25',
    ],
    [{ state: 'CA', court: 'superior', service: 'substituted' }, '10 days after a copy is mailed'],
  ])('explains %o', (facts, words) => {
    expect(answerDueFor(suit(facts)).steps.join(' ')).toContain(words);
  });

  it.each([null, 'circuit', 'constructor'])('takes the court %s as "not sure"', (court) => {
    expect(answerDueFor(suit({ court }))).toEqual(answerDueFor(suit({ court: 'unknown' })));
  });

  it.each([
    { state: 'OH' },
    { type: 'other' },
    { role: 'plaintiff' },
    { servedOn: null },
    { servedOn: '0026-12-26' },
    { servedOn: '9999-12-31' },
    { type: 'small_claims', role: 'defendant', state: 'NY', court: 'nyc_civil' },
  ])('gives no estimate for %o', (facts) => {
    expect(answerDueFor(suit(facts))).toBeNull();
  });

  it('lets a printed date replace the estimate, and warns when the count is earlier', () => {
    const due = answerDueFor(suit({ appearOn: '2027-03-01' }));
    expect(due).toMatchObject({ dueOn: '2027-03-01', estimate: false });
    expect(due.steps.join(' ')).toContain('may still be due by Mon, Jan 11, 2027');
  });
});

describe.each(SUPPORTED_STATES)('every estimate in %s from 2026 to 2030', (state) => {
  const days = fc
    .date({ min: new Date('2026-01-01'), max: new Date('2030-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const counting = courtsOf(state).filter(({ count }) => count);

  it('falls on a court day, and "not sure" is never later', () => {
    const property = fc.property(fc.noBias(days), (servedOn) => {
      const estimates = counting.flatMap(({ key: court, count }) =>
        SERVICE_METHODS.map((service) => ({
          court,
          service,
          rolled: !count.placeholder,
          ...answerDueFor(suit({ state, court, service, servedOn })),
        })),
      );
      const isClosed = (day) =>
        new Date(day).getUTCDay() % 6 === 0 || holidayOn(day, lawOf(state).calendar);
      const standsFor = (vague, exact) =>
        [exact.court, 'unknown'].includes(vague.court) &&
        [exact.service, 'unknown'].includes(vague.service);

      expect(estimates.filter(({ rolled, dueOn }) => rolled && isClosed(dueOn))).toEqual([]);
      expect(
        estimates.filter((vague) =>
          estimates.some((exact) => standsFor(vague, exact) && vague.dueOn > exact.dueOn),
        ),
      ).toEqual([]);
    });
    fc.assert(property, { seed: 20270107, numRuns: 300 });
  }, 60_000);
});

describe('answerDeadlineFor', () => {
  it.each([
    [
      {},
      {
        title: 'Answer due',
        kind: 'answer_due',
        dueAt: '2027-01-11T22:00:00.000Z',
        estimate: true,
      },
    ],
    [{ county: 'El Paso' }, { dueAt: '2027-01-11T23:00:00.000Z' }],
    [{ court: 'district' }, { dueAt: '2027-01-18T16:00:00.000Z' }],
    [
      { state: 'OH', appearOn: '2027-01-25' },
      { kind: 'answer_due', dueAt: '2027-01-25T21:00:00.000Z', estimate: false },
    ],
    [
      { state: 'FL', court: 'small_claims', appearOn: '2027-01-22', appearTime: '09:30' },
      { title: 'Go to court', kind: 'hearing', dueAt: '2027-01-22T14:30:00.000Z' },
    ],
    [
      { state: 'FL', court: 'small_claims', appearOn: '2027-01-22' },
      { title: 'Go to court (check your papers for the hour)', dueAt: '2027-01-22T13:00:00.000Z' },
    ],
  ])('for %o saves %o', (facts, deadline) => {
    expect(answerDeadlineFor(suit(facts))).toMatchObject(deadline);
  });
});
