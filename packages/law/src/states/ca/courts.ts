import { read, recalled } from '../../sources';
import { dollars, feeTiers } from '../shorthand';
import type { Court, StateLaw } from '../types';
import { form, governmentCode, procedureCode } from './citations';

export const SUPERIOR = ['superior', 'unknown'];
export const SMALL_CLAIMS = ['small_claims'];

export const smallClaimsCourt = {
  key: 'small_claims',
  name: 'Small Claims Court',
  howToTell: {
    text: 'The first page is form SC-100. It orders you to go to court on a set date.',
    ...read(procedureCode('116.330')),
  },
  response: {
    value: 'appear',
    text: 'You do not file an answer in small claims. You must go to the hearing, or the judge can decide without you.',
    ...read(procedureCode('116.310, 116.330'), form('SC-100')),
  },
  limit: {
    value: dollars(12_500),
    text: 'In California small claims, a person can sue for up to $12,500. A company can sue for up to $6,250.',
    ...read(procedureCode('116.220, 116.221')),
  },
  claimFee: {
    value: { tiers: feeTiers([30, 1_500], [50, 6_250], [75]) },
    text: 'The fee is $30 for a claim up to $1,500, $50 up to $6,250, and $75 above that. It is $100 if you filed more than 12 claims in the last 12 months.',
    ...read(procedureCode('116.230')),
  },
} satisfies Court;

const superior = {
  key: 'superior',
  name: 'Superior Court (regular civil case)',
  howToTell: {
    text: 'The summons says you have 30 days to file a written response. The complaint may say "Limited Civil Case."',
    ...read(procedureCode('412.20, 422.30(b)')),
  },
  response: {
    value: 'answer',
    text: 'You must answer in writing. If you do not, the other side can win without a trial.',
    ...read(procedureCode('412.20(a)')),
  },
  count: {
    days: 30,
    byService: {
      substituted: {
        days: 40,
        note: 'Papers left with someone else count as served 10 days after a copy is mailed. Then you have 30 days. We assumed it was mailed the same day.',
      },
    },
    source: read(procedureCode('412.20(a)(3), 415.10, 415.20(b), 415.30(c)')),
  },
  answerFee: {
    value: { tiers: feeTiers([225, 12_500], [370, 35_000], [435]) },
    text: 'The fee to answer is $225 if you are sued for up to $12,500, $370 up to $35,000, and $435 above that.',
    ...read(governmentCode('70602.5, 70602.6, 70612, 70614')),
  },
} satisfies Court;

export const courts: Court[] = [superior, smallClaimsCourt];

export const unknownCourt: Court = {
  key: 'unknown',
  name: "I'm not sure",
  howToTell: {
    text: 'Form SC-100 with a hearing date means small claims. A summons that gives you 30 days means a regular civil case, even for a small debt.',
    ...recalled(form('SC-100'), form('SUM-100')),
  },
  response: {
    value: 'unsure',
    text: 'A regular civil case needs a written answer. A small claims case needs you at the hearing. If you miss either, you can lose.',
    ...read(procedureCode('116.330, 412.20(a)')),
  },
  count: {
    ...superior.count,
    note: 'We counted as for a regular civil case. A small claims hearing can come just 15 days after service, so look for a printed date.',
  },
  answerFee: superior.answerFee,
};

export const service: StateLaw['service'] = {
  substituted: {
    label: 'Left with another adult, then mailed',
    dateHelp:
      'Use the day they were left, or the postmark if it is earlier. Do not use the day you first saw them.',
  },
  mail: {
    label: 'By mail',
    dateHelp:
      'Use the day you signed the form that says you got them. If you signed none, or live outside California, use the postmark.',
  },
};
