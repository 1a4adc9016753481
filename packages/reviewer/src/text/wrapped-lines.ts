import type { Line } from './lines';
import { endsSentence, listMarkerOf, looksLikeTitle } from './markers';

const NARROWEST_COLUMN = 16;
const WIDEST_COLUMN = 240;
const NEARBY_LINES = 3;
/** Letters differ in width, so a line can be full with fewer of them than its neighbors. */
const USABLE_WIDTH = 0.9;
const FULL_LINE_SHARE = 0.7;
const CAPITAL_EXTRA_WIDTH = 0.45;
const DANGLING_END =
  /(?:,|\b(?:an?|and|any|are|as|at|be|by|for|from|if|in|is|its|may|not|of|on|or|shall|such|than|that|the|this|to|under|will|with|your))$/i;
const RUN_IN_HEADING = /^([^.:]{3,60})[.:](?:\s|$)/;
const TEXT_AFTER_HEADING = /\p{L}{3}\. \S/u;
const ENDS_WITH_SUM = /(?:\$ ?[\d,.]{1,12}|\d%)$/;
const ENDS_IN_CAPITALS = /\p{Lu}{2}\S{0,2}$/u;
const OPENS_IN_CAPITALS = /^\P{Ll}{0,30}\p{Lu}(?:[.,;]| \p{Lu}{2})/u;

export const columnWidthAt = (lines: Line[], index: number): number =>
  Math.max(
    ...lines
      .slice(Math.max(0, index - NEARBY_LINES), index + NEARBY_LINES)
      .map((line) => line.text.length),
  );

const printedWidthOf = (text: string): number =>
  text.length + (text.match(/[A-Z]/g)?.length ?? 0) * CAPITAL_EXTRA_WIDTH;

const bodyOf = ({ text }: Line): string => text.slice(listMarkerOf(text).length);

export const couldBeTitle = (line: Line): boolean =>
  looksLikeTitle(bodyOf(line)) && !TEXT_AFTER_HEADING.test(bodyOf(line));

const opensWithHeading = (line: string): boolean =>
  looksLikeTitle(RUN_IN_HEADING.exec(line)?.[1] ?? line);

/** As in "thirty (30) days", "Section 4." and "under Section 4". */
const isInsideSentence = (marker: string, before: string): boolean =>
  marker.startsWith('(') ||
  /(?:section|paragraph|\$)$/i.test(before) ||
  (/^[a-z§]{1,9} /i.test(marker) && DANGLING_END.test(before));

interface Wrapping {
  /** The column's, in characters. */
  width: number;
  /** A line that began in mid-sentence is no title, though capitals can make it look like one. */
  beganMidSentence: boolean;
}

export const continuesParagraph = (
  previous: Line,
  next: Line,
  { width, beganMidSentence }: Wrapping,
): boolean => {
  if (previous.isMarkedHeading || next.isMarkedHeading) return false;
  const body = bodyOf(previous);
  if (!body) return true;

  const tail = body.slice(-16);
  const used = printedWidthOf(previous.text);
  const isWrapped = width >= NARROWEST_COLUMN && previous.text.length <= WIDEST_COLUMN;
  const hadNoRoom = isWrapped && used + `${next.text} `.indexOf(' ') >= width * USABLE_WIDTH;
  const isFull = hadNoRoom || (isWrapped && used >= width * FULL_LINE_SHARE);
  const isTitle = () => !beganMidSentence && couldBeTitle(previous);
  const marker = listMarkerOf(next.text);

  if (endsSentence(tail)) {
    return hadNoRoom && !next.followsBlank && !marker && !opensWithHeading(next.text);
  }
  if (marker) {
    const isBetweenItems = next.followsBlank || /[:;](?: and| or)?$/.test(tail);
    return isFull && isInsideSentence(marker, tail) && !isBetweenItems;
  }
  if (next.text.includes('\t')) return isFull && !body.includes('\t') && DANGLING_END.test(tail);
  if (/^\p{Ll}/u.test(next.text)) return !next.followsBlank || isFull || /\p{Lu}/u.test(body);
  if (body.includes('\t') || tail.endsWith(':')) return false;
  if (DANGLING_END.test(tail)) return isFull || !isTitle();
  if (next.followsBlank) return isFull && /\s\p{Ll}+$/u.test(tail) && !opensWithHeading(next.text);
  if (ENDS_WITH_SUM.test(tail) && /^\p{Lu}\p{Ll}/u.test(next.text)) return false;
  if (/^[^.:]{3,40}: /.test(next.text) && body.includes(': ')) return false;
  if (isTitle() && /\p{Ll}/u.test(next.text)) {
    return hadNoRoom && ENDS_IN_CAPITALS.test(tail) && OPENS_IN_CAPITALS.test(next.text);
  }
  return isFull || (previous.pageIndex !== next.pageIndex && body.length > WIDEST_COLUMN);
};
