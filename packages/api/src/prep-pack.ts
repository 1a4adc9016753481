import { z } from 'zod';
import { caseInputSchema } from './cases';
import { deadlineInputSchema } from './deadlines';
import { daySchema, idSchema, timeSchema } from './values';

export const PREP_SECTION_KEYS = [
  'late',
  'before',
  'filing',
  'copies',
  'service',
  'deadlines',
  'evidence',
  'hearing',
  'afterwards',
] as const;

const proposedDeadlineSchema = deadlineInputSchema.pick({
  title: true,
  kind: true,
  dueAt: true,
  estimate: true,
});

const label = z.string();

const prepActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('wizard'),
    label,
    templateKind: z.enum(['answer', 'small_claims', 'demand_letter', 'validation_letter']),
  }),
  z.object({ type: z.literal('save_deadline'), label, deadline: proposedDeadlineSchema }),
  z.object({ type: z.literal('edit_case'), label, field: caseInputSchema.keyof() }),
  z.object({ type: z.literal('link'), label, url: z.url() }),
]);

const sourced = {
  citation: z.string().optional(),
  /** Rests on a fact that was not checked against its source. */
  confirmWithClerk: z.boolean(),
};

const nearnessSchema = z.object({
  /** `soon` is within seven days. */
  status: z.enum(['passed', 'today', 'soon', 'later']),
  daysLeft: z.int(),
  label,
  note: z.string().nullable(),
});

const answerDueSchema = z.object({
  dueOn: daySchema,
  dueTime: timeSchema.nullable(),
  /** The counting, a sentence or two at a time. */
  steps: z.array(z.string()),
  /** Counted by us, not printed by the court or set by the user. */
  estimate: z.boolean(),
  ...sourced,
});

const prepItemSchema = z.object({
  /** The target of its tick. It stays the same when the case's facts change. */
  id: z.string(),
  text: z.string(),
  done: z.boolean(),
  /** Null only for the user's own items. */
  reason: z.string().nullable(),
  action: prepActionSchema.nullable(),
  /** Added by the user, whose entry holds its text and its tick. */
  own: z.boolean(),
  /** The entry to update on a tap. Null until one of our items is first ticked. */
  entryId: idSchema.nullable(),
  ...sourced,
});

const prepSectionSchema = z.object({
  key: z.enum(PREP_SECTION_KEYS),
  title: z.string(),
  items: z.array(prepItemSchema),
});

const caseCheckSchema = z.object({
  id: z.string(),
  tone: z.enum(['urgent', 'warning', 'info', 'ok']),
  title: z.string(),
  text: z.string(),
  action: prepActionSchema.nullable(),
  ...sourced,
});

const timelineEventSchema = z.object({
  id: z.string(),
  title: z.string(),
  on: daySchema.nullable(),
  /** The day and any hour in words, or "Not set yet". */
  when: z.string(),
  note: z.string(),
  estimate: z.boolean(),
  /** Null for an event that is undated, done or only history. */
  nearness: nearnessSchema.nullable(),
  /** Saves the date, or asks for the one that it is counted from. */
  action: prepActionSchema.nullable(),
  savedDeadlineId: idSchema.nullable(),
  ...sourced,
});

const proofPointSchema = z.object({
  /** The target of its exhibits. */
  id: z.string(),
  text: z.string(),
  examples: z.string(),
  /** A point that the other side must prove is never a gap in the user's case. */
  burden: z.enum(['you', 'other_side']),
  exhibitNumbers: z.array(z.int()),
  gap: z.boolean(),
});

const exhibitSchema = z.object({
  entryId: idSchema,
  number: z.int(),
  text: z.string(),
  /** Null when the case has changed and no longer has the exhibit's point. */
  pointId: z.string().nullable(),
});

const outlineLineSchema = z.object({
  /** The target of the user's own wording. */
  id: z.string(),
  prompt: z.string(),
  hint: z.string(),
  /** The user's words, or a sentence made from the case's facts, or null. */
  text: z.string().nullable(),
  entryId: idSchema.nullable(),
});

export const prepPackSchema = z.object({
  kind: z.enum([
    'debt_defendant',
    'small_claims_plaintiff',
    'small_claims_defendant',
    'settle_first',
  ]),
  title: z.string(),
  /** The court and state that the pack was made for. */
  subtitle: z.string(),
  /** `general` where we lack the state's own court rules. */
  coverage: z.enum(['state', 'general']),
  lawAsOf: daySchema,
  answerDue: answerDueSchema.nullable(),
  /** The time to answer or appear has passed, so the case's `judgment` is to be asked for. */
  asksJudgment: z.boolean(),
  /** Null once the case is closed or everything is ticked. */
  nextStep: z
    .object({
      itemId: z.string(),
      text: z.string(),
      reason: z.string().nullable(),
      nearness: nearnessSchema.nullable(),
      action: prepActionSchema.nullable(),
    })
    .nullable(),
  progress: z.object({ done: z.int(), total: z.int() }),
  /** The most pressing first. */
  checks: z.array(caseCheckSchema),
  sections: z.array(prepSectionSchema),
  timeline: z.array(timelineEventSchema),
  points: z.array(proofPointSchema),
  exhibits: z.array(exhibitSchema),
  outline: z.object({ lines: z.array(outlineLineSchema), speakingSeconds: z.int() }),
});

export type PrepPack = z.infer<typeof prepPackSchema>;
export type PrepSection = z.infer<typeof prepSectionSchema>;
export type PrepItem = z.infer<typeof prepItemSchema>;
export type PrepAction = z.infer<typeof prepActionSchema>;
export type AnswerDue = z.infer<typeof answerDueSchema>;
export type ProposedDeadline = z.infer<typeof proposedDeadlineSchema>;
export type Nearness = z.infer<typeof nearnessSchema>;
export type CaseCheck = z.infer<typeof caseCheckSchema>;
export type TimelineEvent = z.infer<typeof timelineEventSchema>;
export type ProofPoint = z.infer<typeof proofPointSchema>;
export type Exhibit = z.infer<typeof exhibitSchema>;
export type OutlineLine = z.infer<typeof outlineLineSchema>;
