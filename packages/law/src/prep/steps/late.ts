import { formatDay } from '../../calendar/days';
import { PRACTICE, recalled } from '../../sources';
import type { Step } from '../../states/types';
import { ADD_DATE, FIND_LEGAL_AID, WRITE_ANSWER, editCase } from '../actions';
import { applicable } from '../conditions';
import type { Situation } from '../situation';
import type { PlannedSection } from './plan';

const noJudgmentSteps = (situation: Situation): Step[] => {
  if (situation.court.response.value === 'appear') {
    return [
      {
        id: 'late-appear',
        text: 'Ask the clerk today how to get a new court date.',
        reason:
          'The case may have been put off to another day. Ask what to file so that it is not decided without you.',
        source: recalled(PRACTICE),
      },
    ];
  }
  return applicable(
    [
      ...situation.law.late.noJudgment.map((step) =>
        step.id === 'late-answer' ? { ...step, action: WRITE_ANSWER } : step,
      ),
      {
        id: 'late-answer',
        text: 'Ask the clerk today whether you can still file an answer.',
        reason: 'Many courts take a late answer until a default is entered. Each day matters.',
        source: recalled(PRACTICE),
      },
    ],
    situation,
  );
};

const judgmentSteps = (situation: Situation): Step[] =>
  applicable(
    [
      ...situation.law.late.judgment,
      {
        id: 'set-aside',
        text: 'Ask the clerk today how to ask the judge to undo it, and by when.',
        reason:
          'This is a motion to set aside, or vacate, the judgment. In some courts you have only days.',
        source: recalled(PRACTICE),
      },
    ],
    situation,
  );

const firstOf = (steps: Step[], question: string) =>
  steps.slice(0, 1).map((step) => ({ ...step, text: `${question} ${step.text}` }));

const pathOf = (situation: Situation): Step[] => {
  const { facts, missedOn, judgment } = situation;
  if (judgment === 'entered') {
    return [
      {
        id: 'get-default-papers',
        text: 'Get the judgment and the proof of service from the clerk today.',
        reason:
          "The judgment's date starts a short clock. The proof of service shows how they say you got the papers.",
        ...(!facts.judgmentOn && { action: ADD_DATE.judgment }),
      },
      ...judgmentSteps(situation),
    ];
  }
  if (judgment === 'none') return noJudgmentSteps(situation);
  const passed = missedOn
    ? `${formatDay(missedOn, 'long')} has passed.`
    : 'Your time to respond may have passed.';
  return [
    {
      id: 'ask-about-judgment',
      text: `${passed} Call the clerk today and ask: is there a judgment against me?`,
      reason:
        'Have your case number ready. If there is one, ask for its date. Either way, there may still be something you can do.',
      action: editCase('judgment', 'Say what the clerk told me'),
    },
    ...firstOf(noJudgmentSteps(situation), 'No judgment yet?'),
    ...firstOf(judgmentSteps(situation), 'Already a judgment?'),
  ];
};

export const lateSection = (situation: Situation): PlannedSection => ({
  key: 'late',
  title: 'Do this first',
  steps: [
    ...pathOf(situation),
    {
      id: 'legal-aid',
      text: 'Call a legal aid office today, and tell them the date you missed.',
      reason: 'This is when a lawyer helps most. Legal aid is free if your income is low.',
      action: FIND_LEGAL_AID,
    },
  ],
});
