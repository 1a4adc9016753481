import { compile, type FormatCallback } from 'html-to-text';
import mammoth from 'mammoth';
import { checkRawLength } from '../refusals';
import { markExact } from '../text/exact-page';
import { openWord } from './open-word';
import { markPageBreaks, splitIntoPages } from './word-pages';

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

const toText = compile({
  wordwrap: false,
  whitespaceCharacters: ' \r\n',
  formatters: { tableCell, tableRow },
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
    ...['a[href^="#footnote-"]', 'a[href^="#endnote-"]', 'img'].map((selector) => ({
      selector,
      format: 'skip',
    })),
  ],
});

export const readWord = async (file: Uint8Array) => {
  const { archive, body, pageCount } = await openWord(file);
  archive.file(body.name, markPageBreaks(await body.async('string')));
  const html = await mammoth.convertToHtml(
    { buffer: await archive.generateAsync({ type: 'nodebuffer' }) },
    { convertImage: mammoth.images.imgElement(async () => ({ src: '' })) },
  );
  const text = toText(html.value);
  checkRawLength(text.length);
  return splitIntoPages(text, pageCount).map(markExact);
};
