import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faultIn } from './check-reply';

const SPELLINGS = [
  [(count) => `${count} days`, (count) => `a ${count}-day limit`],
  [(count) => `${count} days`, (count) => `${count} calendar days`],
  [(count) => `$${count.toLocaleString('en-US')}`, (count) => `${count} dollars`],
  [(count) => `$${count}`, (count) => `$${count.toLocaleString('en-US')}.00`],
  [(count) => `${count}%`, (count) => `${count} percent`],
];

test('a reply may respell any figure that it was given, and state no other', () => {
  const counts = fc.integer({ min: 1, max: 99_999 });
  fc.assert(
    fc.property(fc.constantFrom(...SPELLINGS), counts, counts, ([given, said], count, more) => {
      const facts = `It is ${given(count)}.`;
      expect(faultIn(`You have ${said(count)}.`, facts)).toBeNull();
      expect(faultIn(`You have ${said(count + more)}.`, facts)).toBe('SUPPLIES_A_FIGURE');
    }),
    { seed: 2027, numRuns: 300 },
  );
});
