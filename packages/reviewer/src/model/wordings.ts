import type { Sentence } from '../text/clauses';
import { cut } from '../text/span';
import type { Sides } from '../viewpoint/sides';
import type { Wording } from './features';
import { createWordReader } from './words';

const LEAD_IN_LENGTH = 160;
const STANDS_ALONE = /^\p{Lu}.{0,200}\b(?:shall|will|may|must|agrees?)\b/u;

/** Reads a contract's sentences for the model; a list item is read with the words that introduce it. */
export const createWordingReader = (text: string, sides: Sides) => {
  const readWords = createWordReader(sides);
  return (sentence: Sentence): Wording => {
    const own = cut(text, sentence);
    const { leadIn, clause } = sentence;
    const lead = leadIn && !STANDS_ALONE.test(own) ? cut(text, leadIn).slice(-LEAD_IN_LENGTH) : '';
    return { words: readWords(`${lead} ${own}`), headingWords: readWords(clause.heading ?? '') };
  };
};
