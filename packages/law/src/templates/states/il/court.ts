import { read } from '../../../sources';
import { procedureCode } from '../../../states/il/citations';
import { warn } from '../../questions/kinds';
import type { QuestionStep } from '../../types';
import { datedSignature, paragraph } from '../../writing/blocks';
import type { Block, Caption } from '../../writing/content';
import { caseNumberOf, circuitOf, countyOf, partiesOf, type Side } from '../../writing/court-paper';
import type { Given } from '../../writing/given';

export const E_FILE =
  'Illinois requires you to file online, unless you hand the clerk a Certification for Exemption From E-filing.';

export const withOathWarning = (step: QuestionStep): QuestionStep => ({
  ...step,
  warnings: [
    warn(
      'You will certify that what you have written is true. No notary is needed, but a statement that you know to be false is a Class 3 felony.',
      read(procedureCode('1-109')),
    ),
  ],
});

/** The words of 735 ILCS 5/1-109, which stand in for an oath. */
export const certification = (given: Given): Block[] => [
  paragraph(
    'Under penalties as provided by law pursuant to Section 1-109 of the Code of Civil Procedure, the undersigned certifies that the statements set forth in this instrument are true and correct, except as to matters therein stated to be on information and belief and as to such matters the undersigned certifies as aforesaid that he verily believes the same to be true.',
  ),
  datedSignature([given.text('yourName')]),
];

export const caption = (given: Given, userIs: Side): Caption => {
  const county = `${countyOf(given, 'IL').toUpperCase()} COUNTY, ILLINOIS`;
  // Cook County is a circuit by itself, with no number.
  const circuit = county.startsWith('COOK ') ? '' : circuitOf(given);
  return {
    type: 'caption',
    // Leaves the top two inches for the e-filing stamp.
    headingLine: 6,
    heading: circuit
      ? [`IN THE CIRCUIT COURT OF THE ${circuit}`, county]
      : [`IN THE CIRCUIT COURT OF ${county}`],
    parties: partiesOf(given, userIs),
    divider: ')',
    details: [`Case No. ${caseNumberOf(given)}`],
  };
};
