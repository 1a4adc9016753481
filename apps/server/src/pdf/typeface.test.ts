import { describeUnprintable } from '@evenhand/law';
import { expect, test } from 'vitest';
import { FACES } from './typeface';

test.each(Object.keys(FACES))('the %s face has every character that answers may hold', (face) => {
  const font = FACES[face];
  const accepted = Array.from({ length: 0x20000 }, (_, code) => String.fromCodePoint(code)).filter(
    (character) => !describeUnprintable(character),
  );
  expect(
    accepted.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0))),
  ).toEqual(['\n']);
});
