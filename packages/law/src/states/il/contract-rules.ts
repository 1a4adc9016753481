import {
  DOUBTFUL_IF_PERSONAL,
  DOUBTFUL_IN_PART,
  feeAgainst,
} from '../../contract-notes/comparisons';
import type { ContractRule } from '../../contract-notes/contract-rule';
import {
  ARBITRATION,
  CONSUMER,
  FAULT_WORDING,
  GUARANTY,
  GYM_EXIT,
  HOME_LEASES,
  isLongRenewal,
  RENEWALS,
  REQUIRED_FEES,
  SALES,
} from '../../contract-notes/scopes';
import { read } from '../../sources';
import { dollars } from '../shorthand';
import { statute } from './citations';

export const contractRules: ContractRule[] = [
  {
    topics: ['non_competition'],
    kinds: ['employment'],
    text: 'Illinois voids a new non-compete unless you earn over $80,000 a year ($75,000 before 2027), and for most construction workers. You must also get 14 days to review it and written advice to see a lawyer.',
    comparison: 'If any of that is not met, this clause may not be enforceable.',
    ...read(statute('820 ILCS 90/10, 90/20')),
  },
  {
    topics: ['customer_non_solicit', 'staff_non_solicit'],
    kinds: ['employment'],
    text: 'Illinois voids a new ban on soliciting unless you earn over $47,500 a year ($45,000 before 2027). You must also get 14 days to review it and written advice to see a lawyer.',
    comparison: 'If any of that is not met, this clause may not be enforceable.',
    ...read(statute('820 ILCS 90/10, 90/20')),
  },
  {
    topics: ['term_renewal'],
    kinds: SALES,
    when: isLongRenewal(2),
    text: 'When a consumer contract of 12 months or more renews for over a month, Illinois requires a notice 30 to 60 days before the deadline to cancel.',
    comparison: 'Without that notice, this renewal may not be enforceable.',
    ...read(statute('815 ILCS 601/10')),
  },
  {
    topics: ['trial_conversion'],
    kinds: SALES,
    text: 'For a consumer trial of 15 days or more, Illinois requires a notice 3 days before the deadline to cancel. If you signed up online, you must be able to cancel online.',
    ...read(statute('815 ILCS 601/10')),
  },
  {
    ...RENEWALS,
    text: 'Illinois requires clear terms and your consent before a consumer plan renews. If you signed up online, you must be able to cancel online.',
    ...read(statute('815 ILCS 601/10')),
  },
  {
    ...ARBITRATION,
    text: 'Illinois upholds an arbitration clause unless there is a ground that would undo any contract or, in a job, it breaks the Workplace Transparency Act.',
    ...read(statute('710 ILCS 5/1')),
  },
  {
    ...GUARANTY,
    text: "In Illinois, a promise to pay another's debt must be written and signed by the person who makes it.",
    ...read(statute('740 ILCS 80/1')),
  },
  {
    topics: ['confession_of_judgment'],
    kinds: [...CONSUMER, 'lease'],
    text: 'Illinois voids a confession of judgment in a consumer transaction.',
    comparison: DOUBTFUL_IF_PERSONAL,
    ...read(statute('735 ILCS 5/2-1301(c)')),
  },
  {
    topics: ['admin_fee', 'non_refundable_payment'],
    kinds: HOME_LEASES,
    wording: /application|screening|background/i,
    text: 'For leases made after January 1, 2027, Illinois generally limits an application fee to $50. Buildings of 6 units or fewer where the owner lives are exempt.',
    comparison: feeAgainst(dollars(50)),
    ...read(statute('765 ILCS 705/35')),
  },
  {
    topics: ['usage_fee', 'recurring_fee'],
    kinds: HOME_LEASES,
    wording: /\bpa(?:y|id)[^.]{0,40}(?:portal|online)|(?:portal|online) (?:payment|fee)/i,
    text: 'An Illinois landlord whose rent portal adds a fee has to offer a free way to pay too.',
    ...read(statute('765 ILCS 705/3.5')),
  },
  {
    topics: ['admin_fee', 'recurring_fee', 'end_of_term_fee'],
    kinds: HOME_LEASES,
    text: 'For leases made after January 1, 2027, Illinois requires every required fee to be on page 1. It bars fees for renewal, routine upkeep and walk-throughs. Buildings of 6 units or fewer where the owner lives are exempt.',
    comparison: 'If this fee is not on page 1, it may not be enforceable.',
    ...read(statute('765 ILCS 705/35')),
  },
  {
    ...REQUIRED_FEES,
    text: 'A 2026 Illinois law bars advertising a price that leaves out required fees, with exceptions. It states no start date, so confirm that it is in force.',
    ...read(statute('815 ILCS 505/2MMMM')),
  },
  {
    ...GYM_EXIT,
    text: 'If this is a gym contract, Illinois lets you cancel within 3 business days, or 7 days if it has not opened yet. You may also cancel for a disability or a move of over 25 miles. The first term cannot be over 1 year.',
    comparison: ({ glance }) =>
      (glance.termMonths ?? 0) > 12 &&
      `This term is ${glance.termMonths} months, so for a gym it may not be enforceable.`,
    ...read(statute('815 ILCS 645/6, 645/8')),
  },
  {
    topics: ['liability_limit', 'injury_release', 'one_way_indemnity'],
    kinds: HOME_LEASES,
    wording: FAULT_WORDING,
    text: "An Illinois home lease cannot excuse the landlord's own negligence.",
    comparison: DOUBTFUL_IN_PART,
    ...read(statute('765 ILCS 705/1')),
  },
];
