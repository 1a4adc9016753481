import { read } from '../../../sources';
import { civilCourtAct } from '../../../states/ny/citations';
import { cityPart, nycPart, townPart } from '../../../states/ny/small-claims-parts';
import { filerStep, streetAddress } from '../../questions/common';
import { county } from '../../questions/court';
import { choice, is, warn } from '../../questions/kinds';
import {
  claimStep,
  defendantStep,
  exampleClaim,
  overLimit,
  secondDefendant,
  venueStep,
} from '../../small-claims/claim-questions';
import { natureOf } from '../../small-claims/claim-wording';
import { writeWorksheet } from '../../small-claims/worksheet';
import type { TemplateVersion } from '../../types';
import { countyOf } from '../../writing/court-paper';

const PARTS = Object.entries({
  nyc_civil: nycPart,
  city_or_district: cityPart,
  town_or_village: townPart,
});
const COURTS = Object.fromEntries(PARTS.map(([key, { name }]) => [key, name]));

/** The boxes of New York City's form CIV-SC-50. */
const REASONS = {
  deposit: 'Failure to return: security',
  unpaid_loan: 'Failure to return: money loaned',
  bad_work: 'Failure to provide: proper services, or proper repairs',
  damage: 'Damage caused to: automobile, other personal property or real property',
  refund: 'Other: refund not paid',
  other: 'The box that fits best, or Other',
};

export const newYorkClaimV1: TemplateVersion = {
  code: 'small_claims_ny',
  version: 1,
  kind: 'small_claims',
  states: ['NY'],
  note: 'New York clerks want a claim signed on their own short form. This free worksheet has everything to copy onto it.',
  courtForm: {},
  steps: () => [
    venueStep(
      'NY',
      choice('court', 'Where will you file?', COURTS, {
        warnings: [
          warn(
            'Only a person can bring a small claim. A corporation or partnership uses the commercial claims part.',
            read(civilCourtAct('1809')),
          ),
        ],
      }),
      county,
    ),
    defendantStep(...secondDefendant),
    claimStep({
      refusals: PARTS.flatMap(([key, { limit }]) =>
        limit ? overLimit(limit, is('court', key)) : [],
      ),
    }),
    filerStep(streetAddress),
  ],
  nextSteps: [
    "Get the court's own statement of claim form from the clerk, copy these answers onto it and sign it.",
    'Pay the fee or ask for a waiver. The clerk sets the hearing and mails the claim to the other side.',
  ],
  examples: { usual: { ...exampleClaim('NY'), court: 'nyc_civil', county: 'Kings' } },
  write: (given) => {
    const inTheCity = given.is('court', 'nyc_civil');
    return writeWorksheet({
      title: 'Statement of claim worksheet',
      subtitle: `${given.pick('court', COURTS)}: ${countyOf(given, 'NY')}`,
      instructions: `Ask the small claims clerk for ${inTheCity ? 'form CIV-SC-50, Statement of Claim' : "the court's own claim form"}. Copy these answers onto it and sign it.`,
      items: {
        'I. The claimant': [
          ['Your name', given.text('yourName')],
          ['Home address (no P.O. box)', given.oneLineAddress('your')],
          ['Phone', given.text('yourPhone')],
          ['Email', given.text('yourEmail')],
        ],
        'II. The defendant': [
          ['Legal name', given.text('opposingParty')],
          ['Address (no P.O. box)', given.oneLineAddress('their')],
          given.text('theirPhone') && ['Phone', given.text('theirPhone')],
          given.text('secondParty') && [
            'Second defendant',
            `${given.text('secondParty')}, ${given.oneLineAddress('second')}`,
          ],
        ],
        'III. The claim': [
          ['Amount claimed', given.text('amount')],
          ['Date of occurrence or transaction', given.day('aroseOn')],
          [
            'Primary reason for the claim',
            inTheCity ? given.pick('claimKind', REASONS) : `For ${natureOf(given)}`,
          ],
          inTheCity &&
            given.is('claimKind', 'damage') && ['Place of occurrence', 'Only for an auto accident'],
          inTheCity && [
            'Identifying numbers',
            'Any receipt, claim, policy, ticket or plate number',
          ],
        ],
        'If the clerk asks for more': [
          ['What happened', given.text('reason')],
          ['How you calculated the amount', given.text('calculation')],
          ['Asked them to pay', given.yes('demanded') ? 'Yes' : 'No'],
        ],
      },
    });
  },
};
