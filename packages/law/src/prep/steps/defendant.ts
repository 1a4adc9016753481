import { STATE_NAMES } from '@evenhand/api';
import { mustAttend } from '../../deadlines/case-facts';
import { PRACTICE, recalled } from '../../sources';
import { ADD_DATE, WRITE_ANSWER, editCase } from '../actions';
import type { Situation } from '../situation';
import { atWhen, because, formatWhen } from '../wording';
import { clerkOf, clerkSteps, redactStep } from './at-the-clerk';
import { COPY_EXHIBITS, towardHearing } from './hearing';
import { stateSteps, type PlannedSection, type PlannedStep } from './plan';

const byWhen = ({ response, earlierCount, acted, late, judgment, today }: Situation) => {
  if (late && judgment === 'entered') return 'when you ask to undo the judgment';
  if (!response) return 'by the deadline on your papers';
  if (response.nearness.status === 'passed' && !acted) return 'right away';
  if (earlierCount) {
    const { dueOn, dueTime } = earlierCount;
    const when = dueOn < today ? 'right away' : `by ${formatWhen(dueOn, dueTime)}`;
    return `${when}, unless the clerk says that you have until the date on your papers`;
  }
  return `by ${formatWhen(response.due.dueOn, response.due.dueTime)}`;
};

const findDateStep = ({ law, court, facts, response, hearing }: Situation): PlannedStep => {
  if (response || (hearing && court.response.value === 'appear')) return null;
  if (court.count) {
    return {
      id: 'find-date',
      text: 'Add the day you got the papers, so we can count your deadline.',
      reason: `The clock may already be running. You can have as few as ${court.count.days} days.`,
      source: court.count.source,
      action: ADD_DATE.served,
    };
  }
  return {
    id: 'find-date',
    text: 'Find the date to answer or appear on your papers, and add it today.',
    reason: law.rules
      ? 'In this court there is no day count. The papers print the date, and it can be soon. If yours give a number of days to answer instead, you may be in another court: check its name today.'
      : `We do not count deadlines for ${STATE_NAMES[facts.state]} courts. If the papers give a number of days, call the clerk and ask for the exact date.`,
    source: court.response,
    action: ADD_DATE.printed,
  };
};

const planToAttendStep = ({ court, response, hearing, today }: Situation): PlannedStep => {
  const printed = response && { on: response.due.dueOn, time: response.due.dueTime };
  const known = [printed, hearing]
    .filter((date) => date !== null)
    .sort((a, b) => a.on.localeCompare(b.on));
  const next = known.find(({ on }) => on >= today);
  if (!mustAttend(court) || (known.length > 0 && !next)) return null;
  return {
    id: 'plan-to-attend',
    text: `Plan to be in court ${next ? atWhen(next.on, next.time) : 'on the date on your papers'}.`,
    ...because(court.response),
  };
};

const filingSteps = (situation: Situation): PlannedStep[] => {
  const { law, court, facts } = situation;
  const duty = court.response.value;
  const answers = duty !== 'appear';

  const courtInDoubt = court === law.unknownCourt || !facts.court;
  const ifAsked = duty === 'unsure' ? ', if your papers ask for one' : '';
  return [
    findDateStep(situation),
    courtInDoubt &&
      law.rules && {
        id: 'find-court',
        text: 'Find out which court you are in. The steps and dates depend on it.',
        ...because(law.unknownCourt.howToTell),
        action: editCase('court', 'Choose the court'),
      },
    planToAttendStep(situation),
    answers && {
      id: 'write-answer',
      text: `Write your answer${ifAsked}. The court must have it ${byWhen(situation)}.`,
      ...because(court.response),
      ...(law.rules && { action: WRITE_ANSWER }),
    },
    ...stateSteps(situation, 'filing'),
    !law.rules && {
      id: 'free-form',
      text: "Ask the clerk or the court's website for a free answer form.",
      reason:
        'Reply to each numbered claim, and list each defense that is true for you. In many courts, what you do not deny counts as true, and a defense you leave out is lost.',
      source: recalled(PRACTICE),
    },
    ...(answers || court.answerFee
      ? clerkSteps(situation, court.answerFee)
      : [redactStep(situation)]),
    answers && {
      id: 'file-answer',
      text: `File ${duty === 'unsure' ? 'any' : 'your'} answer with ${clerkOf(situation)} ${byWhen(situation)}.`,
      reason:
        'First read the next two sections, on copies and sending one. In person, go before the office closes and have your copy stamped. Online, check that it was accepted. A call or letter to the other side is not an answer.',
      source: court.response,
    },
  ];
};

export const defendantSections = (situation: Situation): PlannedSection[] => [
  {
    key: 'filing',
    title:
      situation.court.response.value === 'answer' ? 'File your answer' : 'Respond to the lawsuit',
    steps: filingSteps(situation),
  },
  {
    key: 'copies',
    title: 'Make your copies',
    steps: [
      ...stateSteps(situation, 'copies'),
      {
        id: 'copy-papers',
        text: 'Make two copies of anything you file.',
        reason: 'The court keeps the original. One copy goes to the other side and one is yours.',
        source: recalled(PRACTICE),
      },
      COPY_EXHIBITS,
    ],
  },
  {
    key: 'service',
    title: 'Send the other side a copy',
    steps: [
      ...stateSteps(situation, 'service'),
      {
        id: 'serve-answer',
        text: 'If you file anything, send a copy to {opponent}, or to their lawyer if they have one.',
        reason:
          'This is called service. Ask the clerk who may send it, how, and what proof the court needs. Keep your receipt.',
        source: recalled(PRACTICE),
      },
    ],
  },
  ...towardHearing(situation),
];
