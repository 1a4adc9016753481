import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLAUSES, oneLine, wrap } from '../../testing/files';
import { layOut } from './lay-out';

/** Places the words of a drawing in fixed-width type, half an em to a character. */
const typeset = (lines, left = 0, top = 0) =>
  lines.flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      left: left + index * 5,
      right: left + (index + text.length) * 5 + 2,
      baseline: top + row * 12,
      size: 10,
      followsSpace: true,
    })),
  );

test.each([
  [
    'a hanging number',
    ['1.    Rent is due on the', '      first of the month.', '2.    Pets are welcome.'],
    '1. Rent is due on the\nfirst of the month.\n2. Pets are welcome.',
  ],
  [
    'paragraphs',
    ['Rent is due on the', 'first of the month.', '', 'Pets are welcome.'],
    'Rent is due on the\nfirst of the month.\n\nPets are welcome.',
  ],
  [
    'double spacing',
    ['Rent is due on the', '', 'first day, and the', '', 'Tenant must pay it.'],
    'Rent is due on the\nfirst day, and the\nTenant must pay it.',
  ],
  [
    'a heading in the margin',
    [
      'Late         Tenant pays $50 for',
      'Charges      each day that rent',
      '             is overdue.',
    ],
    'Late Charges\tTenant pays $50 for each day that rent is overdue.',
  ],
])('lays out %s', (_, lines, expected) => {
  expect(layOut(typeset(lines))).toBe(expected);
});

test('keeps every clause whole across columns, whatever their number, width, gutter and offset', () => {
  const page = fc.record({
    clauses: fc.shuffledSubarray(CLAUSES, { minLength: 14 }),
    columns: fc.integer({ min: 1, max: 3 }),
    width: fc.integer({ min: 30, max: 60 }),
    gutter: fc.integer({ min: 12, max: 40 }),
    offset: fc.integer({ min: 0, max: 6 }),
  });
  const property = fc.property(page, ({ clauses, columns, width, gutter, offset }) => {
    const lines = clauses.flatMap((clause) => [...wrap(clause, width), '']);
    const height = Math.ceil(lines.length / columns);
    const words = Array.from({ length: columns }, (_, column) =>
      typeset(
        lines.slice(column * height, (column + 1) * height),
        column * (width * 5 + gutter),
        (column % 2) * offset,
      ),
    );
    const text = oneLine(layOut(words.flat().reverse()));
    for (const clause of clauses) expect(text).toContain(clause);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('keeps every word exactly once, however the words are scattered', () => {
  const place = fc.record({
    left: fc.nat(600),
    baseline: fc.nat(300),
    size: fc.integer({ min: 4, max: 30 }),
  });
  const property = fc.property(fc.array(place, { maxLength: 200, size: 'max' }), (places) => {
    const words = places.map((at, index) => ({
      ...at,
      text: `<${index}>`,
      right: at.left + 2 * at.size,
      followsSpace: true,
    }));
    const found = layOut(words).match(/<\d+>/g) ?? [];
    expect(found.toSorted()).toEqual(words.map((word) => word.text).toSorted());
  });
  fc.assert(property, { seed: 2, numRuns: 150 });
});
