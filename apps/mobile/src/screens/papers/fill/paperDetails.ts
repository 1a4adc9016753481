import { caseSchema, formatCents, STATE_NAMES, type Case, type Paper } from '@evenhand/api';
import { formatDay, formatTime, isDefending } from '@evenhand/law';
import { CASE_TYPE_LABELS, JUDGMENT_LABELS } from '../../../constants/cases';
import { courtNameOf } from '../../cases/courtNameOf';
import { caseFromPaper, isInCourt, mayPrintDate } from '../../cases/editor/caseForm';
import { isAboutAnotherSuit } from './matchCase';

/** Something that a paper says and its case does not. */
export type PaperDetail = {
  label: string;
  value: string;
  replaces: string | null;
  isTicked: boolean;
};

/** The boxes that the user has ticked or unticked, by label. */
export type Ticks = Record<string, boolean>;

type Reading = {
  label: string;
  show: (facts: Case) => string | null | undefined;
  /** Nothing where the paper is silent, or this does not apply to such a case. */
  change: (paper: Paper, facts: Case) => Partial<Case> | false;
  isTickedOverTyped?: boolean;
};

const showDate = (day: string | null, time: string | null) =>
  day && formatDay(day) + (time ? ` at ${formatTime(time)}` : '');

const isDateToAppear = (paper: Paper, facts: Case) =>
  Boolean(caseFromPaper(paper).appearOn) && mayPrintDate(facts);

export const isSuing = (facts: Case) => isInCourt(facts) && !isDefending(facts);

/** In order, since the type and the state decide where the rest belongs. */
const READINGS: Reading[] = [
  {
    label: 'Type',
    show: ({ type }) => CASE_TYPE_LABELS[type],
    change: (paper, facts) => {
      const { type, role } = caseFromPaper(paper);
      return !isInCourt(facts) && !!type && paper.kind !== 'collection_letter' && { type, role };
    },
    // Left as it was, a dispute that has become a lawsuit would get no answer deadline.
    isTickedOverTyped: true,
  },
  {
    label: 'State',
    show: (facts) => [STATE_NAMES[facts.state], courtNameOf(facts)].filter(Boolean).join(', '),
    change: ({ state }, facts) => !!state && state !== facts.state && { state, court: null },
  },
  {
    label: 'Court',
    show: courtNameOf,
    change: ({ state, court }, facts) => state === facts.state && { court },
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

/** What a paper offers a case, and the case with the ticked details. Blanks start out ticked. */
export const fillFromPaper = (current: Case, paper: Paper, ticks: Ticks) => {
  const isDoubtful = isAboutAnotherSuit(paper, current);
  const details: PaperDetail[] = [];
  let filled = current;

  for (const { label, show, change, isTickedOverTyped = false } of READINGS) {
    const changed = { ...filled, ...change(paper, filled) };
    const [value, replaces] = [show(changed), show(filled) || null];
    if (!value || value === replaces || !caseSchema.safeParse(changed).success) continue;
    const isTicked = ticks[label] ?? (!isDoubtful && (!replaces || isTickedOverTyped));
    details.push({ label, value, replaces, isTicked });
    if (isTicked) filled = changed;
  }
  return { details, filled };
};
