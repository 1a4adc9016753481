import { scoreQuestions } from './score-questions';
import { readArguments, shareOf } from './scoring-command';

const { path, showMisses } = readArguments('npm run eval:questions -- [--misses] FILE');

const results = scoreQuestions(path);
const misses = results.filter(({ faults }) => faults.length > 0);

for (const { state, question, topics, faults } of showMisses ? misses : [])
  console.log(`${state}: ${question}\n    ${topics.join(' + ')}: ${faults.join(', ')}`);

console.log(`Answered rightly: ${shareOf(results.length - misses.length, results.length)}`);
