import { read } from '../../../sources';
import { generalRule } from '../../../states/fl/citations';
import { warn } from '../../questions/kinds';
import type { QuestionStep } from '../../types';
import { paragraph, type Maybe } from '../../writing/blocks';
import type { Block, Caption } from '../../writing/content';
import { caseNumberOf, circuitOf, countyOf, partiesOf, type Side } from '../../writing/court-paper';
import type { Given } from '../../writing/given';

export const withEmailWarning = (step: QuestionStep): QuestionStep => ({
  ...step,
  warnings: [
    warn(
      'Florida sends court papers by email, so you must give an address. If you have no email or internet, ask the clerk for Form 2.601.',
      read(generalRule('2.516(b)')),
    ),
  ],
});

export const emailDesignation = (given: Given, userIs: Side): Maybe<Block> =>
  given.text('yourEmail') &&
  paragraph(
    `${userIs} designates ${given.text('yourEmail')} as the email address for service in this case.`,
  );

export const caption = (given: Given, userIs: Side): Caption => ({
  type: 'caption',
  heading: [
    `IN THE ${given.is('court', 'circuit') ? 'CIRCUIT' : 'COUNTY'} COURT${circuitOf(given) && ` OF THE ${circuitOf(given)}`}`,
    `IN AND FOR ${countyOf(given, 'FL').toUpperCase()} COUNTY, FLORIDA`,
  ],
  parties: partiesOf(given, userIs, 'vs.'),
  details: [`Case No. ${caseNumberOf(given)}`],
});
