import { AppError, LIMITS, type StateCode, type ViewpointChoice } from '@evenhand/api';
import { createThreadPool } from '@evenhand/intake/threads';
import type { LanguageModel } from '../adapters/language-model';
import { findLeads } from './find-leads';
import type { Outcome } from './outcome';
import type { ReviewTasks } from './review.thread';

export interface ReviewRequest {
  userId?: string;
  pages: string[];
  state: StateCode | null;
  choice?: ViewpointChoice;
}

export interface Reviewer {
  review(request: ReviewRequest): Promise<Outcome>;
  /** Leaves out the operator's model: starting must not wait on it, or pay for it. */
  warmUp(pages: string[]): Promise<unknown>;
  close(): Promise<void>;
}

export const createReviewer = (
  languageModel: LanguageModel | null,
  timeoutMs: number = LIMITS.scanStepMs,
): Reviewer => {
  const threads = createThreadPool<ReviewTasks>(import.meta.url, 'review', {
    minThreads: 1,
    maxThreads: 2,
    timeoutMs,
  });

  const askModel = async (pages: string[], signer?: string) => {
    if (!languageModel) return undefined;
    const deadline = AbortSignal.timeout(timeoutMs);
    const otherParts = new AbortController();
    const signal = AbortSignal.any([deadline, otherParts.signal]);
    try {
      return await findLeads(languageModel, { text: pages.join('\n'), signer, signal });
    } catch (cause) {
      otherParts.abort();
      throw new AppError(deadline.aborted ? 'timeout' : 'review_failed', undefined, { cause });
    }
  };

  const review = async ({ pages, state, choice }: ReviewRequest, ask?: typeof askModel) => {
    const admitted = await threads.run('admit', pages);
    if ('refusal' in admitted) return admitted.refusal;
    const leads = await ask?.(admitted.reading.pages, choice?.userParty);
    return threads.run('review', { ...admitted, state, choice, leads });
  };

  return {
    review: (request) => review(request, askModel),
    warmUp: (pages) => review({ pages, state: 'TX' }),
    close: threads.close,
  };
};
