import {
  depositAgainst,
  DOUBTFUL,
  DOUBTFUL_IF_PERSONAL,
  DOUBTFUL_IN_PART,
  entryNoticeUnder,
  FEDERAL_OVERRIDE,
  feeAgainst,
  rateOver,
} from '../../contract-notes/comparisons';
import type { ContractRule } from '../../contract-notes/contract-rule';
import {
  ARBITRATION,
  CONSUMER,
  GUARANTY,
  GYM_EXIT,
  HABITABILITY,
  HOME_DEPOSIT,
  HOME_LEASES,
  KEPT_HOME_DEPOSIT,
  LOAN_COSIGNER,
  PLAN_PRICE_RISE,
  RENEWALS,
  REQUIRED_FEES,
  SALES,
  TENANT_WAIVERS,
  WORK,
} from '../../contract-notes/scopes';
import { CASE_LAW, read, recalled, secondary, sectionsOf } from '../../sources';
import { usCode } from '../federal';
import { dollars } from '../shorthand';
import { civilCode, procedureCode } from './citations';

const businessCode = sectionsOf('California Business and Professions Code');

export const contractRules: ContractRule[] = [
  {
    topics: ['non_competition'],
    kinds: ['employment'],
    text: 'California voids a non-compete in a job contract, however narrow it is and wherever it was signed, with few exceptions.',
    comparison: DOUBTFUL,
    ...read(businessCode('16600, 16600.5')),
  },
  {
    topics: ['non_competition', 'customer_non_solicit'],
    text: 'California voids a contract term that keeps a person from a lawful job, trade or business, with few exceptions.',
    comparison: DOUBTFUL,
    ...read(businessCode('16600')),
  },
  {
    topics: ['repayment_clawback', 'early_termination_fee'],
    kinds: WORK,
    text: 'In work contracts made from January 1, 2027, California bars most terms that make a worker repay money or pay a fee for leaving. There are exceptions.',
    comparison: DOUBTFUL_IN_PART,
    ...read(businessCode('16608')),
  },
  {
    topics: ['term_renewal'],
    kinds: HOME_LEASES,
    text: 'In a printed California home lease, an automatic renewal must be in bold type of at least 8 points and be pointed out just above your signature.',
    comparison: 'If it is not, this clause may not be enforceable.',
    ...read(civilCode('1945.5')),
  },
  {
    ...RENEWALS,
    text: 'California requires clear terms and your consent before a consumer plan renews, and online cancellation if you signed up online. For a term of a year or more, you must get a notice 15 to 45 days before it renews.',
    comparison: 'Without those steps, this clause may not be enforceable.',
    ...read(businessCode('17602, 17603')),
  },
  {
    ...PLAN_PRICE_RISE,
    text: 'For a renewing consumer plan agreed from July 1, 2025, California requires notice 7 to 30 days before a fee changes.',
    ...read(businessCode('17602')),
  },
  {
    ...ARBITRATION,
    kinds: CONSUMER,
    text: 'California generally upholds arbitration clauses. It says that a consumer contract made from 2025 cannot send your claim out of state and must leave small claims court open.',
    comparison: FEDERAL_OVERRIDE,
    ...secondary(procedureCode('1281'), civilCode('1799.208, 1799.209'), usCode(9, '2')),
  },
  {
    ...LOAN_COSIGNER,
    text: 'In California, a co-signer on consumer credit must be given a set notice before signing.',
    comparison: 'Without that notice, this clause may not be enforceable against the co-signer.',
    ...read(civilCode('1799.91, 1799.95')),
  },
  {
    ...GUARANTY,
    text: 'In California a guarantee generally must be written and signed by the person giving it. The law lets that person waive their usual defenses.',
    ...read(civilCode('1624(a)(2), 2856')),
  },
  {
    ...HOME_DEPOSIT,
    text: "California limits a home deposit to one month's rent, with an exception of two months for some small landlords.",
    comparison: depositAgainst(1, 2),
    ...read(civilCode('1950.5(c)')),
  },
  {
    ...KEPT_HOME_DEPOSIT,
    text: "California does not allow a home deposit to be non-refundable, so such a term may not be enforceable. It also limits deposits to one month's rent, with an exception of two months for some small landlords.",
    comparison: depositAgainst(1, 2),
    ...read(civilCode('1950.5(c), (n)')),
  },
  {
    topics: ['late_fee', 'rule_fine'],
    kinds: [...SALES, 'lease'],
    text: 'In a California consumer contract or home lease, a preset charge for breaking a term is void unless the real loss would be extremely hard to work out.',
    comparison: 'This charge may not be enforceable.',
    ...read(civilCode('1671(c), (d)')),
  },
  {
    topics: ['returned_payment_fee'],
    wording: /\bchecks?\b/i,
    kinds: [...SALES, 'lease'],
    text: 'California allows a charge of up to $25 for a first bounced check, and $35 for each later one.',
    comparison: feeAgainst(dollars(35)),
    ...read(civilCode('1719')),
  },
  {
    topics: ['usage_fee'],
    kinds: HOME_LEASES,
    wording: /\bchecks?\b/i,
    text: 'A California landlord may not charge a fee for paying rent by check.',
    comparison: DOUBTFUL_IN_PART,
    ...read(civilCode('1947.3(b)')),
  },
  {
    ...REQUIRED_FEES,
    text: 'In California, a price advertised to consumers must include every required fee, apart from government charges and shipping. Some industries have their own rules.',
    ...read(civilCode('1770(a)(29)')),
  },
  {
    ...GYM_EXIT,
    text: 'If this is a gym contract, California lets you cancel within 5 business days, or longer if it costs $1,500 or more. You may also cancel for a disability or a move of over 25 miles. It cannot run over 3 years or cost over $4,400.',
    ...read(civilCode('1812.84, 1812.85, 1812.86, 1812.89')),
  },
  {
    ...entryNoticeUnder(1),
    text: 'Outside emergencies, a California landlord generally must give written notice before entering, and 24 hours is presumed reasonable. A lease cannot waive this.',
    ...secondary(civilCode('1953(a), 1954')),
  },
  {
    ...HABITABILITY,
    text: 'A California lease cannot waive your right to a home that is fit to live in, with working heat and plumbing.',
    comparison: DOUBTFUL_IN_PART,
    ...secondary(civilCode('1941, 1942.1')),
  },
  {
    topics: [...TENANT_WAIVERS.topics, 'jury_waiver', 'class_waiver'],
    kinds: HOME_LEASES,
    text: "A California home lease cannot make you give up future claims, legal notices or hearings, your rights in a lawsuit, or the landlord's duty to take care.",
    comparison: DOUBTFUL_IN_PART,
    ...read(civilCode('1953(a)')),
  },
  {
    topics: ['jury_waiver'],
    text: "California's Supreme Court has held that a contract cannot waive a jury in a court case before a dispute arises.",
    comparison: DOUBTFUL,
    ...secondary('Grafton Partners v. Superior Court, 36 Cal. 4th 944 (2005)'),
  },
  {
    topics: ['confession_of_judgment'],
    text: 'Since 2023, California courts may not enter a judgment by confession.',
    comparison: 'In California, this clause may not be enforceable.',
    ...read(procedureCode('1132')),
  },
  {
    topics: ['one_way_attorney_fees'],
    text: "In California, whoever wins a suit on the contract can use its attorney's fee clause, even if it names only one side.",
    ...read(civilCode('1717')),
  },
  {
    topics: ['gag_clause'],
    kinds: SALES,
    text: "California voids a term that takes away a consumer's right to review or talk about a business.",
    comparison: DOUBTFUL_IF_PERSONAL,
    ...read(civilCode('1670.8')),
  },
  {
    ...rateOver(10),
    text: 'California limits interest on a personal loan to 10% a year. Banks and most licensed lenders are exempt, and interest caused only by paying late may not count.',
    ...recalled('California Constitution, Article XV, § 1', CASE_LAW),
  },
];
