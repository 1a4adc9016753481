import { widthOf, wrapText } from '../typeface';
import type { Box } from './blank';

const SIZES = [11, 10, 9, 8];
const PARAGRAPH_SIZE = 10;

/** The distance between a form's ruled lines. */
export const LINE_PITCH = 13.6;

/** What goes in a box, and the `rest` that must go on an attached page. No word is cut or repeated. */
export const fitText = (text: string, { width, height }: Box) => {
  const room = width - 4;
  const rows = Math.max(1, Math.floor((height + 2) / LINE_PITCH));
  const holdsParagraph = rows > 2;
  const isTooWide = (fontSize: number) => (line: string) => widthOf(line, fontSize) > room;

  for (const fontSize of SIZES.filter((size) => !holdsParagraph || size >= PARAGRAPH_SIZE)) {
    const lines = wrapText(text, fontSize, room);
    if (lines.length <= rows && !lines.some(isTooWide(fontSize)))
      return { lines, fontSize, rest: '' };
  }

  const start = wrapText(text, PARAGRAPH_SIZE, room).slice(0, rows - 1);
  if (!holdsParagraph || start.some(isTooWide(PARAGRAPH_SIZE)))
    return { lines: ['See attachment'], fontSize: PARAGRAPH_SIZE, rest: text };
  return {
    lines: [...start, '(Continued on the attachment.)'],
    fontSize: PARAGRAPH_SIZE,
    rest: text.replace(/\n+/g, '\n').slice(start.join(' ').length + 1),
  };
};
