import { expect, test } from 'vitest';
import { REVISED, textOf, WHITE } from '../../testing/marked-up';

const APPLE = 'macOS Version 14.5 (Build 23F79) Quartz PDFContext';
const MICROSOFT = 'Microsoft: Print To PDF';
const CLAUSE = 'No refund is given for any reason.';
const AT_TOP = `${CLAUSE}\n\n\n${REVISED}`;
const IN_MID_PAGE = `${REVISED}${'\n'.repeat(20)}${CLAUSE}`;

const bar = ({ patch }) => patch(CLAUSE, { color: WHITE, height: 30 });

const withAddress = (tools) => {
  bar(tools);
  tools.page.drawText('https://example.com/terms', { x: 20, y: 16, size: 8 });
};

const annotation = ({ annotate, at, pdf: { context } }) => {
  const { width } = at(CLAUSE);
  const look = context.stream(`1 g 0 0 ${width} 12 re f`, {
    Subtype: 'Form',
    BBox: [0, 0, width, 12],
  });
  annotate('Square', CLAUSE, { AP: { N: context.register(look) } });
};

const printed = (producer, creator, text, mark) =>
  textOf(text, (tools) => {
    tools.pdf.setProducer(producer);
    tools.pdf.setCreator(creator);
    mark(tools);
  });

test.each([
  ['in a file from Safari', APPLE, 'Safari', IN_MID_PAGE, bar],
  ['on a page that bears its web address', MICROSOFT, '', IN_MID_PAGE, withAddress],
  ["at the top of a page from Apple's printer", APPLE, '', AT_TOP, bar],
  ["at the top of a page from Microsoft's printer", MICROSOFT, '', AT_TOP, bar],
])('keeps a clause under an off-center white bar %s', async (_, ...file) => {
  expect(await printed(...file)).toContain(CLAUSE);
});

test.each([
  ['in mid-page, and then printed', MICROSOFT, '', IN_MID_PAGE, bar],
  [
    'closely, and then printed',
    APPLE,
    'Word',
    AT_TOP,
    ({ patch }) => patch(CLAUSE, { color: WHITE }),
  ],
  ['by an annotation on a file from Safari', APPLE, 'Safari', AT_TOP, annotation],
  ['by an editor in a file from Safari', 'An editor', 'Safari', AT_TOP, bar],
])('drops a clause that was whited out %s', async (_, ...file) => {
  expect(await printed(...file)).toBe(REVISED);
});
