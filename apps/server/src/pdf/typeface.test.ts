import { describeUnprintable } from '@evenhand/law';
import { expect, test } from 'vitest';
import { breakAtEmail, FACES, widthOf, wrapText } from './typeface';

test.each(Object.keys(FACES))('the %s face has every character that answers may hold', (face) => {
  const font = FACES[face];
  const accepted = Array.from({ length: 0x20000 }, (_, code) => String.fromCodePoint(code)).filter(
    (character) => !describeUnprintable(character),
  );
  expect(
    accepted.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0))),
  ).toEqual(['\n']);
});

test.each(Object.keys(FACES))('the %s face sets text exactly as full shaping does', (face) => {
  const shaping = Object.getPrototypeOf(FACES[face]);
  const characters = [
    ...Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index)),
    ...'§–—‘’“”',
  ];
  const setBy = (font, text) => {
    const { glyphs, positions, advanceWidth } = font.layout(text);
    return [glyphs.map(({ id }) => id), positions.map((each) => ({ ...each })), advanceWidth];
  };
  const everyPair = characters.map((character) => characters.join(character));
  for (const text of [...everyPair, '', 'office 1/2', '$1,111', 'Nguyễn', 'Adéọ\u0300lá', 'ГАТЬ'])
    expect(setBy(FACES[face], text)).toEqual(setBy(shaping, text));
});

test('lines are filled to their width, and break only between words', () => {
  const wrap = (text, widest) => wrapText(text, 11, widthOf(widest, 11) + 0.01);
  expect(wrap('Send it by first-class mail\n\nSee § 33-1321(D)', 'Send it by first-')).toEqual({
    lines: ['Send it by first-', 'class mail', '', 'See § ', '33-1321(D)'],
    fits: true,
  });
  expect(wrap('to me@example.com', 'example').fits).toBe(false);
});

test('only an email address that is too wide is broken, at its @', () => {
  expect(breakAtEmail(['jo@example.com', 'jordan.reyes@example.com'], 11, 90)).toEqual([
    'jo@example.com',
    'jordan.reyes',
    '@example.com',
  ]);
});
