import { z } from 'zod';
import { errorCodeSchema } from './errors';
import { LIMITS } from './limits';
import { paperSchema } from './papers';
import { contractKindSchema, flagSchema, glanceSchema, viewpointSchema } from './review';
import { riskBandSchema } from './risk';
import { stateSchema } from './states';
import { idSchema, instantSchema, textSchema } from './values';

const scanTitleSchema = textSchema(LIMITS.titleCharacters).min(1, 'Enter a name');

/** Sent as JSON beside `pages`, or as form fields beside `files`. */
export const scanOptionsSchema = z.object({
  caseId: idSchema.nullish(),
  state: stateSchema.nullish(),
  title: scanTitleSchema.nullish(),
  /** The scan of an earlier version to compare this one with. */
  revisionOf: idSchema.nullish(),
  /** Made by the caller, so that a request sent again after a lost reply gives the same scan. */
  requestId: idSchema.nullish(),
});

export const pagesSchema = z.object({ pages: z.array(z.string()).min(1, 'Add at least one page') });

export const textScanSchema = scanOptionsSchema.extend(pagesSchema.shape);

export const scanChangeSchema = z.object({
  caseId: idSchema.nullable().optional(),
  title: scanTitleSchema.optional(),
});

export const viewpointChoiceSchema = z.object({
  userParty: textSchema(LIMITS.titleCharacters).min(1).optional(),
  contractKind: contractKindSchema.optional(),
});

export const scanSummarySchema = z.object({
  id: idSchema,
  caseId: idSchema.nullable(),
  title: z.string(),
  sourceType: z.enum(['pdf', 'docx', 'photos']),
  createdAt: instantSchema,
  status: z.enum(['uploading', 'extracting', 'analyzing', 'done', 'failed']),
  errorCode: errorCodeSchema.nullable(),
  pageCount: z.int(),
  riskScore: z.int().nullable(),
  riskBand: riskBandSchema.nullable(),
  severeCount: z.int(),
  /** Zero-based, like `pageIndex`. */
  unreadPages: z.array(z.int()),
  /** Printed page numbers that the upload skips. */
  missingPages: z.array(z.int()),
});

export const scanSchema = scanSummarySchema.extend({
  state: stateSchema.nullable(),
  revisionOf: idSchema.nullable(),
  errorMessage: z.string().nullable(),
  /** Progress while the status is `extracting`. */
  pagesDone: z.int(),
  /** Zero-based pages that repeat an earlier one, and were left out. */
  duplicatePages: z.array(z.int()),
  clauseCount: z.int(),
  reviewer: z.enum(['built_in', 'language_model']).nullable(),
  viewpoint: viewpointSchema.nullable(),
  glance: glanceSchema.nullable(),
  /** What was read from a court paper that was sent in place of a contract. */
  paper: paperSchema.nullable(),
  /** Worst first. */
  flags: z.array(flagSchema),
});

export const flagChangeSchema = z.object({
  change: z.enum(['removed', 'softened', 'unchanged', 'worsened', 'new']),
  before: flagSchema.nullable(),
  after: flagSchema.nullable(),
});

export const revisionSchema = z.object({
  scoreBefore: z.int(),
  scoreAfter: z.int(),
  changes: z.array(flagChangeSchema),
});

export type ScanOptions = z.infer<typeof scanOptionsSchema>;
export type ScanChange = z.infer<typeof scanChangeSchema>;
export type ViewpointChoice = z.infer<typeof viewpointChoiceSchema>;
export type ScanSummary = z.infer<typeof scanSummarySchema>;
export type Scan = z.infer<typeof scanSchema>;
export type FlagChange = z.infer<typeof flagChangeSchema>;
export type Revision = z.infer<typeof revisionSchema>;
