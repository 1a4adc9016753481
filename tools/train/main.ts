import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_DATA_FOLDER } from '../eval/public-sets';
import { fit } from './fit';
import { examplesOf, readTrainingData } from './training-data';

const WEIGHTS_PATH = join(import.meta.dirname, '../../packages/reviewer/src/model/weights.json');

const examples = examplesOf(readTrainingData(process.argv[2] ?? DEFAULT_DATA_FOLDER));
writeFileSync(WEIGHTS_PATH, `${JSON.stringify(fit(examples), null, 2)}\n`);
console.log(`Trained on ${examples.length} examples.`);
