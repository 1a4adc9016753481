import { format } from 'date-fns/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAnswer } from './read-answer';

const RUNS = { seed: 2027, numRuns: 500 };

const read = (field, typed) =>
  readAnswer({ key: 'it', label: 'It', ...field }, typed, '2027-01-07');

test('reads back any day in any spelling', () => {
  const days = fc.nat(25_000).map((count) => new Date(1958, 0, 1 + count, 12));
  const spellings = fc.constantFrom(
    'yyyy-MM-dd',
    'M/d/yy',
    'MM.dd.yyyy',
    'EEE, MMM. do, yyyy',
    "do 'of' MMMM yyyy",
  );
  fc.assert(
    fc.property(days, spellings, (date, spelling) => {
      expect(read({ kind: 'date' }, format(date, spelling)).answer).toBe(
        format(date, 'yyyy-MM-dd'),
      );
    }),
    RUNS,
  );
});

test('reads back any phone number, however it is divided', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(\+?1 )?\(?[2-9]\d\d\)?[ .-]?\d{3}[ .-]?\d{4}$/), (typed) => {
      const { answer } = read({ kind: 'phone' }, typed);
      expect(answer.replace(/\D/g, '')).toBe(typed.replace(/\D/g, '').slice(-10));
    }),
    RUNS,
  );
});

test('leaves only the last digits of any card or Social Security number', () => {
  const numbers = fc.stringMatching(/^(\d{13,19}|\d{4}([ -]\d{4}){3}|\d{3}-\d\d-\d{4})$/);
  const labels = fc.constantFrom('They gave ', 'Account no. ', 'My card is ', 'Acct #');
  fc.assert(
    fc.property(labels, numbers, (label, number) => {
      const { answer } = read(
        { kind: 'long_text', accountDigits: 4 },
        `${label}${number}, it says.`,
      );
      expect(answer.replace(/\D/g, '')).toBe(number.slice(-4));
    }),
    RUNS,
  );
});

test('an accepted answer reads the same a second time', () => {
  const kinds = fc.constantFrom('text', 'long_text', 'money', 'phone', 'zip', 'date', 'state');
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(
      ' ',
      '\n',
      '\u200b',
      'e\u0301',
      'ｅ',
      '$',
      '1,200',
      '78701',
      '5125550100',
      '1/2/26',
      'tx',
    ),
  );
  fc.assert(
    fc.property(kinds, fc.array(piece, { maxLength: 4 }), (kind, pieces) => {
      const { answer } = read({ kind }, pieces.join(''));
      fc.pre(answer !== undefined);
      expect(read({ kind }, answer)).toEqual({ answer });
    }),
    RUNS,
  );
});
