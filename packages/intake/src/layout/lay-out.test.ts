import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLAUSES, oneLine, wrap } from '../../testing/files';
import { typeset } from '../../testing/typeset';
import { range } from '../lists';
import { layOut } from './lay-out';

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
  [
    'a heading in the margin, under its number',
    ['3.         Tenant pays $50 for', 'Charges    each day that rent', '           is overdue.'],
    '3. Charges\tTenant pays $50 for each day that rent is overdue.',
  ],
  [
    'labels beside the middle and the end of their cells',
    [
      '             Tenant pays $50 for',
      'Late fee     each day that rent',
      '             is overdue.',
      '',
      '             Tenant pays $25 for',
      'Key fee      each lost key.',
    ],
    'Late fee\tTenant pays $50 for each day that rent is overdue.\nKey fee\tTenant pays $25 for each lost key.',
  ],
  [
    'a page with balloons in its margin',
    [
      'Tenant pays a late fee of $50 for each day     Deleted: $500',
      'that the rent is overdue.                      Commented [A1]: Is',
      '                                               this too much?',
    ],
    'Tenant pays a late fee of $50 for each day\nthat the rent is overdue.',
  ],
  [
    'an amendment that only looks like a balloon',
    ['Deleted: Section 4.', 'Added: A $50 late fee.'],
    'Deleted: Section 4.\nAdded: A $50 late fee.',
  ],
])('lays out %s', (_, lines, expected) => {
  expect(layOut(typeset(lines))).toBe(expected);
});

test.each([
  ['every line', 1, -40],
  ['every fifth line', 5, -40],
  ['the right', 1, 300],
])('drops line numbers on %s', (_, step, left) => {
  const lines = CLAUSES.slice(0, 5).flatMap((clause) => wrap(clause, 55));
  const numbers = lines.map((_, index) => ((index + 1) % step === 0 ? `${index + 1}` : ''));
  expect(layOut([...typeset(lines), ...typeset(numbers, left)])).toBe(layOut(typeset(lines)));
});

test.each([
  ['clauses', (number) => `${number}   ${wrap(CLAUSES[number].slice(3), 55).join('\n    ')}`],
  ['periods', (number) => `${number}   months paid in advance at the standard rate`],
])('keeps the numbers of %s', (_, item) => {
  const text = [2, 3, 4, 5, 6, 7, 8].map(item).join('\n');
  expect(oneLine(layOut(typeset(text.split('\n'))))).toBe(oneLine(text));
});

test('keeps figures that count up beside the middle of wrapped cells', () => {
  const rows = [5, 10, 15].flatMap((days) => [
    '        Tenant pays a further fee of $50 once the',
    `${days}`.padEnd(8) + 'rent has been overdue for so many days in',
    '        a row.',
    '',
  ]);
  expect(layOut(typeset(['Days    Fee', '', ...rows])).match(/^\d+/gm)).toEqual(['5', '10', '15']);
});

test.each([2, 3])('starts a new set of %i columns under a short heading', (count) => {
  const sections = [0, 5, 10].map((first) => CLAUSES.slice(first, first + 5).join(' '));
  const lines = sections.flatMap((section) => {
    const wrapped = wrap(section, 36);
    const height = Math.ceil(wrapped.length / count);
    const rows = range(height).map((row) =>
      range(count)
        .map((column) => (wrapped[column * height + row] ?? '').padEnd(41))
        .join(''),
    );
    return ['Fees', ...rows, ''];
  });
  expect(oneLine(layOut(typeset(lines)))).toBe(`Fees ${sections.join(' Fees ')}`);
});

test('reads on past a heading that only happens to face a gap in the next column', () => {
  const rest = wrap(CLAUSES.slice(2, 6).join(' '), 36);
  const first = wrap(CLAUSES[0], 36);
  const left = [...first, '', 'Fees', ...rest.slice(0, -first.length)];
  const right = [...rest.slice(-first.length), '', '', ...wrap(CLAUSES[1], 36)];
  const text = layOut([...typeset(left), ...typeset(right, 205)]);
  expect(oneLine(text)).toBe(oneLine([...left, ...right].join(' ')));
});

test('joins a drop cap to its word', () => {
  const capital = { text: 'N', left: 0, right: 19, baseline: 12, size: 27, followsSpace: true };
  const lines = ['    o refund is given for', '    any part of a month', 'that is not used.'];
  expect(oneLine(layOut([capital, ...typeset(lines)]))).toBe(`N${oneLine(lines.join(' '))}`);
});

test.each([
  ['wide', { min: 1, max: 3 }, { min: 30, max: 60 }],
  ['narrow', { min: 3, max: 5 }, { min: 16, max: 22 }],
])(
  'keeps every clause whole across %s columns, whatever their gutter and offset',
  (_, counts, widths) => {
    const page = fc.record({
      clauses: fc.shuffledSubarray(CLAUSES, { minLength: 14 }),
      columns: fc.integer(counts),
      width: fc.integer(widths),
      gutter: fc.integer({ min: 12, max: 40 }),
      offset: fc.integer({ min: 0, max: 6 }),
    });
    const property = fc.property(page, ({ clauses, columns, width, gutter, offset }) => {
      const lines = clauses.flatMap((clause) => [...wrap(clause, width), '']);
      const height = Math.ceil(lines.length / columns);
      // Narrow ones are known by a sentence that runs over.
      fc.pre(width >= 30 || /^[a-z]/.test(lines[height]));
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
  },
);

test('reads a table of narrow paragraphs across', () => {
  const sentences = CLAUSES.map((clause) => clause.replace(/^\d+\. .*?\. /, ''));
  const rows = [0, 3, 6].map((first) => sentences.slice(first, first + 3));
  const lines = rows.flatMap((row) => {
    const cells = row.map((cell) => wrap(cell, 18));
    const length = Math.max(...cells.map((cell) => cell.length)) + 1;
    return Array.from({ length }, (_, line) =>
      cells.map((cell) => (cell[line] ?? '').padEnd(23)).join(''),
    );
  });
  expect(oneLine(layOut(typeset(lines)))).toBe(rows.flat().join(' '));
});

const spacedOut = (words, factor) =>
  words.map((word) => ({ ...word, baseline: word.baseline * factor }));

test.each([
  ['left', -100],
  ['right', 340],
])('reads a menu on the %s apart from the text', (_, left) => {
  const menu = ['Your plan', 'Refunds', 'Changes', 'Privacy', 'Disputes', 'Contact us'];
  const lines = CLAUSES.slice(0, 3).flatMap((clause) => [...wrap(clause, 60), '']);
  const text = layOut([...typeset(lines), ...spacedOut(typeset(menu, left), 1.4)]);
  expect(oneLine(text)).toContain(CLAUSES.slice(0, 3).join(' '));
});

test('reads two pages of short clauses on one sheet in turn', () => {
  const [left, right] = ['Tenant', 'Landlord'].map((party) =>
    ['Keys', 'Pets', 'Locks', 'Signs', 'Paint'].flatMap((subject) => [
      subject,
      `${party} pays for any loss or damage that is done to the premises by`,
      `${subject.toLowerCase()}.`,
      'No exceptions.',
      '',
    ]),
  );
  const text = layOut([...typeset(left), ...typeset(right, 420, 24)]);
  expect(oneLine(text)).toBe(oneLine([...left, ...right].join(' ')));
});

test('keeps cells whole in a table with wide line spacing', () => {
  const lines = [
    'Late fee    Charged on the day       Added to the rent',
    '            after rent is due.       for the next month.',
    '',
    'Key fee     Charged for each         Taken out of the',
    '            key that is lost.        deposit.',
  ];
  expect(layOut(spacedOut(typeset(lines), 1.5)).split(/\n+/)).toEqual([
    'Late fee\tCharged on the day after rent is due.\tAdded to the rent for the next month.',
    'Key fee\tCharged for each key that is lost.\tTaken out of the deposit.',
  ]);
});

test('keeps cells whole when their lines are not level', () => {
  const left = ['The plan goes on', 'automatically.'];
  const right = ['Cancellation is', 'by mail.'];
  const words = [...typeset(left), ...typeset(right, 150, -3)];
  expect(layOut(spacedOut(words, 1.15))).toBe(`${left.join(' ')}\t${right.join(' ')}`);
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
