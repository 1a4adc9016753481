import { read } from '../../../sources';
import { smallClaimsRule } from '../../../states/fl/citations';
import { smallClaimsCourt } from '../../../states/fl/courts';
import { furtherRules } from '../../../states/fl/further-rules';
import { circuit, county, withoutAccountDigits } from '../../questions/court';
import { is, pastDate, warn, yesNo } from '../../questions/kinds';
import {
  agent,
  claimStep,
  defendantStep,
  exampleClaim,
  overLimit,
  secondDefendant,
  venueStep,
} from '../../small-claims/claim-questions';
import { claimDocument, FILING_STEPS, writeClaim } from '../../small-claims/claim-wording';
import { exampleCompany, plaintiffStep } from '../../small-claims/plaintiff-step';
import type { TemplateVersion } from '../../types';
import { heading, numbered } from '../../writing/blocks';
import { filerSignature } from '../../writing/court-paper';
import { caption, emailDesignation, withEmailWarning } from './court';

const usual = {
  ...exampleClaim('FL'),
  county: 'Orange',
  circuit: '9',
  hasDocument: true,
  interestFrom: '2026-11-15',
};

export const floridaClaimV1: TemplateVersion = {
  code: 'small_claims_fl',
  version: 1,
  kind: 'small_claims',
  states: ['FL'],
  steps: () =>
    withoutAccountDigits([
      venueStep('FL', county, circuit),
      withEmailWarning(plaintiffStep({ companyRule: furtherRules.lawyers })),
      defendantStep(...agent, ...secondDefendant),
      claimStep(
        { refusals: [overLimit(smallClaimsCourt.limit)] },
        yesNo('hasDocument', 'Is the claim based on a lease, contract or other document?', {
          warnings: [
            warn(
              'You must attach a copy. Black out every digit of any Social Security, bank or card number.',
              read(smallClaimsRule('7.050(a)')),
              is('hasDocument', true),
            ),
          ],
        }),
        pastDate('interestFrom', 'Day from which you claim interest', {
          optional: true,
          hint: 'Usually the day that the money was due.',
        }),
      ),
    ]),
  nextSteps: [
    ...FILING_STEPS,
    'Attach any document that the claim is based on. Print on one side and use a clip, not a staple.',
    'Ask the clerk for the summons, which sets the pretrial conference, and for the form that puts your email address on record.',
  ],
  examples: { usual, company: { ...usual, ...exampleCompany('FL') } },
  write: (given) =>
    claimDocument('Statement of Claim', [
      caption(given, 'Plaintiff'),
      heading("PLAINTIFF'S STATEMENT OF CLAIM"),
      writeClaim(
        given,
        given.yes('hasDocument') &&
          numbered('A copy of the document on which this claim is based is attached.'),
        given.day('interestFrom') &&
          numbered(`Plaintiff claims interest from ${given.day('interestFrom')}.`),
        numbered(
          "This is an action for damages that do not exceed $8,000, exclusive of interest, costs and attorney's fees.",
        ),
      ),
      emailDesignation(given, 'Plaintiff'),
      filerSignature(given, 'Plaintiff'),
    ]),
};
