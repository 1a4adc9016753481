import { read, recalled } from '../../sources';
import { dollars, feeTiers, flatFee } from '../shorthand';
import type { Court, StateLaw } from '../types';
import {
  SUMMONS_FORM,
  civilRule,
  generalRule,
  smallClaimsForm,
  smallClaimsRule,
  statute,
} from './citations';

export const CIVIL = ['county', 'circuit', 'unknown'];
export const SMALL_CLAIMS = ['small_claims'];

export const smallClaimsCourt = {
  key: 'small_claims',
  name: 'County Court (small claims)',
  howToTell: {
    text: 'The title is "Summons/Notice to Appear for Pretrial Conference." It prints a date, a time and a room.',
    ...read(smallClaimsForm('7.322')),
  },
  response: {
    value: 'appear',
    text: 'You must go to the pretrial conference on your summons, or you can lose by default. No answer is needed unless the judge orders one, and filing one does not excuse you.',
    ...read(smallClaimsRule('7.090, 7.170(a)')),
  },
  limit: {
    value: dollars(8_000),
    text: "The small claims limit in Florida is $8,000, not counting interest, costs and attorney's fees.",
    ...read(smallClaimsRule('7.010(b)')),
  },
  claimFee: {
    value: { tiers: feeTiers([55, 99.99], [80, 500], [175, 2_500], [300]), qualifier: 'about' },
    text: 'The law sets $50 for a claim under $100, $75 up to $500, $170 up to $2,500, and $295 above that. Clerks usually add about $5, and about $10 for each summons.',
    ...recalled(statute('34.041(1)'), "clerks' fee schedules"),
  },
} satisfies Court;

const civilCourt = {
  response: {
    value: 'answer',
    text: "You must file a written answer and send a copy to the other side's lawyer, both by the due date. If you do not, they can win without a trial.",
    ...read(civilRule('1.140(a)(1)'), SUMMONS_FORM),
  },
  count: {
    days: 20,
    startsOnCourtDay: true,
    source: read(civilRule('1.140(a)(1)'), generalRule('2.514(a)')),
  },
  answerFee: {
    value: flatFee(0),
    text: 'A plain answer has no fee. Adding a claim of your own can cost $295 or more.',
    ...recalled(statute('28.241, 34.041')),
  },
} satisfies Partial<Court>;

export const courts: Court[] = [
  smallClaimsCourt,
  {
    ...civilCourt,
    key: 'county',
    name: 'County Court (over $8,000)',
    printsDateUpTo: {
      value: smallClaimsCourt.limit.value,
      text: 'A Florida claim of $8,000 or less is a small claim. You must go to its pretrial conference, even if you file an answer.',
      ...read(smallClaimsRule('7.010(b), 7.090')),
    },
    howToTell: {
      text: "The heading says County Court, and the summons gives you 20 days to respond in writing. Go by the heading, not the clerk's signature.",
      ...read(SUMMONS_FORM),
    },
    limit: {
      value: dollars(50_000),
      text: "A Florida county court hears claims up to $50,000, not counting interest, costs and attorney's fees.",
      ...read(statute('34.01(1)(c)')),
    },
  },
  {
    ...civilCourt,
    key: 'circuit',
    name: 'Circuit Court',
    howToTell: {
      text: 'The heading says Circuit Court, and the summons gives you 20 days. The claim is usually over $50,000.',
      ...recalled(statute('26.012(2)(a)')),
    },
  },
];

export const unknownCourt: Court = {
  ...civilCourt,
  key: 'unknown',
  name: "I'm not sure",
  howToTell: {
    text: 'A summons that prints a "pretrial conference" date means small claims, for $8,000 or less. One that gives you 20 days means county or circuit court.',
    ...read(smallClaimsForm('7.322'), SUMMONS_FORM),
  },
  response: {
    value: 'unsure',
    text: 'Over $8,000, you must answer in writing. At $8,000 or less, you must go to the pretrial conference, even if you file an answer.',
    ...read(civilRule('1.140(a)(1)'), smallClaimsRule('7.090')),
  },
  count: {
    ...civilCourt.count,
    note: 'We counted as for a claim over $8,000. A small claims conference can come sooner, so look for a printed date.',
  },
};

export const service: StateLaw['service'] = {
  substituted: {
    label: 'Left with someone at my home',
    dateHelp:
      'Use the day they were left, not the day you saw them. The server writes it on the first page.',
  },
  mail: {
    label: 'By certified mail',
    dateHelp:
      'Use the day it came or was signed for. Use the postmark if you do not know, or if a judge ordered the mailing.',
  },
};
