import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCaseNumber } from './read-case-number';

const STYLES = [
  /^CC202\d-\d{6}(RC|SC)$/,
  /^2\d(CHLC|STSC|CV)\d{5}$/,
  /^202\d-(CC|SC|CA)-\d{6}$/,
  /^202\d (L|LM|SC) \d{6}$/,
  /^CV-\d{6}-2\d\/(BX|KI|QU)$/,
  /^\d{6}\/202\d$/,
  /^D-1-GN-2\d-\d{6}$/,
];

test("a labeled number is read back whole, and never a lawyer's file number", () => {
  fc.assert(
    fc.property(
      fc.oneof(...STYLES.map((style) => fc.stringMatching(style))),
      fc.constantFrom('Case No. ', 'CAUSE NO: ', 'Index # ', 'CASE NUMBER:\n'),
      fc.constantFrom('', '\nFile No. C618842', '\nPhone 602-555-0138', ' Filed 12/01/2026'),
      (number, label, beside) => {
        expect(readCaseNumber(`ALDER BANK, ${label}${number}${beside}`)).toBe(number);
      },
    ),
    { seed: 2027, numRuns: 500 },
  );
});
