import { endOfLast, has, loose, upTo } from './loose';

/** The start of the pages as trimmed lines, with a tab wherever a wide gap may part two columns. */
export const openingOf = (pages: string[], length: number): string =>
  pages
    .reduce((text, page) => (text.length < length ? `${text}\n${page.slice(0, length)}` : text), '')
    .slice(0, length)
    .normalize('NFKC')
    .replace(/[‘’`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s{2,}|[^\S \n]/g, (gap) => (/[\n\r\f]/.test(gap) ? '\n' : '\t'))
    .trim();

export type Mention = { match: RegExpExecArray; before: string; after: string };

/** Each match with the words on either side, on one line, stopping at the neighboring matches. */
export const mentionsOf = (text: string, pattern: RegExp, reach: number): Mention[] =>
  [...text.matchAll(pattern)].map((match, position, matches) => {
    const previous = matches[position - 1];
    const from = Math.max(previous ? previous.index + previous[0].length : 0, match.index - reach);
    const end = match.index + match[0].length;
    const to = Math.min(matches[position + 1]?.index ?? text.length, end + reach);
    return {
      match,
      before: text.slice(from, match.index).replace(/[\s_]+/g, ' '),
      after: text.slice(end, to).replace(/[\s_]+/g, ' '),
    };
  });

const HEADING_REACH = 70;
const PHRASE_EDGE = /[\n\t.:!|§()]/g;
const LOWERCASE_WORD = /^[a-km-z]|\s[a-km-z][a-z]{5}/;
const SENTENCE_WORD =
  /\b(shall|will|may|must|can|could|be|is|are|was|has|have|if|you|your|agrees?|waives?)\b/i;
const LEADS_IN = /(\b(an|the|any|of|to|or|in|for|by|as|avoid|use)|[a-z]{2} a)\s$/i;
const RUNS_ON = /^,?\s(may|will|can|could|shall|being|or|cases|against you)\b/i;
const EMPTY_BOX = /(\[\s?\]|\(\s?\)|[☐□❑])\s?$/;
const LETTERED_PART = loose(/(division|part|dept|department|room|exhibit|suite) a\s$/);

const isHeading = (text: string, { index, 0: words }: RegExpExecArray) => {
  const before = text.slice(Math.max(0, index - HEADING_REACH), index);
  const after = text.slice(index + words.length, index + words.length + HEADING_REACH);
  const phrase = `${before.slice(endOfLast(before, PHRASE_EDGE))} ${upTo(after, PHRASE_EDGE)}`;
  const isLedIn = LEADS_IN.test(before) && !has(before, LETTERED_PART);
  const isInSentence = isLedIn || SENTENCE_WORD.test(phrase) || RUNS_ON.test(after);
  return !isInSentence && !LOWERCASE_WORD.test(words) && !EMPTY_BOX.test(before);
};

/** Whether the words stand as a title or in a caption, rather than in a sentence or by an empty box. */
export const hasHeading = (text: string, pattern: RegExp): boolean =>
  has(text, pattern) && [...text.matchAll(pattern)].some((match) => isHeading(text, match));
