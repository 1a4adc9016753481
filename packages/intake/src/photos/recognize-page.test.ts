import { rgb } from '@cantoo/pdf-lib';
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

test('gives no text for a page whose lower half is out of focus', async () => {
  const input = await sharp(scan)
    .extract({ left: 0, top: 290, width: 1700, height: 310 })
    .blur(4)
    .toBuffer();
  const photo = await sharp(scan)
    .composite([{ input, left: 0, top: 290 }])
    .toBuffer();
  expect(await recognize(photo)).toEqual({ text: '', isBlank: false });
});
