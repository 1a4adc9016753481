import { z } from 'zod';
import { stateSchema } from './states';
import { centsSchema, daySchema } from './values';

export const paperSchema = z.object({
  kind: z.enum(['summons', 'eviction', 'default', 'collection_letter', 'contract', 'unknown']),
  state: stateSchema.nullable(),
  court: z.string().nullable(),
  caseNumber: z.string().nullable(),
  plaintiff: z.string().nullable(),
  amountCents: centsSchema.nullable(),
  appearOn: daySchema.nullable(),
});

export type Paper = z.infer<typeof paperSchema>;
