import { randomUUID } from 'node:crypto';
import { startOfflineSync } from '../../../../test/offlineSync';
import { allFiles } from '../../../services/sync/caseFiles';
import { saveCase } from '../../cases/saveCase';
import { deadlineEffects } from './deadlineEffects';
import { caseForPaper } from './matchCase';
import { mayBeAnotherSuit } from './mayBeAnotherSuit';
import { fillFromPaper } from './paperDetails';

const SUMMONS = {
  kind: 'summons',
  state: 'TX',
  court: 'justice',
  caseNumber: 'JP-27-104',
  plaintiff: 'Bluestem LLC',
  amountCents: 291_864,
  appearOn: null,
};
const SUIT = { title: 'Card suit', type: 'debt_lawsuit', state: 'TX' };
const SERVED = { court: 'district', servedOn: '2027-01-04' };

let sync;

const file = () => allFiles(sync.read())[0];
const open = (facts) => saveCase(sync, { ...SUIT, ...facts });
const fill = (paper, ticks = {}) => {
  const { details, filled } = fillFromPaper(file().case, { ...SUMMONS, ...paper }, ticks);
  return { details, filled, effects: deadlineEffects(file(), filled, randomUUID) };
};

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T15:00:00Z') });
  sync = await startOfflineSync();
});

test('blanks are filled, and what was typed is shown and kept until it is ticked', () => {
  const typed = open({ court: 'unknown', opposingParty: 'The bank', amountCents: 0 });
  const { details, filled } = fill();
  expect(filled).toEqual({ ...typed, court: 'justice', caseNumber: 'JP-27-104' });
  expect(details.filter(({ isTicked }) => !isTicked)).toMatchObject([
    { value: 'Bluestem LLC', replaces: 'The bank' },
    { value: '$2,918.64', replaces: expect.stringContaining('$0') },
  ]);
  expect(fill({}, { Amount: true, Court: false }).filled).toMatchObject({
    amountCents: 291_864,
    court: 'unknown',
  });
});

test.each(['summons', 'eviction', 'default', 'collection_letter', 'unknown'])(
  'what a paper of kind %s leaves unsaid clears nothing',
  (kind) => {
    const dates = { appearOn: '2027-02-01', hearingOn: '2027-03-01' };
    const typed = open({ ...SUMMONS, ...dates, opposingParty: 'The bank', judgment: 'entered' });
    const unread = { court: null, caseNumber: null, plaintiff: null, amountCents: null };
    const type = kind === 'eviction' ? 'other' : typed.type;
    expect(fill({ ...unread, kind }).filled).toEqual({ ...typed, type });
  },
);

test('a misreading that no case could hold is left out', () => {
  open({});
  expect(fill({ caseNumber: '1'.repeat(61) }).filled.caseNumber).toBeNull();
});

test('a paper with another case number ticks nothing', () => {
  const typed = open({ caseNumber: 'JP-26-9' });
  expect(fill().filled).toEqual(typed);
});

test('a paper finds its case by number, however that was typed', () => {
  const files = [{ case: open({}) }, { case: open({ caseNumber: 'jp 27 104' }) }];
  expect(caseForPaper(files, SUMMONS)).toBe(files[1]);
  expect(caseForPaper(files, SUMMONS, files[0].case.id)).toBe(files[0]);
  expect(caseForPaper(files, { ...SUMMONS, caseNumber: null })).toBeUndefined();
  expect(caseForPaper(files, { kind: 'unknown' }, files[0].case.id)).toBeUndefined();
});

test.each([
  ['another state', { type: 'contract', state: 'CA' }, {}, 'Jan 18'],
  ['another court', { court: 'district' }, {}, 'Jan 18'],
  ['a later printed date', { appearOn: '2027-03-01' }, { appearOn: '2027-02-01' }, 'Feb 1'],
  [
    'the small claims type',
    { type: 'small_claims', role: 'defendant', state: 'NY' },
    { state: 'NY', court: 'nyc_civil' },
    'Jan 25',
  ],
])("a case with %s gets the summons's own deadline", (_, facts, paper, day) => {
  open({ servedOn: '2027-01-04', ...facts });
  expect(fill(paper).effects).toMatchObject([
    { text: expect.stringMatching(`(for|to) Mon, ${day},`) },
  ]);
});

test('a court paper reopens a closed case, which would hide its deadline', () => {
  open({ type: 'contract', status: 'closed' });
  expect(fill().filled.status).toBe('open');
  expect(fill({ kind: 'collection_letter' }).filled.status).toBe('closed');
});

test("an eviction does not keep a debt suit's estimate", () => {
  open(SERVED);
  expect(fill({ kind: 'eviction', court: null })).toMatchObject({
    filled: { type: 'other' },
    effects: [{ outcome: 'removed' }],
  });
});

test.each([
  [false, {}],
  [false, { type: 'contract', state: 'CA', status: 'closed' }],
  [false, { caseNumber: 'JP-27-104', filedOn: '2027-01-05', court: 'district' }],
  [true, { caseNumber: 'JP-26-9' }],
  [true, { type: 'small_claims', role: 'plaintiff' }],
  [true, { filedOn: '2027-01-05' }],
  [true, { judgment: 'entered' }],
  [true, { status: 'closed' }],
  [true, { state: 'CA' }],
  [true, { court: 'district' }],
  [true, { type: 'other', appearOn: '2027-03-01' }],
])('that a summons may start another lawsuit is %s for %j', (expected, facts) => {
  open(facts);
  expect(mayBeAnotherSuit(SUMMONS, file())).toBe(expected);
});

test.each([
  [false, {}],
  [false, { opposingParty: 'bluestem', amountCents: 300_000 }],
  [false, { opposingParty: 'Harbor Bank', amountCents: 90_000, caseNumber: 'JP-27-104' }],
  [false, { opposingParty: 'Harbor Bank', amountCents: 90_000, servedOn: null }],
  [true, { opposingParty: 'Harbor Bank' }],
  [true, { opposingParty: 'Bluestem LLC', amountCents: 90_000 }],
])('that a served case has a second summons from its court is %s for %j', (expected, facts) => {
  open({ court: 'justice', servedOn: '2027-01-04', ...facts });
  expect(mayBeAnotherSuit(SUMMONS, file())).toBe(expected);
});

test('a summons may start another lawsuit once the answer is marked done', () => {
  open({ servedOn: '2027-01-04' });
  sync.save('deadlines', { ...file().deadlines[0], done: true });
  expect(mayBeAnotherSuit(SUMMONS, file())).toBe(true);
});

test('a summons makes a lawsuit of a dispute, with its printed date as the deadline', () => {
  open({ type: 'contract' });
  expect(fill({ appearOn: '2027-02-01' })).toMatchObject({
    filled: { type: 'debt_lawsuit', role: 'defendant', appearOn: '2027-02-01' },
    effects: [{ outcome: 'added', text: expect.stringContaining('Feb 1, 2027') }],
  });
});

test('a user who is suing stays the plaintiff, and is not made their own opponent', () => {
  open({ type: 'small_claims', role: 'plaintiff' });
  expect(fill({ appearOn: '2027-02-01' }).filled).toMatchObject({
    type: 'small_claims',
    role: 'plaintiff',
    opposingParty: null,
    appearOn: null,
    hearingOn: '2027-02-01',
  });
});

test("a default paper's date is a hearing, and leaves the answer deadline alone", () => {
  open(SERVED);
  expect(fill({ kind: 'default', appearOn: '2027-03-01' })).toMatchObject({
    filled: { appearOn: null, hearingOn: '2027-03-01', judgment: 'unknown' },
    effects: [{ outcome: 'kept' }, { outcome: 'added' }],
  });
});

test('the hour stays with its day, and does not pass to another', () => {
  open({ appearOn: '2027-02-01', appearTime: '09:00' });
  const ticks = { 'Date on the papers': true };
  expect(fill({ appearOn: '2027-02-01' }, ticks).filled.appearTime).toBe('09:00');
  expect(fill({ appearOn: '2027-02-08' }, ticks).filled.appearTime).toBeNull();
});

test('a move is foretold with both dates, and nothing is saved by that', () => {
  open(SERVED);
  const before = file();
  expect(fill({}, { Court: false }).effects).toMatchObject([{ outcome: 'kept' }]);
  const { effects, filled } = fill();
  expect(effects).toMatchObject([
    { outcome: 'moved', text: expect.stringMatching(/from Mon, Jan 25.* to Mon, Jan 18/) },
  ]);
  expect(file()).toEqual(before);
  saveCase(sync, filled);
  expect(file().deadlines[0].dueAt).toMatch(/^2027-01-18/);
});

test('a deadline that another state cannot count is foretold as removed', () => {
  open(SERVED);
  const { effects, filled } = fill({ state: 'OH', court: null });
  expect([filled.court, effects]).toMatchObject([null, [{ outcome: 'removed' }]]);
});

test('a deadline that the user set stays', () => {
  open(SERVED);
  sync.save('deadlines', { ...file().deadlines[0], followsCase: false, estimate: false });
  expect(fill().effects).toMatchObject([{ outcome: 'kept' }]);
});
