import { read, secondary } from '../../sources';
import type { Steps } from '../types';
import { civilCourtAct, courtRule, practiceLaw } from './citations';
import { CIVIL } from './courts';
import { NYC_SMALL_CLAIMS, inEveryPart } from './small-claims-parts';

export const bothSides: Steps = {
  evidence: inEveryPart({
    id: 'repair-prices',
    text: 'To prove the cost of a repair or service, get one paid bill or two estimates.',
    reason: 'Each must list the items and their prices.',
    source: read(civilCourtAct('1804')),
  }),
  hearing: [
    {
      id: 'postpone',
      courts: NYC_SMALL_CLAIMS,
      text: 'If you cannot make the date, send someone to ask the judge to move it.',
      reason:
        'Only the judge can move it, at the hearing. If no one can go, write to the court and send the other side a copy. You cannot ask by phone.',
      source: read('New York City Civil Court, "Postponements or Adjournments," nycourts.gov'),
    },
    ...inEveryPart({
      id: 'what-happens',
      text: 'Know that you may be asked to choose a judge or an arbitrator.',
      reason:
        'An arbitrator hears the case only if both sides agree, and that decision cannot be appealed. Either way the hearing is informal. Lawyers are allowed, but you do not need one.',
      source: read(civilCourtAct('1804'), courtRule('208.41(n)')),
    }),
  ],
  afterwards: [
    {
      id: 'appeal',
      courts: CIVIL,
      late: false,
      text: 'If you lose, you have 30 days to appeal.',
      reason:
        'Count from the day you are served with the judgment and written notice that it was entered.',
      source: secondary(practiceLaw('5513(a)')),
    },
    ...inEveryPart({
      id: 'appeal',
      text: 'If a judge rules against you, you have 30 days to appeal.',
      reason:
        'Count from the day the judgment is given to you, or 35 days if it is mailed. You must show that real justice was not done.',
      source: read(civilCourtAct('1703(b), 1807')),
    }),
  ],
};
