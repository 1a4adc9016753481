import { createHash } from 'node:crypto';
import { rgb, StandardFonts } from '@cantoo/pdf-lib';
import { distance } from 'fastest-levenshtein';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { CLAUSES, makeScan, oneLine, textPage, wrap } from '../../testing/files';
import { decodePhoto } from './decode-photo';
import { brightnessAt, toGray, toSharp } from './gray-image';
import { recognizePage } from './recognize-page';

const TEXT = CLAUSES.slice(0, 2).join(' ');
const scan = await sharp(await makeScan(textPage(TEXT)))
  .extract({ left: 100, top: 150, width: 1700, height: 600 })
  .toBuffer();

const recognize = async (file) => recognizePage(await decodePhoto(file));

const redraw = async (brightness) => {
  const image = await toGray(sharp(scan));
  const pixels = image.pixels.map((_, index) =>
    brightness(image, index % image.width, Math.floor(index / image.width)),
  );
  return toSharp({ ...image, pixels }).png();
};

const onTransparency = async (background) =>
  sharp({ create: { width: 1700, height: 600, channels: 3, background } })
    .joinChannel(await sharp(scan).negate().toColorspace('b-w').toBuffer())
    .png();

test.each([
  ['as WebP', () => sharp(scan).webp()],
  ['in dark mode', () => sharp(scan).linear(-0.8, 230)],
  ['in black on a transparent ground', () => onTransparency('black')],
  ['in white on a transparent ground', () => onTransparency('white')],
  ['printed faintly', () => sharp(scan).linear(0.25, 170)],
  ['skewed by 17 degrees', () => sharp(scan).rotate(17, { background: '#543' })],
  [
    'that lies square on a dark table',
    async () =>
      sharp(
        await sharp(scan)
          .linear(0.45, 130)
          .extend({ bottom: 1200, background: '#f5f5f5' })
          .toBuffer(),
      ).extend({
        left: 116,
        right: 116,
        background: '#222',
      }),
  ],
  ['sideways', () => sharp(scan).rotate(90)],
  ['upside down', () => sharp(scan).rotate(180)],
  [
    'stored mirrored with an EXIF tag',
    () => sharp(scan).flop().withMetadata({ orientation: 2 }).jpeg(),
  ],
  [
    'half in shadow',
    () =>
      redraw(
        (image, x, y) => brightnessAt(image, x, y) * (0.7 - 0.3 * Math.tanh((x + y - 1100) / 20)),
      ),
  ],
  [
    'on curled paper',
    () => redraw((image, x, y) => brightnessAt(image, x, y + 18 * Math.sin(x / 300))),
  ],
  ['all a little out of focus', () => sharp(scan).blur(1.4)],
  [
    'above an empty shaded box',
    () =>
      redraw(
        (image, x, y) => brightnessAt(image, x, y) * (y > 540 && x > 120 && x < 1480 ? 0.9 : 1),
      ),
  ],
])('reads a page %s', async (_, alter) => {
  const { text } = await recognize(await (await alter()).toBuffer());
  expect(distance(oneLine(text), TEXT)).toBeLessThanOrEqual(3);
});

test('reads a ruled table with a white-on-black heading, row by row', async () => {
  const rows = [
    ['Schedule of fees', 'Amount'],
    ['Late payment', '$50'],
    ['Returned check', '$35'],
    ['Lost key', '$125'],
  ];
  const { text } = await recognize(
    await makeScan((page) =>
      rows.forEach((cells, row) =>
        cells.forEach((cell, column) => {
          const [x, y] = [72 + column * 220, 700 - row * 20];
          const [color, ink] = (row === 0 ? [0, 1] : [1, 0]).map((level) =>
            rgb(level, level, level),
          );
          page.drawRectangle({
            x,
            y,
            width: 220,
            height: 20,
            color,
            borderColor: rgb(0, 0, 0),
            borderWidth: 0.7,
          });
          page.drawText(cell, { x: x + 5, y: y + 6, size: 11, color: ink });
        }),
      ),
    ),
  );
  expect(text.split(/\n+/)).toEqual(rows.map((cells) => cells.join('\t')));
});

test('reads bare figures that stand close to the rules of a table', async () => {
  const sums = ['95', '150', '60', '225', '89', '199', '7', '350'];
  const printed = await makeScan((page) => {
    textPage(CLAUSES[1])(page);
    sums.forEach((sum, row) => {
      const y = 600 - row * 17;
      page.drawText('Service fee', { x: 72, y: y + 5, size: 11 });
      page.drawText(sum, { x: 243, y: y + 5, size: 11 });
      page.drawRectangle({
        x: 240,
        y,
        width: 80,
        height: 17,
        borderColor: rgb(0, 0, 0),
        borderWidth: 1,
      });
    });
  });
  const { text } = await recognize(
    await sharp(printed).rotate(3.5, { background: '#ccc' }).linear(0.78, 30).blur(0.8).toBuffer(),
  );
  expect(text.match(/(?<=\t).*/g)).toEqual(sums);
});

test('reads fine print under type of twice its size', async () => {
  const body = CLAUSES.slice(2, 8).join(' ');
  const { text } = await recognize(
    await makeScan((page) => {
      page.drawText(wrap(body, 70).join('\n'), { x: 72, y: 700, size: 13, lineHeight: 16 });
      page.drawText(wrap(CLAUSES[1], 120).join('\n'), {
        x: 72,
        y: 250,
        size: 6.5,
        lineHeight: 7.5,
      });
    }),
  );
  expect(distance(oneLine(text), `${body} ${CLAUSES[1]}`)).toBeLessThanOrEqual(3);
});

test('reads two columns one after the other', async () => {
  const { text } = await recognize(
    await makeScan((page) =>
      CLAUSES.slice(0, 2).forEach((clause, column) =>
        page.drawText(wrap(clause, 45).join('\n'), {
          x: 72 + column * 225,
          y: 700 - column * 5,
          size: 10,
          lineHeight: 12,
        }),
      ),
    ),
  );
  expect(distance(oneLine(text), TEXT)).toBeLessThanOrEqual(3);
});

test('reads lines that are set so tight that they touch', async () => {
  const { text } = await recognize(
    await makeScan((page) =>
      page.drawText(wrap(TEXT, 80).join('\n'), { x: 72, y: 700, size: 11, lineHeight: 10.4 }),
    ),
  );
  expect(distance(oneLine(text), TEXT)).toBeLessThanOrEqual(3);
});

test('does not take soft, bold figures for a rule', async () => {
  const sums = 'Customer owes $3,825.71 for additional periods, and $23,335.82 upon termination.';
  const printed = await makeScan(async (page, pdf) => {
    page.setFont(await pdf.embedFont(StandardFonts.HelveticaBold));
    textPage(`${sums} ${CLAUSES[1]}`)(page);
  });
  const { text } = await recognize(await sharp(printed).blur(1.8).toBuffer());
  expect(oneLine(text)).toContain(sums);
});

test('reads a page that lies on a speckled counter', async () => {
  const [width, height] = [1900, 1100];
  const pixels = createHash('shake128', { outputLength: width * height }).digest();
  const flecks = await toGray(toSharp({ pixels, width, height }).blur(2.2));
  const counter = await toSharp(flecks).linear(8, -800).png().toBuffer();
  const { text } = await recognize(
    await sharp(counter)
      .composite([{ input: scan }])
      .toBuffer(),
  );
  for (const line of wrap(TEXT, 80)) expect(oneLine(text)).toContain(line);
});

test.each([
  ['middle', (depth) => 0.9 - (depth - 0.5) ** 2],
  ['foot', (depth) => (depth < 0.92 ? 0.75 + depth / 5 : 0.934 - (depth - 0.92) * 4)],
])('reads a short page whose blank %s is better lit than its text', async (_, lightAt) => {
  const image = await toGray(
    sharp(
      await makeScan((page) => {
        textPage(CLAUSES[1])(page);
        page.drawText('Membership agreement, page 3 of 3', { x: 72, y: 40, size: 11 });
      }),
    ),
  );
  const pixels = image.pixels.map((value, index, { length }) => value * lightAt(index / length));
  expect(oneLine((await recognizePage({ ...image, pixels })).text)).toContain(CLAUSES[1]);
});

const lamplight = (x) => 0.72 + x / 17_000;
const ramp = (value) => Math.min(Math.max(value, 0), 1);
const lowerHalf = (_, y) => ramp(y - 290);
const spot = (x, y) => ramp((260 - Math.hypot(x - 800, y - 300)) / 120);

const blurOver = async (area, radius) => {
  const blurred = await toGray(sharp(scan).blur(radius));
  return redraw(
    (image, x, y) =>
      brightnessAt(image, x, y) * (1 - area(x, y)) + brightnessAt(blurred, x, y) * area(x, y),
  );
};

const glareOver = (area, strength, light = lamplight) =>
  redraw((image, x, y) => {
    const lit = brightnessAt(image, x, y) * light(x);
    return lit + (255 - lit) * strength * area(x, y);
  });

test.each([
  ['its lower half out of focus', () => blurOver(lowerHalf, 4)],
  ['its lower half blurred to an even gray', () => blurOver(lowerHalf, 14)],
  ['a smear on the lens', () => blurOver(spot, 14)],
  ['its lower half washed out', () => glareOver(lowerHalf, 0.85)],
  [
    'its lower half in deep shadow',
    () => redraw((image, x, y) => brightnessAt(image, x, y) * (1 - 0.95 * ramp((y - 200) / 120))),
  ],
  ['a spot of glare', () => glareOver(spot, 1)],
  ['a spot of glare on pure white paper', () => glareOver(spot, 1, () => 1)],
])('gives no text for a page with %s', async (_, alter) => {
  expect(await recognize(await (await alter()).toBuffer())).toEqual({ text: '', isBlank: false });
});
