import { readCuad } from '../eval/public-sets';
import type { Example } from './example';
import { corpusExamples, readCorpus } from './sources/corpus';
import { cuadExamples } from './sources/cuad';
import { ownExamples, readOwnClauses } from './sources/own-clauses';
import { readTrainingTerms, termsExamples } from './sources/terms-of-service';
import { createNameFilter } from './without-names';

export const readTrainingData = (dataFolder: string) => ({
  clauses: readOwnClauses(),
  contracts: readCorpus(dataFolder),
  commercial: readCuad(dataFolder, 'train'),
  terms: readTrainingTerms(dataFolder),
});

export type TrainingData = ReturnType<typeof readTrainingData>;

export const examplesOf = ({ clauses, contracts, commercial, terms }: TrainingData): Example[] => {
  const withoutNames = createNameFilter([...clauses, ...contracts].map(({ text }) => text));
  return [
    ...clauses.flatMap(ownExamples),
    ...contracts.flatMap(corpusExamples),
    ...commercial.flatMap(cuadExamples),
    ...terms.flatMap(termsExamples),
  ].map((example) => ({ ...example, wordings: example.wordings.map(withoutNames) }));
};
