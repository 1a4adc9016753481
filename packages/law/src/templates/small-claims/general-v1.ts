import { isSupportedState, STATE_CODES, STATE_NAMES } from '@evenhand/api';
import { PRACTICE, recalled } from '../../sources';
import { factsOf } from '../../states';
import { courtName } from '../questions/court';
import type { TemplateVersion } from '../types';
import { heading, list, paper, paragraph } from '../writing/blocks';
import { caseNumberOf, courtNameOf, filerSignature, partiesOf } from '../writing/court-paper';
import {
  agent,
  claimStep,
  defendantStep,
  exampleClaim,
  overLimit,
  secondDefendant,
  venueStep,
} from './claim-questions';
import { FILING_STEPS, writeClaim } from './claim-wording';
import { exampleCompany, plaintiffStep } from './plaintiff-step';

const ASK_THE_CLERK =
  "This is a general statement of claim, not your court's own form. Ask the clerk for the local form before you file.";

const usual = { ...exampleClaim('OH'), courtName: 'Franklin County Municipal Court' };

export const generalClaimV1: TemplateVersion = {
  code: 'small_claims_general',
  version: 1,
  kind: 'small_claims',
  states: STATE_CODES.filter((state) => !isSupportedState(state)),
  note: ASK_THE_CLERK,
  steps: (state) => [
    venueStep(
      state,
      courtName(`${factsOf(state).smallClaimsCourt.text} Include the county or city.`),
    ),
    plaintiffStep({
      companyRule: {
        text: 'Some states make a company use a lawyer or another court, or give it a lower limit.',
        ...recalled(PRACTICE),
      },
    }),
    defendantStep(...agent, ...secondDefendant),
    // These states' limits have exceptions that we do not hold, so passing one only warns.
    claimStep({ warnings: [overLimit(factsOf(state).smallClaimsLimit)] }),
  ],
  nextSteps: [ASK_THE_CLERK, ...FILING_STEPS],
  examples: { usual, company: { ...usual, ...exampleCompany('OH') } },
  write: (given, { state }) => ({
    title: 'Statement of claim',
    format: { style: 'pleading' },
    papers: [
      paper('Do not file this page', [
        heading('BEFORE YOU FILE: KEEP THIS PAGE FOR YOURSELF'),
        paragraph(ASK_THE_CLERK),
        list(
          'If the court has its own form, copy from these pages, or ask whether you may attach them.',
          'Ask about the limit, the fee, and how the other side must be served.',
        ),
      ]),
      paper('Statement of Claim', [
        {
          type: 'caption',
          heading: [`IN THE ${courtNameOf(given, state)}`, STATE_NAMES[state].toUpperCase()],
          parties: partiesOf(given, 'Plaintiff'),
          details: [`Case No. ${caseNumberOf(given)}`],
        },
        heading('STATEMENT OF CLAIM'),
        writeClaim(given),
        filerSignature(given, 'Plaintiff'),
      ]),
    ],
  }),
};
