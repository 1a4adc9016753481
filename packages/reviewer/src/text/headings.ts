import { endsSentence, looksLikeTitle } from './markers';

const RUN_IN_HEADING =
  /^(.{2,90}?)(?:[.:]| [-–—])\s(?=\S)(?<!(?:Inc|Ltd|Co|Corp|No|Mrs?|Ms|Dr|St)\. )/;
const SHORT_PHRASE = /^\p{Lu}[\p{L}'’&/,-]*(?: [\p{L}'’&/,-]+){0,5}\??$/u;
const STATEMENT =
  /\b(?:no|not|non|is|are|will|shall|must|may|appl(?:y|ies)|pays?|waives?|renews?|keeps?)\b/i;

const isLabel = (text: string, mostWords: number): boolean =>
  SHORT_PHRASE.test(text) && text.split(' ').length <= mostWords && !STATEMENT.test(text);

/** The heading that a paragraph is or opens with, and how many characters it takes up. */
export const headingOf = (
  body: string,
  isNumbered: boolean,
): { title: string; length: number } | null => {
  const title = body.replace(/[.:]$/, '');
  if (looksLikeTitle(title) || (body.length < 60 && !body.endsWith('.') && isLabel(title, 6))) {
    const isTerm = endsSentence(body) && (/^no\b/i.test(body) || /^(?:[^\sa-z]+ ){4}/.test(body));
    if (!isTerm) return { title, length: body.length };
  }
  const [opening, runIn] = RUN_IN_HEADING.exec(body) ?? [];
  if (!opening || !runIn) return null;
  const isSetOff = isNumbered || !opening.includes('.');
  if (!looksLikeTitle(runIn) && !isLabel(runIn, isSetOff ? 5 : 3)) return null;
  // In "Late fee: $25" the label is half of the term, so it stays in the quote.
  const isFieldLabel = !opening.includes('.') && body.length - opening.length < 80;
  return { title: runIn, length: isFieldLabel ? 0 : opening.length };
};

/** A value that means nothing without the heading before it, like "Up to $25" under "Late Payment". */
export const isBareValue = (text: string): boolean =>
  text.length < 140 &&
  /[\d$%]|^none\b/i.test(text) &&
  !/\b(?:is|are|will|shall|must|may|you|we|it)\b/i.test(text);
