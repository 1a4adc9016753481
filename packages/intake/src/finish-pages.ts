import pLimit from 'p-limit';

/** A page's text, or the slow work that will give it. */
export type PlannedPage = string | (() => Promise<string>);

/**
 * Starts only a few slow pages at a time, so that another user's three photos take turns with
 * these thirty, and so that a failure leaves little work behind.
 */
export const finishPages = (
  planned: PlannedPage[],
  atOnce: number,
  onProgress?: (pagesDone: number) => void,
) => {
  const inTurn = pLimit(atOnce);
  let hasFailed = false;
  let pagesDone = planned.filter((page) => typeof page === 'string').length;
  if (pagesDone > 0) onProgress?.(pagesDone);

  const finish = async (work: () => Promise<string>) => {
    try {
      const text = await work();
      if (!hasFailed) onProgress?.(++pagesDone);
      return text;
    } catch (error) {
      hasFailed = true;
      inTurn.clearQueue();
      throw error;
    }
  };
  return Promise.all(
    planned.map((page) => (typeof page === 'string' ? page : inTurn(finish, page))),
  );
};
