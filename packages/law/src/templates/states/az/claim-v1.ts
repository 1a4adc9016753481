import { read } from '../../../sources';
import { smallClaimsRule, statute } from '../../../states/az/citations';
import { smallClaimsCourt } from '../../../states/az/courts';
import { county } from '../../questions/court';
import { warn } from '../../questions/kinds';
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
import { bold, datedSignature } from '../../writing/blocks';
import { filerOf } from '../../writing/filer';
import { caption, justiceCourt } from './court';

// Arizona Revised Statutes § 22-504(B) requires these exact words, in bold.
const NO_APPEAL =
  'Warning - you do not have the right to appeal the decision of the hearing officer or the justice of the peace in a small claims court. If you wish to preserve your right to appeal, you may have your case transferred to the justice court pursuant to section 22-504, subsection A, Arizona Revised Statutes, if you request such transfer at least ten days prior to the day of the scheduled hearing.';

const usual = {
  ...exampleClaim('AZ'),
  courtName: 'Encanto Justice Court',
  courtAddress: '100 Courthouse Square, Phoenix, AZ 85003',
  county: 'Maricopa',
};

export const arizonaClaimV1: TemplateVersion = {
  code: 'small_claims_az',
  version: 1,
  kind: 'small_claims',
  states: ['AZ'],
  steps: () => [
    venueStep('AZ', ...justiceCourt, county),
    plaintiffStep({
      companyRule: {
        text: 'A company must also file a notice that names the person who may file and appear for it. Ask the clerk for the form.',
        ...read(smallClaimsRule('1(c)')),
      },
    }),
    defendantStep(...agent, ...secondDefendant),
    claimStep({
      refusals: [overLimit(smallClaimsCourt.limit)],
      warnings: [
        warn(
          'Check the names and the amount. The complaint cannot be changed once it is filed, and the decision cannot be appealed.',
          read(smallClaimsRule('4'), statute('22-519')),
        ),
      ],
    }),
  ],
  nextSteps: [
    ...FILING_STEPS,
    'The clerk gives you the summons and notice to serve with it. Some courts prefer their own complaint form, so ask.',
    'File proof of service within 45 days, or the case is dismissed.',
  ],
  examples: { usual, company: { ...usual, ...exampleCompany('AZ') } },
  write: (given) =>
    claimDocument('Small Claims Complaint', [
      caption(given, 'Plaintiff', 'Small Claims Complaint'),
      bold(NO_APPEAL),
      writeClaim(given),
      datedSignature([...filerOf(given).signedAs, 'Plaintiff, self-represented']),
    ]),
};
