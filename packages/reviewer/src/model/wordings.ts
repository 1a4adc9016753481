import type { Sentence } from '../text/clauses';
import { cut, type Span } from '../text/span';
import type { Sides } from '../viewpoint/sides';
import type { Wording } from './features';
import { createWordReader, OTHER, USER } from './words';

const LEAD_IN_LENGTH = 160;
const SUBJECT_LENGTH = 20;
const STANDS_ALONE = /^\p{Lu}.{0,200}\b(?:shall|will|may|must|agrees?)\b/u;

/** From the subject of the last "shall" or "may" onward. */
const gistOf = (leadIn: string): string => {
  const verbAt = [...leadIn.matchAll(/ (?:shall|will|may|must|agrees?)\b(?! be\b)/gi)].at(
    -1,
  )?.index;
  const from =
    verbAt === undefined
      ? leadIn.length - LEAD_IN_LENGTH
      : leadIn.lastIndexOf(' ', verbAt - SUBJECT_LENGTH);
  return leadIn.slice(Math.max(0, from)).slice(0, LEAD_IN_LENGTH);
};

/** Reads a contract's sentences for the model; a list item is read with the words that introduce it. */
export const createWordingReader = (text: string, sides: Sides) => {
  const readWords = createWordReader(sides);
  const gists = new Map<Span, string>();
  const gistAt = (leadIn: Span): string => {
    const gist = gists.get(leadIn) ?? gistOf(cut(text, leadIn));
    gists.set(leadIn, gist);
    return gist;
  };
  return (sentence: Sentence): Wording => {
    const own = cut(text, sentence);
    const { leadIn, clause } = sentence;
    const lead = leadIn && !STANDS_ALONE.test(own) ? gistAt(leadIn) : '';
    return { words: readWords(`${lead} ${own}`), headingWords: readWords(clause.heading ?? '') };
  };
};

const OPPOSITES = new Map([
  [USER, OTHER],
  [OTHER, USER],
]);

/** The same sentence with the two sides exchanged. */
export const mirrored = ({ words, headingWords }: Wording): Wording => ({
  words: words.map((word) => OPPOSITES.get(word) ?? word),
  headingWords,
});
