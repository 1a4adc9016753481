import type { Span } from './span';

const SENTENCE_END = /[.!?]["'”’)\]]{0,3}\s/g;
const ABBREVIATION =
  /(?:^|[^\p{L}'’])(?:mrs?|ms|dr|st|jr|sr|vs?|sec|art|para|apt|ste|ave|blvd|rd|dept|approx|cal|civ|fla|stat|seq|e\.g|i\.e|p\.o|u\.s|u\.s\.c|c\.f\.r)$/iu;
const MAY_END_SENTENCE =
  /(?:^|[^\p{L}'’])(?:inc|ltd|llc|co|corp|etc|nos?|mo|yr|hr|ft|sq|min|max|jan|feb|aug|sept?|oct|nov|dec|\p{L})$/iu;
const SENTENCE_OPENER = /^(?:The|This|If|You|Your|We|Any|All|A|An|In|It|No|Each|After|There) /;
/** A period before these is a comma that recognition misread. */
const CARRIES_ON =
  /^(?:which|and |or |nor |but |plus |even |unless |except |includ|whether |provided|shall |will )/;
const LONGEST_SENTENCE = 1100;
const SHORTEST_PIECE = 200;

const isBoundary = (before: string, after: string): boolean => {
  if (ABBREVIATION.test(before) || CARRIES_ON.test(after)) return false;
  return !MAY_END_SENTENCE.test(before) || SENTENCE_OPENER.test(after);
};

/** Cuts a run-on at its last semicolon, comma or space, so that no quote fills a screen. */
const piecesOf = (paragraph: string, { start, end }: Span): Span[] => {
  const pieces: Span[] = [];
  let from = start;
  while (end - from > LONGEST_SENTENCE) {
    const window = paragraph.slice(from, from + LONGEST_SENTENCE - SHORTEST_PIECE);
    const pause = [
      window.lastIndexOf('; ') + 1,
      window.lastIndexOf(', ') + 1,
      window.lastIndexOf(' '),
    ].find((position) => position >= SHORTEST_PIECE);
    const length = pause ?? window.replace(/[\uD800-\uDBFF]$/, '').length;
    pieces.push({ start: from, end: from + length });
    from += pause ? length + 1 : length;
  }
  return [...pieces, { start: from, end }];
};

/** The sentences of a paragraph from `from` on. Capitals are not relied on: a text may have none. */
export const splitSentences = (paragraph: string, from: number): Span[] => {
  const sentences: Span[] = [];
  let start = from;
  for (const { index, 0: mark } of paragraph.matchAll(SENTENCE_END)) {
    const next = index + mark.length;
    const before = paragraph.slice(Math.max(0, index - 8), index);
    if (index < start + 4 || !isBoundary(before, paragraph.slice(next, next + 8))) continue;
    sentences.push({ start, end: next - 1 });
    start = next;
  }
  if (start < paragraph.length) sentences.push({ start, end: paragraph.length });
  return sentences.flatMap((sentence) => piecesOf(paragraph, sentence));
};
