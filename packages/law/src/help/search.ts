import MiniSearch from 'minisearch';
import type { Question } from './language/read-question';
import { termsOf } from './language/terms';
import { entriesOf, wordsOf } from './language/words';
import type { HelpTopic } from './types';

/** The share of some phrasing that a question must hold before its topic is an answer at all. */
const MIN_COVERAGE = 0.8;
const MIN_SHARE_FOR_BROAD = 0.67;
const KEYWORD_BONUS = 0.35;
const CLOSE_SECOND = 0.8;
const SECOND_QUESTION = { share: 0.35, newEvidence: 2.5 };

type Match = { topic: HelpTopic; score: number; evidence: Map<string, number> };

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** Whether a runner-up is nearly as likely, or answers a part of the question that the best does not. */
const addsTo = (best: Match, { topic, score, evidence }: Match) => {
  if (topic.broad) return false;
  const newEvidence = sum(
    [...evidence].map(([term, credit]) => Math.max(0, credit - (best.evidence.get(term) ?? 0))),
  );
  const share = score / best.score;
  return (
    share >= CLOSE_SECOND ||
    (share >= SECOND_QUESTION.share && newEvidence >= SECOND_QUESTION.newEvidence)
  );
};

/**
 * Keyword search finds the candidates. Each is then scored by how fully the question holds its
 * phrasings, which a long story does not dilute and a stray keyword does not satisfy.
 */
export const createTopicSearch = (topics: HelpTopic[]) => {
  const entries = topics.map((topic, id) => {
    const phrasings = entriesOf(topic.phrasings).map((phrasing) => termsOf(wordsOf(phrasing)));
    return { id, topic, phrasings, terms: phrasings.flat().join(' ') };
  });
  const index = new MiniSearch({ fields: ['terms'], tokenize: (terms) => terms.split(' ') });
  index.addAll(entries);

  const topicCounts = new Map<string, number>();
  for (const term of entries.flatMap(({ phrasings }) => [...new Set(phrasings.flat())]))
    topicCounts.set(term, (topicCounts.get(term) ?? 0) + 1);
  const rarityOf = (term: string) => Math.log(1 + topics.length / (topicCounts.get(term) ?? 1));

  const weigh = ({ topic, phrasings }: (typeof entries)[number], question: Question) => {
    const { weights, asked } = question;
    const evidence = new Map<string, number>();
    const explained = new Set<string>();
    for (const phrasing of phrasings) {
      const held = phrasing.filter((term) => weights.has(term));
      const coverage = sum(held.map(rarityOf)) / sum(phrasing.map(rarityOf));
      for (const term of held) {
        const credit = rarityOf(term) * (weights.get(term) ?? 0) * coverage ** 3;
        evidence.set(term, Math.max(credit, evidence.get(term) ?? 0));
        if (coverage >= MIN_COVERAGE) explained.add(term);
      }
    }
    const share = asked.filter((term) => explained.has(term)).length / asked.length;
    if (explained.size === 0 || (topic.broad && share < MIN_SHARE_FOR_BROAD)) return null;
    return {
      topic,
      evidence,
      score: sum([...evidence.values()]) * (topic.weight?.(question) ?? 1),
    };
  };

  /** The best topic and any close second. With `about`, only topics that speak to one of those terms. */
  return (question: Question, about?: string[]): HelpTopic[] => {
    const hits = index.search([...question.weights.keys()].join(' '), {
      boostTerm: (term) => question.weights.get(term) ?? 1,
    });
    const [best, ...others] = hits
      .flatMap((hit): Match[] => {
        const entry = entries[Number(hit.id)];
        const match = entry && weigh(entry, question);
        if (!match?.score || about?.every((term) => !match.evidence.has(term))) return [];
        const bonus = (KEYWORD_BONUS * hit.score) / (hits[0]?.score ?? 1);
        return [{ ...match, score: match.score * (1 + bonus) }];
      })
      .sort((a, b) => b.score - a.score);
    if (!best) return [];
    const second = !best.topic.fixed && others.find((other) => addsTo(best, other));
    return second ? [best.topic, second.topic] : [best.topic];
  };
};
