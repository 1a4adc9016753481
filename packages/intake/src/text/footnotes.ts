import { endsSentence, startsMidSentence } from './sentences';

const FOOTNOTE = /^(?:\d{1,2}|[*†‡]{1,3}|\[\d{1,2}\])\s?\p{Lu}/u;

/** Moves a page's footnotes above its last paragraph when that runs on to the next page. */
export const liftFootnotes = (page: string, nextPage: string) => {
  if (!startsMidSentence(nextPage) || !endsSentence(page)) return page;
  const paragraphs = page.split('\n\n');
  const index = paragraphs.findLastIndex((paragraph) => !FOOTNOTE.test(paragraph));
  const body = paragraphs[index];
  if (body === undefined || endsSentence(body)) return page;
  return [...paragraphs.toSpliced(index, 1), body].join('\n\n');
};
