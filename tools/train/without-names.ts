import { createWordReader, sidesOf, type Wording } from '@evenhand/reviewer/stages';

const LOWERCASE_WORD = /(?<=[\s(-])[a-z]+(?=[\s,;:)-]|\.(?:\s|$))/g;
const SIGNS = 'you; our, 1 $1 $0 %';
const ACRONYMS = 'aaa jams apr ach eft nsf atm cpi hvac gb';
const NAME = 0;

/** Blanks every word that `texts` never write in lowercase, so that no name is learned. */
export const createNameFilter = (texts: string[]) => {
  const written = new Set(texts.flatMap((text) => text.match(LOWERCASE_WORD) ?? []));
  const readWords = createWordReader(sidesOf([], []));
  const ordinary = new Set(readWords([SIGNS, ACRONYMS, ...written].join(' ')));
  const blanked = (words: number[]) => words.map((word) => (ordinary.has(word) ? word : NAME));
  return ({ words, headingWords }: Wording): Wording => ({
    words: blanked(words),
    headingWords: blanked(headingWords),
  });
};
