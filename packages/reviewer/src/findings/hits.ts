import { TOPICS_BY_CATEGORY, type Topic } from '@evenhand/api';
import type { Classifier } from '../model/classifier';
import { marginFor, PLATFORM_TOPICS } from '../model/outputs';
import type { Clause, Sentence } from '../text/clauses';
import { PARAGRAPH_BREAK } from '../text/reflow';
import { cut, type Span } from '../text/span';
import { createJudge } from './confidence';
import { isOnlineTerms, platformTopicsIn } from './online-terms';
import {
  jointMargin,
  readSentences,
  type Candidate,
  type Reading,
  type SidedContract,
} from './readings';
import { createReturnCheck } from './returned';
import { isVetoed } from './vetoes';

/** A stretch of one clause that states a risky term. */
export interface Hit extends Span {
  topic: Topic;
  /** False where the category is sure and the topic only the likeliest. */
  isTopicClear: boolean;
  confidence: number;
  clause: Clause;
}

const SURE_CONFIDENCE = 0.4;
const CLEAR_TOPIC_MARGIN = -0.2;
const SECOND_TOPIC_MARGIN = 0.1;

/** The first item of a list is quoted with the words that introduce it, unless they outweigh it. */
const quoteStartOf = ({ start, end, clause, leadIn }: Sentence): number => {
  if (!leadIn || clause.start - leadIn.end > PARAGRAPH_BREAK.length) return start;
  return start - leadIn.start < 2 * (end - start) ? leadIn.start : start;
};

const hitAt = ({ sentence, margins }: Reading, topic: Topic, confidence: number): Hit => ({
  start: quoteStartOf(sentence),
  end: sentence.end,
  clause: sentence.clause,
  topic,
  confidence,
  isTopicClear: marginFor(margins, topic) > CLEAR_TOPIC_MARGIN,
});

/** One sentence can state two topics of a category, as in "we may change or end the service". */
const hitsFor = (
  reading: Reading,
  { category, topic: best, margin }: Candidate,
  confidence: number,
): Hit[] => {
  const topics: readonly Topic[] = TOPICS_BY_CATEGORY[category];
  const { margins } = reading;
  return topics
    .filter((topic) => topic === best || marginFor(margins, topic) > SECOND_TOPIC_MARGIN)
    .map((topic) => hitAt(reading, topic, confidence + jointMargin(margins, topic) - margin));
};

const judgedAsOnlineTerms = (text: string, reading: Reading, hits: Hit[]): Hit[] => {
  const { sentence, margins } = reading;
  const stated = platformTopicsIn(margins).filter(
    () => !isVetoed(cut(text, sentence), sentence.clause.heading, 'one_sided'),
  );
  const overruled: Topic[] = PLATFORM_TOPICS.filter((topic) => !stated.includes(topic));
  const kept = hits.filter(
    ({ topic, confidence }) => confidence > SURE_CONFIDENCE || !overruled.includes(topic),
  );
  const further = stated.filter((topic) => !kept.some((hit) => hit.topic === topic));
  return [...kept, ...further.map((topic) => hitAt(reading, topic, 0))];
};

/** The sentences that state risky terms, in reading order. */
export const findHits = (contract: SidedContract, classify: Classifier): Hit[] => {
  const readings = readSentences(contract, classify);
  const confidenceOf = createJudge(readings, contract.isUserPaid);
  const isReturned = createReturnCheck(readings, contract.isUserPaid, classify);
  const isOnline = !contract.isUserPaid && isOnlineTerms(contract.text);

  return readings.flatMap((reading, index) => {
    const hits = reading.candidates.flatMap((candidate) => {
      const confidence = confidenceOf(candidate, reading, index);
      if (confidence <= 0 || isReturned(candidate.topic, index)) return [];
      return hitsFor(reading, candidate, confidence);
    });
    return isOnline ? judgedAsOnlineTerms(contract.text, reading, hits) : hits;
  });
};
