import {
  depositAgainst,
  DOUBTFUL,
  DOUBTFUL_IN_PART,
  entryNoticeUnder,
} from '../../contract-notes/comparisons';
import type { ContractRule } from '../../contract-notes/contract-rule';
import {
  ARBITRATION,
  BROADCAST_NON_COMPETE,
  GUARANTY,
  GYM_EXIT,
  HABITABILITY,
  HOME_DEPOSIT,
  HOME_LEASES,
  KEPT_HOME_DEPOSIT,
  TENANT_WAIVERS,
  WORKER_RESTRAINTS,
} from '../../contract-notes/scopes';
import { read, recalled } from '../../sources';
import { statute } from './citations';

export const contractRules: ContractRule[] = [
  {
    ...BROADCAST_NON_COMPETE,
    text: 'Arizona bars broadcasters from requiring a non-compete of their employees.',
    comparison: 'If that is your job, this clause may not be enforceable.',
    ...read(statute('23-494')),
  },
  {
    ...WORKER_RESTRAINTS,
    text: 'Arizona courts enforce a non-compete only if it is reasonable and no broader than a real business interest needs. They may strike words from one, but may not rewrite it.',
    ...recalled('Valley Medical Specialists v. Farber, 194 Ariz. 363 (1999)'),
  },
  {
    ...ARBITRATION,
    text: 'Arizona generally upholds arbitration clauses. Its newer arbitration law leaves out job, insurance and national bank contracts, but federal law may still cover those.',
    ...read(statute('12-3003(B), 12-3006(A)')),
  },
  {
    ...GUARANTY,
    text: 'In Arizona a guarantee must be written and signed. Both spouses must join in it before it can reach their community property.',
    ...read(statute('25-214(C)(2), 44-101(2)')),
  },
  {
    topics: ['confession_of_judgment'],
    text: 'Arizona does not honor a confession of judgment that was signed before the debt came due.',
    comparison: DOUBTFUL,
    ...read(statute('44-143')),
  },
  {
    ...HOME_DEPOSIT,
    text: "Arizona limits a home deposit to one and a half months' rent.",
    comparison: depositAgainst(1.5),
    ...read(statute('33-1321(A)')),
  },
  {
    ...KEPT_HOME_DEPOSIT,
    text: "In Arizona, a deposit is refundable unless the lease labels it non-refundable. Deposits are limited to one and a half months' rent.",
    comparison: depositAgainst(1.5),
    ...read(statute('33-1321(A), (B)')),
  },
  {
    topics: ['non_refundable_payment', 'end_of_term_fee'],
    kinds: HOME_LEASES,
    text: 'In an Arizona home lease, a fee is refundable unless the lease labels it non-refundable.',
    ...read(statute('33-1321(B)')),
  },
  {
    ...entryNoticeUnder(2),
    text: 'Outside emergencies, an Arizona landlord generally must give 2 days of notice and enter only at reasonable times. A lease cannot waive this.',
    ...read(statute('33-1315, 33-1343(D)')),
  },
  {
    topics: ['one_way_attorney_fees'],
    kinds: HOME_LEASES,
    text: "An Arizona home lease cannot make only the tenant pay attorney's fees.",
    comparison: DOUBTFUL_IN_PART,
    ...read(statute('33-1315')),
  },
  {
    topics: ['one_way_attorney_fees'],
    text: "An Arizona court may award attorney's fees to whichever side wins a contested contract case.",
    ...read(statute('12-341.01(A)')),
  },
  {
    ...HABITABILITY,
    text: "An Arizona home lease cannot waive your rights under the state's tenant law.",
    comparison: DOUBTFUL_IN_PART,
    ...read(statute('33-1315')),
  },
  {
    ...TENANT_WAIVERS,
    text: "An Arizona home lease cannot waive your rights under the state's tenant law, or limit the landlord's legal liability.",
    comparison: DOUBTFUL_IN_PART,
    ...read(statute('33-1315')),
  },
  {
    ...GYM_EXIT,
    text: 'If this is a gym contract, Arizona lets you cancel within 3 operating days after you get your copy. You may also cancel for a permanent disability or a move of over 25 miles. It cannot run over 3 years.',
    ...read(statute('44-1793')),
  },
];
