import { expect, test } from 'vitest';
import { oneLine } from '../../testing/files';
import { RED, textOf } from '../../testing/marked-up';

/** Types a value too low in place of the dots, and then draws a line that it nearly fills. */
const filledIn = async (form, value, { drop = 4, overrun = 2, ...pen } = {}, mark = undefined) => {
  const rows = form.split('\n');
  const row = rows.findIndex((line) => line.includes('…'));
  const [x, y] = [72 + 6 * rows[row].indexOf('…'), 700 - 14 * row];
  const text = await textOf(form.replace('…', ' '.repeat(value.length)), ({ page }) => {
    const rule = (level, more) =>
      page.drawLine({
        start: { x: x - overrun, y: level },
        end: { x: x + 6 * value.length + overrun, y: level },
        thickness: 0.6,
        ...more,
      });
    mark?.before?.(page);
    page.drawText(value, { x, y: y - drop });
    rule(y - drop + 3, pen);
    mark?.after?.(rule);
  });
  return oneLine(text);
};

test.each([
  ['in a sentence', 'The rent is … a month.', '$1,250.00', {}],
  ['that it fills exactly', 'The lease ends on … at noon.', '03/01/2027', { overrun: 0 }],
  ['of a form printed in red', 'The rent is … a month.', '$1,250.00', { color: RED }],
  ['far from its label', 'Rent:        …', '$1,250.00', {}],
  ['for many words', 'The home is at …\nand has two rooms and a yard.', '14 West Oak Street', {}],
])('keeps a value typed low on a blank %s', async (_, form, value, options) => {
  expect(await filledIn(form, value, options)).toBe(oneLine(form.replace('…', value)));
});

test('keeps a value typed low on a blank that has a caption under it', async () => {
  const before = (page) => page.drawText('Date', { x: 72, y: 687, size: 7 });
  expect(await filledIn(' …', '03/01/2027', {}, { before })).toBe('03/01/2027 Date');
});

test('drops a low value that has a strike besides its blank', async () => {
  const after = (rule) => rule(700, { color: RED });
  expect(await filledIn('The rent is … now.', '$900', {}, { after })).toBe('The rent is now.');
});

test('drops a struck cell that is centered beside a label of two lines', async () => {
  expect(await filledIn('Late fee       …\nper day', '$900', { drop: 7 })).toBe('Late fee per day');
});

test("drops a struck word that has only a footnote's mark beside it", async () => {
  const text = await textOf('$900', ({ page, line }) => {
    page.drawText('*', { x: 96, y: 703.5, size: 7 });
    line('$900', { overrun: 2 });
  });
  expect(text).toBe('*');
});
