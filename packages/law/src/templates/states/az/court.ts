import { courtAddress, courtName } from '../../questions/court';
import type { Question } from '../../types';
import { present } from '../../writing/blocks';
import type { Caption } from '../../writing/content';
import {
  caseNumberOf,
  countyOf,
  courtNameOf,
  filerLines,
  partiesOf,
  type Side,
} from '../../writing/court-paper';
import type { Given } from '../../writing/given';

export const justiceCourt: Question[] = [
  courtName('Such as "Encanto Justice Court".'),
  courtAddress,
];

export const caption = (given: Given, userIs: Side, title: string): Caption => {
  const county = countyOf(given, 'AZ').toUpperCase();
  const isSuperior = given.is('court', 'superior');
  const typed = courtNameOf(given, 'AZ');
  const court = typed.includes('COURT')
    ? typed
    : `${typed.replace(/( JUSTICE)?( CT\.?)?$/, '')} JUSTICE COURT`;
  return {
    type: 'caption',
    corner: filerLines(given, userIs),
    headingLine: isSuperior ? 6 : 8,
    singleSpaced: true,
    heading: isSuperior
      ? ['IN THE SUPERIOR COURT OF THE STATE OF ARIZONA', `IN AND FOR THE COUNTY OF ${county}`]
      : [court, `${county} COUNTY, ARIZONA`, given.text('courtAddress')],
    parties: partiesOf(given, userIs, 'vs.'),
    details: present([
      `Case No. ${caseNumberOf(given)}`,
      title.toUpperCase(),
      given.text('judge') && `Assigned to ${given.text('judge')}`,
    ]),
  };
};
