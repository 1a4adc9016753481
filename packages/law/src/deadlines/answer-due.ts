import type { AnswerDue, ProposedDeadline } from '@evenhand/api';
import { courtZoneOf } from '../calendar/court-zones';
import { formatDay } from '../calendar/days';
import { courtFor, isDefending, withPlausibleDays, type CaseFacts } from './case-facts';
import { countAnswerDays } from './count-answer-days';
import { proposeDeadline } from './propose-deadline';

export const RESPONSE_DEADLINES = {
  answer: { title: 'Answer due', kind: 'answer_due' },
  appear: { title: 'Go to court', kind: 'hearing' },
  both: { title: 'Have your papers filed and go to court', kind: 'hearing' },
  unsure: { title: 'Answer or court appearance due', kind: 'answer_due' },
} as const;

/** A packet often prints a later conference date, which is easily taken for the answer's. */
export const countBeforePrintedDate = (facts: CaseFacts): AnswerDue | null => {
  if (!facts.appearOn || courtFor(facts).count?.placeholder) return null;
  const counted = countAnswerDays(facts);
  return counted && counted.dueOn < facts.appearOn ? counted : null;
};

export const warnOfEarlierCount = ({ dueOn }: AnswerDue): string =>
  `If the printed date is for a hearing, a written answer may still be due by ${formatDay(dueOn)}. Ask the clerk.`;

/** When a defendant must answer or appear. Null when neither a count nor a printed date says. */
export const answerDueFor = (given: CaseFacts): AnswerDue | null => {
  const facts = withPlausibleDays(given);
  if (!isDefending(facts)) return null;
  if (!facts.appearOn) return countAnswerDays(facts);
  const earlier = countBeforePrintedDate(facts);
  return {
    dueOn: facts.appearOn,
    dueTime: facts.appearTime ?? courtFor(facts).count?.dueTime ?? null,
    steps: [
      `Your papers print ${formatDay(facts.appearOn)}, so we use that date.`,
      earlier && warnOfEarlierCount(earlier),
    ].filter((step) => step !== null),
    estimate: false,
    citation: 'Your court papers',
    confirmWithClerk: false,
  };
};

export const toResponseDeadline = (
  { dueOn, dueTime, estimate }: AnswerDue,
  facts: CaseFacts,
): ProposedDeadline =>
  proposeDeadline(
    { ...RESPONSE_DEADLINES[courtFor(facts).response.value], on: dueOn, time: dueTime, estimate },
    courtZoneOf(facts.state, facts.county),
  );

/** The Deadline to save for a case, and to save again whenever its facts change. */
export const answerDeadlineFor = (facts: CaseFacts): ProposedDeadline | null => {
  const due = answerDueFor(facts);
  return due && toResponseDeadline(due, facts);
};
