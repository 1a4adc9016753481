import { headingOf, isBareValue } from './headings';
import { endsSentence, listMarkerOf } from './markers';
import { PARAGRAPH_BREAK } from './reflow';
import { splitSentences } from './sentences';
import { cut, type Span } from './span';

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

const CONTRACT_TITLE = /\b(?:agreement|contract|lease|terms|conditions|note|application)$/i;
const TITLE_REACH = 200;
const WHOLE_NUMBER = /^\D{0,10}\d{1,3}[.):]?\s*$/;
const UNFINISHED = /(?:,|—|\b(?:not|to|indirectly))$/;

/** Divides reflowed text into sentences that know their clause, heading and section. */
export const splitContract = (text: string): Sentence[] => {
  const sentences: Sentence[] = [];
  let heading: string | null = null;
  let isHeadingNumbered = false;
  let section: Span = { start: 0, end: 0 };
  let leadIn: Span | null = null;
  let labelStart: number | null = null;
  let start = 0;

  for (const paragraph of text.split(PARAGRAPH_BREAK)) {
    const end = start + paragraph.length;
    const marker = listMarkerOf(paragraph);
    const body = paragraph.slice(marker.length);
    const isBullet = marker !== '' && !/\w/.test(marker);
    const own = isBullet && !/[.:] /.test(body) ? null : headingOf(body, marker !== '');
    const isNewNumber = WHOLE_NUMBER.test(marker) && !marker.startsWith('(');

    if (own) {
      heading = start < TITLE_REACH && CONTRACT_TITLE.test(paragraph) ? null : own.title;
      isHeadingNumbered = marker !== '' || own.length < body.length || start === 0;
    } else if (isNewNumber && isHeadingNumbered && !leadIn) {
      heading = null;
    }
    if (own || heading === null) section = { start, end };
    section.end = end;
    const isListItem = marker !== '' || /^\p{Ll}/u.test(body) || !endsSentence(body);
    if (!isListItem || (own && own.length > 0 && (isNewNumber || !marker))) leadIn = null;

    const clause = { start, end, heading, section };
    if (own && heading) labelStart = start + marker.length;
    else if (marker) labelStart = null;
    const spans = splitSentences(paragraph, marker.length + (own?.length ?? 0));
    for (const [index, span] of spans.entries()) {
      const from =
        labelStart !== null && isBareValue(cut(paragraph, span)) ? labelStart : start + span.start;
      sentences.push({
        start: from,
        end: start + span.end,
        clause,
        leadIn: index === 0 ? leadIn : null,
      });
      labelStart = null;
    }
    const opensList: boolean =
      paragraph.endsWith(':') || (!leadIn && UNFINISHED.test(paragraph.slice(-12)));
    if (spans.length > 0 && opensList) leadIn = sentences.at(-1) ?? null;
    else if (endsSentence(body) && /^\p{Ll}/u.test(body)) leadIn = null;
    start = end + PARAGRAPH_BREAK.length;
  }
  return sentences;
};
