import {
  BlendMode,
  degrees,
  PDFDocument,
  PDFName,
  PDFString,
  rgb,
  setCharacterSpacing,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';
import { makePdf, oneLine } from '../../testing/files';
import { range } from '../lists';
import { withPage, withPdf } from './open-pdf';
import { renderPage } from './render-page';
import { readTextLayer } from './text-layer';

const DRAFT = 'The late fee is $500 $50 for each day.';
const REVISED = 'The late fee is $50 for each day.';
const [WHITE, YELLOW, RED] = [rgb(1, 1, 1), rgb(1, 1, 0), rgb(1, 0, 0)];

/** Sets lines in type six points to a letter, and gives `mark` the means to draw on their words. */
const markedUp = (text, mark) =>
  makePdf(async (page, pdf) => {
    const lines = text.split('\n');
    page.setFont(await pdf.embedFont(StandardFonts.Courier));
    page.setFontSize(10);
    const print = () => page.drawText(text, { x: 72, y: 700, lineHeight: 14 });
    const at = (words) => {
      const row = lines.findIndex((line) => line.includes(words));
      return { x: 72 + 6 * lines[row].indexOf(words), y: 700 - 14 * row, width: 6 * words.length };
    };
    const line = (words, { rise = 3, overrun = 0, slope = 0, ...pen } = {}) => {
      const { x, y, width } = at(words);
      const end = { x: x + width + overrun, y: y + rise + slope };
      page.drawLine({ start: { x: x - overrun, y: y + rise }, end, thickness: 0.6, ...pen });
    };
    const patch = (words, options) =>
      page.drawRectangle({ ...at(words), y: at(words).y - 3, height: 12, ...options });
    const annotate = (Subtype, words, more) => {
      const { x, y, width } = at(words);
      const QuadPoints = [x, y + 9, x + width, y + 9, x, y - 3, x + width, y - 3];
      const entries = { Subtype, Rect: [x, y - 3, x + width, y + 9], QuadPoints, ...more };
      page.node.addAnnot(pdf.context.register(pdf.context.obj(entries)));
    };
    const tools = { page, pdf, at, line, patch, annotate };
    mark.before?.(tools);
    print();
    if (!mark.before) mark(tools);
  });

const firstPage = (file, read) => withPdf(file, (pdf) => withPage(pdf, 0, read));
const textOf = async (text, mark) =>
  (await firstPage(await markedUp(text, mark), readTextLayer)).text;

describe('struck text', () => {
  test.each([
    ['a line', ({ line }) => line('$500')],
    ['a line that is drawn first', { before: ({ line }) => line('$500') }],
    ['two lines', ({ line }) => [2, 4].forEach((rise) => line('$500 ', { rise }))],
    ['a thin bar', ({ patch }) => patch('$500', { y: 702.5, height: 0.6, color: RED })],
    ['a line drawn by hand', ({ line }) => line('$500', { overrun: 10, slope: 1.5 })],
    ['an annotation', ({ annotate }) => annotate('StrikeOut', '$500')],
  ])('is dropped under %s', async (_, mark) => {
    expect(await textOf(DRAFT, mark)).toBe(REVISED);
  });

  test.each([
    ['an underline', ({ line }) => line('$500', { rise: -1 })],
    ['an underline that touches the letters', ({ line }) => line('$500', { rise: 1 })],
    ['a line above', ({ line }) => line(DRAFT, { rise: 7 })],
    ['a rule that runs on past the text', ({ line }) => line(DRAFT, { overrun: 30 })],
    [
      'one rule of several',
      ({ line }) => [3, 23, 43].forEach((rise) => line(DRAFT, { rise, overrun: 5 })),
    ],
    ['a blank that is filled in too low', { before: ({ line }) => line('$500', { overrun: 2 }) }],
    ['a blank that is drawn over its value', ({ line }) => line('$500', { overrun: 8 })],
    [
      'the side of a box',
      ({ line, patch, at }) => {
        line('$500');
        patch('$500', { x: at('$500').x - 0.5, y: 703, width: 0.5, height: 30, color: RED });
      },
    ],
    [
      'a row of dashes',
      ({ patch }) =>
        range(9).forEach((dash) =>
          patch('T', { x: 72 + dash * 12, y: 703, height: 0.5, color: RED }),
        ),
    ],
    [
      'a signature saved as short strokes',
      ({ page, at }) =>
        ['M-2 0 L0 -2', 'M0 -2 L6 -4', 'M6 -4 L8 -7'].forEach((stroke) =>
          page.drawSvgPath(stroke, { ...at('0 $'), borderColor: RED }),
        ),
    ],
    [
      'a leader that runs behind its label',
      {
        before: ({ line, patch }) => {
          line(DRAFT);
          patch(DRAFT, { color: WHITE });
        },
      },
    ],
    ['a highlighter', ({ line }) => line('$500', { thickness: 9, color: RED, opacity: 0.6 })],
    ['a fine highlighter', ({ line }) => line('$500', { thickness: 2, color: YELLOW })],
    ['a frame', ({ patch }) => patch('$500', { borderWidth: 1, borderColor: RED })],
    [
      'a see-through patch',
      ({ patch }) => patch('$500', { color: WHITE, blendMode: BlendMode.Multiply }),
    ],
    [
      'a framed note',
      ({ patch }) => patch('$500', { color: WHITE, borderWidth: 1, borderColor: RED }),
    ],
    ['a stamp on a white ground', ({ patch }) => patch('te fee is $5', { color: WHITE })],
    ['a hidden annotation', ({ annotate }) => annotate('StrikeOut', '$500', { F: 2 })],
    ...['Highlight', 'Underline', 'Squiggly'].map((type) => [
      `the annotation ${type}`,
      ({ annotate }) => annotate(type, '$500'),
    ]),
  ])('is not made by %s', async (_, mark) => {
    expect(await textOf(DRAFT, mark)).toBe(DRAFT);
  });

  test.each([
    ['The deposit is nonrefundable.', ['non'], 'The deposit is refundable.'],
    ['The rent is $1940.', ['9'], 'The rent is $140.'],
    [
      'Tenant must pay all costs\nand fees and also\na further $50 a day.',
      ['all costs', 'and fees and also', 'a further'],
      'Tenant must pay $50 a day.',
    ],
    [
      'Late fee     $90 $50\nKey fee      $15\nPet rent     $25',
      ['$90', 'Key fee', '$15'],
      'Late fee\t$50\nPet rent\t$25',
    ],
  ])('leaves the rest of %j whole', async (text, struck, expected) => {
    expect(await textOf(text, ({ line }) => struck.forEach((words) => line(words)))).toBe(expected);
  });

  test.each([90, 180, 270])('is dropped from a page shrunk and turned by %i', async (angle) => {
    const source = await PDFDocument.load(await markedUp(DRAFT, ({ line }) => line('$500')));
    const file = await makePdf(async (page, pdf) =>
      page.drawPage(await pdf.embedPage(source.getPage(0)), {
        x: 306,
        y: 396,
        xScale: 0.4,
        yScale: 0.4,
        rotate: degrees(angle),
      }),
    );
    expect((await firstPage(file, readTextLayer)).text).toBe(REVISED);
  });

  test('is refused if there is far more of it than a page has room for', async () => {
    const mark = ({ line }) => range(3000).forEach(() => line('$500'));
    await expect(textOf(DRAFT.repeat(30), mark)).rejects.toMatchObject({ code: 'file_too_large' });
  });

  test('is not shown to recognition', async () => {
    const pixelsOf = async (...page) =>
      Buffer.from((await firstPage(await markedUp(...page), renderPage)).pixels);
    const struck = await pixelsOf(DRAFT, ({ line }) => line('late'));
    expect(struck.equals(await pixelsOf(DRAFT.replace('late', '    '), () => {}))).toBe(true);
  });
});

describe('edits', () => {
  test.each([
    [
      'a caret',
      ({ annotate, at }) => {
        const { x } = at(' for');
        annotate('StrikeOut', '$900');
        annotate('Caret', '$900', {
          Rect: [x - 3, 697, x + 3, 703],
          Contents: PDFString.of('$50'),
        });
      },
    ],
    [
      'typing above the line',
      ({ line, page, at }) => {
        line('$900');
        page.drawText('$50', { x: at('$900').x, y: 708, size: 8 });
      },
    ],
    [
      'typing on a white patch',
      ({ patch, page, at }) => {
        patch('$900', { color: WHITE });
        page.drawText('$50', at('$900'));
      },
    ],
  ])('replaces a sum by %s', async (_, mark) => {
    expect(await textOf(REVISED.replace('$50', '$900'), mark)).toBe(REVISED);
  });

  test('leaves a value in its blank above a struck word', async () => {
    const text = await textOf('The fee is     a day.\nNo cats or dogs.', ({ line, page, at }) => {
      line(' or dogs');
      page.drawText('$50', { x: at('dogs').x, y: 700 });
    });
    expect(oneLine(text)).toBe('The fee is $50 a day. No cats.');
  });

  test('drops a clause that is whited out', async () => {
    const mark = ({ patch }) => patch('No refunds.', { color: WHITE });
    expect(await textOf(`${REVISED}\nNo refunds.`, mark)).toBe(REVISED);
  });

  test.each([
    ['FreeText', `${REVISED} No refunds.`],
    ['Text', REVISED],
  ])('reads what a %s annotation puts on the page', async (type, expected) => {
    const note = {
      Rect: [72, 600, 300, 620],
      DA: PDFString.of('/Helv 10 Tf 0 g'),
      Contents: PDFString.of('No refunds.'),
    };
    expect(oneLine(await textOf(REVISED, ({ annotate }) => annotate(type, 'T', note)))).toBe(
      expected,
    );
  });
});

describe('check boxes', () => {
  const place = (row) => ({ x: 58, y: 699 - 14 * row, width: 9, height: 9 });

  test.each([
    [
      'check boxes',
      ({ pdf, page }) => {
        const boxes = ['a', 'b'].map((name) => pdf.getForm().createCheckBox(name));
        boxes.forEach((box, row) => box.addToPage(page, place(row)));
        boxes[1].check();
      },
    ],
    [
      'radio buttons',
      ({ pdf, page }) => {
        const group = pdf.getForm().createRadioGroup('plan');
        ['a', 'b'].forEach((name, row) => group.addOptionToPage(name, page, place(row)));
        group.select('b');
      },
    ],
  ])('gives the state of %s', async (_, mark) => {
    expect(await textOf('Yearly plan\nMonthly plan', mark)).toBe('☐ Yearly plan\n☑ Monthly plan');
  });

  test('does not take a text field that has a state for one', async () => {
    const text = await textOf('Days of notice:', ({ pdf, page }) => {
      const field = pdf.getForm().createTextField('days');
      field.setText('5');
      field.addToPage(page, { x: 168, y: 697, width: 50, height: 12, borderWidth: 0 });
      field.acroField.getWidgets()[0].setAppearanceState(PDFName.of('5'));
    });
    expect(oneLine(text)).toBe('Days of notice: 5');
  });

  test('does not call a box empty that has a tick drawn in it', async () => {
    const text = await textOf('[ ] Yearly plan\n[ ] Monthly plan', ({ page }) =>
      page.drawSvgPath('M0 -3 L2 0 L6 -7', { x: 78, y: 700, borderColor: RED }),
    );
    expect(text.match(/\[ \] \w+/g)).toEqual(['[ ] Monthly']);
  });
});

describe('type', () => {
  test.each([-1, 1.5, 2.5, 4])('is read with %d points between its letters', async (spacing) => {
    const file = await makePdf((page) => {
      page.pushOperators(setCharacterSpacing(spacing));
      page.drawText(REVISED, { x: 72, y: 700, size: 8 });
    });
    expect((await firstPage(file, readTextLayer)).text).toBe(REVISED);
  });

  test('is read once if it has a shadow', async () => {
    const mark = ({ page }) => page.drawText(REVISED, { x: 73.5, y: 698.6 });
    expect(await textOf(REVISED, mark)).toBe(REVISED);
  });

  test.each([
    ['a level watermark', { y: 685, size: 40 }],
    ['a crooked stamp', { y: 680, size: 14, rotate: degrees(12) }],
  ])('is kept apart from %s', async (_, options) => {
    const body = [REVISED, REVISED, REVISED].join('\n');
    const text = await textOf(body, ({ page }) => page.drawText('COPY', { x: 100, ...options }));
    expect(text).toBe(`${body}\n\nCOPY`);
  });
});
