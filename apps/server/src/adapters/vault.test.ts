import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { createVault } from './vault';

const [older, newer] = ['2026', '2027'].map((name) => ({ name, secret: randomBytes(32) }));
const vault = createVault([older]);

test.each([[''], ['Nguyễn \0 \uD83D'], [{ pages: ['Late fee', ''], score: null }]])(
  '%j opens as it was sealed',
  (value) => expect(vault.open(vault.seal(value))).toEqual(value),
);

test('a sealed value shows the name of its key, and not even that it equals another', () => {
  const sealed = vault.seal('Late fee');
  expect([sealed.includes('2026'), sealed.includes('Late fee')]).toEqual([true, false]);
  expect(sealed).not.toEqual(vault.seal('Late fee'));
});

test('a stored value with any byte changed, or cut at any length, does not open', () => {
  const stored = vault.encrypt(Buffer.from('Late fee'));
  for (const place of stored.keys()) {
    const changed = stored.map((byte, index) => (index === place ? byte ^ 1 : byte));
    expect(() => vault.decrypt(changed)).toThrow();
    expect(() => vault.decrypt(stored.subarray(0, place))).toThrow();
  }
});

test('during a rotation, processes that list both keys in either order read each other', () => {
  const [prepared, rotated] = [createVault([older, newer]), createVault([newer, older])];
  expect(rotated.open(prepared.seal('before'))).toBe('before');
  expect(prepared.open(rotated.seal('after'))).toBe('after');
  expect(vault.open(prepared.seal('before'))).toBe('before');
  expect(() => vault.open(rotated.seal('after'))).toThrow('No key is named "2027"');
});

test('a digest cannot be made without the key', () => {
  expect(createVault([older, newer]).digest('123456')).toBe(vault.digest('123456'));
  expect(createVault([newer]).digest('123456')).not.toBe(vault.digest('123456'));
});
