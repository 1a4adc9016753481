import type { Category, Topic } from '@evenhand/api';
import { ACTOR, firstSubjectOf } from '../model/grammar';
import type { Candidate, Reading } from './readings';

/** Each is in units of the model's margin, and was chosen by cross-validation. */
const ADJUSTMENTS = {
  base: 0.08,
  perLogSentenceCount: -0.13,
  perLogRiskyShare: 0.11,
  perLogMeanWordCount: -0.48,
  perLogWordCount: 0.28,
  leastForContractAndLength: -0.17,
  bestOfItsTopic: 0.08,
  costlyToMiss: 0.08,
  supportedByNeighbor: 0.1,
  listItem: -0.07,
  outrankedByAnotherCategory: -0.28,
  mutual: -0.45,
  probablyOwedToUser: -0.35,
  oftenHarmless: -0.1,
};

const TYPICAL = { sentenceCount: 60, riskyShare: 0.2, wordCount: 25 };
const SUPPORTING_MARGIN = -0.5;
const OFTEN_HARMLESS: Topic[] = ['liability_limit', 'unilateral_termination', 'one_way_indemnity'];
const COSTLY_TO_MISS: Category[] = [
  'auto_renewal',
  'arbitration',
  'non_compete',
  'personal_guarantee',
];
const RISKY_EVEN_IF_MUTUAL: Topic[] = ['jury_waiver', 'class_waiver', 'shortened_claim_period'];
const OWED_TO_WHOEVER_IS_PAID: Topic[] = [
  'late_fee',
  'penalty_rate',
  'cancellation_fee',
  'early_termination_fee',
  'non_refundable_payment',
  'price_escalator',
];

const logRatio = (value: number, typical: number, least: number, most: number): number =>
  Math.log(Math.min(most, Math.max(least, value / typical)));

/**
 * A long contract offers more chances of a false alarm, and a harsh one fewer innocent readings.
 * Plain English, with its short sentences, words its traps less predictably than legalese.
 */
const priorOf = (readings: Reading[]): number => {
  const riskyCount = readings.filter(({ candidates }) =>
    candidates.some(({ margin }) => margin > 0),
  ).length;
  const riskyShare = (riskyCount + 0.5) / (readings.length + 10);
  const meanWordCount =
    readings.reduce((sum, { wording }) => sum + wording.words.length, 0) / readings.length;
  return (
    ADJUSTMENTS.base +
    ADJUSTMENTS.perLogSentenceCount * logRatio(readings.length, TYPICAL.sentenceCount, 0.6, 3) +
    ADJUSTMENTS.perLogRiskyShare * logRatio(riskyShare, TYPICAL.riskyShare, 0.05, 1.2) +
    ADJUSTMENTS.perLogMeanWordCount * logRatio(meanWordCount, TYPICAL.wordCount, 0.6, 1.6)
  );
};

/** Weighs a candidate against its neighbors and the whole contract. Above zero, it is flagged. */
export const createJudge = (readings: Reading[], isUserPaid: boolean) => {
  const prior = priorOf(readings);
  const weakestFirst = readings
    .flatMap(({ candidates }) => candidates)
    .sort((a, b) => a.margin - b.margin);
  const bestOfTopic = new Map(weakestFirst.map((candidate) => [candidate.topic, candidate]));
  const leaders = COSTLY_TO_MISS.map((costly) =>
    weakestFirst.findLast(({ category }) => category === costly),
  );

  return (
    candidate: Candidate,
    { sentence, wording, candidates }: Reading,
    index: number,
  ): number => {
    const { category, topic, margin } = candidate;
    const subject = firstSubjectOf(wording.words);
    const nearby = [readings[index - 1], readings[index + 1]].flatMap((neighbor) =>
      neighbor?.sentence.clause === sentence.clause ? neighbor.candidates : [],
    );
    const forLength =
      ADJUSTMENTS.perLogWordCount * logRatio(wording.words.length, TYPICAL.wordCount, 0.4, 4);
    const adjustments = [
      Math.max(ADJUSTMENTS.leastForContractAndLength, prior + forLength),
      bestOfTopic.get(topic) === candidate && ADJUSTMENTS.bestOfItsTopic,
      nearby.some((other) => other.topic === topic && other.margin > SUPPORTING_MARGIN) &&
        ADJUSTMENTS.supportedByNeighbor,
      sentence.leadIn !== null && ADJUSTMENTS.listItem,
      candidates.some((other) => other.margin > margin) &&
        ADJUSTMENTS.outrankedByAnotherCategory - Math.max(0, prior),
      category === 'one_sided' &&
        !RISKY_EVEN_IF_MUTUAL.includes(topic) &&
        subject === ACTOR.both &&
        ADJUSTMENTS.mutual,
      isUserPaid &&
        OWED_TO_WHOEVER_IS_PAID.includes(topic) &&
        subject !== ACTOR.user &&
        ADJUSTMENTS.probablyOwedToUser,
      leaders.includes(candidate) && ADJUSTMENTS.costlyToMiss,
      OFTEN_HARMLESS.includes(topic) && ADJUSTMENTS.oftenHarmless,
    ];
    return adjustments.reduce<number>((sum, adjustment) => sum + (adjustment || 0), margin);
  };
};
