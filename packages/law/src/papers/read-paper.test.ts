import { paperSchema, SUPPORTED_STATES } from '@evenhand/api';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { layoutPapers, samplePapers } from '../../fixtures/papers';
import { misread } from '../../fixtures/papers/misread';
import { courtsOf, lawOf } from '../states';
import { readPaper } from './read-paper';

const papers = [...samplePapers, ...layoutPapers];
const SEED = 2027;

describe.each([
  ['on one page', (text) => [text]],
  ['quoted in an email', (text) => [text.replace(/^/gm, '> ')]],
  [
    'with invisible characters and Unicode line ends',
    (text) => [text.replace(/\w{4}/g, '$&\u200b').replaceAll('\n', '\u2028')],
  ],
  ['split into pages', (text) => text.split('\n\n')],
  [
    'indented, double-spaced and after a blank page',
    (text) => ['', text.replaceAll('\n', ' \r\n\r\n  ')],
  ],
])('a paper %s', (_, toPages) => {
  test.each(papers)('$name', ({ text, expected }) => {
    expect(readPaper(toPages(text))).toEqual(expected);
  });
});

test.each(samplePapers)(
  '$name on one line gives its own plaintiff or none',
  ({ text, expected }) => {
    expect([expected.plaintiff, null]).toContain(readPaper([text.replace(/\s+/g, ' ')]).plaintiff);
  },
);

test.each(SUPPORTED_STATES)("%s's signs name only its own courts", (state) => {
  const keys = courtsOf(state).map(({ key }) => key);
  for (const { key } of lawOf(state).paperSigns.courts) expect(keys).toContain(key);
});

test.each([
  [
    'caption and wording disagree',
    'IN THE DISTRICT COURT',
    'Answer by the 14th day after service.',
  ],
  ['wording fits two courts', 'THE STATE OF TEXAS', 'Answer by the Monday next following 20 days.'],
  ['only the clerk is named', 'Clerk of the District Court', 'Answer in writing.'],
])('leaves the court empty when %s', (_, heading, wording) => {
  const paper = readPaper([
    `${heading}\nBEXAR COUNTY, TEXAS\nCITATION\nYou have been sued. ${wording}`,
  ]);
  expect(paper).toMatchObject({ kind: 'summons', state: 'TX', court: null });
});

test('recognition errors never give a wrong state, court or date', () => {
  const slips = fc.noBias(fc.array(fc.nat(), { minLength: 5, maxLength: 30, size: 'max' }));
  // With its sum and number both misread, this one is a plain 30-day summons.
  const consistent = papers.filter(({ name }) => !name.startsWith('thirty days in a small case'));
  fc.assert(
    fc.property(fc.constantFrom(...consistent), slips, ({ text, expected }, places) => {
      const paper = readPaper([misread(text, places)]);
      for (const field of ['state', 'court', 'appearOn']) {
        expect([expected[field], null]).toContain(paper[field]);
      }
    }),
    { seed: SEED, numRuns: 600 },
  );
}, 60_000);

test('any jumble of lines gives a valid reply', () => {
  const line = fc.oneof(
    { arbitrary: fc.constantFrom(...papers.flatMap(({ text }) => text.split('\n'))), weight: 4 },
    { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
  );
  const page = fc.array(line).map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(fc.array(page), (pages) => paperSchema.safeParse(readPaper(pages)).success),
    { seed: SEED, numRuns: 200 },
  );
}, 60_000);
