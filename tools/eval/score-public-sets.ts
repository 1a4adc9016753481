import type { Finding, Topic } from '@evenhand/api';
import { PLATFORM_TOPICS, skeletonOf } from '@evenhand/reviewer/stages';
import type { CuadContract, TermsOfService } from './public-sets';
import { scoreContract, type Outcome } from './score';

type FindFlags = (text: string) => Finding[];

const SHORTEST_QUOTE = 20;

const holds = (whole: string, part: string): boolean =>
  part.length >= SHORTEST_QUOTE && whole.includes(part);

/** Reviews the terms as one document, then counts each sentence under each group of labels. */
export const scoreTermsOfService = (
  { sentences }: TermsOfService,
  findFlags: FindFlags,
  groups: Record<string, readonly Topic[]> = Object.fromEntries(
    PLATFORM_TOPICS.map((topic) => [topic, [topic]]),
  ),
): Outcome[] => {
  const flags = findFlags(sentences.map(({ text }) => text).join('\n\n'));
  const sources = sentences.map((sentence) => ({
    ...sentence,
    skeleton: skeletonOf(sentence.text),
  }));
  return Object.entries(groups).flatMap(([group, counted]) => {
    const quotes = flags
      .filter((flag) => counted.includes(flag.topic))
      .flatMap((flag) => [flag, ...flag.repeats])
      .map(({ quote }) => skeletonOf(quote));
    return sources.flatMap(({ text, topics, skeleton }): Outcome[] => {
      const isFlagged = quotes.some((quote) => holds(quote, skeleton) || holds(skeleton, quote));
      const isLabelled = topics.some((topic) => counted.includes(topic));
      if (isLabelled) return [{ group, result: isFlagged ? 'found' : 'missed', text }];
      return isFlagged ? [{ group, result: 'false', text }] : [];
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
