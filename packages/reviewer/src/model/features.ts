import { CONCEPT_IDS } from '../lexicon/concepts';
import { hashPair } from './hash';
import { mentionsIn, type Mention } from './mentions';

/** A sentence as the model sees it. */
export interface Wording {
  words: number[];
  headingWords: number[];
}

const FAMILY = {
  word: 1,
  wordPair: 2,
  skipPair: 3,
  concept: 4,
  conceptPair: 5,
  conceptOrder: 6,
  framedConcept: 7,
  headingWord: 8,
  headingConcept: 9,
};
const PAIR_REACH = 24;
const ORDER_REACH = 3;
const NEGATION_REACH = 7;
const SUBJECT_REACH = 4;
const { user, other, mutual, may, must, not } = CONCEPT_IDS;

type Emit = (feature: number) => void;

const emitWords = (words: number[], emit: Emit): void => {
  let previous = 0;
  let beforePrevious = 0;
  for (const word of words) {
    emit(hashPair(FAMILY.word, word));
    emit(hashPair(hashPair(FAMILY.wordPair, previous), word));
    if (beforePrevious) emit(hashPair(hashPair(FAMILY.skipPair, beforePrevious), word));
    beforePrevious = previous;
    previous = word;
  }
};

const emitConcepts = (mentions: Mention[], emit: Emit): void => {
  mentions.forEach(({ concept, at }, index) => {
    emit(hashPair(FAMILY.concept, concept));
    for (let back = index - 1; back >= 0; back--) {
      const earlier = mentions[back];
      if (!earlier || at - earlier.at > PAIR_REACH) break;
      if (earlier.at === at) continue;
      const low = Math.min(concept, earlier.concept);
      const high = Math.max(concept, earlier.concept);
      emit(hashPair(FAMILY.conceptPair, (low << 10) | high));
      if (at - earlier.at <= ORDER_REACH) {
        emit(hashPair(FAMILY.conceptOrder, (earlier.concept << 10) | concept));
      }
    }
  });
};

/** Ties each concept to who may or must do it, and to whether it is negated. */
const emitFrames = (mentions: Mention[], emit: Emit): void => {
  let party: Mention | undefined;
  let frame = 0;
  let negatedUntil = -1;
  for (const mention of mentions) {
    const { concept, at } = mention;
    const polarity = at <= negatedUntil ? 1 : 0;
    emit(hashPair(hashPair(FAMILY.framedConcept, frame + polarity), concept));
    if (frame) emit(hashPair(hashPair(FAMILY.framedConcept, polarity), concept));
    if (concept === user || concept === other || concept === mutual) party = mention;
    else if (concept === not) negatedUntil = at + NEGATION_REACH;
    else if (concept === may || concept === must) {
      const actor = party && at - party.at <= SUBJECT_REACH ? party.concept : -1;
      frame = hashPair(actor, concept);
    }
  }
};

/** Calls `emit` with the hash of each feature of a sentence, some more than once. */
export const emitFeatures = ({ words, headingWords }: Wording, emit: Emit): void => {
  const mentions = mentionsIn(words);
  emitWords(words, emit);
  emitConcepts(mentions, emit);
  emitFrames(mentions, emit);
  for (const word of headingWords) emit(hashPair(FAMILY.headingWord, word));
  for (const { concept } of mentionsIn(headingWords))
    emit(hashPair(FAMILY.headingConcept, concept));
};
