import { read, recalled } from '../../sources';
import type { Steps } from '../types';
import { smallClaimsRule, statute } from './citations';
import { JUSTICE, SMALL_CLAIMS, SUPERIOR } from './courts';

export const JUSTICE_APPEAL = recalled(
  'Arizona Superior Court Rules of Appellate Procedure (Civil), Rule 4(a)',
);
export const SUPERIOR_APPEAL = recalled('Arizona Rules of Civil Appellate Procedure, Rule 9(a)');

export const bothSides: Steps = {
  hearing: [
    {
      id: 'postpone',
      courts: SMALL_CLAIMS,
      text: 'To move the date or attend by phone, ask in writing at least 15 days before.',
      reason:
        'You need a good reason to move it. To attend by phone, send your evidence with the request. Go unless the court says yes.',
      source: read(smallClaimsRule('12')),
    },
    {
      id: 'keep-appeal-right',
      courts: SMALL_CLAIMS,
      text: 'Decide whether you want to keep the right to appeal.',
      reason:
        'Small claims has no appeal. To keep that right, ask to move the case to the regular civil division at least 10 business days before the hearing.',
      source: read(statute('22-504(A), 22-519'), smallClaimsRule('11(a)')),
    },
    {
      id: 'what-happens',
      courts: SMALL_CLAIMS,
      text: 'Know what will happen at the hearing.',
      reason:
        'It comes within 60 days of the answer. A judge or hearing officer listens to both sides, with no jury and no formal evidence rules. Lawyers take part only if everyone agrees in writing.',
      source: read(statute('22-512, 22-515, 22-518'), smallClaimsRule('12')),
    },
  ],
  afterwards: [
    {
      id: 'appeal',
      courts: SMALL_CLAIMS,
      text: 'Know that the decision is final.',
      reason: 'Neither side can appeal from small claims court.',
      source: read(statute('22-519')),
    },
    {
      id: 'appeal',
      courts: [...JUSTICE, 'unknown'],
      text: 'If you lose in justice court, you have 14 days to appeal.',
      reason:
        'Count from the judgment. Ask the clerk that day what to file and pay. A small claims case has no appeal.',
      source: JUSTICE_APPEAL,
    },
    {
      id: 'appeal',
      courts: SUPERIOR,
      text: 'If you lose, you have 30 days to appeal.',
      reason: 'Count from the day the judgment is entered.',
      source: SUPERIOR_APPEAL,
    },
  ],
};
