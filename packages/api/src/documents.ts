import { z } from 'zod';
import { stateSchema } from './states';
import { answersSchema, TEMPLATE_KINDS } from './templates';
import { idSchema, instantSchema, textSchema } from './values';

/** As the user typed them. The template's fields say how each is read. */
const typedAnswersSchema = z.record(z.string(), z.unknown());

export const documentRequestSchema = z.object({
  /** Made by the caller, so that a repeated request names the same document. */
  id: idSchema,
  caseId: idSchema,
  templateCode: textSchema(60),
  /** The version whose questions were answered. The newest, if left out. */
  templateVersion: z.int().optional(),
  answers: typedAnswersSchema.default({}),
  final: z.boolean().default(false),
});

export const regenerationSchema = z.object({ answers: typedAnswersSchema.nullish() });

export const documentChangeSchema = z.object({ status: z.enum(['final', 'filed']) });

export const documentSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  templateCode: z.string(),
  templateVersion: z.int(),
  kind: z.enum(TEMPLATE_KINDS),
  /** The state whose law it was written for. */
  state: stateSchema,
  title: z.string(),
  answers: answersSchema,
  status: z.enum(['draft', 'final', 'filed']),
  /** By Pro or a credit. A final worksheet is free, and so not paid. */
  paid: z.boolean(),
  purchaseId: z.string().nullable(),
  /** Changes whenever the PDF does. */
  pdfRef: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type TypedAnswers = z.infer<typeof typedAnswersSchema>;
export type DocumentRequest = z.infer<typeof documentRequestSchema>;
export type DocumentChange = z.infer<typeof documentChangeSchema>;
export type GeneratedDocument = z.infer<typeof documentSchema>;
