import { buildPrepPack } from '@evenhand/law';
import { startOfflineSync } from '../../../test/offlineSync';
import { allFiles } from '../../services/sync/caseFiles';
import { toDue } from '../deadlines/deadlineForm';
import { caseFormSchema, caseFromPaper, fromCaseForm, toCaseForm } from './editor/caseForm';
import { saveProposed } from './followCase';
import { saveCase } from './saveCase';

const SUIT = {
  title: 'Card suit',
  type: 'debt_lawsuit',
  state: 'TX',
  court: 'justice',
  servedOn: '2026-12-26',
};

let sync;

const file = () => allFiles(sync.read())[0];
const pack = () => buildPrepPack({ ...file(), now: new Date() });
const change = (facts) => saveCase(sync, { ...file().case, ...facts });
const edit = (deadline, changes) => sync.save('deadlines', { ...deadline, ...changes });
const dueDays = () => file().deadlines.map(({ dueAt }) => dueAt.slice(0, 10));
const submit = (start, before) =>
  saveCase(sync, {
    ...fromCaseForm(caseFormSchema.parse(toCaseForm(start)), before),
    id: before?.id,
  });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T15:00:00Z') });
  sync = await startOfflineSync();
});

describe('the answer deadline', () => {
  beforeEach(() => void saveCase(sync, SUIT));

  test("moves with the court, and keeps the user's title and reminders", () => {
    edit(file().deadlines[0], { title: 'Get it to the clerk', reminderOffsets: [120] });
    change({ court: 'district', servedOn: '2027-01-04' });
    expect(file().deadlines).toMatchObject([
      {
        title: 'Get it to the clerk',
        reminderOffsets: [120],
        dueAt: '2027-01-25T16:00:00.000Z',
        estimate: true,
      },
    ]);
  });

  test('takes a printed date, which is no estimate', () => {
    change({ appearOn: '2027-01-08', appearTime: '09:00' });
    expect(file().deadlines).toMatchObject([
      { dueAt: '2027-01-08T15:00:00.000Z', estimate: false },
    ]);
  });

  test('goes when the case moves to a state where we do not count', () => {
    change({ state: 'OH', court: null });
    expect(dueDays()).toEqual([]);
  });

  test('stays deleted until the facts give a new date', () => {
    sync.remove('deadlines', file().deadlines[0].id);
    change({ notes: 'Called the clerk' });
    expect(dueDays()).toEqual([]);
    change({ servedOn: '2026-12-29' });
    expect(dueDays()).toEqual(['2027-01-12']);
  });

  test('is done while the answer is filed', () => {
    change({ filedOn: '2027-01-07' });
    expect(file()).toMatchObject({ case: { status: 'filed' }, deadlines: [{ done: true }] });
    change({ filedOn: null });
    expect(file().deadlines).toMatchObject([{ done: false }]);
  });

  test('is not counted from answers that a change of side has hidden', () => {
    submit({ ...file().case, type: 'small_claims', role: 'plaintiff' }, file().case);
    expect(file()).toMatchObject({ case: { servedOn: null }, deadlines: [] });
  });
});

test('dates saved from the timeline follow the hearing, unless the user moved them', () => {
  saveCase(sync, { ...SUIT, servedOn: null, hearingOn: '2027-04-20' });
  const [, amend] = ['jury', 'amend'].map((id) => {
    const event = pack().timeline.find((one) => one.id === id);
    return saveProposed(sync, file(), event.action.deadline, event);
  });
  edit(amend, toDue(amend, { day: '2027-04-01', time: '16:00' }, 'America/Chicago'));

  change({ hearingOn: '2027-04-27' });
  expect(dueDays()).toEqual(['2027-04-01', '2027-04-13', '2027-04-27']);
  change({ hearingOn: null });
  expect(dueDays()).toEqual(['2027-04-01']);
});

describe('a case begun from a paper', () => {
  const confirm = (paper) =>
    submit(
      caseFromPaper({
        state: 'TX',
        court: 'justice',
        caseNumber: null,
        plaintiff: 'Oak LLC',
        amountCents: null,
        appearOn: null,
        ...paper,
      }),
    );

  test.each(['eviction', 'default', 'collection_letter'])(
    'gets no estimate for %s papers',
    (kind) => {
      confirm({ kind });
      expect(dueDays()).toEqual([]);
      expect(pack().answerDue).toBeNull();
    },
  );

  test('is reminded of the date that eviction papers print', () => {
    confirm({ kind: 'eviction', appearOn: '2027-01-14' });
    expect(file().deadlines).toMatchObject([{ kind: 'hearing', estimate: false }]);
    expect(dueDays()).toEqual(['2027-01-14']);
    change({ appearOn: '2027-01-12' });
    expect(dueDays()).toEqual(['2027-01-12']);
  });

  test('starts by asking about a judgment, for a default paper', () => {
    confirm({ kind: 'default' });
    expect(pack()).toMatchObject({
      asksJudgment: true,
      nextStep: { itemId: 'ask-about-judgment' },
    });
  });
});
