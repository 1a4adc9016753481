import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitContract } from './clauses';
import { reflow } from './reflow';
import { cut } from './span';

const read = (text) =>
  splitContract(text).map((sentence) => [sentence.clause.heading, cut(text, sentence)]);

describe('splitContract', () => {
  it.each([
    ['5. Late Payment. A fee applies.', 'Late Payment', 'A fee applies.'],
    ['Section 2.1 Getting out early. It costs $50.', 'Getting out early', 'It costs $50.'],
    ['ARBITRATION\n\nAll claims are arbitrated.', 'ARBITRATION', 'All claims are arbitrated.'],
    ['Late fee: $25', 'Late fee', 'Late fee: $25'],
    ['Late Payment\n\nUp to $25', 'Late Payment', 'Late Payment\n\nUp to $25'],
    ['You pay $900.00. which we keep.', null, 'You pay $900.00. which we keep.'],
    ['Annual fee\t$40', null, 'Annual fee\t$40'],
    ['GUARANTOR FORGOES ANY RIGHT TO A JURY.', null, 'GUARANTOR FORGOES ANY RIGHT TO A JURY.'],
    ['STORAGE AGREEMENT\n\nRent is due monthly.', null, 'Rent is due monthly.'],
    [
      'Pay Acme Inc. by 5 p.m. at 12 Elm St. in U.S. funds.',
      null,
      'Pay Acme Inc. by 5 p.m. at 12 Elm St. in U.S. funds.',
    ],
  ])('reads %j', (text, heading, sentence) => {
    expect(read(text)).toEqual([[heading, sentence]]);
  });

  it('splits sentences that have no capitals', () => {
    expect(read('rent is due monthly. no pets allowed.')).toHaveLength(2);
  });

  it('ends a heading at the next clause number', () => {
    expect(read('1. Rent. It is due monthly.\n\n2. Dogs must be leashed.').at(-1)[0]).toBeNull();
  });

  it('ties list items to the words that introduce them', () => {
    const text =
      'Employee shall not:\n\n(a) solicit any customer; or\n\n(b) hire any employee.\n\nTexas law applies.';
    const leadIns = splitContract(text).map(({ leadIn }) => leadIn && cut(text, leadIn));
    expect(leadIns).toEqual([null, 'Employee shall not:', 'Employee shall not:', null]);
  });

  it('cuts a run-on into pieces short enough to quote', () => {
    const lengths = splitContract('and so on '.repeat(2000).trim()).map(
      ({ start, end }) => end - start,
    );
    expect(Math.max(...lengths)).toBeLessThanOrEqual(1100);
  });
});

it('puts every sum of a text in a sentence, and keeps the sentences in order and in their clauses', () => {
  const piece = fc.constantFrom(
    '\n\n',
    '\n',
    '. ',
    ': ',
    '; ',
    ' ',
    '3. ',
    '(a) ',
    '• ',
    'Late Fees',
    'NOTICE',
    'Acme Inc. ',
    'Tenant shall not:',
    'rent is due',
    ' you must pay $25 ',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 200, size: 'max' }), (pieces) => {
      const { text } = reflow([pieces.join('')]);
      const sentences = splitContract(text);
      sentences.forEach(({ start, end, clause }, index) => {
        expect(start).toBeLessThan(end);
        expect(start).toBeGreaterThanOrEqual(sentences[index - 1]?.end ?? 0);
        expect(end).toBeLessThanOrEqual(clause.end);
      });
      for (const { index } of text.matchAll(/\$/g))
        expect(sentences.some(({ start, end }) => start <= index && index < end)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
