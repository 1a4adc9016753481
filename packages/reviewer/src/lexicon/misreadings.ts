import { CONCEPT_PHRASES } from './concepts';
import { stemOf } from './stem';

const SHORTEST_REPAIR = 5;
const ENDINGS = ['', 's', 'd', 'ed', 'ing', 'ly'];

/** Folds together the shapes that text recognition confuses. */
const shapeOf = (word: string): string =>
  word
    .replace(/[1i]/g, 'l')
    .replaceAll('0', 'o')
    .replaceAll('5', 's')
    .replaceAll('rn', 'm')
    .replaceAll('vv', 'w')
    .replaceAll('c', 'e');

const KNOWN_WORDS = [...new Set(CONCEPT_PHRASES.flat().flatMap((phrase) => phrase.split(' ')))];
const KNOWN_STEMS = new Set(KNOWN_WORDS.map(stemOf));
const WORDS_BY_SHAPE = new Map(
  KNOWN_WORDS.flatMap((word) => ENDINGS.map((ending) => [shapeOf(word + ending), word + ending])),
);

/** The stem of a word, or of the lexicon's word that it is a misreading of: "arb1trat1on", "terrninate". */
export const repairedStemOf = (word: string): string => {
  const stem = stemOf(word);
  if (KNOWN_STEMS.has(stem) || (word.length < SHORTEST_REPAIR && !/\d/.test(word))) return stem;
  const intended = WORDS_BY_SHAPE.get(shapeOf(word));
  return intended ? stemOf(intended) : stem;
};
