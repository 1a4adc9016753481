import { formatCents } from '@evenhand/api';
import { PRACTICE, recalled } from '../../sources';
import { WRITE_CLAIM, WRITE_DEMAND, editCase } from '../actions';
import type { Situation } from '../situation';
import { because } from '../wording';
import { clerkOf, clerkSteps } from './at-the-clerk';
import { COPY_EXHIBITS, towardHearing } from './hearing';
import { stateSteps, type PlannedSection, type PlannedStep } from './plan';

const USUALLY = {
  demandFirst: {
    text: 'Some courts require it, and a letter often gets you paid without a case.',
    ...recalled(PRACTICE),
  },
  venue: {
    text: 'It is usually the one where the other side lives or does business. Call the clerk with their address to check.',
    ...recalled(PRACTICE),
  },
};

const beforeSteps = (situation: Situation): PlannedStep[] => {
  const { facts, law } = situation;
  const { returnDays, penalty } = law.facts.deposit;
  const owed = facts.amountCents ? formatCents(facts.amountCents) : 'what you are owed';
  return [
    {
      id: 'deposit-rule',
      claims: ['deposit'],
      text: 'Check what the landlord had to do, and by when.',
      ...because(returnDays),
    },
    {
      id: 'send-demand',
      text: `Ask {opponent} in writing to pay ${owed}. Give a date to pay by, and keep a copy.`,
      ...because(law.rules?.demandFirst ?? USUALLY.demandFirst),
      action: WRITE_DEMAND,
    },
    ...stateSteps(situation, 'before'),
    penalty && {
      id: 'deposit-penalty',
      claims: ['deposit'],
      text: 'Check whether you can ask for more than the deposit.',
      ...because(penalty),
    },
    {
      id: 'name-defendant',
      claims: ['deposit'],
      text: "Find the owner's full legal name and address.",
      reason:
        'The owner and the manager are often not the same. Check your lease and the county property records. You can name both.',
    },
    {
      id: 'name-defendant',
      text: "Find the other side's full legal name and address.",
      reason:
        "A judgment against the wrong name is hard to collect. For a business, look up its name and its agent for court papers in the state's business records.",
    },
  ];
};

export const plaintiffSections = (situation: Situation): PlannedSection[] => {
  const { law, court, facts } = situation;
  const limit = court.limit ?? law.facts.smallClaimsLimit;
  return [
    { key: 'before', title: 'Before you sue', steps: beforeSteps(situation) },
    {
      key: 'filing',
      title: 'File your claim',
      steps: [
        {
          id: 'choose-court',
          text: 'Pick the right courthouse.',
          ...because(law.rules?.smallClaimsVenue ?? USUALLY.venue),
          ...(!facts.courtName && { action: editCase('courtName', 'Add the court') }),
        },
        {
          id: 'write-claim',
          text: facts.amountCents
            ? `Write your claim for ${formatCents(facts.amountCents)}.`
            : 'Write your claim.',
          reason: `Say who owes you, how much, why, and when it happened. A few plain sentences are enough. ${limit.text}`,
          source: limit,
          action: WRITE_CLAIM,
        },
        ...stateSteps(situation, 'filing'),
        {
          id: 'free-form',
          text: "Ask the clerk or the court's website for the free claim form.",
          reason: `${law.facts.smallClaimsCourt.text} Many courts take only their own form.`,
          source: recalled(PRACTICE),
        },
        ...clerkSteps(situation, court.claimFee),
        {
          id: 'file-claim',
          text: `File your claim with ${clerkOf(situation)}, and have your copy stamped.`,
          reason:
            'Write down the case number. Ask how the papers get served and how you will learn the hearing date.',
        },
      ],
    },
    {
      key: 'copies',
      title: 'Make your copies',
      steps: [
        ...stateSteps(situation, 'copies'),
        {
          id: 'copy-claim',
          text: 'Bring a copy of your claim for each person you sue, and one to keep.',
          reason: 'The court keeps the signed original.',
          source: recalled(PRACTICE),
        },
        COPY_EXHIBITS,
      ],
    },
    {
      key: 'service',
      title: 'Have the papers served',
      steps: [
        ...stateSteps(situation, 'service'),
        {
          id: 'serve-claim',
          text: 'Ask the clerk how the papers must be served on {opponent}, and by when.',
          reason:
            'Serving means delivering them in a way the court accepts. In most places you cannot do it yourself.',
          source: recalled(PRACTICE),
        },
        {
          id: 'prove-claim-served',
          text: 'Check that proof of service is on file before the hearing.',
          reason: 'Without it, the judge usually cannot hear your case.',
          source: recalled(PRACTICE),
        },
      ],
    },
    ...towardHearing(situation),
  ];
};
