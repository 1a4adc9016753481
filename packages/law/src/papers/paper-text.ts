import { withFewAccents } from '@evenhand/api';
import { loose, upTo } from './loose';

// A cover sheet lists every type of case, evictions and judgments among them.
const LIST_OF_CASE_TYPES = loose(/case type that best describes|case fits more than one type/);

const MAIL_QUOTE = /^(?:> ?){1,4}/gm;
const LINE_NUMBER = /^[12]?\d(\s|$)/gm;

const withoutLineNumbers = (text: string) => {
  const isPleadingPaper = (text.match(LINE_NUMBER)?.length ?? 0) >= 5;
  return isPleadingPaper ? text.replace(LINE_NUMBER, '') : text;
};

// Titles are told from sentences by their capitals, so text without any is read as if all in capitals.
const withCapitals = (text: string) => (/\p{Lu}/u.test(text) ? text : text.toUpperCase());

/** The start of the pages as trimmed lines, with a tab wherever a wide gap may part two columns. */
export const openingOf = (pages: string[], length: number): string => {
  let text = '';
  for (const page of pages) {
    if (text.length >= length) break;
    const start = page.trimStart().slice(0, length - text.length);
    text += `${withCapitals(upTo(start, LIST_OF_CASE_TYPES))}\n`;
  }
  return withoutLineNumbers(
    withFewAccents(text)
      .normalize('NFKC')
      .slice(0, length)
      .replace(/\p{Cf}/gu, '')
      .replace(MAIL_QUOTE, '')
      .replace(/[‘’`]/g, "'")
      .replace(/[‐-―−]/g, '-')
      .replace(/\s{2,}|[^\S \n]/g, (gap) => {
        if (/[\n\r\f\v\u2028\u2029]/.test(gap)) return '\n';
        return gap === '  ' ? ' ' : '\t';
      })
      .trim(),
  );
};

const MOST_LINES = 250;
const LONGEST_LINE = 600;

export const linesOf = (text: string): string[] =>
  text.split('\n', MOST_LINES).map((line) => line.slice(0, LONGEST_LINE));

const MOST_MENTIONS = 200;

export type Mention = { match: RegExpExecArray; before: string; after: string };

/** Each match with the words on either side, on one line, stopping at the neighboring matches. */
export const mentionsOf = (text: string, pattern: RegExp, reach: number): Mention[] =>
  [...text.matchAll(pattern)].slice(0, MOST_MENTIONS).map((match, position, matches) => {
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
