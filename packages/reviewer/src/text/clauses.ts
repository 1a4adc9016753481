import { endsSentence, listMarkerOf, looksLikeTitle } from './markers';
import { PARAGRAPH_BREAK } from './reflow';
import { splitSentences } from './sentences';
import type { Span } from './span';

/** A paragraph, list item or table row. */
export interface Clause extends Span {
  heading: string | null;
  /** Everything under the same heading or number. */
  section: Span;
}

export interface Sentence extends Span {
  clause: Clause;
  /** For a list item, the words that introduce the list: "Employee shall not:". */
  leadIn: Span | null;
}

const RUN_IN_HEADING = /^(.{2,90}?)(?:[.:]| [-–—])\s(?=\S)/;
const WHOLE_NUMBER = /^\D{0,10}\d{1,3}[.):]?\s*$/;
const SHORT_PHRASE = /^\p{Lu}[\p{L}'’&/,-]*(?: [\p{L}'’&/,-]+){0,5}\??$/u;
const STATEMENT =
  /\b(?:no|not|non|is|are|will|shall|must|may|appl(?:y|ies)|pays?|waives?|renews?|keeps?)\b/i;

const isLabel = (text: string, mostWords: number): boolean =>
  SHORT_PHRASE.test(text) && text.split(' ').length <= mostWords && !STATEMENT.test(text);

/** The heading that a paragraph is or opens with, and how many characters it takes up. */
const headingOf = (body: string, isNumbered: boolean): { title: string; length: number } | null => {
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

/** Divides reflowed text into sentences that know their clause, heading and section. */
export const splitContract = (text: string): Sentence[] => {
  const sentences: Sentence[] = [];
  let heading: string | null = null;
  let isHeadingNumbered = false;
  let section: Span = { start: 0, end: 0 };
  let leadIn: Span | null = null;
  let start = 0;

  for (const paragraph of text.split(PARAGRAPH_BREAK)) {
    const end = start + paragraph.length;
    const marker = listMarkerOf(paragraph);
    const body = paragraph.slice(marker.length);
    const isBullet = marker !== '' && !/\w/.test(marker);
    const own = isBullet && !/[.:] /.test(body) ? null : headingOf(body, marker !== '');
    const isNewNumber = WHOLE_NUMBER.test(marker) && !marker.startsWith('(');

    if (own) {
      heading = own.title;
      isHeadingNumbered = marker !== '' || own.length < body.length || start === 0;
    } else if (isNewNumber && isHeadingNumbered && !leadIn) {
      heading = null;
    }
    if (own || heading === null) section = { start, end };
    section.end = end;
    const isListItem = marker !== '' || /^\p{Ll}/u.test(body) || !endsSentence(body);
    if (!isListItem || (own && own.length > 0 && (isNewNumber || !marker))) leadIn = null;

    const clause = { start, end, heading, section };
    const spans = splitSentences(paragraph, marker.length + (own?.length ?? 0));
    for (const [index, span] of spans.entries()) {
      sentences.push({
        start: start + span.start,
        end: start + span.end,
        clause,
        leadIn: index === 0 ? leadIn : null,
      });
    }
    if (spans.length > 0 && paragraph.endsWith(':')) leadIn = sentences.at(-1) ?? null;
    else if (endsSentence(body) && /^\p{Ll}/u.test(body)) leadIn = null;
    start = end + PARAGRAPH_BREAK.length;
  }
  return sentences;
};
