import { z } from 'zod';
import { idSchema } from './values';

export const PAGE_SIZE = 50;

export const caseQuerySchema = z.object({ caseId: idSchema.optional() });

/** Long lists come newest first. `before` is the ID of the last row of the previous page. */
export const pageQuerySchema = caseQuerySchema.extend({ before: idSchema.optional() });

export type PageQuery = z.infer<typeof pageQuerySchema>;
