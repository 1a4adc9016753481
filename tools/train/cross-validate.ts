import { createClassifier, createReviewer } from '@evenhand/reviewer/stages';
import type { LabelledContract } from '../eval/labelled-contract';
import { printReport } from '../eval/report';
import { scoreContract } from '../eval/score';
import { scoreTermsOfService } from '../eval/score-public-sets';
import { requirePath } from '../eval/scoring-command';
import { fit } from './fit';
import { foldsOf } from './folds';
import { examplesOf, readTrainingData } from './training-data';

const folder = requirePath(process.argv[2], 'npm run cross-validate -- DATA_FOLDER');
const data = readTrainingData(folder);
const examples = examplesOf(data);

const results = foldsOf(data).map(({ contracts, ownContracts, terms, documents }) => {
  const weights = fit(examples.filter((example) => !documents.has(example.document)));
  const review = createReviewer(createClassifier(weights));
  const findFlags = (text: string) => review({ pages: text.split('\f') }).findings;
  const score = (contract: LabelledContract) => scoreContract(contract, findFlags(contract.text));
  return {
    corpus: contracts.flatMap(score),
    own: ownContracts.flatMap(score),
    terms: terms.flatMap((document) => scoreTermsOfService(document, findFlags)),
  };
});

printReport(
  'Real contracts',
  results.flatMap(({ corpus }) => corpus),
);
printReport(
  'Our own clauses, by kinds left out',
  results.flatMap(({ own }) => own),
);
printReport(
  'Terms of service, by sentence',
  results.flatMap(({ terms }) => terms),
);
