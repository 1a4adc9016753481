import { compile, type FormatCallback } from 'html-to-text';
import { EMPTY_BOX, TICKED_BOX } from '../text/check-boxes';

/** Stands in the text for each picture that has a source. */
export const PICTURE = '\ue002';
const CELL_END = '\ue001';
const NUMERATOR = /<sup>(?=\d{1,2}(?:<[^<>]*>){1,6}[/⁄])/g;
/** Left in, a footnote's mark typed by hand would turn $50 into $501. */
const NOTE_MARK = /<sup>\d{1,2}(?= ?<\/sup>)/g;

const tableCell: FormatCallback = (cell, walk, builder) => {
  builder.openBlock({ leadingLineBreaks: 0 });
  walk(cell.children, builder);
  builder.closeBlock({ trailingLineBreaks: 0, blockTransform: (text) => text + CELL_END });
};

const tableRow: FormatCallback = (row, walk, builder) => {
  builder.openBlock({ leadingLineBreaks: 1 });
  walk(row.children, builder);
  builder.closeBlock({
    trailingLineBreaks: 1,
    blockTransform: (text) =>
      text
        .split(CELL_END)
        .map((cell) => cell.trim())
        .filter(Boolean)
        .join('\t'),
  });
};

const picture: FormatCallback = (image, _, builder) => {
  if (image.attribs.src) builder.addLiteral(PICTURE);
};

const checkBox: FormatCallback = (input, _, builder) =>
  builder.addInline(input.attribs.checked ? TICKED_BOX : EMPTY_BOX);

const convert = compile({
  wordwrap: false,
  whitespaceCharacters: ' \r\n',
  formatters: { tableCell, tableRow, picture, checkBox },
  selectors: [
    // Word's automatic numbers aren't in the text, and a guessed number would misname a clause.
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ol', 'ul', 'li', 'table'].map((selector) => ({
      selector,
      format: 'paragraph',
    })),
    { selector: 'tr', format: 'tableRow' },
    { selector: 'td', format: 'tableCell' },
    { selector: 'th', format: 'tableCell' },
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'picture' },
    { selector: 'input', format: 'checkBox' },
    // The marks that link notes to the text, and words that are struck out.
    ...['a[href^="#footnote-"]', 'a[href^="#endnote-"]', 's'].map((selector) => ({
      selector,
      format: 'skip',
    })),
  ],
});

export const htmlToText = (html: string) =>
  convert(html.replace(NUMERATOR, '<sup> ').replace(NOTE_MARK, '<sup>'));
