import type { StateCode } from '@evenhand/api';
import { namesOurField } from './field';
import { spellOutCodes, statesIn, withoutPlaces } from './places';
import { broaderThan, isOwnWord, termsOf } from './terms';
import { amountsIn, wordsOf } from './words';

export type Question = {
  /** Lowercase and mended, with one space between words. */
  text: string;
  /** How much each term counts, from 0 to 1. */
  weights: Map<string, number>;
  /** The terms of what is asked, without those of the story around it. */
  asked: string[];
  /** Its words that may name some other matter. None once it has named one of ours. */
  subjects: string[];
  states: StateCode[];
  amounts: number[];
};

const STORY_WEIGHT = 0.65;
const BROADER_WEIGHT = 0.8;

const QUESTION_OPENING =
  /\b(?:how|whats?|which|(?:when|where|who|why) (?:do|does|is|can|should|will)|(?:can|could|do|does|did|should|will|would|am|is|are|isnt|didnt|dont) (?:i|they|we|you|it|that|this|there|my))\b/;

/** In "can I reschedule, I have an exam", the exam is only the reason for asking. */
const REASON = /, (?:i|im|my|we)\b|(?<!\bdo) i have an?\b|\b(?:because|cause|cuz|since|due to)\b/i;

/** The part of a sentence that asks. People often run the story into it with no stop between. */
const askingPart = (sentence: string, words: string[]) => {
  const text = words.join(' ');
  const start = text.search(QUESTION_OPENING);
  if (start >= 0) return text.slice(start).split(' ');
  return sentence.endsWith('?') ? words : [];
};

export const readQuestion = (message: string, mend: (word: string) => string): Question => {
  const sentences = spellOutCodes(message)
    .split(/(?<=[.?!])\s|\n/)
    .map((sentence) => ({ sentence, words: wordsOf(sentence).map(mend) }));
  const all = sentences.flatMap(({ words }) => termsOf(withoutPlaces(words)));
  const inQuestions = sentences.flatMap(({ sentence, words }) =>
    termsOf(withoutPlaces(askingPart(sentence, words))),
  );
  const asked = [...new Set(inQuestions.length > 0 ? inQuestions : all)];

  const weights = new Map<string, number>();
  const raise = (term: string, weight: number) =>
    weights.set(term, Math.max(weight, weights.get(term) ?? 0));
  for (const term of [...all, ...asked]) {
    const weight = asked.includes(term) ? 1 : STORY_WEIGHT;
    raise(term, weight);
    for (const broader of broaderThan(term)) raise(broader, weight * BROADER_WEIGHT);
  }

  const words = sentences.flatMap((sentence) => sentence.words);
  const [matter = ''] = message.split(REASON);
  return {
    text: words.join(' '),
    weights,
    asked,
    subjects: namesOurField(words)
      ? []
      : termsOf(wordsOf(matter)).filter((term) => isOwnWord(term) && weights.has(term)),
    states: statesIn(words),
    amounts: amountsIn(message),
  };
};

/** A follow-up, read with the question before it as its story. */
export const following = (earlier: Question, question: Question): Question => ({
  ...question,
  text: `${question.text} ${earlier.text}`,
  weights: new Map([
    ...[...earlier.weights].map(([term, weight]) => [term, weight * STORY_WEIGHT] as const),
    ...question.weights,
  ]),
  amounts: question.amounts.length > 0 ? question.amounts : earlier.amounts,
});
