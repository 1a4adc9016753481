import { z } from 'zod';
import { LIMITS } from './limits';
import { idSchema, instantSchema, orNull, textSchema } from './values';

export const DEADLINE_KINDS = ['answer_due', 'hearing', 'filing', 'other'] as const;

/** Minutes before the deadline: 7 days, 1 day and 2 hours. */
export const REMINDER_OFFSETS = [10_080, 1_440, 120] as const;

export const deadlineInputSchema = z.object({
  caseId: idSchema,
  title: textSchema(LIMITS.titleCharacters).min(1, 'Enter a title'),
  dueAt: instantSchema,
  kind: z.enum(DEADLINE_KINDS),
  reminderOffsets: z.array(z.literal(REMINDER_OFFSETS)).max(REMINDER_OFFSETS.length).default([]),
  calendarEventId: orNull(textSchema(300)),
  done: z.boolean().default(false),
  /** Made from the case's facts, which it follows until the user changes its date. */
  followsCase: z.boolean().default(false),
  /** Counted by us, not printed by the court. */
  estimate: z.boolean().default(false),
  updatedAt: instantSchema,
});

export const deadlineSchema = deadlineInputSchema.extend({ id: idSchema });

export type DeadlineInput = z.infer<typeof deadlineInputSchema>;
export type Deadline = z.infer<typeof deadlineSchema>;
