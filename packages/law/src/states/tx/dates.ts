import { read } from '../../sources';
import { DEFENDANTS } from '../shorthand';
import type { DateRule } from '../types';
import { appellateRule, civilRule } from './citations';
import { HIGHER, JUSTICE } from './courts';

export const dates: DateRule[] = [
  {
    id: 'move-case',
    courts: JUSTICE,
    packs: DEFENDANTS,
    title: 'Last day to ask to move the case',
    from: 'filed',
    days: 21,
    note: 'Only if the county or precinct is wrong. Ask within 21 days after you file your answer, and before trial.',
    source: read(civilRule('502.4(d)')),
  },
  {
    id: 'disclosures',
    doneWith: 'disclosures',
    courts: HIGHER,
    title: 'Send your initial disclosures',
    from: 'filed',
    days: 30,
    note: '30 days after the first answer is filed.',
    source: read(civilRule('194.2(a)')),
  },
  {
    id: 'jury',
    courts: JUSTICE,
    title: 'Last day to ask for a jury',
    from: 'hearing',
    days: -14,
    note: 'Only if you want one. Ask in writing 14 days before trial. It costs $22.',
    source: read(civilRule('504.1')),
  },
  {
    id: 'amend',
    title: 'Last day to change what you filed',
    from: 'hearing',
    days: -7,
    note: 'You can add to your papers or correct them until 7 days before trial.',
    source: read(civilRule('63, 502.7')),
  },
  {
    id: 'set-aside',
    courts: [...JUSTICE, 'unknown'],
    late: true,
    title: 'Last day to ask to undo a default judgment',
    from: 'judgment',
    days: 14,
    note: 'In justice court, 14 days after the judgment is signed.',
    source: read(civilRule('505.3')),
  },
  {
    id: 'appeal',
    courts: [...JUSTICE, 'unknown'],
    title: 'Last day to appeal',
    from: 'judgment',
    days: 21,
    note: 'In justice court, 21 days after the judgment is signed.',
    source: read(civilRule('506.1(a)')),
  },
  {
    id: 'appeal',
    courts: HIGHER,
    title: 'Last day to appeal or ask for a new trial',
    from: 'judgment',
    days: 30,
    note: '30 days after the judgment is signed.',
    source: read(appellateRule('26.1'), civilRule('329b(a)')),
  },
];
