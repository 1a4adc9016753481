import { mustAttend } from '../../deadlines/case-facts';
import { PRACTICE, recalled } from '../../sources';
import { FEDERAL_FACTS } from '../../states/federal';
import { DEBT_DEFENDANTS, PLAINTIFFS, link } from '../../states/shorthand';
import type { Step } from '../../states/types';
import { ADD_DATE, WRITE_VALIDATION, editCase } from '../actions';
import { proofFor } from '../proof/proof-for';
import type { Situation } from '../situation';
import { NOT_SET, atWhen, because, formatWhen } from '../wording';
import { afterwardsSteps } from './afterwards';
import { stateSteps, type PlannedSection, type PlannedStep } from './plan';

export const COPY_EXHIBITS: Step = {
  id: 'copy-exhibits',
  text: 'Before the hearing, print three sets of your exhibits.',
  reason:
    'Exhibits are the papers and photos you will show. One set is for the judge, one for the other side and one for you. Many judges will not look at a phone.',
  source: recalled(PRACTICE),
};

const CHECK_THEIR_PROOF: Step = {
  id: 'check-their-proof',
  packs: DEBT_DEFENDANTS,
  text: 'Read the lawsuit, and note what proof is missing.',
  reason:
    'The side that sued must prove what you deny. Look for the contract, statements that add up to the amount, and a record of each sale of the debt.',
  source: recalled(PRACTICE),
};

const USUAL_INTERPRETER = {
  text: 'Tell the clerk as soon as you have a date. Ask whether there is a form or a charge.',
  ...recalled(PRACTICE),
};

const deadlineSteps = (situation: Situation): PlannedStep[] => {
  const { response, hearing, court, defending } = situation;
  const whereToLook =
    defending && mustAttend(court)
      ? 'Look for it on your papers, and watch for any notice from the court.'
      : "Watch your mail and email for the court's notice.";
  return [
    response && {
      id: 'confirm-deadline',
      text: `Call the clerk to confirm your deadline: ${formatWhen(response.due.dueOn, response.due.dueTime)}.`,
      reason: response.due.steps.join(' '),
      source: response.due.estimate ? court.count?.source : court.response,
    },
    hearing
      ? {
          id: 'hearing-date',
          text: `Hearing date: ${formatWhen(hearing.on, hearing.time)}. Save it, and the dates that lead up to it.`,
          reason:
            'Your timeline counts back from this day. Arrange time off, child care and a ride now.',
        }
      : {
          id: 'watch-for-notice',
          text: `Hearing date: ${NOT_SET}. ${whereToLook}`,
          reason:
            'Once you have the date, add it and your timeline fills in. If you hear nothing for a few weeks, call the clerk.',
          action: ADD_DATE.hearing,
        },
    ...stateSteps(situation, 'deadlines'),
    {
      id: 'keep-address',
      text: 'If you move, tell the clerk and the other side in writing.',
      reason:
        'Notices go to the address on file. You can lose by missing a date you never heard about.',
    },
  ];
};

const evidenceSteps = (situation: Situation): PlannedStep[] => {
  const {
    law: { rules },
    facts,
    kind,
  } = situation;
  const claimUnknown = kind !== 'debt_defendant' && !facts.claimKind;
  return [
    rules && { ...CHECK_THEIR_PROOF, courts: rules.debtProof.onlyIn, ...because(rules.debtProof) },
    CHECK_THEIR_PROOF,
    {
      id: 'list-exhibits',
      text: 'Gather your proof, and add each piece to your exhibit list.',
      reason: `${proofFor(situation).gather} Write each exhibit's number on it.`,
      ...(claimUnknown && { action: editCase('claimKind', 'Say what the claim is about') }),
    },
    ...stateSteps(situation, 'evidence'),
    {
      id: 'ask-for-validation',
      packs: DEBT_DEFENDANTS,
      text: 'If a collector first wrote to you in the last 30 days, you can ask it for proof.',
      reason: `${FEDERAL_FACTS.validation.text} This letter does not replace your response to the court.`,
      source: FEDERAL_FACTS.validation,
      action: WRITE_VALIDATION,
    },
    {
      id: 'witnesses',
      text: 'If someone saw or heard what happened, ask them to come.',
      reason:
        'A live witness counts for more than a letter. If one will not come, ask the clerk about a subpoena, an order to come.',
    },
  ];
};

const hearingSteps = (situation: Situation): PlannedStep[] => {
  const { law, hearing, defending } = situation;
  return [
    {
      id: 'interpreter',
      text: 'If you need an interpreter, ask early.',
      ...because(law.rules?.interpreter ?? USUAL_INTERPRETER),
    },
    ...stateSteps(situation, 'hearing'),
    {
      id: 'postpone',
      text: 'If you cannot make the date, ask the clerk at once how to move it.',
      reason:
        'Most courts want a written request with a good reason, and a copy sent to the other side. Go unless the court says yes.',
      source: recalled(PRACTICE),
    },
    {
      id: 'what-happens',
      text: 'Ask the clerk whether your date is a trial or a first meeting.',
      reason:
        'At a trial, the side that sued goes first, then the other side. Each can show papers and question witnesses. The judge may decide that day or by mail.',
      source: recalled(PRACTICE),
    },
    {
      id: 'likely-questions',
      text: 'Be ready for the questions that judges often ask.',
      reason: proofFor(situation).questions,
    },
    {
      id: 'practice-outline',
      text: 'Fill in your two-minute outline, and say it out loud.',
      reason:
        'Judges have little time. Keep to dates, amounts and exhibits. If you do not know something, say so.',
    },
    {
      id: 'military-statement',
      packs: PLAINTIFFS,
      text: 'Find out whether the person you are suing is in the military.',
      ...because(FEDERAL_FACTS.militaryStatement),
      action: link('Check military status', 'https://scra.dmdc.osd.mil'),
    },
    {
      id: 'attend',
      text: `Go to court ${hearing ? atWhen(hearing.on, hearing.time) : 'on the day the court sets'}. Arrive 30 minutes early.`,
      reason: `Bring your ID, your court papers, your exhibits and your outline. If you miss it, ${defending ? 'the other side can win without you' : 'your case can be thrown out'}.`,
    },
  ];
};

/** The sections that both sides share once the first papers are in. */
export const towardHearing = (situation: Situation): PlannedSection[] => [
  { key: 'deadlines', title: 'Keep track of your deadlines', steps: deadlineSteps(situation) },
  { key: 'evidence', title: 'Gather your evidence', steps: evidenceSteps(situation) },
  { key: 'hearing', title: 'Get ready for the hearing', steps: hearingSteps(situation) },
  { key: 'afterwards', title: 'Settling, and what comes after', steps: afterwardsSteps(situation) },
];
