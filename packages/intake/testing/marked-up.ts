import {
  rgb,
  StandardFonts,
  type PDFDocument,
  type PDFPage,
  type PDFPageDrawRectangleOptions,
} from '@cantoo/pdf-lib';
import type { AnnotatedPage } from '../src/pdf/annotations';
import { withPage, withPdf } from '../src/pdf/open-pdf';
import { readTextLayer } from '../src/pdf/text-layer';
import { makePdf } from './files';

export const DRAFT = 'The late fee is $500 $50 for each day.';
export const REVISED = 'The late fee is $50 for each day.';
export const [WHITE, YELLOW, RED] = [rgb(1, 1, 1), rgb(1, 1, 0), rgb(1, 0, 0)];

const toolsFor = (lines: string[], page: PDFPage, pdf: PDFDocument) => {
  const at = (words: string) => {
    const row = lines.findIndex((line) => line.includes(words));
    return {
      x: 72 + 6 * (lines[row] ?? '').indexOf(words),
      y: 700 - 14 * row,
      width: 6 * words.length,
    };
  };
  const line = (words: string, { rise = 3, overrun = 0, slope = 0, ...pen } = {}) => {
    const { x, y, width } = at(words);
    const end = { x: x + width + overrun, y: y + rise + slope };
    page.drawLine({ start: { x: x - overrun, y: y + rise }, end, thickness: 0.6, ...pen });
  };
  const patch = (words: string, options: PDFPageDrawRectangleOptions) =>
    page.drawRectangle({ ...at(words), y: at(words).y - 3, height: 12, ...options });
  const annotate = (Subtype: string, words: string, more?: object) => {
    const { x, y, width } = at(words);
    const QuadPoints = [x, y + 9, x + width, y + 9, x, y - 3, x + width, y - 3];
    const entries = { Subtype, Rect: [x, y - 3, x + width, y + 9], QuadPoints, ...more };
    page.node.addAnnot(pdf.context.register(pdf.context.obj(entries)));
  };
  return { page, pdf, at, line, patch, annotate };
};

type Draw = (tools: ReturnType<typeof toolsFor>) => unknown;
type Mark = Draw | { before: Draw };

/** Sets lines in type six points to a letter, and gives `mark` the means to draw on their words. */
export const markedUp = (text: string, mark: Mark) =>
  makePdf(async (page, pdf) => {
    page.setFont(await pdf.embedFont(StandardFonts.Courier));
    page.setFontSize(10);
    const tools = toolsFor(text.split('\n'), page, pdf);
    if ('before' in mark) mark.before(tools);
    page.drawText(text, { x: 72, y: 700, lineHeight: 14 });
    if (typeof mark === 'function') mark(tools);
  });

export const firstPage = <Result>(file: Uint8Array, read: (page: AnnotatedPage) => Result) =>
  withPdf(file, (pdf) => withPage(pdf, 0, read));

export const textOf = async (text: string, mark: Mark) =>
  (await firstPage(await markedUp(text, mark), readTextLayer)).text;
