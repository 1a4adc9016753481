import { FIND_LEGAL_AID, WRITE_VALIDATION } from '../../prep/actions';
import type { StateFacts } from '../../states/types';
import { PREP_PACK, SCAN } from '../links';
import { caseChecks } from '../passages/case-passages';
import { contractLaw } from '../passages/contract-law';
import { asDefendant, step } from '../passages/pack-steps';
import { FEDERAL, fromLaw, mentions, orUnknown, rules } from '../passages/state-rules';
import type { Asking, HelpTopic } from '../types';

type Period = keyof StateFacts['limitations'];

const PERIOD_OF_TERM: [string, Period][] = [
  ['oral', 'oral'],
  ['medical', 'medical'],
  ['creditcard', 'creditCard'],
  ['loan', 'consumerLoan'],
  ['goods', 'goods'],
  ['damage', 'propertyDamage'],
];

const timeToSue = (asking: Asking) => {
  const { weights } = asking.question;
  const named = PERIOD_OF_TERM.filter(([term]) => weights.has(term))
    .sort(([a], [b]) => (weights.get(b) ?? 0) - (weights.get(a) ?? 0))
    .map(([, period]) => period);
  const usual: Period[] = mentions(asking, 'debt')
    ? ['creditCard', 'written', 'oral']
    : ['written', 'oral', 'creditCard'];
  const periods: Period[] = named.length > 0 ? [...named, 'written'] : usual;
  return fromLaw(asking, (law) => [
    periods.map((period) => law.facts.limitations[period]),
    !law.rules && FEDERAL.otherPeriods,
  ]);
};

const revival = (asking: Asking) => [
  rules(asking, 'revival'),
  'Because a payment or a signed promise can restart the time to sue in some states, check before you pay or sign anything on an old debt.',
];

const wages = (asking: Asking) => {
  const own = rules(asking, 'wages', 'wageFloor');
  return own.length > 0 ? own : [FEDERAL.wages, FEDERAL.wageFloor];
};

const forTheMilitary: HelpTopic['weight'] = ({ weights }) => (weights.has('military') ? 1.3 : 0);

export const DEBTS: HelpTopic[] = [
  {
    id: 'time-to-sue',
    phrasings: `statute of limitations, how long to sue, how long can they sue me for a debt,
      credit card from years ago can they sue, debt is too old, how many years to sue,
      how long to sue on a medical bill, how long to sue on a written contract,
      how long to sue on a loan, verbal agreement how long to sue, how long to sue for damage,
      owes me from years ago, statute of limitations on a credit card, debt from years ago,
      owes me how long to sue, stopped paying years ago, signed a contract years ago can i sue,
      medical bill years ago how long, statute of limitations on a contract,
      collector about a debt from years ago, handshake deal years ago, loan from years ago,
      car damage years ago, is it too late to sue, medical bill from years ago can they sue,
      credit card years ago, does a debt expire, time to sue ran out`,
    related: `last payment quit stopped paid late old wait borrowed collector court account
      signed`,
    answer: (asking) => [
      caseChecks(asking.record, 'age'),
      orUnknown(asking, timeToSue(asking)),
      !mentions(asking, 'owed', 'damage') && [
        FEDERAL.timeBarred,
        FEDERAL.raiseTheDefense,
        rules(asking, 'revival'),
      ],
    ],
    link: PREP_PACK,
  },
  {
    id: 'revival',
    phrasings: `does paying restart the clock, restart the statute of limitations, revive a debt,
      small payment to a collector reset, acknowledge the debt, paying restart the time to sue,
      collector wants a small payment on an old debt`,
    related: 'past years old life card little partial trap promise admit bring',
    answer: (asking) => [revival(asking), timeToSue(asking)],
    link: WRITE_VALIDATION,
  },
  {
    id: 'too-old',
    phrasings: `collector threatening to sue on a time barred debt,
      can they still call about an expired debt, sued on a debt that is too old,
      too old can i ignore the lawsuit, past the statute of limitations will the judge dismiss,
      do i still owe an expired debt, too old thrown out automatically,
      sued for a debt from years ago`,
    answer: (asking) => [
      mentions(asking, 'sued') && FEDERAL.raiseTheDefense,
      FEDERAL.timeBarred,
      timeToSue(asking),
      FEDERAL.raiseTheDefense,
    ],
    link: PREP_PACK,
  },
  {
    id: 'wages',
    phrasings: `garnish my wages, how much of my paycheck can they take, garnishment,
      garnishment limit, collector take money from my paycheck for a debt, head of household,
      single mom garnish protection, are my wages protected, garnish wages for a credit card,
      hospital garnish my wages, stop a garnishment, judgment how much of my paycheck`,
    related: `percent check employer job hour week judgment won creditor collector comes money
      each`,
    answer: (asking) => [
      wages(asking),
      rules(asking, 'protectedProperty', 'wagesInBank'),
      FEDERAL.benefits,
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'property',
    phrasings: `freeze my bank account, how much in my bank account is protected,
      can they take my car, take my house for a debt, what property is exempt,
      judgment what can they take, claim an exemption, what happens if i lose the lawsuit,
      how long to claim an exemption from garnishment, is my house safe, what happens if i lose,
      can they take my savings, garnish my car, can they take my house`,
    related: 'judgment lose creditor collector money won safe sued',
    answer: (asking) => [
      orUnknown(asking, rules(asking, 'protectedProperty', 'wagesInBank')),
      mentions(asking, 'medical') && rules(asking, 'medicalDebt'),
      FEDERAL.benefits,
      wages(asking),
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'benefits',
    phrasings: `can they take my social security, is my disability protected,
      social security in my bank account, garnish my pension for a debt,
      only income is social security, freeze the bank account with my benefits how much is safe,
      sued and on social security`,
    related: 'old senior elderly creditor collector card judgment live',
    weight: () => 1.2,
    answer: (asking) => [
      FEDERAL.benefits,
      FEDERAL.otherBenefits,
      rules(asking, 'protectedProperty'),
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'judgments',
    phrasings: `how long does a judgment last, interest on a judgment, does a judgment expire,
      renew a judgment, judgment from years ago, how long can they collect on a judgment`,
    answer: (asking) => [orUnknown(asking, rules(asking, 'judgments'))],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'medical-debt',
    phrasings: `can the hospital sue me, hospital bill rights, interest on a medical bill,
      hospital lien on my house, cant afford my hospital bill, hospital financial assistance,
      hospital sent me to collections, medical bill collector, owe the hospital`,
    weight: () => 0.8,
    answer: (asking) => [
      rules(asking, 'medicalDebt'),
      step(asDefendant(asking), 'medical-rules', { facts: { debtKind: 'medical' } }),
      orUnknown(
        asking,
        fromLaw(asking, ({ facts }) => facts.limitations.medical),
      ),
      rules(asking, 'medicalReporting'),
      FEDERAL.validation,
    ],
    link: WRITE_VALIDATION,
  },
  {
    id: 'military-loans',
    phrasings: `military interest cap, active duty loan apr, military loan,
      debt from before i joined the military, lower my credit card interest on active duty`,
    related: 'percent base payday lender rate title spouse',
    weight: forTheMilitary,
    answer: (asking) => [
      contractLaw(asking, 'penalty_rate', 'loan').federal,
      FEDERAL.militaryLoanReach,
      FEDERAL.militaryInterest,
    ],
    link: SCAN,
  },
  {
    id: 'military-contracts',
    phrasings: `military break my lease, military orders lease, deployed cancel my contract,
      military orders apartment, deployed gym, military cancel my phone`,
    related: 'orders transfer overseas base landlord penalty moving spouse cancel',
    weight: forTheMilitary,
    answer: (asking) => [
      contractLaw(asking, 'early_termination_fee', 'lease').federal,
      FEDERAL.militaryLeaseEnd,
      contractLaw(asking, 'early_termination_fee', 'service').federal,
    ],
    link: SCAN,
  },
  {
    id: 'military-lawsuits',
    phrasings: `military, sued while deployed, military default judgment,
      deployed postpone the hearing, pause the case on active duty, deployed cant attend court`,
    weight: forTheMilitary,
    answer: () => [
      FEDERAL.militaryStay,
      FEDERAL.militaryDefault,
      FEDERAL.militaryStatement,
      FEDERAL.militaryInterest,
    ],
    link: FIND_LEGAL_AID,
  },
];
