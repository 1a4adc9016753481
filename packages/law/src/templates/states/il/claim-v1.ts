import { smallClaimsCourt } from '../../../states/il/courts';
import { filerStep, streetAddress } from '../../questions/common';
import { circuit, county } from '../../questions/court';
import { choice, is, longText } from '../../questions/kinds';
import {
  agent,
  claimStep,
  defendantStep,
  exampleClaim,
  overLimit,
  secondDefendant,
  venueStep,
} from '../../small-claims/claim-questions';
import { claimDocument, writeClaim } from '../../small-claims/claim-wording';
import type { TemplateVersion } from '../../types';
import { heading, numbered, pageHeading } from '../../writing/blocks';
import { filerSignature } from '../../writing/court-paper';
import { ownParagraphs } from '../../writing/own-words';
import { caption, certification, E_FILE, withOathWarning } from './court';

const usual = { ...exampleClaim('IL'), county: 'Cook', writing: 'attached' };

export const illinoisClaimV1: TemplateVersion = {
  code: 'small_claims_il',
  version: 1,
  kind: 'small_claims',
  states: ['IL'],
  note: 'This is for a person who is suing. A corporation needs a lawyer to sue in Illinois.',
  steps: () => [
    venueStep('IL', county, circuit),
    defendantStep(...agent, ...secondDefendant),
    claimStep(
      { refusals: [overLimit(smallClaimsCourt.limit)] },
      choice('writing', 'Is the claim based on a written agreement?', {
        none: 'No',
        attached: 'Yes, and I will attach a copy',
        missing: 'Yes, but I cannot get a copy',
      }),
      longText('whyMissing', 'Why can you not get a copy?', { when: [is('writing', 'missing')] }),
    ),
    withOathWarning(filerStep(streetAddress)),
  ],
  nextSteps: [
    'Read every page, then sign and date each line above your name. Attach any written agreement.',
    'Fill out the statewide Small Claims Summons, which is free at ilcourts.info/forms.',
    `File both with the fee or a fee waiver request. ${E_FILE}`,
    'Have each defendant served at least 21 days before the court date. You may not serve them yourself.',
  ],
  examples: {
    usual,
    missingAgreement: {
      ...usual,
      writing: 'missing',
      whyMissing: 'The landlord kept the only signed lease.',
    },
  },
  write: (given) =>
    claimDocument('Small Claims Complaint', [
      caption(given, 'Plaintiff'),
      heading('SMALL CLAIMS COMPLAINT'),
      writeClaim(
        given,
        numbered(
          given.pick('writing', {
            none: 'This claim is not based on a written agreement.',
            attached: 'This claim is based on a written agreement, a copy of which is attached.',
            missing:
              'This claim is based on a written agreement that is not available to Plaintiff, as the attached affidavit explains.',
          }),
        ),
      ),
      filerSignature(given, 'Plaintiff'),
      heading('VERIFICATION BY CERTIFICATION'),
      certification(given),
      given.is('writing', 'missing') && [
        pageHeading('AFFIDAVIT THAT THE WRITING IS UNAVAILABLE\n(Supreme Court Rule 282(a))'),
        ...ownParagraphs(
          `I, ${given.text('yourName')}, am the Plaintiff. I cannot attach the written agreement, for this reason: ${given.text('whyMissing')}`,
        ),
        ...certification(given),
      ],
    ]),
};
