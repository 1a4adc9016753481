import { compile, type FormatCallback } from 'html-to-text';

/** Stands in the text for each picture that has a source. */
export const PICTURE = '\ue002';
const CELL_END = '\ue001';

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

export const htmlToText = compile({
  wordwrap: false,
  whitespaceCharacters: ' \r\n',
  formatters: { tableCell, tableRow, picture },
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
    // The marks that link notes to the text, and words that are struck out.
    ...['a[href^="#footnote-"]', 'a[href^="#endnote-"]', 's'].map((selector) => ({
      selector,
      format: 'skip',
    })),
  ],
});
