import { mean } from '../statistics';
import { ENGLISH_WORDS } from '../text/word-lists';
import { groupIntoRows, type Word } from './rows';

const LARGE_TIMES_USUAL = 1.8;
/** More are no stamp or drop caps, and each is compared with every other word. */
const MAX_LARGE_WORDS = 100;
const CAPITAL_EMS = 0.72;
const MAX_DROP_CAP_GAP_EMS = 1.2;

const isLevelWith = (large: Word, word: Word) => {
  const rise = large.baseline - word.baseline + word.size * 0.3;
  return rise > 0 && rise < large.size * CAPITAL_EMS;
};

const liesOver = (large: Word, word: Word) =>
  isLevelWith(large, word) &&
  word.left > large.left &&
  word.right < large.right &&
  /\p{L}/u.test(word.text);

/** The word that a drop cap begins is on the highest of the lines beside it. */
const restOfWord = (capital: Word, words: Word[]) => {
  // A large X marks a place to sign.
  if (!/^["“]?[A-WYZ]$/.test(capital.text)) return undefined;
  const beside = words.filter(
    (word) =>
      isLevelWith(capital, word) &&
      Math.abs(word.left - capital.right) < word.size * MAX_DROP_CAP_GAP_EMS,
  );
  const rest = groupIntoRows(beside)[0]?.words[0];
  return rest && /^(?!\p{Lu}\p{Ll})\p{L}/u.test(rest.text) ? rest : undefined;
};

const withCapital = (capital: Word, rest: Word) => {
  const isOwnWord = /[AI]$/.test(capital.text) && ENGLISH_WORDS.has(rest.text.toLowerCase());
  return { ...rest, text: capital.text + (isOwnWord ? ' ' : '') + rest.text, left: capital.left };
};

/** Joins drop caps to their words, and parts the text from watermarks and stamps printed over it. */
export const settleLargeWords = (words: Word[]) => {
  const limit = mean(words.map(({ size }) => size)) * LARGE_TIMES_USUAL;
  const large = words.filter((word) => word.size >= limit);
  if (large.length === 0 || large.length > MAX_LARGE_WORDS) return { body: words, overlay: [] };
  const small = words.filter((word) => word.size < limit);

  const capitals = new Map(large.map((capital) => [restOfWord(capital, small), capital]));
  capitals.delete(undefined);
  const overlay = groupIntoRows(large.filter((word) => !restOfWord(word, small)))
    // A figure typed too large for its blank still belongs to the sentence.
    .filter((row) =>
      row.words.some((word) => !/\d/.test(word.text) && small.some((at) => liesOver(word, at))),
    )
    .flatMap((row) => row.words);
  const moved = new Set([...capitals.values(), ...overlay]);
  const body = words
    .filter((word) => !moved.has(word))
    .map((word) => {
      const capital = capitals.get(word);
      return capital ? withCapital(capital, word) : word;
    });
  return { body, overlay };
};
