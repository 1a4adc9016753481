import { read, recalled } from '../../sources';
import { dollars, feeTiers } from '../shorthand';
import type { Court, StateLaw } from '../types';
import { courtRule, statute } from './citations';

export const CIVIL = ['up_to_50k', 'over_50k', 'unknown'];
export const SMALL_CLAIMS = ['small_claims'];

const answerFee: Court['answerFee'] = {
  value: { tiers: feeTiers([235]), qualifier: 'up to' },
  text: 'Each county sets its own Appearance fee, so ask the clerk. By the type of case, it is capped at $135 or $235 in Cook County, and $114 or $196 elsewhere. Kane and Will Counties may add $30. Some cases have no fee.',
  ...read(statute('705 ILCS 105/27.1b(b), (b-5)')),
};

export const smallClaimsCourt = {
  key: 'small_claims',
  name: 'Circuit Court (small claims)',
  howToTell: {
    text: 'The claim is $10,000 or less, and the summons prints a day to appear. The case number often has SC in it.',
    ...read(courtRule('281, 283')),
  },
  response: {
    value: 'appear',
    text: 'You must appear on the court date printed on your summons, unless its Notice to Defendant says otherwise. The trial can be that same day. No answer is needed unless the judge orders one.',
    ...read(courtRule('286(a)')),
  },
  limit: {
    value: dollars(10_000),
    text: 'The small claims limit in Illinois is $10,000, not counting interest and costs.',
    ...read(courtRule('281')),
  },
  answerFee,
  claimFee: {
    value: { tiers: feeTiers([270, 2_500], [362]), qualifier: 'up to' },
    text: 'Each county sets its own fee. For a claim up to $2,500, the cap is $94, or $270 in Cook County. Above that it is $266, or $362 in Cook County.',
    ...recalled(statute('705 ILCS 105/27.1b(a)'), 'Illinois Supreme Court order M.R. 29741'),
  },
} satisfies Court;

export const courts: Court[] = [
  smallClaimsCourt,
  {
    key: 'up_to_50k',
    name: 'Circuit Court (over $10,000, with a printed date)',
    howToTell: {
      text: 'The claim is over $10,000 and usually up to $50,000. The summons prints a day to appear. The case number often has LM or AR in it.',
      ...read(courtRule('101(b)(1)')),
    },
    response: {
      value: 'both',
      text: 'By the printed time you must go to court or have your papers on file. Doing both is safest. If you file only an Appearance, your answer is due 10 days after that day.',
      ...read(courtRule('181(b)(1)')),
    },
    answerFee,
  },
  {
    key: 'over_50k',
    name: 'Circuit Court (30-day summons)',
    printsDateUpTo: {
      value: dollars(50_000),
      text: 'For $50,000 or less, an Illinois summons usually prints a day to appear. It can come just 21 days after service.',
      ...read(courtRule('101(b)(1), 102(b), 283')),
    },
    howToTell: {
      text: 'The summons prints no date, and says to answer within 30 days after service. The claim is usually over $50,000, but the wording is what counts.',
      ...read(courtRule('101(d), (g)')),
    },
    response: {
      value: 'answer',
      text: 'You must file both an Appearance and an answer. An Appearance alone gives you no more time. If you miss the date, the other side can win without a trial.',
      ...read(courtRule('101(d), 181(a)')),
    },
    count: { days: 30, source: read(courtRule('101(d), 181(a)')) },
    answerFee,
  },
];

export const unknownCourt: Court = {
  key: 'unknown',
  name: "I'm not sure",
  howToTell: {
    text: 'Read the summons. For $50,000 or less it usually prints a day to appear, and $10,000 or less is a small claim. Otherwise it gives you 30 days. If it shows both, go by the earlier.',
    ...read(courtRule('101, 281')),
  },
  response: {
    value: 'unsure',
    text: 'Over $10,000, you need a written answer. If the summons prints a day to appear, be in court that day. If you miss either, you can lose.',
    ...read(courtRule('181, 286(a)')),
  },
  count: {
    days: 21,
    placeholder: true,
    note: 'That is the soonest a summons should call you to court. Read yours now: its date is the one that counts, even if it is sooner.',
    source: read(courtRule('102(b)')),
  },
  answerFee,
};

export const service: StateLaw['service'] = {
  substituted: {
    label: 'Left with someone at my home, and mailed',
    dateHelp: 'Use the day they were left, not the day the mailed copy came.',
  },
  mail: {
    label: 'By mail only',
    dateHelp:
      'Use the day it came or was signed for. Use the postmark if you do not know, or if a judge ordered the mailing.',
  },
};
