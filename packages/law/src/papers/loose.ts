const LOOKALIKES: Record<string, string> = {
  a: '[aá]',
  b: '[bh8]',
  c: '[ce]',
  e: '[ecé]',
  f: '[ft]',
  h: '[hb]',
  i: '[il1!í]',
  l: '[li1|]',
  m: '(?:m|rn)',
  o: '[o0ó]',
  rn: '(?:r ?n|m)',
  s: '[s5]',
  t: '[tf]',
  u: '[uú]',
  w: '(?:w|vv)',
};
const WORD_GAP = "[\\s.,:;'-]{0,3}";
const SYNTAX_OR_WORD = /\\.|\[(?:\\.|[^\]\\])*\]?|([a-z]+)|( )/g;

const looseWord = (word: string) =>
  word.replace(/rn|./g, (letter, index: number) => {
    const lookalikes = LOOKALIKES[letter] ?? letter;
    if (index === 0) return lookalikes;
    // Grouped, so that a "?" after the word makes only its last letter optional.
    return index === word.length - 1 ? `(?: ?${lookalikes})` : ` ?${lookalikes}`;
  });

/**
 * Matches any of the patterns as text recognition may return it: in either case, with look-alike
 * letters, and with words split or glued. Only lowercase words and spaces are loosened, so capitals
 * in a pattern stand for exact letters. The result is global: use `has`, never `test`.
 */
export const loose = (...patterns: RegExp[]): RegExp =>
  new RegExp(
    patterns
      .map(({ source }) => source)
      .join('|')
      .replace(SYNTAX_OR_WORD, (syntax, word?: string, space?: string) => {
        if (word) return looseWord(word);
        return space ? WORD_GAP : syntax;
      }),
    'gim',
  );

export const has = (text: string, pattern: RegExp): boolean => text.search(pattern) >= 0;

/** The text up to the pattern's first match. */
export const upTo = (text: string, pattern: RegExp): string => {
  const index = text.search(pattern);
  return index < 0 ? text : text.slice(0, index);
};

/** Where the pattern's last match ends, or 0. */
export const endOfLast = (text: string, pattern: RegExp): number => {
  const last = [...text.matchAll(pattern)].at(-1);
  return last ? last.index + last[0].length : 0;
};

export const DIGIT = '[\\dOoIlS]';

export const repairDigits = (digits: string): string =>
  digits.replace(/o/gi, '0').replace(/[il]/gi, '1').replace(/s/gi, '5');
