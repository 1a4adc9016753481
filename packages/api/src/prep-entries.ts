import { z } from 'zod';
import { idSchema, instantSchema, orNull, textSchema } from './values';

/** What the user adds to a case's prep pack. Each is its own record, so two phones merge cleanly. */
export const prepEntryInputSchema = z.object({
  caseId: idSchema,
  /** A tick on one of our items, an item of the user's own, an exhibit, or a line of the hearing outline. */
  kind: z.enum(['tick', 'item', 'exhibit', 'outline']),
  /** What it belongs to: the ticked item, the section, the point that the exhibit proves, or the outline's prompt. */
  target: textSchema(120),
  text: orNull(textSchema(2_000)),
  done: z.boolean().default(false),
  /** Set on the phone, since it orders the exhibit numbers. */
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const prepEntrySchema = prepEntryInputSchema.extend({ id: idSchema });

export type PrepEntryInput = z.infer<typeof prepEntryInputSchema>;
export type PrepEntry = z.infer<typeof prepEntrySchema>;
