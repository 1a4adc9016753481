import type { ContractText } from '@evenhand/api';
import { linesOf } from './lines';
import { endsSentence } from './markers';
import { columnWidthAt, continuesParagraph, couldBeTitle } from './wrapped-lines';

export const PARAGRAPH_BREAK = '\n\n';

const COMPOUND_START =
  /\b(?:non|self|co|one|two|three|six|twelve|twenty|thirty|forty|sixty|ninety|third|then|month|year|to|full|as|by)-$/i;

const isBrokenWord = (previous: string, next: string): boolean =>
  /^(?:\p{L}-\p{Ll}.|\p{Lu}-\p{Lu}{2})/u.test(previous.slice(-2) + next.slice(0, 2));

/** Joins wrapped lines and broken words into paragraphs. Every letter and digit is kept, in order. */
export const reflow = (pages: readonly string[]): ContractText => {
  const lines = pages.flatMap(linesOf);
  const pieces: string[] = [];
  const pageStarts: number[] = [];
  let length = 0;
  let beganMidSentence = false;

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
      piece += continuesParagraph(line, next, { width, beganMidSentence }) ? ' ' : PARAGRAPH_BREAK;
    }
    beganMidSentence =
      !piece.endsWith(PARAGRAPH_BREAK) &&
      !endsSentence(line.text) &&
      (beganMidSentence || !couldBeTitle(line));
    pieces.push(piece);
    length += piece.length;
  });

  while (pageStarts.length < pages.length) pageStarts.push(length);
  return { text: pieces.join(''), pageStarts };
};
