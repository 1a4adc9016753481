import { FEDERAL_FACTS } from '../../states/federal';
import { FIND_LEGAL_AID, WRITE_DEMAND, WRITE_VALIDATION, editCase } from '../actions';
import type { Situation } from '../situation';
import { atWhen, because } from '../wording';
import type { PlannedSection } from './plan';

export const settleFirstSections = ({ law, facts, hearing }: Situation): PlannedSection[] => [
  {
    key: 'filing',
    title: 'Try to settle it before filing',
    steps: [
      hearing && {
        id: 'attend',
        text: `Go to court ${atWhen(hearing.on, hearing.time)}.`,
        reason:
          'Trying to settle does not cancel a court date. Ask the clerk whether you must file anything first.',
      },
      (facts.type === 'other' || Boolean(facts.servedOn)) && {
        id: 'other-papers',
        text: 'If you got eviction or other court papers, call the clerk and legal aid today.',
        reason:
          'We do not count those deadlines, and they can be only days away. Go by the date on the papers.',
        action: FIND_LEGAL_AID,
      },
      {
        id: 'read-agreement',
        text: 'Read what your agreement says about disputes.',
        reason:
          'Look for a notice you must give, time to fix the problem, or arbitration. Scanning the contract can find these for you.',
      },
      {
        id: 'deposit-rule',
        claims: ['deposit'],
        text: 'Check what the landlord had to do, and by when.',
        ...because(law.facts.deposit.returnDays),
      },
      {
        id: 'send-demand',
        text: 'Write to {opponent}. Say what went wrong, what you want, and by when.',
        reason:
          'A calm, exact letter settles many disputes. If it does not, it shows a judge that you tried.',
        action: WRITE_DEMAND,
      },
      {
        id: 'ask-for-validation',
        text: 'If a debt collector is after you, you can ask it for proof.',
        ...because(FEDERAL_FACTS.validation),
        action: WRITE_VALIDATION,
      },
    ],
  },
  {
    key: 'copies',
    title: 'Keep copies',
    steps: [
      {
        id: 'list-exhibits',
        text: 'Save the agreement, receipts, photos and messages in one place.',
        reason:
          'Send copies, never originals. After each call, write down the date, who you spoke to and what they said.',
      },
    ],
  },
  {
    key: 'service',
    title: 'Send it so you can prove it',
    steps: [
      {
        id: 'mail-letter',
        text: 'Send your letter by certified mail, and keep the receipt.',
        reason: 'If the agreement names an address or a way to give notice, use that too.',
      },
    ],
  },
  {
    key: 'deadlines',
    title: 'Keep track of your deadlines',
    steps: [
      {
        id: 'reply-date',
        text: 'Save the reply date from your letter as a deadline.',
        reason: 'Ten to fourteen days is common. Then you know when to take the next step.',
      },
      {
        id: 'time-to-sue',
        text: 'Do not let talks use up your time to sue.',
        ...because(law.facts.limitations.written),
      },
    ],
  },
  {
    key: 'hearing',
    title: 'Settle, or go on to a hearing',
    steps: [
      {
        id: 'settle',
        text: 'If you agree, get the deal in writing and signed.',
        reason:
          'Put in the amount, the dates and what each side gives up. If you are stuck, ask the court about free or low-cost mediation.',
      },
      {
        id: 'go-to-small-claims',
        text: 'If you cannot agree, change this to a small claims case to get the full pack.',
        ...because(law.facts.smallClaimsLimit),
        action: editCase('type', 'Change the case type'),
      },
    ],
  },
];
