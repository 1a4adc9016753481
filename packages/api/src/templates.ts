import { z } from 'zod';
import { STATE_CODES } from './states';

export const TEMPLATE_KINDS = [
  'answer',
  'small_claims',
  'demand_letter',
  'validation_letter',
  'prep_pack',
] as const;

export const PARAGRAPH_RESPONSES = ['admit', 'deny', 'unknown'] as const;
export const MAX_PARAGRAPHS = 150;
export const PARAGRAPH_LABEL_LENGTH = 20;

const paragraphResponseSchema = z.object({
  /** As the complaint labels it: "3", "7(a)" or "BC-1". */
  paragraph: z.string(),
  /** Null until the user chooses. */
  response: z.enum(PARAGRAPH_RESPONSES).nullable(),
});

/** `yes_no` holds a boolean, `choices` a list, `responses` its rows, and every other kind a string. */
const answerSchema = z.union([
  z.string(),
  z.boolean(),
  z.array(z.string()),
  z.array(paragraphResponseSchema),
]);

export const answersSchema = z.record(z.string(), answerSchema);

/** A test of one answer. For a list, `is` asks whether any of its entries matches. */
const conditionSchema = z.object({
  field: z.string(),
  is: z.array(z.union([z.string(), z.boolean()])).optional(),
  given: z.boolean().optional(),
  overCents: z.int().optional(),
  upToCents: z.int().optional(),
});

/** Applies only while every condition holds. */
const when = z.array(conditionSchema).optional();

const warningSchema = z.object({
  text: z.string(),
  citation: z.string().optional(),
  confirmWithClerk: z.boolean(),
  when,
});

const optionSchema = z.object({
  value: z.string(),
  label: z.string(),
  hint: z.string().optional(),
  when,
});

const fieldSchema = z.object({
  key: z.string(),
  /** The key of the step that asks it. */
  step: z.string(),
  kind: z.enum([
    'text',
    'long_text',
    'email',
    'phone',
    'state',
    'zip',
    'money',
    'date',
    'yes_no',
    'choice',
    'choices',
    'responses',
  ]),
  label: z.string(),
  hint: z.string().optional(),
  optional: z.boolean().optional(),
  maxLength: z.int().optional(),
  /** A date that cannot be later than today. */
  past: z.boolean().optional(),
  /** How many digits of an account or Social Security number are kept. The rest become X. */
  accountDigits: z.literal([0, 4]).optional(),
  options: z.array(optionSchema).optional(),
  when,
  warnings: z.array(warningSchema).optional(),
  /** Like warnings, but one that applies is the field's error. */
  refusals: z.array(warningSchema).optional(),
});

const stepSchema = z.object({
  key: z.string(),
  title: z.string(),
  intro: z.string().optional(),
  warnings: z.array(warningSchema).optional(),
});

export const templateSchema = z.object({
  code: z.string(),
  version: z.int(),
  kind: z.enum(TEMPLATE_KINDS),
  name: z.string(),
  summary: z.string(),
  states: z.array(z.enum(STATE_CODES)),
  available: z.boolean(),
  /** Why it is unavailable, or what to know before starting. */
  note: z.string().nullable(),
  /** A worksheet for a court's own form, whose final takes no payment. */
  free: z.boolean(),
  steps: z.array(stepSchema),
  fields: z.array(fieldSchema),
  /** What to do with the finished paper. It is shown in the app and never printed. */
  nextSteps: z.array(z.string()),
});

export type Answer = z.infer<typeof answerSchema>;
export type Answers = z.infer<typeof answersSchema>;
export type ParagraphResponse = z.infer<typeof paragraphResponseSchema>;
export type FieldCondition = z.infer<typeof conditionSchema>;
export type FieldOption = z.infer<typeof optionSchema>;
export type TemplateWarning = z.infer<typeof warningSchema>;
export type TemplateField = z.infer<typeof fieldSchema>;
export type TemplateStep = z.infer<typeof stepSchema>;
export type Template = z.infer<typeof templateSchema>;
