import { shareOf, totalLength } from '../statistics';
import { ENGLISH_WORDS, FOREIGN_WORDS } from './word-lists';

/** `other_script` is another language, or else a font whose characters are mapped wrongly. */
type Verdict = 'english' | 'foreign' | 'other_script' | 'gibberish';

const WORD = /\p{L}[\p{L}\p{M}]*/gu;
const NORMAL_CASE = /^(?:[A-Z]?[a-z]+|[A-Z]+)$/;
const UNPRONOUNCEABLE =
  /^[^aeiouy]+$|[^aeiouy]{5}|[aeiou]{4}|(.)\1\1|q[^u]|^[^aeiouysctp][^aeiouyhlrnw]/i;
const FIGURE = /^[($]{0,2}\d[\d,./:-]{0,20}%?[).,]?$/;

const isWellFormed = (word: string) =>
  word.length >= 3 && NORMAL_CASE.test(word) && !UNPRONOUNCEABLE.test(word);

/** Names, addresses, inventories and price tables are readable, yet have few common words. */
const isList = (words: string[], tokens: string[]) => {
  const wellFormed = words.filter(isWellFormed);
  const figures = tokens.filter((token) => token.length > 2 && FIGURE.test(token));
  return (
    totalLength(wellFormed.filter((word) => word.length > 3)) + totalLength(figures) >=
      totalLength(tokens) * 0.55 &&
    wellFormed.filter((word) => /^[A-Z]/.test(word)).length + figures.length >=
      Math.floor(tokens.length / 4)
  );
};

export const countLetters = (text: string) => text.replace(/\P{L}/gu, '').length;

export const judgeText = (text: string): Verdict => {
  const words = text.match(WORD) ?? [];
  const letterCount = totalLength(words);

  const lowercase = words.filter((word) => word.length > 1).map((word) => word.toLowerCase());
  const common = lowercase.filter((word) => ENGLISH_WORDS.has(word));
  const english = common.length / Math.max(lowercase.length, 1);
  const foreign = shareOf(lowercase, (word) => FOREIGN_WORDS.has(word));
  // Recognition noise is short scraps, some of which are words by chance.
  const hasRealWords =
    english >= 0.5 || totalLength(words.filter((word) => word.length > 3)) >= letterCount * 0.35;
  const commonLetters = totalLength(common) / Math.max(letterCount, 1);

  if (hasRealWords && english >= 0.12 && commonLetters >= 0.08 && english * 3 > foreign) {
    return 'english';
  }
  if (hasRealWords && foreign >= 0.15) return 'foreign';

  const tokens = text.replace(/[_.-]{3,}/g, ' ').match(/\S+/g) ?? [];
  if (tokens.length === 0) return 'gibberish';
  if (isList(words, tokens)) return 'english';
  const accented = words.filter((word) => /[^a-z]/i.test(word));
  return totalLength(accented) > totalLength(tokens) * 0.2 ? 'other_script' : 'gibberish';
};
