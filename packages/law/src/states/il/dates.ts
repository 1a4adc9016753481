import { read } from '../../sources';
import { PLAINTIFFS } from '../shorthand';
import type { DateRule } from '../types';
import { courtRule, procedureCode } from './citations';

export const dates: DateRule[] = [
  {
    id: 'serve-claim',
    packs: PLAINTIFFS,
    doneWith: 'serve-claim',
    title: 'Last day to have the papers served',
    from: 'hearing',
    days: -21,
    note: '21 days before the date on the summons.',
    source: read(courtRule('102(b), 284')),
  },
  {
    id: 'answer-after-appearance',
    courts: ['up_to_50k'],
    late: false,
    doneWith: 'file-answer',
    title: 'Answer due, if you filed only an Appearance',
    from: 'printed',
    days: 10,
    note: '10 days after the date on your summons, unless a rule or the judge sets another. The Appearance must be on file by that first date.',
    source: read(courtRule('181(b)(1)')),
  },
  {
    id: 'set-aside',
    late: true,
    title: 'Last day to ask to undo a default judgment',
    from: 'judgment',
    days: 30,
    note: '30 days after the judgment.',
    source: read(procedureCode('2-1301(e)')),
  },
  {
    id: 'appeal',
    title: 'Last day to appeal',
    from: 'judgment',
    days: 30,
    note: '30 days after the judgment.',
    source: read(courtRule('303(a)(1)')),
  },
];
