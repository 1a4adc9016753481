import {
  DOUBTFUL_IN_PART,
  FEDERAL_OVERRIDE,
  lateFeeAgainst,
  rateOver,
} from '../../contract-notes/comparisons';
import type { ContractRule } from '../../contract-notes/contract-rule';
import {
  ALL_LEASES,
  ARBITRATION,
  CONSUMER,
  GUARANTY,
  GYM_EXIT,
  HABITABILITY,
  HOME_LEASES,
  KEPT_HOME_DEPOSIT,
  WORK,
} from '../../contract-notes/scopes';
import { read, recalled, secondary, sectionsOf } from '../../sources';
import { usCode } from '../federal';
import { businessCode, financeCode, propertyCode, remediesCode } from './citations';

const occupationsCode = sectionsOf('Texas Occupations Code');

export const contractRules: ContractRule[] = [
  {
    topics: ['non_competition'],
    kinds: WORK,
    wording: /physician|medicine|medical|dentist|dental|nurs(?:e|ing)|patient/i,
    text: "For physicians, dentists, nurses and physician assistants, Texas limits a new non-compete to 1 year and 5 miles. It must offer a buyout of no more than a year's pay.",
    comparison: ({ figures: { termMonths = 0, miles = 0 } }) =>
      (termMonths > 12 || miles > 5) &&
      'This one goes further, so if that is your job it may not be enforceable.',
    ...read(businessCode('15.50(b), 15.501')),
  },
  {
    topics: ['non_competition', 'customer_non_solicit'],
    text: 'Texas enforces a non-compete only if it is tied to another valid agreement and is reasonable in time, area and scope. A court narrows one that goes too far instead of throwing it out.',
    ...read(businessCode('15.50(a), 15.51(c)')),
  },
  {
    ...ARBITRATION,
    kinds: CONSUMER,
    text: "When a person buys or borrows for $50,000 or less, the Texas arbitration law applies only if each side and each side's lawyer signed.",
    comparison: FEDERAL_OVERRIDE,
    ...secondary(remediesCode('171.002'), usCode(9, '2')),
  },
  {
    ...GUARANTY,
    wording: /of payment|without first|waive/i,
    text: 'In Texas a guarantee must be written and signed. Someone who guarantees payment can usually be sued before the borrower is, and is held to any defenses they gave up.',
    ...recalled(
      businessCode('26.01(b)(2)'),
      'Moayedi v. Interstate 35/Chisam Road, 438 S.W.3d 1 (Tex. 2014)',
    ),
  },
  {
    ...GUARANTY,
    text: "In Texas, a promise to pay another's debt must be written and signed by the person who makes it.",
    ...read(businessCode('26.01(b)(2)')),
  },
  {
    topics: ['late_fee'],
    kinds: HOME_LEASES,
    text: "Texas allows a late fee only after rent is 2 full days late. It treats up to 10% of the rent as reasonable, or 12% in a building of 4 units or fewer. More must be matched by the landlord's loss.",
    comparison: lateFeeAgainst(12),
    ...read(propertyCode('92.019')),
  },
  {
    ...KEPT_HOME_DEPOSIT,
    text: 'A Texas landlord must return a security deposit, less itemized deductions, within 30 days after you move out and give a forwarding address. A lease cannot waive this.',
    comparison: DOUBTFUL_IN_PART,
    ...read(propertyCode('92.006, 92.103, 92.104, 92.107')),
  },
  {
    ...HABITABILITY,
    text: "With narrow exceptions, a Texas lease cannot waive the landlord's duty to make health and safety repairs.",
    comparison: DOUBTFUL_IN_PART,
    ...read(propertyCode('92.006')),
  },
  {
    topics: ['self_help_seizure', 'rights_waiver'],
    kinds: HOME_LEASES,
    wording: /lock|utilit|water|electric|smoke|deposit/i,
    text: 'A Texas lease cannot waive your rights on lockouts, utility cutoffs, door locks, smoke alarms or deposits.',
    comparison: DOUBTFUL_IN_PART,
    ...read(propertyCode('92.006, 92.0081(j)')),
  },
  {
    topics: ['early_termination_fee', 'acceleration'],
    kinds: ALL_LEASES,
    text: 'If you leave early, a Texas landlord must try to limit its loss, such as by finding a new tenant. A lease cannot waive that duty.',
    ...read(propertyCode('91.006')),
  },
  {
    ...GYM_EXIT,
    text: 'If this is a gym contract, Texas lets you cancel by certified mail within 3 business days for a full refund. You may get part of your money back if the gym closes or moves over 10 miles, or if you are totally and permanently disabled.',
    ...read(occupationsCode('702.307, 702.308')),
  },
  {
    topics: ['shortened_claim_period'],
    when: ({ figures }) => (figures.termMonths ?? 0) < 24,
    text: 'Texas generally voids a term that cuts the time to sue to less than 2 years.',
    comparison: DOUBTFUL_IN_PART,
    ...read(remediesCode('16.070')),
  },
  {
    topics: ['confession_of_judgment'],
    text: 'Texas does not let a person confess judgment, or waive being served, in a paper signed before a suit is filed.',
    comparison: 'In Texas, this clause may not be enforceable.',
    ...read(remediesCode('30.001')),
  },
  {
    ...rateOver(18),
    text: 'Texas limits interest to 10% a year unless another law allows more. Its general ceiling for an agreed rate moves between 18% and 24%, or up to 28% for business credit. Some lenders have other limits.',
    ...read(financeCode('302.001, 303.009')),
  },
];
