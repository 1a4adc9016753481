import { read } from '../../sources';
import { DEFENDANTS, PLAINTIFFS } from '../shorthand';
import type { DateRule } from '../types';
import { appellateRule, civilRule, generalRule, smallClaimsRule } from './citations';
import { CIVIL, SMALL_CLAIMS } from './courts';

const beforePretrial = { courts: SMALL_CLAIMS, packs: DEFENDANTS, from: 'printed' } as const;

export const dates: DateRule[] = [
  {
    id: 'disclosures',
    courts: CIVIL,
    doneWith: 'disclosures',
    title: 'Send your initial disclosures',
    from: 'served',
    days: 60,
    note: 'In cases over $8,000, 60 days after you were served, unless the judge sets another date.',
    source: read(civilRule('1.280(a)(3)')),
  },
  {
    ...beforePretrial,
    id: 'move-case',
    title: 'Last day to object in writing to the county',
    days: -7,
    note: '7 days before the pretrial conference. You can still object in person that day.',
    source: read(smallClaimsRule('7.060')),
  },
  {
    ...beforePretrial,
    id: 'own-claim',
    title: 'Last day to file a claim of your own',
    days: -5,
    courtDaysOnly: true,
    note: 'Only if they owe you money. 5 business days before the pretrial conference.',
    source: read(smallClaimsRule('7.100'), generalRule('2.514(a)')),
  },
  {
    id: 'serve-claim',
    packs: PLAINTIFFS,
    doneWith: 'serve-claim',
    title: 'Last day to have the papers served',
    from: 'filed',
    days: 120,
    note: '120 days after you file. Do it well before the pretrial conference.',
    source: read(smallClaimsRule('7.070')),
  },
  {
    id: 'set-aside',
    title: 'Last day to ask for a new trial or rehearing',
    from: 'judgment',
    days: 15,
    note: '15 days after the judgment.',
    source: read(smallClaimsRule('7.180(a)'), civilRule('1.530(b)')),
  },
  {
    id: 'appeal',
    title: 'Last day to appeal',
    from: 'judgment',
    days: 30,
    note: '30 days after the judgment.',
    source: read(appellateRule('9.110(b)')),
  },
];
