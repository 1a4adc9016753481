import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_DATA_FOLDER } from '../eval/public-sets';
import { fit } from './fit';
import { corpusExamples, readCorpus } from './sources/corpus';
import { ownExamples, readOwnClauses } from './sources/own-clauses';
import { readTrainingTerms, termsExamples } from './sources/terms-of-service';

const SEED = 1;
const WEIGHTS_PATH = join(import.meta.dirname, '../../packages/reviewer/src/model/weights.json');

const dataFolder = process.argv[2] ?? DEFAULT_DATA_FOLDER;
const examples = [
  ...ownExamples(readOwnClauses()),
  ...readCorpus(dataFolder).flatMap(corpusExamples),
  ...readTrainingTerms(dataFolder).flatMap(termsExamples),
];
writeFileSync(WEIGHTS_PATH, `${JSON.stringify(fit(examples, SEED), null, 2)}\n`);
console.log(`Trained on ${examples.length} examples.`);
