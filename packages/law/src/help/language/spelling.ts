import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';

const SHORTEST_MENDED = 4;
const LONGEST_MENDED = 20;
const TWO_SLIPS_FROM = 7;

const sortedLetters = (word: string) => [...word].sort().join('');

/** How a word sounds, roughly: people who spell by ear keep its consonants. */
const soundOf = (word: string) =>
  word
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ck|c|q/g, 'k')
    .replace(/(?!^)[aeiouy]/g, '')
    .replace(/(.)\1+/g, '$1');

/** Returns a function that mends a mistyped word, and leaves any other as it is. */
export const createSpeller = (knownWords: string[]) => {
  const uses = new Map<string, number>();
  for (const word of knownWords) uses.set(word, (uses.get(word) ?? 0) + 1);
  const knownStems = new Set([...uses.keys()].map(stemmer));
  const index = new MiniSearch({ fields: ['id'] });
  index.addAll([...uses.keys()].map((id) => ({ id })));

  const near = (word: string, slips: number) =>
    index
      .search(word, { fuzzy: slips })
      .map(({ id }) => String(id))
      .filter((known) => known[0] === word[0])
      .sort((a, b) => (uses.get(b) ?? 0) - (uses.get(a) ?? 0));

  return (word: string): string => {
    const isMendable =
      word.length >= SHORTEST_MENDED && word.length <= LONGEST_MENDED && !/\d/.test(word);
    if (!isMendable || knownStems.has(stemmer(word))) return word;

    const [oneSlip, twoSlips] = [near(word, 1), near(word, 2)];
    const soundsAlike = (known: string) => soundOf(known) === soundOf(word);
    const swapped = twoSlips.find((known) => sortedLetters(known) === sortedLetters(word));
    // Most short words are one letter away from some other word, so only a dropped letter is mended.
    if (word.length === SHORTEST_MENDED)
      return swapped ?? oneSlip.find((known) => known.length > 4 && soundsAlike(known)) ?? word;
    return (
      swapped ??
      oneSlip.find(soundsAlike) ??
      oneSlip.find((known) => word.length > 5 || known.length > word.length) ??
      twoSlips.find((known) => word.length >= TWO_SLIPS_FROM && soundsAlike(known)) ??
      word
    );
  };
};
