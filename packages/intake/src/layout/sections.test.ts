import { expect, test } from 'vitest';
import { CLAUSES, oneLine, wrap } from '../../testing/files';
import { typeset } from '../../testing/typeset';
import { layOut } from './lay-out';

const read = (left, right) => oneLine(layOut([...typeset(left), ...typeset(right, 225)]));

const inTurn = (...parts) => oneLine(parts.flat(2).join(' '));

const columnsAround = (foot, head) => [
  [...wrap(CLAUSES[0], 40), foot],
  [head, ...wrap(CLAUSES[3], 40)],
];

/** Sets each section under the last, with an empty line between them. */
const readSections = (sections) =>
  read(
    ...[0, 1].map((side) =>
      sections.flatMap((section) => {
        const length = Math.max(...section.map((lines) => lines.length)) + 1;
        return Array.from({ length }, (_, line) => section[side][line] ?? '');
      }),
    ),
  );

const FIELDS = [
  ['Seller: Alder Motors, Inc., 12 Quarry', 'Road, Waco, TX', 'Vehicle: 2019 sedan'],
  ['Buyer: Jo Diaz', '', 'Price: $9,400'],
];
const SIGNATURES = [
  ['Jo Diaz', 'Buyer Date: ______'],
  ['Al Reyes', 'Manager Date: ______'],
];

test.each([
  ['in lowercase', 'The Seller is not liable, and so in', 'no case is a refund owed.'],
  ['with a capital', 'Buyer has had a chance to drive the', 'Vehicle and to inspect it.'],
  ['after a full line', 'Any dispute will be heard in McLennan', 'County by a judge alone.'],
  ['with a new sentence', 'The Seller is not liable.', 'No refund is ever owed.'],
])('reads fields and signatures apart from columns that go on %s', (_, foot, head) => {
  const text = columnsAround(foot, head);
  for (const sections of [
    [FIELDS, text],
    [text, SIGNATURES],
    [FIELDS, text, SIGNATURES],
  ])
    expect(readSections(sections)).toBe(inTurn(...sections));
});

test.each([
  ['fields', ['Pet: one cat', 'Deposit: $200'], ['Keys are to be handed in on the', 'last day.']],
  ['signatures', ['Keys are to be handed in on the', 'last day.'], SIGNATURES[0]],
])('leaves %s in their column where text goes on beside them', (_, leftEnd, rightEnd) => {
  const [left, right] = columnsAround('The Seller is not liable.', 'No refund is ever owed.');
  const columns = [
    [...wrap(CLAUSES[1], 40), '', ...left, '', ...leftEnd],
    [...right, '', ...wrap(CLAUSES[1], 40), '', ...rightEnd],
  ];
  expect(read(...columns)).toBe(inTurn(columns));
});

test('reads on where two paragraphs only happen to start side by side', () => {
  const [left, right] = columnsAround('The Seller is not liable.', 'Vehicle and to inspect it.');
  const columns = [
    [...left, '', 'Buyer has had a chance to drive the'],
    [...right, '', 'No refund is ever owed.'],
  ];
  expect(read(...columns)).toBe(inTurn(columns));
});
