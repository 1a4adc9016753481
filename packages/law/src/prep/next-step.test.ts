import { describe, expect, it } from 'vitest';
import {
  CALIFORNIA_DEPOSIT,
  TEXAS_SUIT,
  byId,
  deadline,
  itemsOf,
  packFor,
  ticks,
} from '../../fixtures/packs';

const PRETRIAL = { ...TEXAS_SUIT, state: 'FL', court: 'small_claims', appearOn: '2027-01-22' };

describe('the next step', () => {
  it.each([
    [TEXAS_SUIT, [], 'write-answer', '4 days left'],
    [TEXAS_SUIT, ['write-answer'], 'file-answer', '4 days left'],
    [{ ...TEXAS_SUIT, hearingOn: '2027-03-01' }, ['file-answer'], 'serve-answer', undefined],
    [{ ...TEXAS_SUIT, servedOn: null }, [], 'find-date', undefined],
    [{ ...TEXAS_SUIT, state: 'CA', court: null }, [], 'find-court', '18 days left'],
    [
      { ...TEXAS_SUIT, filedOn: '2026-12-28', judgmentOn: '2027-01-05' },
      [],
      'appeal',
      '19 days left',
    ],
    [PRETRIAL, [], 'plan-to-attend', '15 days left'],
    [{ ...PRETRIAL, hearingOn: '2027-03-01' }, [], 'plan-to-attend', '15 days left'],
    [
      { ...PRETRIAL, appearOn: '2026-12-30', hearingOn: '2027-01-08' },
      ['attend'],
      'attend',
      'Tomorrow',
    ],
    [{ ...PRETRIAL, state: 'IL' }, [], 'file-appearance', '15 days left'],
    [{ ...PRETRIAL, state: 'IL', filedOn: '2027-01-05' }, [], 'serve-answer', undefined],
    [{ ...TEXAS_SUIT, appearOn: '2027-04-20' }, [], 'write-answer', '4 days left'],
    [CALIFORNIA_DEPOSIT, [], 'send-demand', undefined],
    [
      { ...CALIFORNIA_DEPOSIT, hearingOn: '2027-02-09', servedOn: '2027-01-05' },
      [],
      'prove-claim-served',
      '28 days left',
    ],
    [
      { ...CALIFORNIA_DEPOSIT, state: 'FL', filedOn: '2027-01-05', hearingOn: '2027-02-09' },
      [],
      'serve-claim',
      undefined,
    ],
    [{ ...CALIFORNIA_DEPOSIT, hearingOn: '2027-02-09' }, [], 'serve-claim', '13 days left'],
    [{ ...CALIFORNIA_DEPOSIT, hearingOn: '2027-01-05' }, [], 'get-judgment', undefined],
  ])('leads with the right milestone and its countdown (%#)', (facts, ticked, itemId, label) => {
    const { nextStep } = packFor(facts, { entries: ticks(...ticked) });
    expect([nextStep.itemId, nextStep.nearness?.label]).toEqual([itemId, label]);
  });

  it('says "Due today" with a word on the clerk\'s closing', () => {
    const pack = packFor({ ...TEXAS_SUIT, servedOn: '2026-12-24' });
    expect(pack.nextStep.nearness).toMatchObject({
      label: 'Due today',
      note: expect.stringContaining("clerk's office closes"),
    });
    expect(pack.checks[0]).toMatchObject({ tone: 'urgent', title: 'Due today: you must answer' });
  });

  it('ends when the pack is ticked through or the case is closed', () => {
    const entries = ticks(...itemsOf(packFor(PRETRIAL)).map(({ id }) => id));
    expect(packFor(PRETRIAL, { entries }).nextStep).toBeNull();
    expect(packFor({ ...TEXAS_SUIT, status: 'closed' }).nextStep).toBeNull();
  });
});

describe('a deadline that has passed', () => {
  const MISSED = { ...TEXAS_SUIT, servedOn: '2026-12-01' };
  const pathOf = (facts) => packFor(facts).sections[0].items.map(({ id }) => id);

  it('says so, and asks whether there is a judgment', () => {
    const pack = packFor(MISSED);
    expect(pack.asksJudgment).toBe(true);
    expect(pack.nextStep.text).toMatch(/^December 15.* has passed.*is there a judgment/);
  });

  it.each([
    ['unknown', ['ask-about-judgment', 'late-answer', 'set-aside', 'legal-aid']],
    ['none', ['late-answer', 'legal-aid']],
    ['entered', ['get-default-papers', 'set-aside', 'late-appeal', 'explain-default', 'legal-aid']],
  ])('gives the steps for the answer "%s"', (judgment, path) => {
    expect(pathOf({ ...MISSED, judgment })).toEqual(path);
  });

  it('counts the time to undo a judgment', () => {
    const pack = packFor({ ...MISSED, judgment: 'entered', judgmentOn: '2026-12-29' });
    expect(byId(pack.timeline, 'set-aside').on).toBe('2027-01-12');
    expect(pack.nextStep.nearness.label).toBe('5 days left');
  });

  it('leads to an appeal instead when the user lost at a hearing that they went to', () => {
    const lost = {
      ...PRETRIAL,
      state: 'CA',
      appearOn: '2027-01-04',
      judgment: 'entered',
      judgmentOn: '2027-01-04',
    };
    expect(packFor(lost).nextStep.itemId).toBe('get-default-papers');
    expect(packFor(lost, { entries: ticks('attend') }).nextStep).toMatchObject({
      itemId: 'appeal',
      nearness: { label: '27 days left' },
    });
  });

  it('has its own path for a missed court date', () => {
    expect(pathOf({ ...PRETRIAL, appearOn: '2027-01-05', judgment: 'none' })).toEqual([
      'late-appear',
      'legal-aid',
    ]);
  });

  it.each([{ status: 'filed' }, { status: 'hearing_set', hearingOn: '2027-02-01' }])(
    'is not hidden by %o',
    (facts) => {
      expect(packFor({ ...MISSED, ...facts }).asksJudgment).toBe(true);
    },
  );

  it.each([
    [{ filedOn: '2026-12-10' }, {}],
    [{}, { entries: ticks('file-answer') }],
    [
      {},
      { deadlines: [deadline({ kind: 'answer_due', dueAt: '2026-12-15T22:00:00Z', done: true })] },
    ],
  ])('is not raised once the user has filed (%#)', (facts, given) => {
    expect(packFor({ ...MISSED, ...facts }, given).asksJudgment).toBe(false);
  });
});
