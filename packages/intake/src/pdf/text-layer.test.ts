import { degrees, PDFBool, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';
import { CLAUSES, CONTRACT, fixture, makePdf, oneLine, textPage, wrap } from '../../testing/files';
import { withPage, withPdf } from './open-pdf';
import { readTextLayer } from './text-layer';

const firstPage = (file) => withPdf(file, (pdf) => withPage(pdf, 0, readTextLayer));
const layerOf = async (draw) => firstPage(await makePdf(draw));
const textOf = async (draw) => (await layerOf(draw)).text;
const put = (page, text, x, y, options = {}) =>
  page.drawText(text, { x, y, size: 10, lineHeight: 12, ...options });

describe('reading order', () => {
  test('reads two columns that are stored row by row', async () => {
    const { text } = await firstPage(fixture('two-column-row-order.pdf'));
    expect(oneLine(text)).toContain(oneLine(CONTRACT));
  });

  test('reads three columns between a header and a footer', async () => {
    const body = CLAUSES.slice(0, 9).join(' ');
    const lines = wrap(body, 36);
    const perColumn = Math.ceil(lines.length / 3);
    const text = await textOf((page) => {
      put(page, 'Terms', 30, 750);
      put(page, 'Form 12', 530, 750);
      lines.forEach((line, index) =>
        put(page, line, 30 + 190 * Math.floor(index / perColumn), 720 - 12 * (index % perColumn)),
      );
      put(page, 'Initials', 30, 700 - 12 * perColumn);
    });
    expect(oneLine(text)).toBe(`Terms Form 12 ${body} Initials`);
  });

  test.each([
    [
      'short cells',
      [
        ['Late fee', 'After the 5th', '$50'],
        ['Returned check', 'Each time', '$35'],
        ['Pet rent', 'Monthly', '$25'],
      ],
    ],
    ['a paragraph in every cell', [0, 3, 6].map((first) => CLAUSES.slice(first, first + 3))],
    [
      'wrapped labels',
      [
        ['Penalty Rate and When It Applies to You', CLAUSES[0]],
        ['How to Avoid Paying Interest on Purchases', CLAUSES[1]],
        ['Annual Fee', CLAUSES[2]],
      ],
    ],
  ])('reads a wide table with %s across', async (_, rows) => {
    const text = await textOf((page) => {
      let y = 720;
      for (const row of rows) {
        const cells = row.map((cell) => wrap(cell, 32));
        cells.forEach((lines, column) => put(page, lines.join('\n'), 30 + 190 * column, y));
        y -= 12 * Math.max(...cells.map((lines) => lines.length)) + 6;
      }
    });
    expect(text.split(/\n+/)).toEqual(rows.map((row) => row.join('\t')));
  });

  test.each([90, 180, 270])('reads a page turned by %i degrees', async (angle) => {
    const pdf = await PDFDocument.load(fixture('clean.pdf'));
    pdf.getPage(0).setRotation(degrees(angle));
    expect(await firstPage(await pdf.save())).toEqual(await firstPage(fixture('clean.pdf')));
  });

  test.each([90, 180, 270, 2, -2])('reads text that is drawn at %i degrees', async (angle) => {
    const lines = wrap(CLAUSES[1], 60).join('\n');
    expect(await textOf((page) => put(page, lines, 306, 400, { rotate: degrees(angle) }))).toBe(
      lines,
    );
  });

  test('keeps a ligature in its word on a page that was shrunk onto another', async () => {
    const original = await makePdf(async (page, pdf) => {
      const font = page.node.newFontDictionary('F', (await pdf.embedFont('Helvetica')).ref);
      const content = `BT ${font} 12 Tf 72 700 Td (All sales are ) Tj
        /Span <</ActualText (fi)>> BDC (fi) Tj EMC (nal.) Tj ET`;
      page.node.addContentStream(pdf.context.register(pdf.context.stream(content)));
    });
    const text = await textOf(async (page, pdf) =>
      page.drawPage((await pdf.embedPdf(original))[0], { x: 30, xScale: 0.7, yScale: 0.7 }),
    );
    expect(text).toBe('All sales are final.');
  });

  test('leaves out a watermark, a second printing and a footnote mark', async () => {
    const text = await textOf((page) => {
      put(page, 'The late fee is $50', 72, 700);
      put(page, 'The late fee is $50', 72.3, 700);
      put(page, '1', 154, 704, { size: 6 });
      put(page, 'DRAFT', 60, 650, { size: 60, rotate: degrees(45) });
    });
    expect(text).toBe('The late fee is $50');
  });
});

describe('forms', () => {
  test.each([
    ['drawn', (_, pdf) => pdf.getForm().updateFieldAppearances()],
    [
      'left for the viewer to redraw',
      (_, pdf) => pdf.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True),
    ],
    ['not drawn', (field) => field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'))],
  ])('puts a value in its blank when the field is %s', async (_, finish) => {
    const text = await textOf((page, pdf) => {
      put(page, 'The late fee is __________ for each day.', 72, 700);
      const field = pdf.getForm().createTextField('fee');
      field.addToPage(page, { x: 140, y: 697, width: 50, height: 14 });
      field.setFontSize(10);
      field.setText('$85.00');
      finish(field, pdf);
    });
    expect(oneLine(text)).toBe('The late fee is $85.00 for each day.');
    expect(text).not.toContain('\t');
  });
});

describe('the choice of recognition', () => {
  test.each([
    ['clean.pdf', 'whole'],
    ['owner-password.pdf', 'whole'],
    ['garbage-text-layer.pdf', 'unusable'],
    ['ligatures-unmapped.pdf', 'unusable'],
  ])('finds the text of %s %s', async (name, state) => {
    expect((await firstPage(fixture(name))).state).toBe(state);
  });

  test('trusts a blank page and a bare signature page', async () => {
    expect(await layerOf(() => undefined)).toEqual({ text: '', state: 'whole' });
    expect((await layerOf(textPage('X __________  Date ______'))).state).toBe('whole');
  });

  test.each([
    ['a check box', 'F0A8', 'whole'],
    ['an unmapped ligature', 'F001', 'unusable'],
  ])('judges a word that touches %s', async (_, code, state) => {
    const layer = await layerOf((page, { context }) => {
      const add = (text) => context.register(context.stream(text));
      const ToUnicode = add(`1 beginbfchar <40> <${code}> endbfchar`);
      const font = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica', ToUnicode };
      const name = page.node.newFontDictionary('F', context.register(context.obj(font)));
      page.node.addContentStream(add(`BT ${name} 12 Tf 72 700 Td (The plan @will renew.) Tj ET`));
    });
    expect(layer.state).toBe(state);
  });

  test('distrusts letters that are mapped to other letters', async () => {
    const shifted = CLAUSES[0].replace(/[a-w]/g, (letter) =>
      String.fromCharCode(letter.charCodeAt(0) + 3),
    );
    expect((await layerOf(textPage(shifted))).state).toBe('unusable');
  });

  test.each([
    ['no text', '', 'unusable'],
    ['a stamp', 'Signed electronically. This is a copy of the signed document.', 'unusable'],
    ['a few typed lines', CLAUSES[1], 'sparse'],
    ['a full text layer', CLAUSES.slice(0, 9).join(' '), 'whole'],
  ])('judges a scan with %s', async (_, text, state) => {
    const layer = await layerOf(async (page, pdf) => {
      page.drawImage(await pdf.embedJpg(new Uint8Array(fixture('photo-1.jpg'))), page.getSize());
      textPage(text)(page);
    });
    expect(layer.state).toBe(state);
  });
});
