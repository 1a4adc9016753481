import { parseArgs } from 'node:util';
import { stateSchema } from '@evenhand/api';
import { createIntake } from '@evenhand/intake';
import { createLanguageModel } from './adapters/language-model';
import { describeFileReview, reviewFile } from './review/review-file';
import { createReviewer } from './review/reviewer';
import { readLanguageModelSettings } from './settings';

const USAGE = 'Usage: npm run -s review -- [--json] [--state CA] FILE...';

const readCommand = () => {
  try {
    const { values, positionals: files } = parseArgs({
      allowPositionals: true,
      options: { json: { type: 'boolean' }, state: { type: 'string' } },
    });
    const state = stateSchema.safeParse(values.state).data ?? null;
    if (values.state && !state) throw new Error('Give the state as two letters.');
    if (files.length === 0) throw new Error('Name a PDF, Word, photo or .txt file.');
    return { files, state, json: values.json, model: readLanguageModelSettings(process.env) };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
};

const { files, state, json, model } = readCommand();
const intake = createIntake();
const reviewer = createReviewer(model && createLanguageModel(model));

for (const file of files) {
  const result = await reviewFile({ intake, reviewer }, file, state);
  console.log(json ? JSON.stringify(result) : describeFileReview(result));
}
await Promise.all([intake.close(), reviewer.close()]);
