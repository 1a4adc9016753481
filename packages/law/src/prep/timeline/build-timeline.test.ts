import { expect, it } from 'vitest';
import {
  CALIFORNIA_DEPOSIT,
  TEXAS_SUIT,
  byId,
  deadline,
  itemsOf,
  packFor,
} from '../../../fixtures/packs';

const WITH_HEARING = { ...CALIFORNIA_DEPOSIT, hearingOn: '2027-03-16', hearingTime: '08:30' };

it('says "Not set yet" wherever the hearing date would stand', () => {
  const pack = packFor(TEXAS_SUIT);
  for (const id of ['hearing', 'jury', 'amend']) {
    expect(byId(pack.timeline, id)).toMatchObject({
      on: null,
      when: 'Not set yet',
      action: { field: 'hearingOn' },
    });
  }
  expect(byId(itemsOf(pack), 'watch-for-notice').text).toMatch(/Not set yet.*court's notice/);
});

it.each([
  ['CA', 'serve-claim', '2027-03-01'],
  ['CA', 'serve-claim-outside-county', '2027-02-24'],
  ['CA', 'serve-by-substitute', '2027-02-11'],
  ['CA', 'postpone', '2027-03-05'],
  ['CA', 'prove-claim-served', '2027-03-11'],
  ['TX', 'jury', '2027-03-01'],
  ['IL', 'serve-claim', '2027-02-23'],
  ['AZ', 'requests', '2027-03-01'],
  ['AZ', 'keep-appeal-right', '2027-03-02'],
])('counts back from a March 16 hearing to an open day: %s %s on %s', (state, id, on) => {
  expect(byId(packFor({ ...WITH_HEARING, state }).timeline, id).on).toBe(on);
});

it('keeps the counted day in view when the papers print a later one', () => {
  const pack = packFor({ ...TEXAS_SUIT, state: 'CA', court: 'superior', appearOn: '2027-06-01' });
  expect(pack.answerDue.dueOn).toBe('2027-06-01');
  expect(byId(pack.timeline, 'counted-answer')).toMatchObject({
    on: '2027-01-25',
    action: { type: 'save_deadline' },
  });
  expect(byId(itemsOf(pack), 'file-answer').text).toContain('by Mon, Jan 25, 2027, unless');
});

it.each([
  ['CA', '2026-11-30', '2028-11-30'],
  ['CA', '2023-03-01', '2027-03-01'],
  ['OH', '2026-11-30', undefined],
])('gives the next end of the time to sue that we know: %s from %s', (state, aroseOn, on) => {
  expect(byId(packFor({ ...CALIFORNIA_DEPOSIT, state, aroseOn }).timeline, 'sue-by')?.on).toBe(on);
});

it('offers a date once, and offers to move it when the hearing moves', () => {
  const serveIn = (facts, deadlines = []) =>
    byId(packFor(facts, { deadlines }).timeline, 'serve-claim');
  const saved = deadline(serveIn(WITH_HEARING).action.deadline);

  expect(saved.dueAt).toBe('2027-03-02T00:00:00.000Z');
  expect(serveIn(WITH_HEARING, [saved])).toMatchObject({ savedDeadlineId: saved.id, action: null });
  expect(serveIn({ ...WITH_HEARING, hearingOn: '2027-03-23' }, [saved])).toMatchObject({
    savedDeadlineId: saved.id,
    action: { label: 'Update the saved deadline' },
  });
});

it("takes the next hearing from a Deadline, on the court's day", () => {
  const deadlines = ['2026-12-01T17:00:00Z', '2027-03-17T01:00:00Z'].map((dueAt) =>
    deadline({ kind: 'hearing', dueAt }),
  );
  expect(byId(packFor(CALIFORNIA_DEPOSIT, { deadlines }).timeline, 'hearing').when).toBe(
    '6:00 p.m. on Tue, Mar 16, 2027',
  );
});

it('goes by an answer date that the user set, and still shows ours', () => {
  const { answerDue } = packFor(TEXAS_SUIT, {
    deadlines: [deadline({ kind: 'answer_due', dueAt: '2027-01-15T22:00:00Z' })],
  });
  expect(answerDue).toMatchObject({ dueOn: '2027-01-15', dueTime: null, estimate: false });
  expect(answerDue.steps.join(' ')).toContain('Mon, Jan 11, 2027');
});
