import { PRACTICE, recalled } from '../../sources';
import { FEDERAL_FACTS } from '../../states/federal';
import { DEFENDANTS, PLAINTIFFS } from '../../states/shorthand';
import { ADD_DATE, FIND_LEGAL_AID } from '../actions';
import type { Situation } from '../situation';
import { because } from '../wording';
import { stateSteps, type PlannedStep } from './plan';

export const afterwardsSteps = (situation: Situation): PlannedStep[] => {
  const { rules } = situation.law;
  return [
    {
      id: 'settle',
      packs: DEFENDANTS,
      text: 'If you settle, get the deal in writing before you pay.',
      reason:
        'It should say the case will be dismissed for good. An "agreed judgment" is still a judgment against you. Keep every court date until the clerk says the case is over.',
    },
    {
      id: 'settle',
      packs: PLAINTIFFS,
      text: 'If you settle, get the deal in writing and signed.',
      reason:
        'Put in the amount, the dates and what happens if a payment is missed. If you drop the case before you are paid, you may have to start over.',
    },
    {
      id: 'get-judgment',
      text: 'After the judge decides, get a copy of the judgment and note its date.',
      reason: 'The time to challenge it is short, and can start that same day.',
      ...(!situation.facts.judgmentOn && { action: ADD_DATE.judgment }),
    },
    ...stateSteps(situation, 'afterwards'),
    {
      id: 'appeal',
      text: 'If you lose, ask the clerk that day how long you have to appeal.',
      reason: 'The time can be very short, and some decisions cannot be appealed at all.',
      source: recalled(PRACTICE),
      action: FIND_LEGAL_AID,
    },
    {
      id: 'collect',
      packs: PLAINTIFFS,
      text: 'If you win and are not paid, ask the clerk how to collect.',
      reason:
        'The court does not collect for you. It has forms to find out what the other side owns and to take payment from it.',
      source: recalled(PRACTICE),
    },
    {
      id: 'protected-wages',
      packs: DEFENDANTS,
      text: 'If you lose, know how much of your pay is safe.',
      ...because(rules?.wages ?? FEDERAL_FACTS.wages),
    },
    rules && {
      id: 'protected-property',
      packs: DEFENDANTS,
      text: 'Know what else can and cannot be taken.',
      ...because(rules.protectedProperty),
    },
    {
      id: 'protected-benefits',
      packs: DEFENDANTS,
      text: 'If you get federal benefits, know that most are protected.',
      ...because(FEDERAL_FACTS.benefits),
    },
  ];
};
