import { CONCEPT_PHRASES } from '../lexicon/concepts';
import { PRONOUN_SIDES } from '../viewpoint/sides';
import { createWordReader } from './words';

/** A concept whose phrase begins at word number `at`. */
export interface Mention {
  concept: number;
  at: number;
}

interface PhraseNode {
  concepts: number[];
  next: Map<number, PhraseNode>;
}

const buildPhraseTree = (): PhraseNode => {
  const readWords = createWordReader(PRONOUN_SIDES);
  const root: PhraseNode = { concepts: [], next: new Map() };
  CONCEPT_PHRASES.forEach((phrases, concept) => {
    for (const phrase of phrases) {
      let node = root;
      for (const word of readWords(phrase)) {
        const child = node.next.get(word) ?? { concepts: [], next: new Map() };
        node.next.set(word, child);
        node = child;
      }
      if (!node.concepts.includes(concept)) node.concepts.push(concept);
    }
  });
  return root;
};

const PHRASE_TREE = buildPhraseTree();

export const mentionsIn = (words: readonly number[]): Mention[] => {
  const mentions: Mention[] = [];
  for (let at = 0; at < words.length; at++) {
    let node = PHRASE_TREE.next.get(words[at] ?? 0);
    for (let length = 1; node; length++) {
      for (const concept of node.concepts) mentions.push({ concept, at });
      node = node.next.get(words[at + length] ?? 0);
    }
  }
  return mentions;
};
