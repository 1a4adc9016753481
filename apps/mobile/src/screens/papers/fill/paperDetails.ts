import { caseSchema, formatCents, STATE_NAMES, type Case, type Paper } from '@evenhand/api';
import { courtsOf, formatDay, formatTime, isDefending } from '@evenhand/law';
import { CASE_STATUS_LABELS, CASE_TYPE_LABELS, JUDGMENT_LABELS } from '../../../constants/cases';
import { courtNameOf } from '../../cases/courtNameOf';
import { caseFromPaper, isInCourt, mayPrintDate } from '../../cases/editor/caseForm';
import { isAboutAnotherSuit } from './matchCase';

/** Something that a paper says and its case does not. */
export type PaperDetail = {
  label: string;
  value: string;
  replaces: string | null;
  isTicked: boolean;
  decidesDeadline: boolean;
};

/** The boxes that the user has ticked or unticked, by label. */
export type Ticks = Record<string, boolean>;

type Reading = {
  label: string;
  show: (facts: Case) => string | null | undefined;
  /** Nothing where the paper is silent, or this does not apply to such a case. */
  change: (paper: Paper, facts: Case) => Partial<Case> | false;
  /** Left as it was typed, this could hide the answer deadline or make it late. */
  decidesDeadline?: (paper: Paper, facts: Case) => boolean;
};

const showDate = (day: string | null, time: string | null) =>
  day && formatDay(day) + (time ? ` at ${formatTime(time)}` : '');

const isDateToAppear = (paper: Paper, facts: Case) =>
  Boolean(caseFromPaper(paper).appearOn) && mayPrintDate(facts);

export const isSuing = (facts: Case) => isInCourt(facts) && !isDefending(facts);

const isFromCourt = ({ kind }: Paper) => ['summons', 'eviction', 'default'].includes(kind);

/** A judgment can be collected through another court than the one that heard the suit. */
const namesTheSuitsCourt = ({ kind }: Paper, facts: Case) =>
  kind !== 'default' || !isInCourt(facts);

/** Whether the case's type would count this paper's deadline by the wrong rules, or by none. */
const hasWrongType = (paper: Paper, facts: Case) => {
  if (!isDefending(facts)) return !isInCourt(facts) && isFromCourt(paper);
  if (paper.kind !== 'summons') return paper.kind === 'eviction';
  // A court's small claims part prints a date. Its other summonses need an answer.
  const court = paper.state && courtsOf(paper.state).find(({ key }) => key === paper.court);
  return Boolean(court?.smallClaimsPart) && !paper.appearOn && !facts.appearOn;
};

/** In order, since the type and the state decide where the rest belongs. */
const READINGS: Reading[] = [
  {
    label: 'Status',
    show: ({ status }) => CASE_STATUS_LABELS[status],
    change: (paper, { status }) => isFromCourt(paper) && status === 'closed' && { status: 'open' },
    decidesDeadline: isFromCourt,
  },
  {
    label: 'Type',
    show: ({ type }) => CASE_TYPE_LABELS[type],
    change: (paper, facts) => {
      const { type, role } = caseFromPaper(paper);
      return hasWrongType(paper, facts) && { type, role };
    },
    decidesDeadline: isFromCourt,
  },
  {
    label: 'State',
    show: (facts) => [STATE_NAMES[facts.state], courtNameOf(facts)].filter(Boolean).join(', '),
    change: ({ state }, facts) => !!state && state !== facts.state && { state, court: null },
    decidesDeadline: namesTheSuitsCourt,
  },
  {
    label: 'Court',
    show: courtNameOf,
    change: ({ state, court }, facts) => state === facts.state && { court },
    decidesDeadline: namesTheSuitsCourt,
  },
  {
    label: 'Case number',
    show: ({ caseNumber }) => caseNumber,
    change: ({ caseNumber }) => ({ caseNumber }),
  },
  {
    label: 'Opposing party',
    show: ({ opposingParty }) => opposingParty,
    change: ({ plaintiff }, facts) => !isSuing(facts) && { opposingParty: plaintiff },
  },
  {
    label: 'Amount',
    show: ({ amountCents }) => (amountCents === null ? null : formatCents(amountCents)),
    change: ({ amountCents }) => ({ amountCents }),
  },
  {
    label: 'Date on the papers',
    show: ({ appearOn, appearTime }) => showDate(appearOn, appearTime),
    change: (paper, facts) =>
      isDateToAppear(paper, facts) &&
      paper.appearOn !== facts.appearOn && { appearOn: paper.appearOn, appearTime: null },
    decidesDeadline: (paper, facts) => (paper.appearOn ?? '') < (facts.appearOn ?? ''),
  },
  {
    label: 'Hearing',
    show: ({ hearingOn, hearingTime }) => showDate(hearingOn, hearingTime),
    change: (paper, facts) =>
      !isDateToAppear(paper, facts) &&
      paper.appearOn !== facts.hearingOn && { hearingOn: paper.appearOn, hearingTime: null },
  },
  {
    label: 'Judgment',
    show: ({ judgment }) =>
      judgment && { ...JUDGMENT_LABELS, unknown: 'There may be one' }[judgment],
    change: (paper, facts) =>
      isDefending(facts) &&
      facts.judgment !== 'entered' && { judgment: caseFromPaper(paper).judgment },
  },
];

/** What a paper offers a case, and the case with the ticked details. */
export const fillFromPaper = (current: Case, paper: Paper, ticks: Ticks) => {
  const isDoubtful = isAboutAnotherSuit(paper, current);
  const details: PaperDetail[] = [];
  let filled = current;

  for (const { label, show, change, ...reading } of READINGS) {
    const changed = { ...filled, ...change(paper, filled) };
    const [value, replaces] = [show(changed), show(filled) || null];
    if (!value || value === replaces || !caseSchema.safeParse(changed).success) continue;
    const decidesDeadline = reading.decidesDeadline?.(paper, current) ?? false;
    const isTicked = ticks[label] ?? (!isDoubtful && (!replaces || decidesDeadline));
    details.push({ label, value, replaces, isTicked, decidesDeadline });
    if (isTicked) filled = changed;
  }
  return { details, filled };
};
