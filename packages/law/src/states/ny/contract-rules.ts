import {
  depositAgainst,
  DOUBTFUL,
  DOUBTFUL_IN_PART,
  FEDERAL_OVERRIDE,
  feeAgainst,
  lateFeeAgainst,
  rateOver,
} from '../../contract-notes/comparisons';
import type { ContractRule } from '../../contract-notes/contract-rule';
import {
  ALL_LEASES,
  ARBITRATION,
  BROADCAST_NON_COMPETE,
  CONSUMER,
  FAULT_WORDING,
  GUARANTY,
  GYM_EXIT,
  HABITABILITY,
  HOME_DEPOSIT,
  HOME_LEASES,
  isLongRenewal,
  KEPT_HOME_DEPOSIT,
  LOAN_COSIGNER,
  PLAN_PRICE_RISE,
  RENEWALS,
  SALES,
  WORKER_RESTRAINTS,
} from '../../contract-notes/scopes';
import { CASE_LAW, read, recalled, secondary, sectionsOf } from '../../sources';
import { usCode } from '../federal';
import { dollars } from '../shorthand';
import { businessLaw, obligationsLaw } from './citations';

const propertyLaw = sectionsOf('New York Real Property Law');
const laborLaw = sectionsOf('New York Labor Law');

export const contractRules: ContractRule[] = [
  {
    ...BROADCAST_NON_COMPETE,
    text: 'New York bars non-competes for broadcast employees.',
    comparison: 'If that is your job, this clause may not be enforceable.',
    ...read(laborLaw('202-k')),
  },
  {
    ...WORKER_RESTRAINTS,
    text: 'New York courts enforce a non-compete only as far as needed to protect a real business interest, without undue hardship to the worker or harm to the public.',
    ...recalled('BDO Seidman v. Hirshberg, 93 N.Y.2d 382 (1999)'),
  },
  {
    topics: ['repayment_clawback', 'early_termination_fee'],
    kinds: ['employment'],
    text: 'New York voids most promises, required for a job, to repay money if you leave. The law starts on December 19, 2026, or by another reading on February 13, 2027, and has exceptions.',
    comparison: DOUBTFUL,
    ...read(laborLaw('1051, 1052')),
  },
  {
    topics: ['term_renewal'],
    kinds: ALL_LEASES,
    text: 'A New York landlord must remind you of an automatic renewal in writing, by hand or certified mail, 15 to 30 days before your notice is due.',
    comparison: 'Without that reminder, this clause may not be enforceable.',
    ...read(obligationsLaw('5-905')),
  },
  {
    topics: ['term_renewal'],
    kinds: ['service'],
    when: isLongRenewal(6),
    text: 'New York requires a reminder 15 to 45 days before a consumer must cancel a renewal like this. For service or upkeep of property, it must come by hand or certified mail, 15 to 30 days before.',
    comparison: 'Without that reminder, this clause may not be enforceable.',
    ...read(businessLaw('527-a'), obligationsLaw('5-903')),
  },
  {
    ...RENEWALS,
    text: 'In New York, canceling a consumer plan must be as easy as signing up. When a plan lasts at least a year and each renewal at least 6 months, you must get a notice 15 to 45 days before the deadline to cancel.',
    ...read(businessLaw('527-a')),
  },
  {
    ...PLAN_PRICE_RISE,
    text: 'New York requires advance notice before the price of a renewing consumer plan goes up.',
    ...read(businessLaw('527-a')),
  },
  {
    ...ARBITRATION,
    kinds: SALES,
    text: 'A New York law bars mandatory arbitration in contracts for consumer goods and services.',
    comparison: FEDERAL_OVERRIDE,
    ...secondary(businessLaw('399-c'), usCode(9, '2')),
  },
  {
    ...LOAN_COSIGNER,
    text: 'In New York, a co-signer on consumer credit must be given a set notice.',
    comparison:
      'Without that notice, this clause may not be enforceable as a guarantee of payment.',
    ...read(obligationsLaw('15-702')),
  },
  {
    ...GUARANTY,
    text: "In New York, a promise to pay another's debt must be written and signed by the person who makes it.",
    ...read(obligationsLaw('5-701(a)(2)')),
  },
  {
    topics: ['late_fee'],
    kinds: HOME_LEASES,
    text: 'New York allows a late fee only after rent is 5 days late. It cannot be more than $50 or 5% of the monthly rent, whichever is less. Co-ops have other rules.',
    comparison: lateFeeAgainst(5, dollars(50)),
    ...read(propertyLaw('238-a')),
  },
  {
    topics: ['admin_fee', 'non_refundable_payment'],
    kinds: HOME_LEASES,
    wording: /applica|screening|background|credit (?:check|report)/i,
    text: 'New York limits the fee for screening a rental application to $20. Co-ops have other rules.',
    comparison: feeAgainst(dollars(20)),
    ...read(propertyLaw('238-a')),
  },
  {
    topics: ['admin_fee', 'non_refundable_payment'],
    kinds: HOME_LEASES,
    wording: /broker/i,
    text: "In New York City, a landlord's broker may not charge the tenant.",
    ...recalled('New York City Local Law 119 of 2024'),
  },
  {
    ...HOME_DEPOSIT,
    text: "New York limits most home deposits to one month's rent.",
    comparison: depositAgainst(1),
    ...read(obligationsLaw('7-108(1-a)(a)')),
  },
  {
    ...KEPT_HOME_DEPOSIT,
    text: "In New York most home deposits must be returned within 14 days, less itemized deductions, so a term that keeps one may not be enforceable. They are also limited to one month's rent.",
    comparison: depositAgainst(1),
    ...read(obligationsLaw('7-108(1-a)')),
  },
  {
    topics: ['usage_fee'],
    kinds: [...SALES, 'lease'],
    wording: /\bcards?\b/i,
    text: "In New York, a seller must post the full credit card price, and a card surcharge cannot be more than the seller's own cost.",
    ...read(businessLaw('518')),
  },
  {
    ...GYM_EXIT,
    text: 'If this is a gym contract, New York lets you cancel by mail or email within 3 business days. You may also cancel for a disability of over 3 months, a move of over 25 miles or a closure. It cannot run over 36 months or cost over $3,600 a year.',
    ...read(businessLaw('623, 624')),
  },
  {
    topics: ['injury_release', 'liability_limit'],
    kinds: ['membership', 'waiver'],
    wording: FAULT_WORDING,
    text: 'In New York, a gym or similar place that charges a fee cannot excuse its own negligence.',
    comparison: DOUBTFUL_IN_PART,
    ...read(obligationsLaw('5-326')),
  },
  {
    ...HABITABILITY,
    text: 'A New York lease cannot waive your right to a home that is safe and fit to live in.',
    comparison: DOUBTFUL_IN_PART,
    ...read(propertyLaw('235-b')),
  },
  {
    topics: ['early_termination_fee', 'acceleration'],
    kinds: HOME_LEASES,
    text: 'If you leave early, a New York landlord must try to rent the home again. A lease cannot waive that duty.',
    ...read(propertyLaw('227-e')),
  },
  {
    topics: ['liability_limit', 'injury_release', 'one_way_indemnity'],
    kinds: ALL_LEASES,
    wording: FAULT_WORDING,
    text: "A New York lease cannot excuse the landlord's own negligence.",
    comparison: DOUBTFUL_IN_PART,
    ...read(obligationsLaw('5-321')),
  },
  {
    topics: ['jury_waiver'],
    kinds: ALL_LEASES,
    text: 'A New York lease cannot waive a jury in a suit over personal injury or property damage.',
    comparison: DOUBTFUL_IN_PART,
    ...read(propertyLaw('259-c')),
  },
  {
    topics: ['one_way_attorney_fees'],
    kinds: HOME_LEASES,
    text: "In a New York home lease, an attorney's fee clause works both ways, even if it names only the landlord.",
    ...read(propertyLaw('234')),
  },
  {
    topics: ['one_way_attorney_fees'],
    kinds: CONSUMER,
    text: "In a New York consumer contract, an attorney's fee clause works both ways, even if it names only the business.",
    ...read(obligationsLaw('5-327')),
  },
  {
    ...rateOver(16),
    text: 'New York limits interest on most private loans to 16% a year. Many banks and large or business loans are exempt, and a rate that starts only after a default may not count.',
    ...recalled(obligationsLaw('5-501'), 'New York Banking Law § 14-a', CASE_LAW),
  },
];
