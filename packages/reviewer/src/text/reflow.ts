import type { ContractText } from '@evenhand/api';
import { linesOf, type Line } from './lines';
import { endsSentence, listMarkerOf, looksLikeTitle } from './markers';

export const PARAGRAPH_BREAK = '\n\n';

const NARROWEST_COLUMN = 16;
const WIDEST_COLUMN = 240;
const NEARBY_LINES = 3;
/** Letters differ in width, so a line can be full with fewer of them than its neighbors. */
const USABLE_WIDTH = 0.9;
const FULL_LINE_SHARE = 0.7;
const DANGLING_END =
  /(?:,|\b(?:an?|and|any|are|as|at|be|by|for|from|if|in|is|its|may|not|of|on|or|shall|such|than|that|the|this|to|will|with|your))$/i;
const COMPOUND_START =
  /\b(?:non|self|co|one|two|three|six|twelve|twenty|thirty|forty|sixty|ninety|third|then|month|year|to|full|as|by)-$/i;
const RUN_IN_HEADING = /^([^.:]{3,60})[.:](?:\s|$)/;
const ENDS_WITH_SUM = /(?:\$ ?[\d,.]{1,12}|\d%)$/;

const columnWidthAt = (lines: Line[], index: number): number =>
  Math.max(
    ...lines
      .slice(Math.max(0, index - NEARBY_LINES), index + NEARBY_LINES)
      .map((line) => line.text.length),
  );

const opensWithHeading = (line: string): boolean =>
  looksLikeTitle(RUN_IN_HEADING.exec(line)?.[1] ?? line);

const continuesParagraph = (previous: Line, next: Line, width: number): boolean => {
  if (previous.isMarkedHeading || next.isMarkedHeading) return false;
  const body = previous.text.slice(listMarkerOf(previous.text).length);
  if (!body) return true;

  const tail = body.slice(-16);
  const isWrapped = width >= NARROWEST_COLUMN && previous.text.length <= WIDEST_COLUMN;
  const nextWordWouldFit =
    previous.text.length + `${next.text} `.indexOf(' ') < width * USABLE_WIDTH;
  const isFull =
    isWrapped && (previous.text.length >= width * FULL_LINE_SHARE || !nextWordWouldFit);
  const marker = listMarkerOf(next.text);

  if (endsSentence(tail)) {
    return (
      isFull && !nextWordWouldFit && !next.followsBlank && !marker && !opensWithHeading(next.text)
    );
  }
  if (marker) {
    const isBetweenItems = next.followsBlank || /[:;](?: and| or)?$/.test(tail);
    const isInlineNumber = marker.startsWith('(') || /(?:section|paragraph|\$)$/i.test(tail);
    return isFull && isInlineNumber && !isBetweenItems;
  }
  if (next.text.includes('\t')) return isFull && !body.includes('\t') && DANGLING_END.test(tail);
  if (/^\p{Ll}/u.test(next.text)) return !next.followsBlank || isFull || /\p{Lu}/u.test(body);
  if (body.includes('\t') || tail.endsWith(':')) return false;
  if (DANGLING_END.test(tail)) return isFull || !looksLikeTitle(body);
  if (next.followsBlank) return isFull && /\s\p{Ll}+$/u.test(tail) && !opensWithHeading(next.text);
  if (ENDS_WITH_SUM.test(tail) && /^\p{Lu}\p{Ll}/u.test(next.text)) return false;
  if (/^[^.:]{3,40}: /.test(next.text) && body.includes(': ')) return false;
  if (looksLikeTitle(body) && /\p{Ll}/u.test(next.text)) return false;
  return isFull || (previous.pageIndex !== next.pageIndex && body.length > WIDEST_COLUMN);
};

const isBrokenWord = (previous: string, next: string): boolean =>
  /^(?:\p{L}-\p{Ll}.|\p{Lu}-\p{Lu}{2})/u.test(previous.slice(-2) + next.slice(0, 2));

/** Joins wrapped lines and broken words into paragraphs. Every letter and digit is kept, in order. */
export const reflow = (pages: readonly string[]): ContractText => {
  const lines = pages.flatMap(linesOf);
  const pieces: string[] = [];
  const pageStarts: number[] = [];
  let length = 0;

  lines.forEach((line, index) => {
    while (pageStarts.length <= line.pageIndex) pageStarts.push(length);
    const next = lines[index + 1];
    let piece = line.text;
    if (next && next.pageIndex > line.pageIndex + 1) {
      piece += PARAGRAPH_BREAK;
    } else if (next && isBrokenWord(piece, next.text)) {
      if (!COMPOUND_START.test(piece.slice(-12))) piece = piece.slice(0, -1);
    } else if (next) {
      const width = columnWidthAt(lines, index + 1);
      piece += continuesParagraph(line, next, width) ? ' ' : PARAGRAPH_BREAK;
    }
    pieces.push(piece);
    length += piece.length;
  });

  while (pageStarts.length < pages.length) pageStarts.push(length);
  return { text: pieces.join(''), pageStarts };
};
