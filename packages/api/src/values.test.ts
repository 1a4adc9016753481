import { expect, test } from 'vitest';
import { textSchema } from './values';

test('text is trimmed and composed, and keeps the accents of real writing', () => {
  expect(textSchema(20).parse(` ${'Nguyễn Thị'.normalize('NFD')}\0\n`)).toBe('Nguyễn Thị');
});

test('an endless pile of accents is cut short', () => {
  expect(textSchema(20).parse(`x${'\u0316'.repeat(500_000)}`)).toBe(`x${'\u0316'.repeat(8)}`);
});
