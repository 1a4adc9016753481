import { widthOf, wrapText } from '../typeface';
import type { Box } from './blank';

const SMALLEST = 8;
const SIZES = [11, 10, 9, SMALLEST];
const PARAGRAPH_SIZE = 10;

/** The distance between a form's ruled lines. */
export const LINE_PITCH = 13.6;

const POINTER = '… (see attachment)';

/** The first words stay in the box, so that a name still stands beside its signature. */
const pointToAttachment = (text: string, width: number) => {
  const { lines, fits } = wrapText(text, SMALLEST, width - widthOf(` ${POINTER}`, SMALLEST));
  return fits ? `${lines[0]}${POINTER}` : 'See attachment';
};

/** What goes in a box, and the `rest` that must go on an attached page. No word is lost. */
export const fitText = (text: string, { width, height }: Box) => {
  const rows = Math.max(1, Math.floor((height + 2) / LINE_PITCH));
  const holdsParagraph = rows > 2;
  const closedUp = text.replace(/\n+/g, '\n');
  const wrapAt = (fontSize: number) => wrapText(closedUp, fontSize, width - 4);

  for (const fontSize of SIZES.filter((size) => !holdsParagraph || size >= PARAGRAPH_SIZE)) {
    const { lines, fits } = wrapAt(fontSize);
    if (fits && lines.length <= rows) return { lines, fontSize, rest: '' };
  }

  const { lines, fits } = wrapAt(PARAGRAPH_SIZE);
  if (!holdsParagraph || !fits)
    return { lines: [pointToAttachment(closedUp, width - 4)], fontSize: SMALLEST, rest: text };
  const start = lines.slice(0, rows - 1);
  return {
    lines: [...start, '(Continued on the attachment.)'],
    fontSize: PARAGRAPH_SIZE,
    rest: start.reduce((rest, line) => rest.slice(line.length).trimStart(), closedUp),
  };
};
