import { STATE_NAMES, type StateCode } from '@evenhand/api';
import { BLANK, contactLines, datedSignature, present } from './blocks';
import type { Block, Caption } from './content';
import { filerOf } from './filer';
import type { Given } from './given';

export type Side = 'Plaintiff' | 'Defendant';

const stateAtEnd = (state: StateCode) => `(?:${STATE_NAMES[state]}|${state})\\.?$`;

/** "Harris", whether typed so or as "Harris County, Texas" or "County of Harris". */
export const countyOf = (given: Given, state: StateCode): string =>
  given
    .text('county')
    .replace(new RegExp(`(?:,| county) ?${stateAtEnd(state)}`, 'i'), '')
    .replace(/^(?:the )?county of | (?:county|co\.?)$/gi, '');

/** Without the state, which each caption names by itself. */
export const courtNameOf = (given: Given, state: StateCode): string =>
  given
    .text('courtName')
    .replace(/^(?:in )?the /i, '')
    .replace(new RegExp(`(?:,|(?<=county)) ?(?:state of )?${stateAtEnd(state)}`, 'i'), '')
    .toUpperCase();

/** "9TH JUDICIAL CIRCUIT" from "9", "9th" or "9th Circuit". Empty if none was given. */
export const circuitOf = (given: Given): string => {
  const ordinal = given
    .text('circuit')
    .toUpperCase()
    .replace(/\b(?:THE|JUDICIAL|CIRCUIT|COURT)\b/g, '')
    .trim()
    .replace(
      /^\d+$/,
      (number) =>
        number + ((!/1\d$/.test(number) && ['', 'ST', 'ND', 'RD'][Number(number) % 10]) || 'TH'),
    );
  return ordinal && `${ordinal} JUDICIAL CIRCUIT`;
};

/** Without a label that was typed along with it. A blank, where the clerk is still to give one. */
export const caseNumberOf = (given: Given): string =>
  given
    .text('caseNumber')
    .replace(/^(?:(?:case|cause|index|docket) ?)?(?:number\b|no\b\.?|#)[ :#]{0,3}/i, '') || BLANK;

/** A name copied from a caption may bring its comma along. */
const sideOf = (names: string[]) => `${names.map((name) => name.replace(/,$/, '')).join(' and ')},`;

export const partiesOf = (given: Given, userIs: Side, versus = 'v.'): Caption['parties'] => {
  const user = [filerOf(given).name];
  const others = present([given.text('opposingParty'), given.text('secondParty')]);
  const [plaintiffs, defendants] =
    userIs === 'Plaintiff'
      ? [user, others]
      : [others, present([...user, given.text('otherDefendants')])];
  return [
    sideOf(plaintiffs),
    'Plaintiff,',
    versus,
    sideOf(defendants),
    defendants.length > 1 ? 'Defendants.' : 'Defendant.',
  ];
};

export const filerLines = (given: Given, userIs: Side): string[] => [
  ...contactLines(given),
  `${userIs}, self-represented`,
];

export const filerSignature = (given: Given, userIs: Side): Block =>
  datedSignature(filerLines(given, userIs));
