import { read } from '../../sources';
import { PLAINTIFFS } from '../shorthand';
import type { DateRule } from '../types';
import { civilRule, justiceRule, smallClaimsRule } from './citations';
import { JUSTICE, SMALL_CLAIMS, SUPERIOR } from './courts';
import { JUSTICE_APPEAL, SUPERIOR_APPEAL } from './hearing';

const disclosures = {
  id: 'disclosures',
  doneWith: 'disclosures',
  title: 'Send your disclosure statement',
  from: 'filed',
} as const;

export const dates: DateRule[] = [
  {
    id: 'move-case',
    courts: JUSTICE,
    title: 'Last day to ask for another precinct',
    from: 'filed',
    days: 10,
    note: 'Only if the precinct is wrong. Ask, with a sworn statement, within 10 days after you answer.',
    source: read(justiceRule('133(c)')),
  },
  {
    ...disclosures,
    courts: JUSTICE,
    days: 40,
    note: '40 days after you answer.',
    source: read(justiceRule('121(a)')),
  },
  {
    ...disclosures,
    courts: SUPERIOR,
    days: 30,
    note: '30 days after you answer.',
    source: read(civilRule('26.1(f)')),
  },
  {
    id: 'prove-claim-served',
    packs: PLAINTIFFS,
    doneWith: 'prove-claim-served',
    title: 'File the proof of service',
    from: 'filed',
    days: 45,
    note: '45 days after you file, or the case is dismissed.',
    source: read(smallClaimsRule('5')),
  },
  {
    id: 'ask-for-default',
    packs: PLAINTIFFS,
    doneWith: 'ask-for-default',
    title: 'Apply for a default, if they have not answered',
    from: 'served',
    days: 64,
    note: 'With no hearing date and no application, the case can be dismissed on day 65 after service.',
    source: read(smallClaimsRule('5')),
  },
  {
    id: 'set-aside-limit',
    late: true,
    title: 'Outer limit to ask to undo a default judgment',
    from: 'judgment',
    days: 180,
    note: 'The limit is 6 months, which we count as 180 days. The judge can refuse sooner if you delay.',
    source: read(smallClaimsRule('16'), justiceRule('141(c)'), civilRule('60(c)(1)')),
  },
  {
    id: 'requests',
    courts: SMALL_CLAIMS,
    title: 'Last day to ask for an interpreter or a new date',
    from: 'hearing',
    days: -15,
    note: '15 days before the hearing. The same goes for help with a disability, attending by phone, or a judge in place of a hearing officer.',
    source: read(smallClaimsRule('12, 14')),
  },
  {
    id: 'keep-appeal-right',
    courts: SMALL_CLAIMS,
    title: 'Last day to move the case and keep the right to appeal',
    from: 'hearing',
    days: -10,
    courtDaysOnly: true,
    note: '10 business days before the hearing.',
    source: read(smallClaimsRule('11(a)')),
  },
  {
    id: 'jury',
    courts: JUSTICE,
    title: 'Last day to ask for a jury',
    from: 'hearing',
    days: -10,
    courtDaysOnly: true,
    note: 'Only if you want one. 10 days before trial, not counting weekends and holidays.',
    source: read(justiceRule('115(a), 133(b)')),
  },
  {
    id: 'appeal',
    courts: [...JUSTICE, 'unknown'],
    title: 'Last day to appeal',
    from: 'judgment',
    days: 14,
    note: 'In a regular justice court case, 14 days after the judgment.',
    source: JUSTICE_APPEAL,
  },
  {
    id: 'appeal',
    courts: SUPERIOR,
    title: 'Last day to appeal',
    from: 'judgment',
    days: 30,
    note: '30 days after the judgment.',
    source: SUPERIOR_APPEAL,
  },
];
