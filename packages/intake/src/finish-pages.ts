/** A page's text, or the slow work that will give it. */
export type PlannedPage = string | (() => Promise<string>);

/** One slow page at a time, so that another user's three photos take turns with these thirty. */
export const finishPages = async (
  planned: PlannedPage[],
  onProgress?: (pagesDone: number) => void,
) => {
  let pagesDone = planned.filter((page) => typeof page === 'string').length;
  if (pagesDone > 0) onProgress?.(pagesDone);

  const texts: string[] = [];
  for (const page of planned) {
    if (typeof page === 'string') {
      texts.push(page);
    } else {
      texts.push(await page());
      onProgress?.(++pagesDone);
    }
  }
  return texts;
};
