import type { ContractKind } from '@evenhand/api';
import type { ContractRule, NotedClause } from './contract-rule';

type Scope = Pick<ContractRule, 'topics' | 'kinds' | 'wording'>;

export const HOME_LEASES: ContractKind[] = ['lease'];
export const ALL_LEASES: ContractKind[] = ['lease', 'commercial_lease'];
export const WORK: ContractKind[] = ['employment', 'contractor'];
export const LENDING: ContractKind[] = ['loan', 'credit'];
const SERVICES: ContractKind[] = ['service', 'subscription', 'membership'];
export const SALES: ContractKind[] = [...SERVICES, 'purchase', 'rental'];
export const CONSUMER: ContractKind[] = [...SALES, ...LENDING];

export const HOME_DEPOSIT: Scope = { topics: ['large_deposit'], kinds: HOME_LEASES };

export const KEPT_HOME_DEPOSIT: Scope = {
  topics: ['non_refundable_payment'],
  kinds: HOME_LEASES,
  wording: /deposit|\bas security|against damage/i,
};

export const HABITABILITY: Scope = {
  topics: ['repair_shift', 'rights_waiver', 'warranty_disclaimer'],
  kinds: HOME_LEASES,
  wording:
    /habitab|tenantable|livable|fit to live|\bheat|furnace|plumbing|\broof|\b(?:all|any|every) repair/i,
};

export const GYM_EXIT: Scope = {
  topics: ['early_termination_fee', 'non_refundable_payment', 'term_renewal'],
  kinds: ['membership'],
};

export const ARBITRATION: Scope = { topics: ['binding_arbitration'] };
export const GUARANTY: Scope = { topics: ['personal_guaranty', 'cosigner_liability'] };
export const RENEWALS: Scope = {
  topics: ['term_renewal', 'recurring_billing', 'trial_conversion'],
  kinds: SALES,
};

export const TENANT_WAIVERS: Scope = {
  topics: [
    'rights_waiver',
    'liability_limit',
    'injury_release',
    'self_help_seizure',
    'one_way_indemnity',
  ],
  kinds: HOME_LEASES,
};

export const WORKER_RESTRAINTS: Scope = {
  topics: ['non_competition', 'customer_non_solicit'],
  kinds: WORK,
};

export const BROADCAST_NON_COMPETE: Scope = {
  topics: ['non_competition'],
  kinds: WORK,
  wording: /broadcast|on-air|\bradio\b|television/i,
};

export const LOAN_COSIGNER: Scope = { topics: ['cosigner_liability'], kinds: LENDING };

export const PLAN_PRICE_RISE: Scope = {
  topics: ['price_escalator'],
  kinds: ['subscription', 'membership'],
};

export const REQUIRED_FEES: Scope = { topics: ['admin_fee', 'recurring_fee'], kinds: SALES };

export const FAULT_WORDING = /negligen|careless|\bfault\b|any cause|however caused|injur/i;

/** A term of a year or more that renews for at least `months`. A length that isn't stated may be either. */
export const isLongRenewal =
  (months: number) =>
  ({ figures, glance }: NotedClause): boolean =>
    Math.max(glance.termMonths ?? 12, figures.termMonths ?? 0) >= 12 &&
    (figures.termMonths ?? months) >= months;
