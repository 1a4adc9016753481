import {
  DOUBTFUL,
  DOUBTFUL_IN_PART,
  entryNoticeUnder,
  rateOver,
} from '../../contract-notes/comparisons';
import type { ContractRule } from '../../contract-notes/contract-rule';
import {
  ARBITRATION,
  GUARANTY,
  GYM_EXIT,
  HABITABILITY,
  HOME_LEASES,
  isLongRenewal,
  RENEWALS,
  TENANT_WAIVERS,
  WORKER_RESTRAINTS,
} from '../../contract-notes/scopes';
import { read, secondary } from '../../sources';
import { statute } from './citations';

export const contractRules: ContractRule[] = [
  {
    ...WORKER_RESTRAINTS,
    text: 'For workers, Florida presumes that a non-compete of 6 months or less is reasonable, and that one of over 2 years is unreasonable. Some high earners can be bound for up to 4 years.',
    comparison: ({ figures: { termMonths } }) => {
      if (termMonths === undefined) return false;
      if (termMonths > 24)
        return `This one lasts ${termMonths} months, so its full length may not be enforceable.`;
      return termMonths > 6
        ? `This one lasts ${termMonths} months, so neither presumption applies.`
        : 'This one is short enough for its length to be presumed reasonable.';
    },
    ...read(statute('542.335(1)(d), 542.45')),
  },
  {
    topics: ['term_renewal'],
    kinds: ['service', 'subscription'],
    when: isLongRenewal(2),
    text: 'When a consumer service contract of 12 months or more renews for over a month, Florida requires a notice 30 to 60 days before the deadline to cancel. The rule does not reach gyms, banks, insurers or power companies.',
    comparison: 'Without that notice, this renewal may not be enforceable.',
    ...read(statute('501.165')),
  },
  {
    ...RENEWALS,
    kinds: ['service', 'subscription'],
    text: 'Florida requires a consumer service contract to show its automatic renewal clearly, and to let you cancel the same way you signed up. The rule does not reach gyms, banks, insurers or power companies.',
    comparison: 'Otherwise the renewal may not be enforceable.',
    ...read(statute('501.165')),
  },
  {
    topics: ['term_renewal'],
    kinds: HOME_LEASES,
    when: ({ figures }) => (figures.noticeDays ?? 0) > 60,
    text: 'A Florida home lease cannot require more than 60 days of notice that you are leaving at the end of the term.',
    comparison: ({ figures }) =>
      `This one requires ${figures.noticeDays} days, so it may not be enforceable.`,
    ...read(statute('83.575(1)')),
  },
  {
    ...ARBITRATION,
    text: 'Florida upholds an arbitration clause unless there is a ground that would undo any contract.',
    ...read(statute('682.02')),
  },
  {
    ...GUARANTY,
    text: "In Florida, a promise to pay another's debt must be written and signed by the person who makes it.",
    ...read(statute('725.01')),
  },
  {
    topics: ['confession_of_judgment'],
    text: 'Florida voids a power to confess judgment that is given before a suit is filed.',
    comparison: DOUBTFUL,
    ...read(statute('55.05')),
  },
  {
    topics: ['one_way_attorney_fees'],
    text: "A Florida court may apply a one-way attorney's fee clause to whichever side wins.",
    ...read(statute('57.105(7)')),
  },
  {
    ...GYM_EXIT,
    text: 'If this is a gym contract, Florida lets you cancel in writing within 3 days, not counting weekends and holidays. You may also cancel for a disability, or if the gym closes or moves over 5 miles. The first term cannot be over 36 months.',
    ...read(statute('501.017(1)')),
  },
  {
    ...entryNoticeUnder(1),
    text: 'A Florida landlord must give 24 hours of notice before entering for repairs, but may enter at any time to protect the property. A lease cannot waive this.',
    ...read(statute('83.47, 83.53(2)')),
  },
  {
    ...HABITABILITY,
    text: "A Florida home lease cannot waive the rights that the state's tenant law gives you, though for a house or duplex the duty to repair can be changed in writing.",
    comparison: DOUBTFUL_IN_PART,
    ...read(statute('83.47, 83.51')),
  },
  {
    ...TENANT_WAIVERS,
    text: "A Florida home lease cannot waive your rights under the state's tenant law, or limit the landlord's legal liability to you.",
    comparison: DOUBTFUL_IN_PART,
    ...read(statute('83.47')),
  },
  {
    ...rateOver(18),
    text: 'Florida limits interest to 18% a year on loans of up to $500,000. Some lenders and kinds of loan have other limits.',
    ...secondary(statute('687.02, 687.03')),
  },
];
