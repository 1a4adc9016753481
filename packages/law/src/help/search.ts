import MiniSearch from 'minisearch';
import type { Question } from './language/read-question';
import { tellingnessOf, termsOf } from './language/terms';
import { entriesOf, wordsOf } from './language/words';
import { addsTo, matchOf, type IndexedTopic, type Vocabulary } from './match';
import type { HelpTopic } from './types';

/** How much a topic's keyword rank can raise its score. */
const KEYWORD_BONUS = 0.35;

const toIndexed = (topic: HelpTopic): IndexedTopic => {
  const phrasings = entriesOf(topic.phrasings).map((phrasing) => termsOf(wordsOf(phrasing)));
  const related = wordsOf(topic.related ?? '').flatMap((word) => termsOf([word]));
  return { topic, phrasings, terms: [...phrasings.flat(), ...new Set(related)] };
};

const vocabularyOf = (topics: IndexedTopic[]): Vocabulary => {
  const counts = new Map<string, number>();
  for (const term of topics.flatMap(({ terms }) => [...new Set(terms)]))
    counts.set(term, (counts.get(term) ?? 0) + 1);
  return {
    knows: (term) => counts.has(term),
    worthOf: (term) => tellingnessOf(term) * Math.log(1 + topics.length / (counts.get(term) ?? 1)),
  };
};

/** Keyword search finds the candidates, and how well each one's phrasings match ranks them. */
export const createTopicSearch = (helpTopics: HelpTopic[]) => {
  const topics = helpTopics.map(toIndexed);
  const vocabulary = vocabularyOf(topics);
  const index = new MiniSearch({ fields: ['terms'], tokenize: (terms) => terms.split(' ') });
  index.addAll(topics.map(({ terms }, id) => ({ id, terms: terms.join(' ') })));

  /** The best topic and any close second. With `about`, only topics that know one of those terms. */
  return (question: Question, about?: string[]): HelpTopic[] => {
    const hits = index.search([...question.weights.keys()].join(' '), {
      boostTerm: (term) => question.weights.get(term) ?? 1,
    });
    const [best, ...others] = hits
      .flatMap((hit) => {
        const topic = topics[Number(hit.id)];
        const match = topic && matchOf(topic, question, vocabulary);
        if (!match?.score || about?.every((term) => !match.evidence.has(term))) return [];
        const bonus = (KEYWORD_BONUS * hit.score) / (hits[0]?.score ?? 1);
        return { ...match, score: match.score * (1 + bonus) };
      })
      .sort((a, b) => b.score - a.score);
    if (!best) return [];
    const second = others.find((other) => addsTo(best, other, question));
    return second ? [best.topic, second.topic] : [best.topic];
  };
};
