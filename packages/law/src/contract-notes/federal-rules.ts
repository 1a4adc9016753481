import { read, secondary } from '../sources';
import { regulations, usCode } from '../states/federal';
import type { ContractRule } from './contract-rule';
import { ARBITRATION, CONSUMER, LENDING, LOAN_COSIGNER, RENEWALS, WORK } from './scopes';

const CREDIT_RULE_REACH =
  'The rule does not cover business debts, or banks directly. Where it applies, this clause may not be enforceable.';

export const FEDERAL_RULES: ContractRule[] = [
  {
    ...ARBITRATION,
    kinds: LENDING,
    text: 'Federal law generally upholds arbitration clauses. It bars them in home mortgages, and in most consumer loans to active-duty servicemembers and their dependents.',
    ...read(usCode(9, '2'), usCode(15, '1639c(e)'), usCode(10, '987(e)')),
  },
  {
    ...ARBITRATION,
    text: 'Federal law generally upholds arbitration clauses. A person with a sexual assault or sexual harassment claim may still choose to go to court.',
    ...read(usCode(9, '2, 402')),
  },
  {
    topics: ['recurring_billing'],
    kinds: CONSUMER,
    wording: /\b(?:bank|checking|savings) account|\b(?:ach|eft)\b/i,
    text: 'Federal law lets you stop an automatic payment from a personal bank account by telling your bank 3 business days ahead. That does not cancel the contract.',
    ...read(usCode(15, '1693e(a)')),
  },
  {
    ...RENEWALS,
    text: 'If you sign up online as a consumer, federal law requires clear terms, your informed consent and a simple way to stop the charges.',
    ...read(usCode(15, '8403')),
  },
  {
    topics: ['non_competition'],
    kinds: WORK,
    text: "The federal rule that would have banned non-competes is not in force. Your state's law decides whether one can be enforced.",
    ...read('91 Federal Register 6507'),
  },
  {
    topics: ['gag_clause'],
    kinds: [...CONSUMER, 'lease'],
    text: "Federal law voids a term in a consumer form contract that bans or penalizes a customer's honest review.",
    comparison:
      'If this is a standard form that you could not negotiate, this clause may not be enforceable.',
    ...read(usCode(15, '45b(b)')),
  },
  {
    topics: ['confession_of_judgment'],
    kinds: LENDING,
    text: 'A federal rule bars a confession of judgment in consumer credit contracts.',
    comparison: CREDIT_RULE_REACH,
    ...secondary(regulations(16, '444.2')),
  },
  {
    topics: ['rights_waiver', 'setoff', 'self_help_seizure'],
    kinds: LENDING,
    wording: /exemption|homestead|\bwages?\b|household goods/i,
    text: 'A federal rule bars consumer credit contracts from waiving your property exemptions, from most wage assignments that you cannot cancel, and from claiming household goods that the loan did not buy.',
    comparison: CREDIT_RULE_REACH,
    ...secondary(regulations(16, '444.2')),
  },
  {
    ...LOAN_COSIGNER,
    text: 'Under a federal rule, most consumer lenders other than banks must give a co-signer a separate notice before signing. It warns that the co-signer may owe the whole debt and may be pursued first.',
    ...secondary(regulations(16, '444.3')),
  },
  {
    topics: ['prepayment_penalty', 'penalty_rate'],
    kinds: LENDING,
    when: ({ quote, figures }) =>
      (figures.percent ?? 0) > 36 || /prepay|\bearly|ahead of/i.test(quote),
    text: 'For active-duty servicemembers and their dependents, federal law caps most consumer loans at 36% a year and bars prepayment penalties.',
    ...read(usCode(10, '987(b), (e)')),
  },
  {
    topics: ['early_termination_fee'],
    kinds: ['lease'],
    text: 'Federal law lets a servicemember end a home lease early on entering service, or on transfer or deployment orders.',
    ...read(usCode(50, '3955')),
  },
  {
    topics: ['early_termination_fee'],
    kinds: ['service', 'membership'],
    text: 'Federal law lets a servicemember with qualifying orders end a phone, internet, TV, gym or alarm contract early.',
    ...read(usCode(50, '3956')),
  },
  {
    topics: ['cancellation_fee', 'non_refundable_payment'],
    kinds: ['purchase'],
    text: 'If a seller makes a sale of $25 or more in person at your home, federal law usually lets you cancel in writing within 3 business days. Saturday counts. This does not cover store, mail or phone sales.',
    ...read(regulations(16, '429.0, 429.1')),
  },
];
