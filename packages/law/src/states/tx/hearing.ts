import { read } from '../../sources';
import { DEFENDANTS, PLAINTIFFS } from '../shorthand';
import type { Steps } from '../types';
import { appellateRule, civilRule, localCode } from './citations';
import { HIGHER, JUSTICE } from './courts';

export const bothSides: Steps = {
  evidence: [
    {
      id: 'witnesses',
      courts: JUSTICE,
      text: 'If someone saw or heard what happened, ask them to come.',
      reason:
        'If they will not, the clerk can issue a subpoena, an order to come. It reaches 150 miles.',
      source: read(civilRule('500.7')),
    },
  ],
  hearing: [
    {
      id: 'postpone',
      courts: JUSTICE,
      text: 'If you cannot make the date, ask in writing to move it.',
      reason:
        'Say why. The judge can move it for a good reason, or may let you join by phone or video. Go unless the court says yes.',
      source: read(civilRule('500.9, 503.3(b)')),
    },
    {
      id: 'what-happens',
      courts: JUSTICE,
      text: 'Know what will happen at the trial.',
      reason:
        "You normally get 45 days' notice. Each side tells its story and shows its papers, and the judge may ask questions. It is up to the judge whether to use formal rules of evidence. Lawyers are allowed, but you do not need one.",
      source: read(civilRule('500.1(e), 500.3, 500.5, 503.3(a)')),
    },
  ],
  afterwards: [
    {
      id: 'appeal',
      courts: JUSTICE,
      packs: DEFENDANTS,
      text: 'If you lose, you have 21 days to appeal.',
      reason:
        'Count from the day the judgment is signed. You must post a bond or cash for twice the judgment, or file a Statement of Inability to pay. Tell the other side within 7 days of posting it. Unless costs are waived, pay $54 to appeal, then the county court costs within 20 days of its notice.',
      source: read(civilRule('143a, 506.1'), localCode('133.151(a-1), 135.103')),
    },
    {
      id: 'appeal',
      courts: JUSTICE,
      packs: PLAINTIFFS,
      text: 'If you lose, you have 21 days to appeal.',
      reason:
        'Count from the day the judgment is signed. You must post a $500 bond or cash, or file a Statement of Inability to pay. Tell the other side within 7 days of posting it. Unless costs are waived, pay $54 to appeal, then the county court costs within 20 days of its notice.',
      source: read(civilRule('143a, 506.1'), localCode('133.151(a-1), 135.103')),
    },
    {
      id: 'appeal',
      courts: HIGHER,
      text: 'If you lose, you have 30 days to appeal or ask for a new trial.',
      reason:
        'Count from the day the judgment is signed. Asking in time for a new trial stretches the time to appeal to 90 days.',
      source: read(appellateRule('26.1'), civilRule('329b(a)')),
    },
  ],
};
