import sharp from 'sharp';
import { expect, test } from 'vitest';
import { CLAUSES, makeScan, textPage, wrap } from '../../testing/files';
import { toGray } from './gray-image';
import { readLines } from './read-lines';
import { readSample } from './read-sample';
import { findTextLines } from './text-lines';

const TEXT = CLAUSES.slice(0, 2).join(' ');
const scan = await makeScan(textPage(TEXT));

const linesTurnedBy = async (degrees) => findTextLines(await toGray(sharp(scan).rotate(degrees)));

const textOf = (words) => words.map(({ text }) => text).join(' ');

test('reads all of an upright page at once', async () => {
  const { sample, unread } = await readSample(await linesTurnedBy(0));
  expect(sample.map(textOf).sort()).toEqual(wrap(TEXT, 80).sort());
  expect(unread).toEqual([]);
});

test('reads only a few lines of a page that is upside down', async () => {
  const { sample, unread } = await readSample(await linesTurnedBy(180));
  expect(sample).toHaveLength(4);
  expect(unread).toHaveLength(wrap(TEXT, 80).length - 4);
});

test('reads lines of every length alike, however many are read together', async () => {
  const [line] = await linesTurnedBy(0);
  const [words] = await readLines([line]);
  const starts = words.slice(1).map(({ left }) => ({ ...line, right: left - 5 }));
  const alone = [];
  for (const start of starts) alone.push(textOf((await readLines([start]))[0]));
  const together = await readLines(starts.flatMap((start) => Array(5).fill(start)));
  expect(together.map(textOf).reverse()).toEqual(alone.flatMap((text) => Array(5).fill(text)));
});
