import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCents, parseCents } from './money';

test.each(['$1,200.50', '1200.5', ' $ 1200.50 ', '1,200.50 USD', '1\u00a0200.50'])(
  'reads %j as 120050 cents',
  (typed) => expect(parseCents(typed)).toBe(120050),
);

test.each(['', '$', '.', '1.200,50', '12,50', '1.234', '-5', '1e3', 'ten'])(
  'refuses to guess at %j',
  (typed) => expect(parseCents(typed)).toBeNull(),
);

test('reads back every amount that it writes', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), (cents) => {
      expect(parseCents(formatCents(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});
