import { WRITE_DEMAND } from '../../prep/actions';
import { caseChecks } from '../passages/case-passages';
import { claimStep } from '../passages/pack-steps';
import { fromLaw, orUnknown } from '../passages/state-rules';
import type { Asking, HelpTopic } from '../types';

const deposit = (asking: Asking, fact: 'returnDays' | 'penalty') =>
  fromLaw(asking, ({ facts }) => facts.deposit[fact]);

const tenantSteps = (asking: Asking) =>
  ['dispute-deductions', 'local-deposit-law', 'ask-for-receipts', 'forwarding-address'].map((id) =>
    claimStep(asking, id, { facts: { claimKind: 'deposit' } }),
  );

export const DEPOSITS: HelpTopic[] = [
  {
    id: 'deposit-return',
    phrasings: `deposit, how long does the landlord have to return my deposit,
      moved out how long for the deposit, landlord kept my deposit, get my deposit back,
      forwarding address deposit, deposit refund, apartment deposit how long to send,
      sue my landlord for the deposit, landlord how long to send the itemized list`,
    related: 'list damages itemized keys send statement check money landlord',
    answer: (asking) => [
      caseChecks(asking.record, 'deposit'),
      orUnknown(asking, deposit(asking, 'returnDays')),
      deposit(asking, 'penalty'),
      tenantSteps(asking),
    ],
    link: WRITE_DEMAND,
  },
  {
    id: 'deposit-penalty',
    phrasings: `double the deposit, landlord kept my deposit can i get extra,
      penalty for keeping the deposit, landlord kept my deposit how much can i sue for,
      sue for triple the deposit, what does the landlord owe for the late deposit`,
    related: 'damages late missed deadline purpose reason',
    answer: (asking) => [
      orUnknown(asking, deposit(asking, 'penalty')),
      deposit(asking, 'returnDays'),
      tenantSteps(asking),
    ],
    link: WRITE_DEMAND,
  },
  {
    id: 'deposit-deductions',
    phrasings: `landlord deducted from my deposit, normal wear and tear,
      landlord charging for carpet, how long to dispute the deductions,
      object to the claim on my deposit, deposit receipts`,
    answer: (asking) => [
      orUnknown(asking, deposit(asking, 'returnDays')),
      tenantSteps(asking),
      deposit(asking, 'penalty'),
    ],
    link: WRITE_DEMAND,
  },
];
