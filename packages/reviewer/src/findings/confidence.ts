import type { Category, Topic } from '@evenhand/api';
import { isMutual } from '../model/grammar';
import type { Candidate, Reading } from './readings';

/** Each is in units of the model's margin, and was chosen by cross-validation. */
const ADJUSTMENTS = {
  base: 0.07,
  perLogSentenceCount: -0.15,
  perLogRiskyShare: 0.07,
  perLogWordCount: 0.16,
  mutual: -0.3,
  listItem: -0.07,
  supportedByNeighbor: 0.12,
  outrankedByAnotherCategory: -0.2,
  oftenHarmless: -0.1,
  costlyToMiss: 0.1,
};

const TYPICAL = { sentenceCount: 60, riskyShare: 0.2, wordCount: 25 };
const SUPPORTING_MARGIN = -0.5;
const OFTEN_HARMLESS: Topic[] = ['liability_limit', 'unilateral_termination', 'one_way_indemnity'];
const RISKY_EVEN_IF_MUTUAL: Topic[] = ['jury_waiver', 'class_waiver', 'shortened_claim_period'];
const COSTLY_TO_MISS: Category[] = [
  'auto_renewal',
  'arbitration',
  'non_compete',
  'personal_guarantee',
];

const logRatio = (value: number, typical: number, least: number, most: number): number =>
  Math.log(Math.min(most, Math.max(least, value / typical)));

/** Weighs a candidate against its neighbors and the whole contract. Above zero, it is flagged. */
export const createJudge = (readings: Reading[]) => {
  const all = readings.flatMap(({ candidates }) => candidates).sort((a, b) => b.margin - a.margin);
  const leaders = COSTLY_TO_MISS.map((costly) => all.find(({ category }) => category === costly));
  const riskyShare = (all.filter(({ margin }) => margin > 0).length + 1) / (readings.length + 10);
  // A long contract offers more chances of a false alarm, and a harsh one fewer innocent readings.
  const prior =
    ADJUSTMENTS.base +
    ADJUSTMENTS.perLogSentenceCount * logRatio(readings.length, TYPICAL.sentenceCount, 0.4, 3) +
    ADJUSTMENTS.perLogRiskyShare * logRatio(riskyShare, TYPICAL.riskyShare, 0.05, 3);

  return (
    candidate: Candidate,
    { sentence, wording, candidates }: Reading,
    index: number,
  ): number => {
    const { category, topic, margin } = candidate;
    const nearby = [readings[index - 1], readings[index + 1]].flatMap((neighbor) =>
      neighbor?.sentence.clause === sentence.clause ? neighbor.candidates : [],
    );
    const circumstances: [applies: boolean, adjustment: number][] = [
      [
        category === 'one_sided' &&
          !RISKY_EVEN_IF_MUTUAL.includes(topic) &&
          isMutual(wording.words),
        ADJUSTMENTS.mutual,
      ],
      [sentence.leadIn !== null, ADJUSTMENTS.listItem],
      [
        nearby.some((other) => other.topic === topic && other.margin > SUPPORTING_MARGIN),
        ADJUSTMENTS.supportedByNeighbor,
      ],
      [candidates.some((other) => other.margin > margin), ADJUSTMENTS.outrankedByAnotherCategory],
      [OFTEN_HARMLESS.includes(topic), ADJUSTMENTS.oftenHarmless],
      [category === 'non_compete' || leaders.includes(candidate), ADJUSTMENTS.costlyToMiss],
    ];
    const forLength =
      ADJUSTMENTS.perLogWordCount * logRatio(wording.words.length, TYPICAL.wordCount, 0.8, 4);
    return circumstances.reduce(
      (sum, [applies, adjustment]) => (applies ? sum + adjustment : sum),
      margin + prior + forLength,
    );
  };
};
