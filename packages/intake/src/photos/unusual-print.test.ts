import { grayscale, rgb, StandardFonts } from '@cantoo/pdf-lib';
import { distance } from 'fastest-levenshtein';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { CLAUSES, fixture, makeScan, oneLine, textPage, wrap } from '../../testing/files';
import { decodePhoto } from './decode-photo';
import { findPanels } from './panels';
import { recognizePage } from './recognize-page';

const [BLACK, WHITE] = [grayscale(0), grayscale(1)];
const TEXT = CLAUSES.slice(0, 2).join(' ');
const NOTICE = CLAUSES[2];

const recognize = async (file) => recognizePage(await decodePhoto(file));

const withNotice = (ground, color, box = { x: 60, y: 520, width: 480, height: 90 }) =>
  makeScan((page) => {
    textPage(CLAUSES[1])(page);
    page.drawRectangle({ ...box, color: ground });
    page.drawText(wrap(NOTICE, 80).join('\n'), { x: 72, y: 590, size: 11, lineHeight: 14, color });
  });

test.each([
  ['in white on black', () => withNotice(BLACK, WHITE)],
  ['in white on orange', () => withNotice(rgb(0.95, 0.55, 0.1), WHITE)],
  ['in black on red', () => withNotice(rgb(0.85, 0.2, 0.2), BLACK)],
  ['in pale gray, far below the rest', () => withNotice(WHITE, grayscale(0.73))],
  [
    'on the dark part of a screen',
    () => withNotice(BLACK, WHITE, { x: 0, y: 0, width: 612, height: 620 }),
  ],
  [
    'in white on black, aslant on a dark table',
    async () =>
      sharp(await withNotice(BLACK, WHITE))
        .rotate(8, { background: '#222' })
        .linear(0.7, 30)
        .blur(1)
        .toBuffer(),
  ],
  [
    'on a white card in dark mode',
    async () =>
      sharp(await withNotice(BLACK, WHITE))
        .negate()
        .toBuffer(),
  ],
])('reads a notice %s', async (_, make) => {
  const { text } = await recognize(await make());
  expect(distance(oneLine(text), `${CLAUSES[1]} ${NOTICE}`)).toBeLessThanOrEqual(3);
});

test.each([
  ['thin', StandardFonts.TimesRoman, BLACK, WHITE],
  ['heavy, red', StandardFonts.HelveticaBold, rgb(0.9, 0.3, 0.3), WHITE],
  ['white', StandardFonts.HelveticaBold, WHITE, BLACK],
])('reads a %s headline of ten times the usual size', async (_, name, color, ground) => {
  const { text } = await recognize(
    await makeScan(async (page, pdf) => {
      const font = await pdf.embedFont(name);
      page.drawRectangle({ x: 20, y: 640, width: 572, height: 120, color: ground });
      page.drawText('Final Notice', { x: 40, y: 670, size: 90, font, color });
      page.drawText(wrap(TEXT, 100).join('\n'), { x: 40, y: 600, size: 9, lineHeight: 12 });
    }),
  );
  expect(oneLine(text)).toMatch(/^Final Notice /);
  expect(distance(oneLine(text), `Final Notice ${TEXT}`)).toBeLessThanOrEqual(3);
});

const withFinePrint = (size) =>
  makeScan((page) => {
    const body = wrap(CLAUSES.slice(2, 7).join(' '), 60).join('\n');
    page.drawText(body, { x: 40, y: 750, size: 18, lineHeight: 21 });
    page.drawText(wrap(CLAUSES[1], 100).join('\n'), {
      x: 40,
      y: 100,
      size,
      lineHeight: size * 1.3,
    });
  });

test('reads fine print of under a quarter of the usual size', async () => {
  const { text } = await recognize(await withFinePrint(4));
  expect(distance(oneLine(text).slice(-CLAUSES[1].length), CLAUSES[1])).toBeLessThanOrEqual(3);
});

test('gives no text for a page whose fine print is too small to read', async () => {
  const soft = await sharp(await withFinePrint(2.4))
    .blur(1)
    .toBuffer();
  expect(await recognize(soft)).toEqual({ text: '', isBlank: false });
});

test('does not take dotted rules for fine print', async () => {
  const { text } = await recognize(
    await makeScan((page) => {
      textPage(TEXT)(page);
      for (const y of [560, 555, 550])
        page.drawLine({ start: { x: 72, y }, end: { x: 500, y }, thickness: 1.4, dashArray: [2] });
    }),
  );
  expect(distance(oneLine(text), TEXT)).toBeLessThanOrEqual(3);
});

test.each([
  ['reads', 2, 30],
  ['gives up on', 3, 30],
  ['gives up on', 2, 300],
])('%s a page with %i illegible lines %i points above its foot', async (outcome, count, y) => {
  const scan = await makeScan((page) => {
    textPage(TEXT)(page);
    const lines = wrap(TEXT, 100).slice(0, count);
    page.drawText(lines.join('\n'), { x: 72, y, size: 2.4, lineHeight: 3.2 });
  });
  const { text } = await recognize(await sharp(scan).blur(1).toBuffer());
  expect(distance(oneLine(text), outcome === 'reads' ? TEXT : '')).toBeLessThanOrEqual(3);
});

test.each([
  ['pale', 6, 0.8],
  ['dark', 8, 0.68],
])('reads small print under a %s highlighter', async (_, size, shade) => {
  const scan = await makeScan((page) => {
    const stroke = { x: 70, y: 700 - size * 1.65, width: size * 40, height: size * 1.15 };
    page.drawRectangle({ ...stroke, color: grayscale(shade) });
    page.drawText(wrap(TEXT, 80).join('\n'), { x: 72, y: 700, size, lineHeight: size * 1.4 });
  });
  expect(distance(oneLine((await recognize(scan)).text), TEXT)).toBeLessThanOrEqual(3);
});

test('does not take a table whose text touches its rules for a dark panel', async () => {
  const scan = await makeScan((page) =>
    wrap(TEXT, 80).forEach((line, row) => {
      const y = 700 - row * 7;
      page.drawRectangle({ x: 72, y, width: 310, height: 7, borderWidth: 0.8, borderColor: BLACK });
      page.drawText(line, { x: 72, y: y + 0.6, size: 8 });
    }),
  );
  expect(findPanels(await decodePhoto(scan)).length).toBe(0);
});

test('the ground around a card is no glare in a compressed screenshot', async () => {
  const { text } = await recognize(fixture('dark-screenshot.jpg'));
  expect(oneLine(text)).toContain('will be decided by binding arbitration');
});
