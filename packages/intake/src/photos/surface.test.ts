import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { CLAUSES, fixture, makeScan, oneLine, textPage, wrap } from '../../testing/files';
import { evenLighting } from './even-lighting';
import { toGray, toSharp } from './gray-image';
import { recognizePage } from './recognize-page';
import { lightSheet } from './surface';
import { findText, findUprightText } from './upright-text';

const [width, height] = [1900, 2400];
const TEXT = CLAUSES.slice(0, 2).join(' ');
const random = createHash('shake128', { outputLength: width * height }).digest();

const draw = (level) => ({
  pixels: random.map((noise, index) => level(index % width, Math.floor(index / width), noise)),
  width,
  height,
});

const SURFACES = {
  noise: draw((_x, _y, noise) => noise),
  cloth: draw((x, y, noise) => 120 + 80 * Math.sin(x / 4) * Math.sin(y / 4) + noise / 8),
  dots: draw((x, y) => (Math.hypot((x % 20) - 10, (y % 22) - 11) < 6 ? 40 : 180)),
};

test.each(Object.keys(SURFACES))('reads a small page that lies aslant on %s', async (name) => {
  const sheet = await sharp(await makeScan(textPage(TEXT)))
    .resize(1200)
    .toBuffer();
  const input = await sharp(sheet).rotate(4, { background: '#0000' }).toBuffer();
  const photo = await toSharp(SURFACES[name]).composite([{ input }]).jpeg().toBuffer();
  const { text } = await recognizePage(await toGray(sharp(photo)));
  for (const line of wrap(TEXT, 80)) expect(oneLine(text)).toContain(line);
});

test('reads a short page on wood, and none of the grain', async () => {
  const { text } = await recognizePage(await toGray(sharp(fixture('short-page-on-wood.jpg'))));
  expect(oneLine(text)).toMatch(
    /^Residential Lease .* 7\. Lockers\. Day lockers are free\..* Initials[ _]*$/,
  );
});

test.each(['noise', 'cloth'])('finds neither paper nor text in bare %s', async (name) => {
  expect((await lightSheet(SURFACES[name])).showsPaper).toBe(false);
  expect(await recognizePage(SURFACES[name])).toEqual({ text: '', isBlank: false });
});

const asPage = async (image) => ({ ...(await evenLighting(image)), lightAt: () => 255 });

test('leaves no row of a pattern to be read', async () => {
  const { sample, unread } = await findText(await asPage(SURFACES.dots));
  expect(sample.length + unread.length).toBe(0);
});

test('leaves every line of a dense, sideways page to be read', async () => {
  const lines = wrap(`${TEXT} `.repeat(60), 170).slice(0, 80);
  const scan = await makeScan((page) =>
    page.drawText(lines.join('\n'), { x: 20, y: 760, size: 6.5, lineHeight: 9 }),
  );
  const { unread } = await findUprightText(await asPage(await toGray(sharp(scan).rotate(90))));
  expect(unread.length).toBe(lines.length);
});
