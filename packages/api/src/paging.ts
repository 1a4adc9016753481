import { z } from 'zod';
import { idSchema } from './values';

export const PAGE_SIZE = 50;

/** Long lists come newest first. `before` is the ID of the last row of the previous page. */
export const pageQuerySchema = z.object({
  caseId: idSchema.optional(),
  before: idSchema.optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;
