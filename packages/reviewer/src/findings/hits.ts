import { TOPICS_BY_CATEGORY, type Topic } from '@evenhand/api';
import type { Classifier } from '../model/classifier';
import { marginFor, PLATFORM_TOPICS } from '../model/outputs';
import { mirrored } from '../model/wordings';
import type { Clause } from '../text/clauses';
import { PARAGRAPH_BREAK } from '../text/reflow';
import type { Span } from '../text/span';
import { createJudge } from './confidence';
import { isOnlineTerms, platformTopicsIn } from './online-terms';
import { jointMargin, readSentences, type Reading, type SidedContract } from './readings';

/** A stretch of one clause that states a risky term. */
export interface Hit extends Span {
  topic: Topic;
  /** False where the category is sure and the topic only the likeliest. */
  isTopicClear: boolean;
  confidence: number;
  clause: Clause;
}

const SURE = 0.4;
const CLEAR_TOPIC_MARGIN = -0.2;
const SECOND_TOPIC_MARGIN = 0.1;
const FAIR_IF_RETURNED: Topic[] = ['one_way_indemnity', 'one_way_attorney_fees', 'gag_clause'];
const FAIR_AT_WORK_IF_RETURNED: Topic[] = ['unilateral_termination', 'liability_limit'];
const RETURN_REACH = 4;
const RETURN_MARGIN = 1;

const hitAt = (
  { sentence: { start, end, clause, leadIn }, margins }: Reading,
  topic: Topic,
  confidence: number,
): Hit => ({
  // The first item of a list is quoted with the words that introduce it.
  start:
    leadIn &&
    clause.start - leadIn.end <= PARAGRAPH_BREAK.length &&
    start - leadIn.start < 2 * (end - start)
      ? leadIn.start
      : start,
  end,
  clause,
  topic,
  confidence,
  isTopicClear: marginFor(margins, topic) > CLEAR_TOPIC_MARGIN,
});

/** The sentences that state risky terms, in reading order. */
export const findHits = (contract: SidedContract, classify: Classifier): Hit[] => {
  const readings = readSentences(contract, classify);
  const confidenceOf = createJudge(readings, contract.isUserPaid);
  const isOnline = isOnlineTerms(contract.text);

  /** Whether this sentence or one near it puts the same duty on the other side. */
  const isReturned = (topic: Topic, index: number): boolean =>
    (FAIR_IF_RETURNED.includes(topic) ||
      (contract.isUserPaid && FAIR_AT_WORK_IF_RETURNED.includes(topic))) &&
    readings
      .slice(Math.max(0, index - RETURN_REACH), index + RETURN_REACH + 1)
      .some(({ wording, margins }) => {
        const reversed = jointMargin(classify(mirrored(wording)), topic);
        return reversed > Math.max(0, jointMargin(margins, topic) + RETURN_MARGIN);
      });

  return readings.flatMap((reading, index) => {
    const hits = reading.candidates.flatMap((candidate) => {
      const confidence = confidenceOf(candidate, reading, index);
      if (confidence <= 0 || isReturned(candidate.topic, index)) return [];
      const topics: readonly Topic[] = TOPICS_BY_CATEGORY[candidate.category];
      return topics
        .filter(
          (topic) =>
            topic === candidate.topic || marginFor(reading.margins, topic) > SECOND_TOPIC_MARGIN,
        )
        .map((topic) =>
          hitAt(
            reading,
            topic,
            confidence + jointMargin(reading.margins, topic) - candidate.margin,
          ),
        );
    });
    if (!isOnline) return hits;
    const stated = platformTopicsIn(reading.margins);
    const kept = hits.filter(
      ({ topic, confidence }) =>
        confidence > SURE ||
        stated.includes(topic) ||
        !PLATFORM_TOPICS.some((other) => other === topic),
    );
    const further = stated.filter((topic) => !kept.some((hit) => hit.topic === topic));
    return [...kept, ...further.map((topic) => hitAt(reading, topic, 0))];
  });
};
