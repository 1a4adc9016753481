import { endOfLast, has, loose, upTo } from './loose';

const HEADING_REACH = 70;
const PHRASE_EDGE = /[\n\t.:!|§()]/g;
// An "l" may be a misread capital I.
const STARTS_LOWERCASE = /^[a-km-z]/;
const SENTENCE_WORD =
  /\b(shall|will(?! county)|may(not|be)?(?! \d)|must|can|could|be|is|are|was|has|have|if|you|your|do not use|agrees?|waives?)\b/i;
const LEADS_IN =
  /(\b(an|(or|of|use)?[tf][hb][ec]|any|of|to|or|in|for|by|as|avoid|use)|[a-z]{2} a)\s?$/i;
const RUNS_ON = /^,?\s(may|will|can|could|shall|being|or|cases|against you)\b/i;
const EMPTY_BOX = /(\[\s?\]|\(\s?\)|[☐□❑])\s?$/;
const LETTERED_PART = loose(/(division|part|dept|department|room|exhibit|suite) a\s$/);

const isHeading = (text: string, { index, 0: words }: RegExpExecArray) => {
  const before = text.slice(Math.max(0, index - HEADING_REACH), index);
  const after = text.slice(index + words.length, index + words.length + HEADING_REACH);
  const phrase = `${before.slice(endOfLast(before, PHRASE_EDGE))} ${upTo(after, PHRASE_EDGE)}`;
  const isLedIn = LEADS_IN.test(before) && !has(before, LETTERED_PART);
  const isInSentence = isLedIn || SENTENCE_WORD.test(phrase) || RUNS_ON.test(after);
  return !isInSentence && !STARTS_LOWERCASE.test(words) && !EMPTY_BOX.test(before);
};

/** A caption's right column, read downward, since a title there wraps between the parties' names. */
export const rightColumnOf = (text: string): string =>
  text
    .split('\n')
    .flatMap((line) => line.split(/(?:^|\s)[)§|:]\s/).slice(1))
    .join('\n');

/** Whether the words stand as a title or in a caption, rather than in a sentence or by an empty box. */
export const hasHeading = (text: string, pattern: RegExp): boolean =>
  has(text, pattern) && [...text.matchAll(pattern)].some((match) => isHeading(text, match));
