import pLimit from 'p-limit';

/** A page's text, or the slow work that will give it. */
export type PlannedPage = string | (() => Promise<string>);

/** A few slow pages at a time, so that another user's three photos take turns with these thirty. */
export const finishPages = (
  planned: PlannedPage[],
  pagesAtOnce: number,
  onProgress?: (pagesDone: number) => void,
) => {
  let pagesDone = planned.filter((page) => typeof page === 'string').length;
  if (pagesDone > 0) onProgress?.(pagesDone);

  const inTurn = pLimit(pagesAtOnce);
  const texts = planned.map(async (page) => {
    if (typeof page === 'string') return page;
    const text = await inTurn(page);
    onProgress?.(++pagesDone);
    return text;
  });
  // Once a page has failed, the rest aren't worth reading.
  return Promise.all(texts).finally(inTurn.clearQueue);
};
