import { STATE_NAMES, type Topic } from '@evenhand/api';
import { contractRulesOf } from '../../contract-notes/rule-book';
import { isOwnWord, termsOf } from '../language/terms';
import { entriesOf, wordsOf } from '../language/words';
import { SCAN, scanLink } from '../links';
import { caseFlag, flagPassages } from '../passages/case-passages';
import { contractLaw } from '../passages/contract-law';
import { FEDERAL, fromLaw, mentions, orUnknown, rules } from '../passages/state-rules';
import type { AnswerPart, Asking, ClauseGuide, HelpTopic } from '../types';
import { CLAUSE_PHRASINGS } from './clause-phrasings';

const ALSO_SAID: Partial<Record<Topic, (asking: Asking) => AnswerPart>> = {
  binding_arbitration: (asking) => mentions(asking, 'sued') && rules(asking, 'arbitrationDefense'),
  class_waiver: () => FEDERAL.classWaivers,
  one_way_attorney_fees: (asking) => rules(asking, 'legalFees'),
  recurring_billing: () => FEDERAL.clickToCancel,
  recurring_fee: () => FEDERAL.hiddenFees,
};

/** Leaves out names, such as "fine" or "time limit to sue", that are too common to stand for a clause. */
const namesOf = ({ alsoCalled }: ClauseGuide) =>
  entriesOf(alsoCalled).filter((name) => {
    const terms = termsOf(wordsOf(name));
    return terms.length > 1 && terms.some(isOwnWord);
  });

export const clauseTopic = (guide: ClauseGuide): HelpTopic => ({
  id: guide.topic,
  phrasings: [...namesOf(guide), CLAUSE_PHRASINGS[guide.topic]].join(','),
  answer: (asking) => {
    const { local, federal } = contractLaw(asking, guide.topic);
    const [first, ...more] = [...local, ...rules(asking, guide.topic)];
    const own = caseFlag(asking.record, guide.topic);
    const flag = own && flagPassages(own.flag);
    const meaning = !flag && `What such a clause does: ${guide.explanation}`;
    return [
      flag && [flag.meaning, flag.quote, flag.request],
      (mentions(asking, 'meaning') || (!first && federal.length === 0)) && meaning,
      first,
      federal[0],
      more,
      ALSO_SAID[guide.topic]?.(asking),

      !first &&
        asking.state &&
        `I don't know whether ${STATE_NAMES[asking.state]} has a rule of its own on this. A legal aid office can tell you.`,
      meaning,
      !flag && `If you have not signed yet: ${guide.suggestedAsk}`,
    ];
  },
  link: ({ record }) => {
    const own = caseFlag(record, guide.topic);
    return own ? scanLink(own.scanId) : SCAN;
  },
});

export const CONTRACTS: HelpTopic[] = [
  {
    id: 'gym',
    phrasings: `gym, cancel my gym membership, how long to cancel a gym contract,
      signed up at the gym and changed my mind, moving can i cancel the gym, gym closed,
      gym contract limit, joined a gym`,
    weight: () => 1.2,
    answer: (asking) => [
      orUnknown(asking, contractLaw(asking, 'early_termination_fee', 'membership').local),
    ],
    link: SCAN,
  },
  {
    id: 'cooling-off',
    phrasings: `3 days to cancel, changed my mind after signing a contract,
      bought a car can i return it, door to door cancel, salesman sold me,
      cancel a contract i signed, 3 days to return a car, bought it and want to cancel,
      salesman contract how long to cancel, get out of a contract, door to door`,
    related: `signed yesterday home kitchen talked pressured pushy solar vacuum windows machine
      rule refund contract`,
    answer: (asking) => {
      const atHome = contractLaw(asking, 'cancellation_fee', 'purchase').federal;
      return [
        mentions(asking, 'doortodoor') && !mentions(asking, 'car') && atHome,
        FEDERAL.noCoolingOff,
        atHome,
        FEDERAL.salesElsewhere,
      ];
    },
    link: SCAN,
  },
  {
    id: 'click-to-cancel',
    phrasings: `click to cancel, ftc rule on canceling subscriptions, one click cancel law,
      canceling as easy as signing up`,
    weight: ({ text }) => (/click|ftc/.test(text) ? 1.2 : 0.6),
    answer: (asking) => {
      const { local, federal } = contractLaw(asking, 'recurring_billing', 'subscription');
      return [FEDERAL.clickToCancel, local, federal];
    },
    link: SCAN,
  },
  {
    id: 'stop-autopay',
    phrasings: `autopay, stop automatic payments, tell my bank to stop the withdrawals,
      payday loan debiting my bank account, stop them charging my bank account,
      gym keeps pulling money`,
    related: 'lender payday account money withdraw revoke block',
    answer: () => [contractRulesOf(null).filter(({ wording }) => wording?.test('bank account'))],
  },
  {
    id: 'spoken-agreement',
    phrasings: `is a verbal agreement binding, nothing in writing can i sue,
      owes me but nothing in writing, handshake deal`,
    weight: () => 0.7,
    answer: (asking) => [
      'A spoken agreement can often be sued on, but it is harder to prove. Texts, payment records and witnesses help.',
      fromLaw(asking, ({ facts }) => facts.limitations.oral),
    ],
  },
  {
    id: 'before-signing',
    phrasings: `what to watch out for in a lease, negotiate a contract, fine print,
      is my contract fair, red flags before signing, tiny print, negotiate,
      should i sign this contract`,
    weight: () => 0.7,
    answer: (asking) => [
      "I can't tell you whether to sign, but a scan shows what to weigh. It flags automatic renewals, arbitration, non-competes, personal guarantees, hidden fees and one-sided terms, and says what to ask for instead.",
      'Ask for changes before you sign, and get each one in writing.',
      rules(asking, 'finePrint'),
    ],
    link: SCAN,
  },
];
