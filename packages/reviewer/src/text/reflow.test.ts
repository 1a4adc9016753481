import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reflow } from './reflow';
import { skeletonOf } from './skeleton';

describe('reflow', () => {
  it.each([
    [
      'wrapped lines',
      'The tenant shall pay the rent on the\nfirst day of each month.',
      'The tenant shall pay the rent on the first day of each month.',
    ],
    [
      'wrapped capitals',
      'THE COMPANY IS NOT LIABLE FOR ANY\nLOSS OR DAMAGE.',
      'THE COMPANY IS NOT LIABLE FOR ANY LOSS OR DAMAGE.',
    ],
    [
      'double-spaced lines',
      'The tenant shall pay the rent on the\n\nfirst day.',
      'The tenant shall pay the rent on the first day.',
    ],
    [
      'a narrow column',
      'shall indemnify and hold\nLandlord harmless for\n$250 a day.',
      'shall indemnify and hold Landlord harmless for $250 a day.',
    ],
    ['a broken word', 'It renews auto-\nmatically.', 'It renews automatically.'],
    ['a broken compound', 'The fee is non-\nrefundable.', 'The fee is non-refundable.'],
    [
      'a number in brackets',
      'You must give notice at least thirty\n(30) days ahead.',
      'You must give notice at least thirty (30) days ahead.',
    ],
    [
      'a heading in capitals over a party in capitals',
      'LATE PAYMENT\nTHE TENANT owes a fee for every day that rent is late.',
      'LATE PAYMENT\n\nTHE TENANT owes a fee for every day that rent is late.',
    ],
    ['a lone clause number', '4.\n\nRent is due monthly.', '4. Rent is due monthly.'],
    [
      'numbered clauses',
      '1. Rent is due monthly.\n2. No pets are allowed.',
      '1. Rent is due monthly.\n\n2. No pets are allowed.',
    ],
    ['a heading', 'LATE PAYMENT\nA fee applies.', 'LATE PAYMENT\n\nA fee applies.'],
    ['table rows', 'Late fee      $25\nAnnual fee\t$40', 'Late fee\t$25\n\nAnnual fee\t$40'],
    ['a dotted leader', 'Late fee ........ $25', 'Late fee\t$25'],
    ['a Markdown table', '| Fee | Sum |\n|---|---|\n| Late | $25 |', 'Fee\tSum\n\nLate\t$25'],
    ['Markdown marks', '## Fees\n**All** sales are _final_.', 'Fees\n\nAll sales are final.'],
    ['blanks to fill in', 'Name: ________', 'Name: ________'],
    [
      'ligatures and control characters',
      'The ﬁnal\u0000 fee\u00A0is 1½%.',
      'The final fee is 1½%.',
    ],
  ])('handles %s', (_, page, expected) => {
    expect(reflow([page]).text).toBe(expected);
  });

  it.each([
    'Riding is a risky pastime, and you take part in it\nat your own peril. YOU RELEASE THE STABLE\nFROM EVERY CLAIM FOR INJURY OR\nDEATH, EVEN ONE THAT OUR STAFF\nCAUSED. Helmets are lent at the office.',
    'THE SELLER DISCLAIMS EVERY IMPLIED\nWARRANTY. The sticker is part of this contract.',
    '5.1 Proprietary Information. All\nCompany Inventions belong to us.',
    'You keep secret all of our valuable\nConfidential Information and Trade\nSecrets, both now and afterward.',
    'We may keep the deposit as stated in\nSection 4. Keys are due on that day.',
  ])('takes no line of %j for a heading', (page) => {
    expect(reflow([page]).text).toBe(page.replaceAll('\n', ' '));
  });

  it('finds the clauses of a contract pasted as one line', () => {
    const clauses = [1, 2, 3].map(
      (number) => `${number}. ${'Rent is due by June 2. '.repeat(10).trim()}`,
    );
    expect(reflow([clauses.join(' ')]).text).toBe(clauses.join('\n\n'));
  });

  it('says where each page begins, and joins nothing across an unread page', () => {
    const { text, pageStarts } = reflow(['The deposit is returned at the', '', 'end of the day.']);
    expect(text).toBe('The deposit is returned at the\n\nend of the day.');
    expect(pageStarts).toEqual([0, 32, 32]);
  });

  it('keeps every letter and digit in order', () => {
    const piece = fc.constantFrom(...'a B 7 . - * _ | # [ ]( ) ﬁ 1.'.split(' '), ' ', '\n', '\t');
    const pages = fc.array(fc.string({ unit: piece, maxLength: 80 }));
    fc.assert(
      fc.property(pages, (given) => {
        expect(skeletonOf(reflow(given).text)).toBe(skeletonOf(given.join('')));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
