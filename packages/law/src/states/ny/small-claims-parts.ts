import { read } from '../../sources';
import { dollars, feeTiers } from '../shorthand';
import type { Court, DateRule, Step } from '../types';
import {
  cityCourtAct,
  civilCourtAct,
  courtRule,
  districtCourtAct,
  justiceCourtAct,
} from './citations';

export const eachAct = (section: string): string[] =>
  [civilCourtAct, cityCourtAct, districtCourtAct, justiceCourtAct].map((act) => act(section));

const cityFee = {
  value: { tiers: feeTiers([15, 1_000], [20]) },
  text: 'The fee is $15 for a claim up to $1,000, and $20 above that.',
};

export const smallClaimsCourt = {
  key: 'small_claims',
  name: 'Small Claims Court',
  howToTell: {
    text: 'The clerk mails a notice of a small or commercial claim, with a hearing date.',
    ...read(courtRule('208.41(d)')),
  },
  response: {
    value: 'appear',
    text: 'You do not file an answer in small claims. You must go to the hearing in the notice, or you can lose by default.',
    ...read(civilCourtAct('1803'), courtRule('208.41(d), (h)')),
  },
  limit: {
    value: dollars(10_000),
    text: 'The small claims limit is $10,000 in New York City, $5,000 in other city and district courts, and $3,000 in town and village courts.',
    ...read(...eachAct('1801')),
  },
  claimFee: {
    value: { ...cityFee.value, qualifier: 'up to' },
    text: `${cityFee.text} Town and village courts charge $10 and $15.`,
    ...read(...eachAct('1803(a)')),
  },
} satisfies Court;

export const nycPart: Court = {
  ...smallClaimsCourt,
  key: 'nyc_small_claims',
  name: 'New York City Small Claims Court',
  limit: {
    value: dollars(10_000),
    text: 'The small claims limit in New York City is $10,000, plus interest and costs.',
    ...read(civilCourtAct('1801')),
  },
  claimFee: { ...cityFee, ...read(civilCourtAct('1803(a)')) },
};

export const cityPart: Court = {
  ...smallClaimsCourt,
  key: 'city_small_claims',
  name: 'City or District Small Claims Court',
  limit: {
    value: dollars(5_000),
    text: 'The small claims limit in a city or district court is $5,000, plus interest and costs.',
    ...read(cityCourtAct('1801'), districtCourtAct('1801')),
  },
  claimFee: { ...cityFee, ...read(cityCourtAct('1803(a)'), districtCourtAct('1803(a)')) },
};

export const townPart: Court = {
  ...smallClaimsCourt,
  key: 'town_small_claims',
  name: 'Town or Village Small Claims Court',
  limit: {
    value: dollars(3_000),
    text: 'The small claims limit in a town or village court is $3,000, plus interest and costs.',
    ...read(justiceCourtAct('1801')),
  },
  claimFee: {
    value: { tiers: feeTiers([10, 1_000], [15]) },
    text: 'The fee is $10 for a claim up to $1,000, and $15 above that.',
    ...read(justiceCourtAct('1803(a)')),
  },
};

export const NYC_SMALL_CLAIMS = [nycPart.key];
export const SMALL_CLAIMS = [smallClaimsCourt, nycPart, cityPart, townPart].map(({ key }) => key);

/** Procedure was read in New York City's act. The other acts mirror it, but were not checked. */
export const inEveryPart = <Entry extends Step | DateRule>(entry: Entry): Entry[] => [
  { ...entry, courts: NYC_SMALL_CLAIMS },
  { ...entry, courts: SMALL_CLAIMS, source: { ...entry.source, mark: 'recalled' } },
];
