import { stemmer } from 'stemmer';
import { CONTRACT_WORDS } from './contract-words';
import { COURT_WORDS } from './court-words';
import { FILLER } from './filler';
import { MONEY_WORDS } from './money-words';
import { OTHER_WORDS } from './other-words';
import { entriesOf, wordsOf } from './words';

/** In a phrase, it stands for up to three other words: "push … back". */
const GAP = '…';

const ENTRIES = [COURT_WORDS, MONEY_WORDS, CONTRACT_WORDS, OTHER_WORDS]
  .flatMap((lists) => Object.entries(lists))
  .flatMap(([term, list]) =>
    entriesOf(list).map((phrase) => ({ term, phrase, words: wordsOf(phrase) })),
  );

const PHRASES = ENTRIES.filter(({ phrase }) => !phrase.includes(GAP));

export const SYNONYM_WORDS = ENTRIES.flatMap(({ words }) => words);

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
const KEPT_WHOLE = new Set(
  wordsOf(`valid lawful personally computer agency legally checking youre whats whens goods collections
    appearance sued suing sueing served loaned vacated fitness hits beats drafting continuance
    expensive savings earnings belongings hearing typed recordings leaving texting itemized damages
    responsible interested stationed relatives dependents filed visitation naturalization speeding
    zoning irs verified orders`),
);

const stemOf = (word: string) => (KEPT_WHOLE.has(word) ? `${word}_` : stemmer(word));

export const stemsOf = (words: string[]): string => words.map(stemOf).join(' ');

const TERMS_OF_PHRASE = new Map<string, string[]>();
for (const { term, words } of PHRASES) {
  const key = stemsOf(words);
  TERMS_OF_PHRASE.set(key, [...(TERMS_OF_PHRASE.get(key) ?? []), term]);
}

const SPLIT_PHRASES = ENTRIES.filter(({ phrase }) => phrase.includes(GAP)).map(
  ({ term, phrase }) => {
    const parts = phrase.split(GAP).map((part) => stemsOf(wordsOf(part)));
    return { term, pattern: new RegExp(`\\b${parts.join('(?: \\w+){0,3} ')}\\b`) };
  },
);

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
  const text = stems.join(' ');
  for (const { term, pattern } of SPLIT_PHRASES) if (pattern.test(text)) terms.push(term);
  return [...new Set(terms)];
};

/** Whether a term is just a word's stem, with no synonyms. */
export const isOwnWord = (term: string): boolean => term.startsWith('~');

export const broaderThan = (term: string): string[] => BROADER[term] ?? [];

/** These turn up in the story behind any question, so they say little of what is asked. */
const BACKGROUND = new Set(
  wordsOf(`medical creditcard loan job others car court papers renting landlord contract sign payment
    lost bought belongings legal meaning mail lawyer claim`),
);

/** How much a term tells of a question's subject, apart from how rare it is. */
export const tellingnessOf = (term: string): number =>
  BACKGROUND.has(term) || isOwnWord(term) ? 0.7 : 1;
