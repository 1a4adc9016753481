import { describe, expect, it } from 'vitest';
import { splitContract } from './clauses';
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
