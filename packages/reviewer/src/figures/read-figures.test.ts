import { formatCents } from '@evenhand/api';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readFigures } from './read-figures';
import { tidyText } from './tidy-text';

const read = (text) => readFigures(tidyText(text));
const SEEDED = { seed: 2027, numRuns: 300 };

const SMALL =
  ' one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = '  twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const inWords = (number) => {
  if (number < 20) return SMALL[number];
  if (number < 100)
    return [TENS[Math.floor(number / 10)], SMALL[number % 10]].filter(Boolean).join('-');
  const [size, name] = number < 1000 ? [100, 'hundred'] : [1000, 'thousand'];
  return `${inWords(Math.floor(number / size))} ${name} ${inWords(number % size)}`.trim();
};

describe('readFigures', () => {
  it.each([
    ['a fee of $1,250.50.', 'money', 125050, '$1,250.50'],
    ['$ 1, 2OO. 00', 'money', 120000, '$1,200'],
    ['$7.200.00', 'money', 720000, '$7,200'],
    ['$1.465 per month', 'money', 146500, '$1,465'],
    ['$3.495 per gallon', 'money', 349.5, '$3.495'],
    ['USD $15', 'money', 1500, '$15'],
    ['Fifty ($50.00) Dollars', 'money', 5000, '$50'],
    ['One Hundred Five Thousand and No/100 Dollars ($105,000.00)', 'money', 10500000, '$105,000'],
    ['20 bucks', 'money', 2000, '$20'],
    ['$0.012 a page', 'money', 1.2, '$0.012'],
    ['six cents', 'money', 6, '6 cents'],
    ['one and one-half percent (1.5%)', 'percent', 1.5, '1.5%'],
    ['1½ %', 'percent', 1.5, '1.5%'],
    ['1-1/2%', 'percent', 1.5, '1.5%'],
    ['one-half of one percent', 'percent', 0.5, '0.5%'],
    ['a charge of .35%', 'percent', 0.35, '0.35%'],
    ['Card fee.....3%', 'percent', 3, '3%'],
    ['half of the price', 'percent', 50, 'half'],
    ['twice the rent', 'multiple', 2, 'twice'],
    ['three times the daily rate', 'multiple', 3, '3 times'],
    ['two (2) months’ rent', 'payments', 2, "2 months' rent"],
    ["half a month's rent", 'payments', 0.5, "half a month's rent"],
    ['THIRTY ( 30 ) DAYS', 'duration', 30, '30 days'],
    ['within 30 (thirty) days', 'duration', 30, '30 days'],
    ['within 30days', 'duration', 30, '30 days'],
    ['a twelve- month term', 'duration', 360, '12 months'],
    ['one hundred\ntwenty days', 'duration', 120, '120 days'],
    ['ten business days', 'duration', 10, '10 business days'],
    ['for a year and a half', 'duration', 547.5, '1.5 years'],
    ['the twenty-fifth anniversary', 'duration', 25 * 365, '25 years'],
    ['the forty-fifth day before it ends', 'duration', 45, '45 days'],
    ['a fifteen (15)-mile radius', 'distance', 15, '15 miles'],
    ['paid after the fifth of the month', 'date', 5, 'the 5th'],
    ['by the 22nd add more', 'date', 22, 'the 22nd'],
    ['by January 15', 'date', 15, 'January 15'],
  ])('reads %s', (written, kind, value, text) => {
    expect(read(written)).toMatchObject([{ kind, value, text }]);
  });

  it.each([
    'See Section 12.3 at 48 Alder Court, Unit 3.',
    'a one-time fee of $______',
    'claims by a third party',
    'Members must be 18 years of age.',
    'We inspect twice a year, on a triple net basis.',
    'paid once a month',
    'on the 3rd floor',
  ])('finds nothing in "%s"', (text) => {
    expect(read(text)).toEqual([]);
  });

  it('gives both ends of a range its unit', () => {
    const figures = read('not less than ninety (90) nor more than 120 days');
    expect(figures.map(({ text }) => text)).toEqual(['90 days', '120 days']);
  });

  it('reads any count alike in digits, in words and in both', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999 }), (days) => {
        for (const count of [days, inWords(days), `${inWords(days).toUpperCase()} (${days})`]) {
          expect(read(`within ${count} days of signing`)).toMatchObject([{ value: days }]);
        }
      }),
      SEEDED,
    );
  });

  it('reads back any sum, with or without stray spaces', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999_999 }), fc.boolean(), (cents, isSpaced) => {
        const sum = formatCents(cents);
        const written = isSpaced ? sum.replace(/[$,]/g, '$& ') : sum;
        expect(read(`You pay ${written}. Then`)).toMatchObject([{ value: cents, text: sum }]);
      }),
      SEEDED,
    );
  });

  it('gives finite figures that never overlap, whatever the text', () => {
    const pieces = fc.constantFrom(
      ...'$|1|0|,000|.|/|(|)|%|-| | |\n|a|and|one|third|twenty|hundred|half|days|months|rent|of the|th|İ'.split(
        '|',
      ),
    );
    fc.assert(
      fc.property(fc.array(pieces, { maxLength: 60, size: 'max' }), (words) => {
        let end = 0;
        for (const figure of read(words.join(''))) {
          expect(Number.isFinite(figure.value)).toBe(true);
          expect(figure.start).toBeGreaterThanOrEqual(end);
          end = figure.end;
        }
      }),
      { ...SEEDED, numRuns: 1000 },
    );
  });
});
