import { z } from 'zod';
import { LIMITS } from './limits';
import { TEMPLATE_KINDS } from './templates';
import { idSchema, instantSchema, textSchema } from './values';

/** The last paragraph of every answer. */
export const NOT_ADVICE_NOTE = 'This is legal information, not legal advice.';

/** Starts each paragraph of an answer that lists sources. */
export const SOURCE_LABEL = 'Source: ';

export const chatRequestSchema = z
  .object({
    message: textSchema(LIMITS.chatCharacters).min(1, 'Type a question'),
    caseId: idSchema.nullish(),
    /** With `flagId`, the flagged clause that the question is about. */
    scanId: idSchema.nullish(),
    flagId: textSchema(100).nullish(),
  })
  .refine(({ scanId, flagId }) => !scanId === !flagId, 'Send scanId and flagId together');

const label = z.string();

/** A link to a case's screen opens in the thread's case, or asks which case. */
const chatLinkSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['new_case', 'papers', 'new_scan', 'plans', 'account', 'case', 'prep_pack']),
    label,
  }),
  z.object({ type: z.literal('wizard'), label, templateKind: z.enum(TEMPLATE_KINDS) }),
  z.object({ type: z.literal('scan'), label, scanId: idSchema }),
  z.object({ type: z.literal('link'), label, url: z.url() }),
]);

export const chatMessageSchema = z.object({
  id: idSchema,
  userId: z.string(),
  caseId: idSchema.nullable(),
  role: z.enum(['user', 'assistant']),
  /** Plain paragraphs, with a blank line between them. */
  content: z.string(),
  links: z.array(chatLinkSchema),
  createdAt: instantSchema,
});

export type ChatRequest = z.infer<typeof chatRequestSchema>;
export type ChatLink = z.infer<typeof chatLinkSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
