import {
  createWordReader,
  ONLINE_OUTPUTS,
  PLATFORM_TOPICS,
  sidesOf,
} from '@evenhand/reviewer/stages';
import { readTermsOfService, type TermsOfService } from '../../eval/public-sets';
import { truthsOf, withTopics, type Example } from '../example';

const SETS = ['unfair_tos', 'tos100_extra', 'tos_cased'];
const WEIGHT = 0.5;

/** An unlabelled sentence is harmless only for what these sets annotate, or online terms never hold. */
const ANNOTATED = [...PLATFORM_TOPICS, ...ONLINE_OUTPUTS, ...withTopics(['personal_guarantee'])];

export const readTrainingTerms = (dataFolder: string): TermsOfService[] =>
  SETS.flatMap((set) => readTermsOfService(dataFolder, set, 'train'));

export const termsExamples = ({ company, sentences }: TermsOfService): Example[] => {
  const readWords = createWordReader(sidesOf([], [company]));
  return sentences.map(({ text, topics }) => ({
    wordings: [{ words: readWords(text), headingWords: [] }],
    truths: truthsOf(
      ANNOTATED,
      topics.flatMap((topic) => [topic, `online_${topic}` as const]),
    ),
    weight: WEIGHT,
    source: 'outside',
    document: company.toLowerCase(),
  }));
};
