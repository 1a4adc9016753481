import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePageNumber } from './page-numbers';

const STYLES = ['Page # of @', 'PAGE #/@', 'Lease\t# of @', '# / @', 'Pg. #', '- # -', '[#]', '#'];

test('reads back any page number in any style', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 99 }),
    fc.nat(99),
    fc.constantFrom(...STYLES),
    (number, pagesAfter, style) => {
      const total = style.includes('@') ? number + pagesAfter : undefined;
      const printed = style.replace('#', number).replace('@', total);
      expect(parsePageNumber(printed)).toMatchObject({ number, total });
    },
  );
  fc.assert(property, { seed: 6, numRuns: 300 });
});
