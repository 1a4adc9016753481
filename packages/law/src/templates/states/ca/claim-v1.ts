import { read } from '../../../sources';
import { form, governmentCode, procedureCode } from '../../../states/ca/citations';
import { smallClaimsCourt } from '../../../states/ca/courts';
import { rules } from '../../../states/ca/facts';
import { dollars } from '../../../states/shorthand';
import { streetAddress } from '../../questions/common';
import { county, courtAddress } from '../../questions/court';
import { exampleAddress } from '../../questions/examples';
import {
  answered,
  choice,
  choices,
  is,
  longText,
  pastDate,
  text,
  warn,
  warnOf,
  yesNo,
  zip,
} from '../../questions/kinds';
import {
  agent,
  claimStep,
  defendantStep,
  exampleClaim,
  overLimit,
  venueStep,
} from '../../small-claims/claim-questions';
import { COMPANY, exampleCompany, plaintiffStep } from '../../small-claims/plaintiff-step';
import type { QuestionStep, TemplateVersion } from '../../types';
import { fillClaimForm } from './sc-100-fields';
import { LARGER_CLAIM, SPECIAL_CASES, VENUES, writeClaimWorksheet } from './sc-100-worksheet';

const { limit } = smallClaimsCourt;
const SC_100 = read(form('SC-100'));

const lastQuestions: QuestionStep = {
  key: 'form',
  title: 'What else the form asks',
  questions: [
    yesNo('feeDispute', "Is this a dispute over a lawyer's fees?"),
    yesNo('arbitrated', 'Has that dispute been to arbitration?', {
      when: [is('feeDispute', true)],
      warnings: [warn('Fill out form SC-101 and attach it.', SC_100, is('arbitrated', true))],
    }),
    yesNo('publicEntity', 'Are you suing a government agency?', {
      warnings: [
        warn(
          'You must first file a written claim with the agency, and wait until it is denied or the time to respond has run.',
          read(governmentCode('911.2'), form('SC-100')),
          is('publicEntity', true),
        ),
      ],
    }),
    pastDate('publicClaimOn', 'When did you file your claim with the agency?', {
      when: [is('publicEntity', true)],
    }),
    yesNo(
      'frequentFiler',
      'Have you filed more than 12 other small claims in California in the last 12 months?',
    ),
    yesNo(
      'twoLargerClaims',
      'Have you already filed two small claims for over $2,500 in California this calendar year?',
      {
        when: [{ field: 'amount', overCents: LARGER_CLAIM }],
        refusals: [
          warn(
            'You may file only two claims over $2,500 in a calendar year. This one can be for $2,500 at most.',
            read(procedureCode('116.231')),
            is('twoLargerClaims', true),
          ),
        ],
      },
    ),
    choices('specialCases', 'Choose any that apply', SPECIAL_CASES, {
      warnings: [
        warn(
          'List the other defendants on form SC-100A and attach it.',
          SC_100,
          is('specialCases', 'more_defendants'),
        ),
        warn('Fill out form SC-103 and attach it.', SC_100, is('specialCases', 'business_name')),
        warn(
          "Write that defendant's name by hand beside the box in item 2.",
          SC_100,
          is('specialCases', 'military'),
        ),
      ],
    }),
  ],
};

const steps = [
  venueStep(
    'CA',
    county,
    courtAddress,
    choice('venue', 'Why this courthouse?', VENUES),
    text('otherVenue', 'What is the reason?', { when: [is('venue', 'e')] }),
    zip('venueZip', 'ZIP code of that place', { optional: true }),
  ),
  plaintiffStep({ ownAddress: streetAddress }),
  defendantStep(
    ...agent,
    text('agentTitle', "The agent's job title", {
      optional: true,
      maxLength: 60,
      when: [answered('agentName')],
    }),
  ),
  claimStep(
    {
      refusals: [overLimit(limit), overLimit({ ...limit, value: dollars(6_250) }, COMPANY)],
    },
    longText('whyNoDemand', 'Why have you not asked?', {
      when: [is('demanded', false)],
      warnings: [warnOf(rules.demandFirst)],
    }),
  ),
  lastQuestions,
];

const usual = {
  ...exampleClaim('CA'),
  county: 'Alameda',
  courtAddress: '100 Courthouse Square, Oakland, CA 94612',
  venue: 'a',
  venueZip: '94612',
  agentName: 'Morgan Pike',
  agentTitle: 'Manager',
  ...exampleAddress('agent', '12 Capitol Row', 'CA'),
  feeDispute: false,
  publicEntity: false,
  frequentFiler: false,
  twoLargerClaims: false,
};

export const californiaClaimV1: TemplateVersion = {
  code: 'small_claims_ca',
  version: 1,
  kind: 'small_claims',
  states: ['CA'],
  note: "California requires its own form, SC-100. We fill it in if we have the court's blank. If not, you get a free worksheet to copy from.",
  courtForm: { blank: 'SC-100' },
  steps: () => steps,
  nextSteps: [
    'If this is the worksheet, copy it onto form SC-100, which is free at courts.ca.gov and from the clerk.',
    'Add any second plaintiff or different mailing address by hand. Sign and date page 4 of the form.',
    'File every page with the fee or a fee waiver request. The clerk fills in the case number and the hearing date.',
    'Have each defendant served with a stamped copy. You may not serve it yourself.',
  ],
  examples: {
    usual,
    company: { ...usual, ...exampleCompany('CA') },
    unusual: {
      ...usual,
      amount: '$7,000.50',
      venue: 'e',
      otherVenue: 'The rented home is here',
      demanded: false,
      whyNoDemand: 'Their office has closed and their mail comes back.',
      feeDispute: true,
      arbitrated: true,
      publicEntity: true,
      publicClaimOn: '2026-11-05',
      frequentFiler: true,
      specialCases: Object.keys(SPECIAL_CASES),
    },
  },
  write: (given) => ({ ...writeClaimWorksheet(given), form: fillClaimForm(given) }),
};
