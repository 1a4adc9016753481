import { read, secondary } from '../../sources';
import { DEFENDANTS } from '../shorthand';
import type { DateRule } from '../types';
import { cityCourtAct, civilCourtAct, districtCourtAct, practiceLaw } from './citations';
import { CIVIL } from './courts';
import { inEveryPart } from './small-claims-parts';

const amend = {
  id: 'amend',
  title: 'Last day to change your answer without permission',
  from: 'filed',
} as const;

const appeal = {
  id: 'appeal',
  late: false,
  title: 'Last day to appeal',
  from: 'judgment',
  days: 30,
} as const;

export const dates: DateRule[] = [
  {
    ...amend,
    courts: ['supreme'],
    days: 20,
    note: '20 days after your answer is served. We count from the day you filed, so it is sooner if you served first.',
    source: read(practiceLaw('3025(a)')),
  },
  {
    ...amend,
    courts: CIVIL,
    days: 10,
    note: '10 days after your answer is served. We count from the day you filed, so it is sooner if you served first.',
    source: read(civilCourtAct('909'), cityCourtAct('909'), districtCourtAct('909')),
  },
  {
    id: 'object-to-service',
    courts: CIVIL,
    title: 'Last day to ask for dismissal for bad service',
    from: 'filed',
    days: 60,
    note: 'Only if your answer says you were not properly served: 60 days after you serve it. Consumer credit cases have no such limit.',
    source: read(practiceLaw('3211(e)')),
  },
  ...inEveryPart<DateRule>({
    id: 'own-claim',
    packs: DEFENDANTS,
    title: 'File any claim of your own',
    from: 'served',
    days: 5,
    note: 'Only if they owe you money. You can file it later, but the hearing may then be put off.',
    source: read(civilCourtAct('1803(c)')),
  }),
  {
    ...appeal,
    courts: CIVIL,
    note: '30 days after you are served with the judgment and notice of its entry. We count from its date.',
    source: secondary(practiceLaw('5513(a)')),
  },
  ...inEveryPart<DateRule>({
    ...appeal,
    note: "30 days after the judgment is given to you. We count from the judgment's date.",
    source: read(civilCourtAct('1703(b)')),
  }),
];
