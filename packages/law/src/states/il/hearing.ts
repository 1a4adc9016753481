import { read } from '../../sources';
import type { Steps } from '../types';
import { courtRule } from './citations';
import { SMALL_CLAIMS } from './courts';

export const bothSides: Steps = {
  hearing: [
    {
      id: 'postpone',
      text: 'If you cannot make the date, file a motion to move it.',
      reason:
        'Say why. If it is because a witness or a record is missing, add a sworn statement. Go unless the court says yes.',
      source: read(courtRule('231(a)')),
    },
    {
      id: 'what-happens',
      courts: SMALL_CLAIMS,
      text: 'Be ready for trial on the very first date.',
      reason:
        'Bring your papers and witnesses. Either side can ask for an informal hearing, with relaxed rules. Lawyers are allowed, but you do not need one.',
      source: read(courtRule('286')),
    },
  ],
  afterwards: [
    {
      id: 'appeal',
      text: 'If you lose, you have 30 days to appeal.',
      reason:
        'Count from the judgment. If you ask the judge in time to reconsider, count from that ruling.',
      source: read(courtRule('303(a)(1)')),
    },
  ],
};
