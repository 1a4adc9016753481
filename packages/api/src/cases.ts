import { z } from 'zod';
import { LIMITS } from './limits';
import { stateSchema } from './states';
import {
  centsSchema,
  daySchema,
  idSchema,
  instantSchema,
  orNull,
  textSchema,
  timeSchema,
} from './values';

export const CASE_TYPES = ['contract', 'debt_lawsuit', 'small_claims', 'other'] as const;
export const CASE_STATUSES = ['open', 'filed', 'hearing_set', 'closed'] as const;
export const CASE_ROLES = ['plaintiff', 'defendant'] as const;
export const SERVICE_METHODS = ['personal', 'substituted', 'mail', 'unknown'] as const;
export const CLAIM_KINDS = [
  'deposit',
  'unpaid_loan',
  'bad_work',
  'damage',
  'refund',
  'other',
] as const;
export const DEBT_KINDS = ['credit_card', 'medical', 'loan', 'other'] as const;

export const caseInputSchema = z.object({
  title: textSchema(LIMITS.titleCharacters).min(1, 'Enter a title'),
  type: z.enum(CASE_TYPES),
  state: stateSchema,
  status: z.enum(CASE_STATUSES).default('open'),
  opposingParty: orNull(textSchema(200)),
  courtName: orNull(textSchema(200)),
  caseNumber: orNull(textSchema(60)),
  notes: orNull(textSchema(LIMITS.notesCharacters)),
  role: orNull(z.enum(CASE_ROLES)),
  /** A key among the state's courts, or `unknown`. */
  court: orNull(textSchema(40)),
  county: orNull(textSchema(80)),
  service: orNull(z.enum(SERVICE_METHODS)),
  servedOn: orNull(daySchema),
  /** A date to appear or answer that the papers print. It replaces the estimate. */
  appearOn: orNull(daySchema),
  appearTime: orNull(timeSchema),
  hearingOn: orNull(daySchema),
  hearingTime: orNull(timeSchema),
  /** When the user filed their own answer or claim. */
  filedOn: orNull(daySchema),
  amountCents: orNull(centsSchema),
  claimKind: orNull(z.enum(CLAIM_KINDS)),
  debtKind: orNull(z.enum(DEBT_KINDS)),
  /** When the claim arose: the last payment, the move-out or the damage. */
  aroseOn: orNull(daySchema),
  /** Asked once the answer deadline has passed. */
  judgment: orNull(z.enum(['none', 'entered', 'unknown'])),
  judgmentOn: orNull(daySchema),
  updatedAt: instantSchema,
});

export const caseSchema = caseInputSchema.extend({ id: idSchema, createdAt: instantSchema });

export type CaseInput = z.infer<typeof caseInputSchema>;
export type Case = z.infer<typeof caseSchema>;
