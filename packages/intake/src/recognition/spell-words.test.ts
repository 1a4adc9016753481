import fc from 'fast-check';
import { expect, test } from 'vitest';
import { spellWords } from './spell-words';

const alphabet = [...' abdefilnorsS$15.,', ''];
const language = { alphabet, isKnownWord: (word) => ['landlord', 'fee', 'S'].includes(word) };

/** Each step is a sure character, or the chances of several. */
const spell = (steps) =>
  spellWords(
    Float32Array.from(
      steps
        .map((step) => (typeof step === 'string' ? { [step]: 1 } : step))
        .flatMap((chances) => alphabet.map((character) => chances[character] ?? 0)),
    ),
    language,
  );

const textOf = (steps) =>
  spell(steps)
    .map(({ text }) => text)
    .join(' ');

test.each([
  ['prefers a known word', [...'land', { i: 0.7, l: 0.3 }, ...'ord'], 'landlord'],
  [
    'keeps an unknown word that it is sure of',
    [...'land', { i: 0.985, l: 0.015 }, ...'ord'],
    'landiord',
  ],
  ['never turns a figure into a word', ['$', { 5: 0.6, S: 0.4 }], '$5'],
  ['never changes the punctuation of a figure', ['1', { '.': 0.6, ',': 0.4 }, '5'], '1.5'],
  [
    'adds up a letter that is spread over two steps',
    ['a', { '': 0.6, b: 0.4 }, { '': 0.6, b: 0.4 }],
    'ab',
  ],
])('%s', (_, steps, expected) => {
  expect(textOf(steps)).toBe(expected);
});

test('gives the place of each word, and how sure it is', () => {
  expect(spell(['', 'a', ' ', '', 'f', { e: 0.5, o: 0.25 }, ''])).toEqual([
    { text: 'a', confidence: 1, firstColumn: 3, lastColumn: 3 },
    { text: 'fe', confidence: 0.5, firstColumn: 12, lastColumn: 15 },
  ]);
});

test('spells any sure text, however long each character is seen', () => {
  const seen = fc.tuple(fc.constantFrom(...alphabet), fc.integer({ min: 1, max: 4 }));
  fc.assert(
    fc.property(fc.array(seen), (characters) => {
      const steps = characters.flatMap(([character, times]) => [
        ...Array(times).fill(character),
        '',
      ]);
      const text = characters.map(([character]) => character).join('');
      expect(textOf(steps)).toBe(text.replace(/ +/g, ' ').trim());
    }),
    { seed: 1 },
  );
});
