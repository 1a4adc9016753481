import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { requirePath } from '../eval/scoring-command';
import { fit } from './fit';
import { examplesOf, readTrainingData } from './training-data';

const WEIGHTS_PATH = join(import.meta.dirname, '../../packages/reviewer/src/model/weights.json');

const folder = requirePath(process.argv[2], 'npm run train -- DATA_FOLDER');
const examples = examplesOf(readTrainingData(folder));
writeFileSync(WEIGHTS_PATH, `${JSON.stringify(fit(examples), null, 2)}\n`);
console.log(`Trained on ${examples.length} examples.`);
