import { FEDERAL_FACTS } from '../../../states/federal';
import { justice } from '../../../states/tx/courts';
import { furtherRules } from '../../../states/tx/further-rules';
import { county, courtName, withoutAccountDigits } from '../../questions/court';
import { exampleAddress } from '../../questions/examples';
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
import { caption, emailConsent, writeEmailConsent } from './court';

const usual = {
  ...exampleClaim('TX'),
  courtName: 'Justice Court, Precinct 1, Place 2',
  county: 'Harris',
  emailConsent: true,
};

export const texasClaimV1: TemplateVersion = {
  code: 'small_claims_tx',
  version: 1,
  kind: 'small_claims',
  states: ['TX'],
  steps: () =>
    withoutAccountDigits([
      venueStep('TX', courtName('Such as "Justice Court, Precinct 1, Place 2".'), county),
      plaintiffStep({ companyRule: furtherRules.lawyers, more: [emailConsent] }),
      defendantStep(...agent, ...secondDefendant),
      claimStep({ refusals: [overLimit(justice.limit)] }),
    ]),
  nextSteps: [
    ...FILING_STEPS,
    'Ask the clerk to issue the citation and have it served. You may not serve it yourself.',
    FEDERAL_FACTS.militaryStatement.text,
  ],
  examples: {
    usual,
    company: { ...usual, ...exampleCompany('TX') },
    twoDefendants: {
      ...usual,
      agentName: 'Morgan Pike',
      ...exampleAddress('agent', '12 Capitol Row', 'TX'),
      secondParty: 'Bayside Management, Inc.',
      ...exampleAddress('second', '310 Pier Avenue', 'TX'),
    },
  },
  write: (given) =>
    claimDocument('Petition: Small Claims Case', [
      caption(given, 'Plaintiff'),
      heading('PETITION: SMALL CLAIMS CASE'),
      writeClaim(
        given,
        numbered('Plaintiff seeks only money, in an amount within the jurisdiction of this Court.'),
      ),
      writeEmailConsent(given, 'Plaintiff'),
      filerSignature(given, 'Plaintiff'),
    ]),
};
