import { format } from 'date-fns/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { printedDates } from './printed-dates';

const SPELLINGS = [
  'MM/dd/yyyy',
  'M-d-yy',
  'yyyy-MM-dd',
  'MMMM d, yyyy',
  'EEEE, MMM. do, yyyy',
  "'the' do 'day of' MMMM, yyyy",
];

test('reads back any day in any spelling', () => {
  const days = fc.nat(3650).map((count) => new Date(2021, 0, 1 + count, 12));
  fc.assert(
    fc.property(days, fc.constantFrom(...SPELLINGS), fc.boolean(), (date, spelling, inCapitals) => {
      const text = `Appear on ${format(date, spelling)} at 9:30 a.m.`;
      const found = printedDates(inCapitals ? text.toUpperCase() : text);
      expect(found.map(({ day }) => day)).toEqual([format(date, 'yyyy-MM-dd')]);
    }),
    { seed: 2027, numRuns: 1000 },
  );
});
