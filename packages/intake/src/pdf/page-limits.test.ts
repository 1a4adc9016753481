import { StandardFonts } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { makePdf } from '../../testing/files';
import { firstPage } from '../../testing/marked-up';
import { range } from '../lists';
import { renderPage } from './render-page';
import { readTextLayer } from './text-layer';

const content = (operators) => async (page, pdf) => {
  const font = await pdf.embedFont(StandardFonts.Courier);
  const name = page.node.newFontDictionary('F', font.ref);
  page.node.addContentStream(pdf.context.register(pdf.context.stream(`${name} 2 Tf ${operators}`)));
};

const letterByLetter = (lines, letters) => {
  const line = range(letters)
    .map((index) => `(${'abcdefg'[index % 7]}) Tj`)
    .join(' ');
  return content(`BT 20 780 Td ${`${line} 0 -3 Td `.repeat(lines)} ET`);
};

const notes =
  (count) =>
  (page, { context }) =>
    range(count).forEach(() =>
      page.node.addAnnot(context.register(context.obj({ Subtype: 'Text' }))),
    );

test.each([
  ['annotations', notes(5001), readTextLayer],
  ['pieces of text', letterByLetter(251, 400), readTextLayer],
  ['pieces of text in a line', letterByLetter(1, 3001), readTextLayer],
  [
    'words',
    content(
      `BT 9 790 Td ${range(301)
        .map((line) => `(${line} ${'a '.repeat(200)}) Tj 0 -2.5 Td`)
        .join(' ')} ET`,
    ),
    readTextLayer,
  ],
  ['coats of paint', content('0 0 612 792 re f '.repeat(501)), renderPage],
])('refuses a page with too many %s', async (_, draw, read) => {
  await expect(firstPage(await makePdf(draw), read)).rejects.toMatchObject({
    code: 'file_too_large',
  });
});

test.each([
  ['a note for each label of a plan', notes(1500), readTextLayer],
  ['a line of microprint', letterByLetter(1, 1500), readTextLayer],
  ['hatching', content(`0.1 w ${'0 0 m 612 792 l S '.repeat(600)}`), renderPage],
])('accepts a page with %s', async (_, draw, read) => {
  await expect(firstPage(await makePdf(draw), read)).resolves.toBeDefined();
});

test('reads a page of very fine print that is stored letter by letter', async () => {
  const { text } = await firstPage(await makePdf(letterByLetter(200, 300)), readTextLayer);
  expect(text.replace(/\s/g, '')).toHaveLength(60_000);
});
