import { usagesOf, type Usage } from './grammar';
import { hashPair } from './hash';
import { mentionsIn } from './mentions';

/** A sentence as the model sees it. */
export interface Wording {
  words: number[];
  headingWords: number[];
}

export const FAMILY = {
  word: 1,
  wordPair: 2,
  wordInUse: 3,
  concept: 4,
  conceptInUse: 5,
  /** Two concepts near each other, in either order. */
  conceptPair: 6,
  conceptOrder: 7,
  heading: 8,
} as const;

export type Family = (typeof FAMILY)[keyof typeof FAMILY];

const PAIR_REACH = 24;
const ORDER_REACH = 3;
const NEGATED = 1 << 9;
const EITHER_WAY = 1 << 10;

const pack = (first: number, second: number): number => (first << 10) | second;

const frameOf = (usage: Usage | undefined): number =>
  usage ? pack(usage.actor, usage.isCondition ? NEGATED : usage.mood) : 0;

/** Calls `emit` with the hash of each feature of a sentence, some more than once. */
export const emitFeatures = (
  { words, headingWords }: Wording,
  emit: (feature: number, family: Family) => void,
): void => {
  const add = (family: Family, value: number) => emit(hashPair(family, value), family);
  const usages = usagesOf(words);

  let previous = 0;
  words.forEach((word, at) => {
    add(FAMILY.word, word);
    add(FAMILY.wordPair, hashPair(previous, word));
    add(FAMILY.wordInUse, hashPair(frameOf(usages[at]), word));
    previous = word;
  });

  const mentions = mentionsIn(words);
  const senses = mentions.map(({ concept, at }) =>
    usages[at]?.isNegated ? concept | NEGATED : concept,
  );
  mentions.forEach(({ concept, at }, index) => {
    const sense = senses[index] ?? 0;
    add(FAMILY.concept, sense);
    add(FAMILY.concept, concept | EITHER_WAY);
    add(FAMILY.conceptInUse, hashPair(frameOf(usages[at]), concept));
    for (let back = index - 1; back >= 0; back--) {
      const earlier = mentions[back];
      if (!earlier || at - earlier.at > PAIR_REACH) break;
      if (earlier.at === at) continue;
      const earlierSense = senses[back] ?? 0;
      add(FAMILY.conceptPair, pack(Math.min(sense, earlierSense), Math.max(sense, earlierSense)));
      if (at - earlier.at <= ORDER_REACH) add(FAMILY.conceptOrder, pack(earlier.concept, concept));
    }
  });

  for (const word of headingWords) add(FAMILY.heading, word);
  for (const { concept } of mentionsIn(headingWords)) add(FAMILY.heading, concept);
};
