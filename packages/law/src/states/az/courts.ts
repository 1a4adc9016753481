import { read, recalled } from '../../sources';
import { dollars, flatFee, link } from '../shorthand';
import type { Court, StateLaw } from '../types';
import { civilRule, judicialCode, justiceRule, smallClaimsRule, statute } from './citations';

export const SMALL_CLAIMS = ['small_claims'];
export const JUSTICE = ['justice'];
export const SUPERIOR = ['superior'];

export const FREE_FORMS = link('Get the free forms', 'https://www.azcourts.gov/selfservicecenter');

const baseFee = (
  amount: number,
  text: string,
  section: string,
): NonNullable<Court['answerFee']> => ({
  value: { ...flatFee(amount), qualifier: 'at least' },
  text,
  ...recalled(judicialCode(section), "clerks' fee schedules"),
});

const twentyDays = (...citations: string[]) =>
  ({
    response: {
      value: 'answer',
      text: 'Every Arizona court needs a written answer, even small claims. The court must have it by the due date: a postmark is not enough. If you miss it, the other side can win without a trial.',
      ...read(...citations),
    },
    count: { days: 20, source: read(...citations) },
  }) satisfies Partial<Court>;

export const smallClaimsCourt = {
  key: 'small_claims',
  name: 'Justice Court (small claims)',
  howToTell: {
    text: 'The papers include a "Notice to Plaintiff and Defendant" that says a small claims lawsuit was filed.',
    ...read(smallClaimsRule('5(b)')),
  },
  ...twentyDays(smallClaimsRule('3, 7'), statute('22-514')),
  limit: {
    value: dollars(5_000),
    text: 'The small claims limit in Arizona is $5,000, not counting interest and costs. You cannot split a larger claim in two.',
    ...read(statute('22-503'), smallClaimsRule('4(b)')),
  },
  answerFee: baseFee(
    18,
    'The base fee to answer is $18. State and county charges are added to it.',
    '4-303',
  ),
  claimFee: baseFee(
    30,
    'The base fee for a small claim is $30. Local charges are added to it.',
    '4-303',
  ),
} satisfies Court;

export const courts: Court[] = [
  smallClaimsCourt,
  {
    key: 'justice',
    name: 'Justice Court (regular civil case)',
    howToTell: {
      text: 'The heading says Justice Court and gives its precinct. Look for a page titled "Notice to Defendant."',
      ...read(justiceRule('108(a), 112(d)')),
    },
    ...twentyDays(justiceRule('108(e), 114(a), 115(a)')),
    limit: {
      value: dollars(10_000),
      text: 'An Arizona justice court hears claims up to $10,000, not counting interest and costs.',
      ...read(statute('22-201(B)')),
    },
    answerFee: baseFee(
      47,
      'The base fee to answer is $47. State and county charges are added to it.',
      '4-303',
    ),
  },
  {
    key: 'superior',
    name: 'Superior Court',
    howToTell: {
      text: 'The heading names the Superior Court. Go by that, even if the amount is small.',
      ...read(civilRule('5.2(a)')),
    },
    ...twentyDays(civilRule('5.1(b), 6(a), 12(a)(1)(A)')),
    answerFee: baseFee(
      118,
      'The base fee to answer is $118. With state and county charges, it is often about double that.',
      '3-404',
    ),
  },
];

export const unknownCourt: Court = {
  key: 'unknown',
  name: "I'm not sure",
  howToTell: {
    text: 'The heading names a Justice Court or the Superior Court. A small claims case comes with a notice that says so. All three give you 20 days.',
    ...read(smallClaimsRule('5(b)'), justiceRule('108(a)'), civilRule('5.2(a)')),
  },
  ...twentyDays(smallClaimsRule('7'), justiceRule('114(a)'), civilRule('12(a)')),
  answerFee: baseFee(
    18,
    'The base fee is $18 in small claims, $47 in justice court and $118 in superior court. State and county charges are added to it.',
    '3-404, 4-303',
  ),
};

export const service: StateLaw['service'] = {
  substituted: {
    label: 'Left or posted at my home',
    dateHelp: 'Use the day they were left or posted, not the day you saw them.',
  },
  mail: {
    label: 'By certified or registered mail',
    dateHelp:
      'Use the day it came or was signed for. Use the postmark if you do not know, or if a judge ordered the mailing.',
  },
};
