import { BlendMode, degrees, PDFDocument } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';
import { makePdf } from '../../testing/files';
import {
  DRAFT,
  firstPage,
  markedUp,
  RED,
  REVISED,
  textOf,
  WHITE,
  YELLOW,
} from '../../testing/marked-up';
import { range } from '../lists';
import { renderPage } from './render-page';
import { readTextLayer } from './text-layer';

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
    ['a white panel', ({ patch }) => patch('$500', { color: WHITE, height: 80 })],
    [
      'a white box in a printed web page',
      ({ patch, pdf }) => {
        pdf.setProducer('Skia/PDF');
        patch('$500', { color: WHITE });
      },
    ],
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

  test('is not made by the underline of a line set close above', async () => {
    const text = await textOf(DRAFT, ({ page, line }) => {
      page.drawText(DRAFT.toUpperCase(), { x: 72, y: 708 });
      line(DRAFT, { rise: 4.5 });
    });
    expect(text).toBe(`${DRAFT.toUpperCase()}\n${DRAFT}`);
  });

  test('is refused if there is far more of it than a page has room for', async () => {
    const mark = ({ line }) => range(1000).forEach(() => line('$500', { overrun: 9000 }));
    await expect(textOf(DRAFT.repeat(30), mark)).rejects.toMatchObject({ code: 'file_too_large' });
  });

  test('is not shown to recognition', async () => {
    const pixelsOf = async (...page) =>
      Buffer.from((await firstPage(await markedUp(...page), renderPage)).pixels);
    const struck = await pixelsOf(DRAFT, ({ line }) => line('late'));
    expect(struck.equals(await pixelsOf(DRAFT.replace('late', '    '), () => {}))).toBe(true);
  });
});
