import { read } from '../../sources';
import { DEFENDANTS, PLAINTIFFS, dollars } from '../shorthand';
import type { DateRule } from '../types';
import { courtRule, procedureCode } from './citations';
import { SMALL_CLAIMS } from './courts';

const serving = {
  packs: PLAINTIFFS,
  from: 'hearing',
  doneWith: 'serve-claim',
  source: read(procedureCode('116.340(b), (d)')),
} as const;

export const dates: DateRule[] = [
  {
    ...serving,
    id: 'serve-by-substitute',
    title: 'Last day to serve by leaving the papers with someone else',
    days: -30,
    note: 'Mail the copy 30 days before the hearing if they live outside the county. If they live in it, you have 5 more days.',
  },
  {
    ...serving,
    id: 'serve-claim-outside-county',
    title: 'Last day to serve, if they live outside the county',
    days: -20,
    note: '20 days before the hearing.',
  },
  {
    ...serving,
    id: 'serve-claim',
    title: 'Last day to serve, if they live in the county',
    days: -15,
    note: '15 days before the hearing.',
  },
  {
    id: 'postpone',
    courts: SMALL_CLAIMS,
    title: 'Last day to ask to move the hearing',
    from: 'hearing',
    days: -10,
    note: 'Only if you need to. Ask in writing 10 days before.',
    source: read(procedureCode('116.570')),
  },
  {
    id: 'prove-claim-served',
    packs: PLAINTIFFS,
    doneWith: 'prove-claim-served',
    title: 'File the proof of service',
    from: 'hearing',
    days: -5,
    note: '5 days before the hearing.',
    source: read(procedureCode('116.340(c)')),
  },
  {
    id: 'own-claim',
    courts: SMALL_CLAIMS,
    packs: DEFENDANTS,
    title: 'Last day to serve a claim of your own',
    from: 'hearing',
    days: -5,
    note: 'Only if they owe you money. 5 days before the hearing, unless you were served late.',
    source: read(procedureCode('116.360')),
  },
  {
    id: 'set-aside',
    courts: [...SMALL_CLAIMS, 'unknown'],
    late: true,
    title: 'Last day to ask to cancel a small claims judgment',
    from: 'judgment',
    days: 30,
    note: '30 days after the decision is mailed. We counted from its date.',
    source: read(procedureCode('116.730')),
  },
  {
    id: 'appeal',
    courts: SMALL_CLAIMS,
    packs: DEFENDANTS,
    late: false,
    title: 'Last day to appeal',
    from: 'judgment',
    days: 30,
    note: '30 days after the decision is handed or mailed to you. We count from its date.',
    source: read(procedureCode('116.750')),
  },
  {
    id: 'appeal',
    courts: ['superior'],
    upToCents: dollars(35_000),
    title: 'Last day to appeal',
    from: 'judgment',
    days: 30,
    note: "In cases up to $35,000, 30 days after notice of the judgment. We count from the judgment's date.",
    source: read(courtRule('8.822')),
  },
];
