import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPlaintiff } from './read-plaintiff';

const NAMES = [
  'Alder Bank',
  'Alder One Bank (USA), N.A.',
  'First National Bank of Larkfield',
  'Larch Portfolio Recovery Associates, LLC',
  'Larch Corp Solutions Inc.',
  'Larch Investment Group Portfolio No. 15 LLC',
  'Pinyon Collegiate Student Loan Trust 2007-2',
  'Pinyon Farm Mutual Automobile Insurance Company',
  'San Remo County Credit Union',
  'Center for Spinal Surgery, LLC',
  'Ames, Bell & Cole, P.C.',
  'Maria de la Cruz',
  'John A. Okoro, Jr.',
];
const DESCRIPTIONS = [
  '',
  ' as assignee of Quill River Bank, N.A.',
  ', a Delaware limited liability company',
  ' successor in interest to Quill Retail Finance',
  ' d/b/a Elm Card Services',
];
const RIGHT_COLUMNS = [
  ['IN THE JUSTICE COURT', 'PRECINCT 2, PLACE 1', 'HARRIS COUNTY, TEXAS'],
  ['Case No. 26CV004410', 'COMPLAINT FOR MONEY', 'Demand: $2,000.00'],
  [],
];

const wrap = (words, width) => words.match(new RegExp(`\\S.{0,${width - 1}}(?= |$)`, 'g'));

const captioned = (divider) => (lines, right) =>
  [
    ...`${lines.join('\n')},`
      .split('\n')
      .map((line, at) => `${line}${divider}${right[at] ?? ''}`.trim()),
    'Plaintiff,\nv.\nJO PARK,\nDefendant.',
  ].join('\n');

const LAYOUTS = [
  ...[' § ', ' ) ', ' ', '\n'].map(captioned),
  (lines) => `PLAINTIFF: ${lines.join('\n')}\nDEFENDANT: JO PARK`,
];

const captions = fc.record({
  name: fc.constantFrom(...NAMES),
  description: fc.constantFrom(...DESCRIPTIONS),
  inCapitals: fc.boolean(),
  layout: fc.constantFrom(...LAYOUTS),
  right: fc.constantFrom(...RIGHT_COLUMNS),
});

const read = ({ name, description, inCapitals, layout, right }, width) => {
  const party = inCapitals ? (name + description).toUpperCase() : name + description;
  return readPlaintiff(`COUNTY OF KERN\n${layout(wrap(party, width), right)}`)?.toUpperCase();
};

test('a name on one line is read without its description or the next column', () => {
  fc.assert(
    fc.property(captions, (caption) => {
      expect(read(caption, 100)).toBe(caption.name.toUpperCase());
    }),
    { seed: 2027, numRuns: 500 },
  );
});

test('a wrapped name is read whole or not at all', () => {
  fc.assert(
    fc.property(captions, fc.integer({ min: 24, max: 60 }), (caption, width) => {
      expect([caption.name.toUpperCase(), undefined]).toContain(read(caption, width));
    }),
    { seed: 2027, numRuns: 1500 },
  );
});
