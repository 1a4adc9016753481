import { CATEGORIES, TOPICS_BY_CATEGORY, type Topic } from '@evenhand/api';
import { scoreFor, type Scores } from '../model/outputs';
import type { Clause, Sentence } from '../text/clauses';
import type { Span } from '../text/span';

/** A stretch of one clause that states a risky term. */
export interface Hit extends Span {
  topic: Topic;
  confidence: number;
  clause: Clause;
}

const THRESHOLD = 0.5;

export const hitsIn = ({ start, end, clause }: Sentence, scores: Scores): Hit[] =>
  CATEGORIES.flatMap((category) => {
    const confidence = scoreFor(scores, category);
    if (confidence < THRESHOLD) return [];
    const topics: readonly Topic[] = TOPICS_BY_CATEGORY[category];
    const topic = topics.reduce((a, b) => (scoreFor(scores, b) > scoreFor(scores, a) ? b : a));
    return [{ start, end, clause, topic, confidence }];
  });
