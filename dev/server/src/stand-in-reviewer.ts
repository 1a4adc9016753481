import type { Reviewer } from '@evenhand/server/review/reviewer';
import { z } from 'zod';

export const reviewerModeSchema = z.enum(['real', 'canned', 'failing']);

/** By user, so that one test's failing reviewer leaves the others alone. */
export type ReviewerModes = Map<string, z.infer<typeof reviewerModeSchema>>;

const CANNED_CONTRACT = `1. This agreement renews automatically for another 12 months unless you cancel 60 days before it ends.

2. You must pay a late fee of $50 for any payment that we receive after its due date.`;

export const withStandIns = (real: Reviewer, modes: ReviewerModes): Reviewer => ({
  ...real,
  review: async (request) => {
    const mode = modes.get(request.userId ?? '');
    if (mode === 'failing') throw new Error('The stand-in reviewer was told to fail');
    return real.review(mode === 'canned' ? { ...request, pages: [CANNED_CONTRACT] } : request);
  },
});
