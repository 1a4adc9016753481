import { read, secondary } from '../../sources';
import { dollars, flatFee } from '../shorthand';
import type { Court, DayCount, StateLaw } from '../types';
import { civilRule, governmentCode, localCode } from './citations';

export const JUSTICE = ['justice'];
export const HIGHER = ['county', 'district'];

const answerFee = {
  value: flatFee(0),
  text: 'Texas courts charge nothing for an answer. A claim of your own against the other side has a fee.',
  ...secondary('TexasLawHelp.org, guide to answering a debt case'),
};

const fourteenDays: DayCount = { days: 14, source: read(civilRule('502.5(d)')) };

export const justice = {
  key: 'justice',
  name: 'Justice Court',
  howToTell: {
    text: 'The citation (the cover page) names a Justice Court and a precinct. It says to answer by the end of the 14th day.',
    ...read(civilRule('501.1(b), (c)')),
  },
  response: {
    value: 'answer',
    text: 'You must answer in writing, even in a small claims case. If you do not, the other side can win without a trial.',
    ...read(civilRule('502.5(a), 503.1')),
  },
  count: fourteenDays,
  limit: {
    value: dollars(20_000),
    text: "A Texas justice court hears claims up to $20,000. That counts attorney's fees, but not court costs or interest set by law.",
    ...read(governmentCode('27.031'), civilRule('500.1')),
  },
  answerFee,
  claimFee: {
    value: flatFee(54),
    text: 'Filing a small claim costs $54, whatever the amount. Having the papers served costs extra.',
    ...read(localCode('133.151(a-1), 135.103')),
  },
} satisfies Court;

const higherCourt = {
  response: {
    value: 'answer',
    text: 'You must answer in writing by 10:00 a.m. on the due date. If you do not, the other side can win without a trial.',
    ...read(civilRule('99(b), 239')),
  },
  count: { days: 20, thenMonday: true, dueTime: '10:00', source: read(civilRule('99(b)')) },
  answerFee,
} satisfies Partial<Court>;

export const courts: Court[] = [
  justice,
  {
    ...higherCourt,
    key: 'county',
    name: 'County Court',
    howToTell: {
      text: 'The citation names a County Court or County Court at Law. It speaks of 10:00 a.m. on the Monday after twenty days.',
      ...read(civilRule('99(b), (c)')),
    },
    limit: {
      value: dollars(325_000),
      text: 'A county court at law generally hears claims up to $325,000. Other county courts stop at $20,000.',
      ...read(governmentCode('25.0003(c), 26.042')),
    },
  },
  {
    ...higherCourt,
    key: 'district',
    name: 'District Court',
    howToTell: {
      text: 'The citation names a numbered Judicial District Court. It speaks of 10:00 a.m. on the Monday after twenty days.',
      ...read(civilRule('99(b), (c)')),
    },
  },
];

export const unknownCourt: Court = {
  key: 'unknown',
  name: "I'm not sure",
  howToTell: {
    text: 'The citation (the cover page) names a Justice, County or District Court. The amount alone does not tell you which.',
    ...read(civilRule('99(b), 501.1(b)')),
  },
  response: {
    value: 'answer',
    text: 'Every Texas court needs a written answer. If you file none, the other side can win without a trial.',
    ...read(civilRule('99(b), 502.5(a)')),
  },
  count: {
    ...fourteenDays,
    note: 'You are not sure of the court, so we counted as for a justice court, which is the earliest.',
  },
  answerFee,
};

export const service: StateLaw['service'] = {
  substituted: {
    label: 'Left with someone, put on my door or sent by court order',
    dateHelp: 'Use the first day they were left, posted or sent, even if you saw them later.',
  },
  mail: {
    label: 'By certified or registered mail',
    dateHelp: 'Use the day the mail was signed for. If you do not know it, use the postmark.',
  },
};
