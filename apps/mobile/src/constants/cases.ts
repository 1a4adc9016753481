import type { Case } from '@evenhand/api';
import type { Tone } from './palettes';

type LabelsOf<Field extends keyof Case> = Record<NonNullable<Case[Field]>, string>;

export const CASE_TYPE_LABELS: LabelsOf<'type'> = {
  debt_lawsuit: 'Debt lawsuit',
  small_claims: 'Small claims',
  contract: 'Contract',
  other: 'Other',
};

export const CASE_TYPE_ICONS = {
  debt_lawsuit: 'card-outline',
  small_claims: 'cash-outline',
  contract: 'document-text-outline',
  other: 'briefcase-outline',
} as const satisfies LabelsOf<'type'>;

export const CASE_STATUS_LABELS: LabelsOf<'status'> = {
  open: 'Open',
  filed: 'Filed',
  hearing_set: 'Hearing set',
  closed: 'Closed',
};

export const CASE_STATUS_TONES: Record<Case['status'], Tone> = {
  open: 'blue',
  filed: 'green',
  hearing_set: 'violet',
  closed: 'neutral',
};

export const ROLE_LABELS: LabelsOf<'role'> = {
  plaintiff: "I'm suing",
  defendant: "I'm being sued",
};

export const CLAIM_KIND_LABELS: LabelsOf<'claimKind'> = {
  deposit: 'Security deposit',
  unpaid_loan: 'Unpaid loan',
  bad_work: 'Bad work',
  damage: 'Damage',
  refund: 'Refund',
  other: 'Something else',
};

export const DEBT_KIND_LABELS: LabelsOf<'debtKind'> = {
  credit_card: 'Credit card',
  medical: 'Medical bill',
  loan: 'Loan',
  other: 'Something else',
};

export const JUDGMENT_QUESTION = 'Is there a judgment against you?';

export const JUDGMENT_LABELS: LabelsOf<'judgment'> = {
  none: 'No judgment yet',
  entered: 'There is a judgment',
  unknown: "I don't know",
};
