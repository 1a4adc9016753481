import type {
  AnswerDue,
  Deadline,
  Nearness,
  PrepEntry,
  PrepPack,
  ProposedDeadline,
} from '@evenhand/api';
import { toCourtTime } from '../calendar/court-time';
import { courtZoneOf } from '../calendar/court-zones';
import { formatDay } from '../calendar/days';
import { answerDueFor, countBeforePrintedDate, toResponseDeadline } from '../deadlines/answer-due';
import { courtFor, isDefending, packKindOf, type CaseFacts } from '../deadlines/case-facts';
import { nearnessOf } from '../deadlines/nearness';
import { knownTimeOf } from '../deadlines/propose-deadline';
import { lawOf } from '../states';
import type { Court } from '../states/types';
import { isTicked } from './entries';

export type PackInput = { case: CaseFacts; entries: PrepEntry[]; deadlines: Deadline[]; now: Date };

/** Where a case stands, worked out once for every part of its pack. */
export type Situation = Omit<PackInput, 'case'> & {
  facts: CaseFacts;
  kind: PrepPack['kind'];
  defending: boolean;
  law: ReturnType<typeof lawOf>;
  court: Court;
  zone: string;
  today: string;
  response: { due: AnswerDue; deadline: ProposedDeadline; nearness: Nearness } | null;
  /** Our count for an answer not yet filed, where a later printed date has replaced it. */
  earlierCount: AnswerDue | null;
  hearing: { on: string; time: string | null } | null;
  /** The user has said that the court has their answer or claim. Going to court does not say so. */
  filed: boolean;
  /** The user has filed their claim or answer, or has gone to the date on their papers. */
  acted: boolean;
  /** The day to answer or appear, once it has gone by with nothing done. */
  missedOn: string | null;
  /** That day was missed, or a judgment was entered without the user in court. */
  late: boolean;
  judgment: NonNullable<CaseFacts['judgment']>;
};

const findHearing = (
  { case: facts, deadlines }: PackInput,
  zone: string,
  today: string,
): Situation['hearing'] => {
  if (facts.hearingOn) return { on: facts.hearingOn, time: facts.hearingTime ?? null };

  const saved = deadlines
    .filter(({ kind, followsCase }) => kind === 'hearing' && !followsCase)
    .map((deadline) => ({
      on: toCourtTime(deadline.dueAt, zone).day,
      time: knownTimeOf(deadline, zone),
    }));
  const printsAnswerDate = isDefending(facts) && courtFor(facts).response.value === 'answer';
  const printed =
    facts.appearOn && !printsAnswerDate
      ? [{ on: facts.appearOn, time: facts.appearTime ?? null }]
      : [];
  const hearings = (saved.length > 0 ? saved : printed).sort((a, b) => a.on.localeCompare(b.on));
  return hearings.find(({ on }) => on >= today) ?? hearings.at(-1) ?? null;
};

/** A date that the user typed into the Deadline, perhaps from the clerk, outranks ours. */
const findAnswerDue = ({ case: facts, deadlines }: PackInput, zone: string): AnswerDue | null => {
  const ours = answerDueFor(facts);
  const [edited] = deadlines
    .filter(({ kind, followsCase, estimate }) => kind === 'answer_due' && !followsCase && !estimate)
    .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
  if (!edited || !isDefending(facts)) return ours;

  const dueOn = toCourtTime(edited.dueAt, zone).day;
  if (dueOn === ours?.dueOn) return ours;
  const steps = [`You set this deadline to ${formatDay(dueOn)}.`];
  if (ours)
    steps.push(`The facts of your case give ${formatDay(ours.dueOn)}. Verify with the court.`);
  return {
    dueOn,
    dueTime: knownTimeOf(edited, zone),
    steps,
    estimate: false,
    confirmWithClerk: false,
  };
};

const isDone = (deadlines: Deadline[], kind: Deadline['kind']) =>
  deadlines.some((deadline) => deadline.kind === kind && deadline.done);

const hasAppeared = ({ entries, deadlines }: PackInput) =>
  isTicked(entries, 'attend') || isDone(deadlines, 'hearing');

const hasFiled = ({ case: facts, entries }: PackInput) =>
  Boolean(facts.filedOn) || isTicked(entries, 'file-answer');

const hasActed = (input: PackInput, hearing: Situation['hearing'], today: string) => {
  const { case: facts, entries, deadlines } = input;
  if (!isDefending(facts))
    return (
      Boolean(facts.filedOn ?? facts.servedOn ?? hearing) ||
      facts.status === 'filed' ||
      isTicked(entries, 'file-claim')
    );

  // A status of "filed" can mean that the other side filed, so it never hides a missed deadline.
  const answered = hasFiled(input) || isDone(deadlines, 'answer_due');
  const hasLaterDate = Boolean(
    hearing && facts.appearOn && facts.appearOn < today && hearing.on > facts.appearOn,
  );
  const appeared = hasAppeared(input);
  return {
    answer: answered,
    appear: appeared || hasLaterDate,
    both: answered || appeared,
    unsure: answered || appeared,
  }[courtFor(facts).response.value];
};

export const situationOf = (input: PackInput): Situation => {
  const { case: facts, ...given } = input;
  const zone = courtZoneOf(facts.state, facts.county);
  const today = toCourtTime(input.now, zone).day;
  const court = courtFor(facts);
  const defending = isDefending(facts);
  const hearing = findHearing(input, zone, today);
  const acted = hasActed(input, hearing, today);

  const due = findAnswerDue(input, zone);
  const deadline = due && toResponseDeadline(due, facts);
  const response = due &&
    deadline && { due, deadline, nearness: nearnessOf(deadline, zone, input.now) };

  const atRisk = defending && facts.status !== 'closed';
  const passedHearingOn =
    court.response.value === 'appear' && hearing && hearing.on < today ? hearing.on : null;
  const passedOn = response?.nearness.status === 'passed' ? response.due.dueOn : passedHearingOn;
  const missedOn = atRisk && !acted ? passedOn : null;
  // A case begun from a default paper has a judgment in question, but no date that was missed.
  const inDefault = Boolean(facts.judgment) && !response && !acted;
  const lostUnheard = facts.judgment === 'entered' && !hasAppeared(input);
  const late = Boolean(missedOn) || (atRisk && (inDefault || lostUnheard));
  const awaitsPrintedDate = atRisk && !acted && !late && due?.dueOn === facts.appearOn;

  return {
    ...given,
    facts,
    kind: packKindOf(facts),
    defending,
    law: lawOf(facts.state),
    court,
    zone,
    today,
    response,
    earlierCount: awaitsPrintedDate ? countBeforePrintedDate(facts) : null,
    hearing,
    filed: hasFiled(input) || (acted && defending && court.response.value === 'answer'),
    acted,
    missedOn,
    late,
    judgment: facts.judgment ?? (facts.judgmentOn ? 'entered' : 'unknown'),
  };
};
