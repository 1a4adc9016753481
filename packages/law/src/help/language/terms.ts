import { stemmer } from 'stemmer';
import { CONTRACT_WORDS } from './contract-words';
import { COURT_WORDS } from './court-words';
import { FILLER } from './filler';
import { MONEY_WORDS } from './money-words';
import { OTHER_WORDS } from './other-words';
import { entriesOf, wordsOf } from './words';

const PHRASES = [COURT_WORDS, MONEY_WORDS, CONTRACT_WORDS, OTHER_WORDS]
  .flatMap((lists) => Object.entries(lists))
  .flatMap(([term, list]) => entriesOf(list).map((phrase) => ({ term, words: wordsOf(phrase) })));

export const SYNONYM_WORDS = PHRASES.flatMap(({ words }) => words);

/** A question that has the first term is also about the others. */
const BROADER: Partial<Record<string, string[]>> = {
  creditcard: ['debt'],
  medical: ['debt'],
  loan: ['debt'],
  creditor: ['debt'],
  collector: ['debt'],
  debtbuyer: ['debt', 'collector'],
  smallclaims: ['court'],
  hearing: ['court'],
  sued: ['papers', 'court'],
  default: ['judgment'],
  landlord: ['renting'],
  lease: ['renting', 'contract'],
  leaveearly: ['cancel'],
  cost: ['fee'],
  hiddenfee: ['fee'],
};

// The stemmer would give each of these the stem of a word that means something else.
const KEPT_WHOLE = new Set(['valid', 'personally', 'computer', 'agency', 'legally', 'checking']);

const stemOf = (word: string) => (KEPT_WHOLE.has(word) ? `${word}_` : stemmer(word));

const TERMS_OF_PHRASE = new Map<string, string[]>();
for (const { term, words } of PHRASES) {
  const key = words.map(stemOf).join(' ');
  TERMS_OF_PHRASE.set(key, [...(TERMS_OF_PHRASE.get(key) ?? []), term]);
}

const LONGEST_PHRASE = Math.max(...PHRASES.map(({ words }) => words.length));

const longestPhraseAt = (stems: string[], start: number) => {
  for (let end = Math.min(stems.length, start + LONGEST_PHRASE); end > start; end--) {
    const terms = TERMS_OF_PHRASE.get(stems.slice(start, end).join(' '));
    if (terms) return { terms, end };
  }
  return null;
};

/**
 * The terms that words are searched by: a listed phrase's own, and the stem of any other word.
 * Phrases may overlap, but one that lies wholly inside another is not counted.
 */
export const termsOf = (words: string[]): string[] => {
  const stems = words.map(stemOf);
  const terms: string[] = [];
  let covered = 0;
  words.forEach((word, index) => {
    const phrase = longestPhraseAt(stems, index);
    if (phrase && phrase.end > covered) {
      terms.push(...phrase.terms);
      covered = phrase.end;
    } else if (index >= covered && !FILLER.has(word) && !/^\d/.test(word)) {
      terms.push(`~${stemOf(word)}`);
    }
  });
  return [...new Set(terms)];
};

export const broaderThan = (term: string): string[] => BROADER[term] ?? [];
