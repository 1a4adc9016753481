import { degrees, PDFName, PDFString, setCharacterSpacing } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';
import { makePdf, oneLine } from '../../testing/files';
import { DRAFT, firstPage, RED, REVISED, textOf, WHITE, YELLOW } from '../../testing/marked-up';
import { readTextLayer } from './text-layer';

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

  test('leaves values in their blanks when a clear sheet lies under them', async () => {
    const rows = ['Keys', 'Pets', 'Cars'];
    const form = rows.map((item) => `${item} cost .... each`).join('\n');
    const text = await textOf(form, ({ page, at }) => {
      page.drawRectangle({ ...page.getSize(), color: WHITE, opacity: 0 });
      for (const item of rows) page.drawText('$1250', { x: at('....').x, y: at(item).y });
    });
    expect(text.match(/cost.*\$1250.*each/g)).toHaveLength(3);
  });

  test('drops a clause that is whited out', async () => {
    const mark = ({ patch }) => patch('No refunds.', { color: WHITE });
    expect(await textOf(`${REVISED}\nNo refunds.`, mark)).toBe(REVISED);
  });

  test.each([
    ['white', WHITE],
    ['colored', YELLOW],
  ])("reads a clause under a web page's %s bar, and then the bar", async (_, color) => {
    const clause = `${DRAFT} ${DRAFT}`;
    const text = await textOf(clause, ({ page, patch }) => {
      patch(clause, { color, x: 70, width: 612 - 2 * 70 });
      page.drawText('This site uses cookies.', { x: 100, y: 701 });
    });
    expect(text).toBe(`${clause}\n\nThis site uses cookies.`);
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
