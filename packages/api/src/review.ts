import { z } from 'zod';
import { categorySchema, topicSchema } from './topics';

export const CONTRACT_KIND_LABELS = {
  lease: 'Home lease',
  commercial_lease: 'Business lease',
  membership: 'Membership',
  loan: 'Loan',
  credit: 'Credit or bank account',
  guaranty: 'Guaranty',
  employment: 'Job agreement',
  contractor: 'Contractor agreement',
  service: 'Service contract',
  subscription: 'Subscription',
  purchase: 'Purchase',
  rental: 'Rental',
  waiver: 'Waiver',
  other: 'Contract',
} as const;

export type ContractKind = keyof typeof CONTRACT_KIND_LABELS;

export const contractKindSchema = z.enum(Object.keys(CONTRACT_KIND_LABELS) as ContractKind[]);

/** `quote` is the contract's text from `start` to `end`, with white space folded. */
const passageSchema = z.object({
  quote: z.string(),
  pageIndex: z.int().nullable(),
  start: z.int(),
  end: z.int(),
});

/** The figures that a clause itself states. */
const figuresSchema = z
  .object({
    amountCents: z.int(),
    percent: z.number(),
    termMonths: z.number(),
    noticeDays: z.number(),
    optOutDays: z.number(),
    miles: z.number(),
  })
  .partial();

/** A date worth a reminder: the contract's start date plus `months`, then plus `days` (may be negative). */
const flagReminderSchema = z.object({ title: z.string(), months: z.int(), days: z.int() });

const stateNoteSchema = z.object({ text: z.string(), citation: z.string() });

export const flagSchema = passageSchema.extend({
  id: z.string(),
  category: categorySchema,
  topic: topicSchema,
  /** The topic in plain words. */
  title: z.string(),
  /** The contract's own heading over the clause. */
  heading: z.string().nullable(),
  severity: z.int().min(1).max(5),
  explanation: z.string(),
  suggestedAsk: z.string(),
  replacement: z.string(),
  repeats: z.array(passageSchema),
  figures: figuresSchema,
  reminder: flagReminderSchema.nullable(),
  stateNote: stateNoteSchema.nullable(),
});

export const glanceSchema = z.object({
  parties: z.array(z.object({ role: z.string(), name: z.string().nullable() })),
  price: z.string().nullable(),
  monthlyPriceCents: z.int().nullable(),
  term: z.string().nullable(),
  termMonths: z.number().nullable(),
  noticePeriod: z.string().nullable(),
  fees: z.array(z.object({ label: z.string(), amount: z.string() })),
});

/** Whose side the review took. `userParty` is one of `partyChoices`, the contract's names for its parties. */
export const viewpointSchema = z.object({
  contractKind: contractKindSchema,
  userParty: z.string().nullable(),
  otherParty: z.string().nullable(),
  partyChoices: z.array(z.string()),
});

/** The text that passages point into, and where each page begins in it. */
export const contractTextSchema = z.object({ text: z.string(), pageStarts: z.array(z.int()) });

export type Passage = z.infer<typeof passageSchema>;
export type Figures = z.infer<typeof figuresSchema>;
export type StateNote = z.infer<typeof stateNoteSchema>;
export type Flag = z.infer<typeof flagSchema>;
/** A flag before it is stored. */
export type Finding = Omit<Flag, 'id'>;
export type Glance = z.infer<typeof glanceSchema>;
export type Viewpoint = z.infer<typeof viewpointSchema>;
export type ContractText = z.infer<typeof contractTextSchema>;
