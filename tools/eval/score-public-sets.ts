import type { Finding } from '@evenhand/api';
import { skeletonOf } from '@evenhand/reviewer/stages';
import { TOPIC_OF_TERMS_LABEL, type CuadContract, type TermsOfService } from './public-sets';
import { scoreContract, type Outcome } from './score';

type FindFlags = (text: string) => Finding[];

const SHORTEST_QUOTE = 20;

/** Reviews the terms as one document, then counts each sentence under each of the four one-sided labels. */
export const scoreTermsOfService = (
  { sentences }: TermsOfService,
  findFlags: FindFlags,
): Outcome[] => {
  const flags = findFlags(sentences.map(({ text }) => text).join('\n\n'));
  const sources = sentences.map((sentence) => ({
    ...sentence,
    skeleton: skeletonOf(sentence.text),
  }));
  return [...TOPIC_OF_TERMS_LABEL.values()].flatMap((topic) => {
    const quotes = flags
      .filter((flag) => flag.topic === topic)
      .flatMap((flag) => [flag, ...flag.repeats])
      .map(({ quote }) => skeletonOf(quote));
    const holds = (whole: string, part: string) =>
      part.length >= SHORTEST_QUOTE && whole.includes(part);
    return sources.flatMap(({ text, topics, skeleton }): Outcome[] => {
      const isFlagged = quotes.some((quote) => holds(quote, skeleton) || holds(skeleton, quote));
      if (topics.includes(topic))
        return [{ group: topic, result: isFlagged ? 'found' : 'missed', text }];
      return isFlagged ? [{ group: topic, result: 'false', text }] : [];
    });
  });
};

export const scoreCuadNonCompete = (
  { doc, text, spans }: CuadContract,
  findFlags: FindFlags,
): Outcome[] => {
  const labels = spans
    .filter((span) => span.label === 'Non-Compete')
    .map(({ start, end }) => ({ start, end, category: 'non_compete', need: 'must' }) as const);
  return scoreContract(
    { name: doc, text, labels },
    findFlags(text).filter((flag) => flag.topic === 'non_competition'),
  );
};
