import { numbered, paragraph, present } from './blocks';
import type { Block } from './content';

const LIST_MARKER = /^(?:[-–—*•●◦▪]|\(?\d{1,2}[.)](?!\d)|\(?[a-z][.)] )/im;

const linesOf = (text: string) => present(text.split('\n'));

export const ownParagraphs = (text: string): Block[] =>
  linesOf(text).map((line) => paragraph(line));

/** One numbered paragraph, with any several lines set out under its opening. */
export const oneAllegation = (opening: string, text: string): Block[] => {
  const lines = linesOf(text);
  return lines.length > 1
    ? [numbered(opening), ...lines.map((line): Block => ({ type: 'subparagraph', text: line }))]
    : lines.map((line) => numbered(opening, line));
};

/** A number for each of the user's paragraphs, unless they have numbers or bullets of their own. */
export const ownAllegations = (opening: string, text: string): Block[] =>
  LIST_MARKER.test(text)
    ? oneAllegation(opening, text)
    : linesOf(text).map((line, index) => numbered(index === 0 && opening, line));
