import { expect, test } from 'vitest';
import { CLAUSES, oneLine, wrap } from '../../testing/files';
import { textOf } from '../../testing/marked-up';

const PROSE = CLAUSES.slice(0, 3);
const PAGE = PROSE.map((clause) => wrap(clause, 70).join('\n')).join('\n\n');
const [LEFT, RIGHT] = [20, 520];

test.each([
  ['left', LEFT],
  ['right', RIGHT],
])('keeps each sentence whole beside initials on the %s, at any height', async (_, x) => {
  for (let y = 560; y < 710; y += 5) {
    const text = await textOf(PAGE, ({ page }) => {
      page.drawText('DS', { x: x + 5, y: y + 12, size: 6 });
      page.drawText('J.D.', { x, y, size: 14 });
    });
    for (const sentence of PROSE.join(' ').split(/(?<=[.:]) /))
      expect(oneLine(text)).toContain(sentence);
  }
});

test('keeps a label that is stored before the text beside it', async () => {
  const before = ({ page }) => page.drawText('APR', { x: LEFT, y: 683, size: 12 });
  expect(await textOf(PAGE, { before })).toContain('APR');
});

test.each([
  ['a cell that is level with its row', ['USD'], { x: RIGHT, y: 700, size: 10 }],
  ['a cell that is centered beside its row', ['USD'], { x: RIGHT, y: 693, size: 10 }],
  ['a numeral', ['IV.'], { x: LEFT }],
  ['an answer', ['NO'], { x: RIGHT }],
  ['a column of codes', ['CA', 'NY', 'TX', 'FL'], { x: LEFT }],
  ['a code under a word', ['State', 'CA'], { x: LEFT }],
])('does not take %s for initials', async (_, marks, place) => {
  const text = await textOf(PAGE, ({ page }) =>
    page.drawText(marks.join('\n'), { y: 669, size: 12, lineHeight: 30, ...place }),
  );
  expect(text.split(/\s/)).toEqual(expect.arrayContaining(marks));
});
