import { createWordReader, sidesOf } from '@evenhand/reviewer/stages';
import {
  readTermsOfService,
  TOPIC_OF_TERMS_LABEL,
  type TermsOfService,
} from '../../eval/public-sets';
import { truthsOf, withTopics, type Example } from '../example';

const SETS = ['unfair_tos', 'tos100_extra', 'tos_cased'];

/** An unlabelled sentence is harmless only for what these sets annotate, or online terms never hold. */
const ANNOTATED = [...TOPIC_OF_TERMS_LABEL.values(), ...withTopics(['personal_guarantee'])];

export const readTrainingTerms = (dataFolder: string): TermsOfService[] =>
  SETS.flatMap((set) => readTermsOfService(dataFolder, set, 'train'));

export const termsExamples = ({ company, sentences }: TermsOfService): Example[] => {
  const readWords = createWordReader(sidesOf([], [company]));
  return sentences.map(({ text, topics }) => ({
    wordings: [{ words: readWords(text), headingWords: [] }],
    truths: truthsOf(ANNOTATED, topics),
    weight: 1,
    source: 'outside',
    document: company.toLowerCase(),
  }));
};
