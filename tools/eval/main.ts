import { parseArgs } from 'node:util';
import { tidyPages } from '@evenhand/intake/text';
import { reviewContract } from '@evenhand/reviewer';
import { PLATFORM_TOPICS } from '@evenhand/reviewer/stages';
import { flagByKeywords } from './keyword-baseline';
import { readContractFolders, type ContractFolder } from './labelled-contract';
import { readOriginals } from './originals';
import { readCuad, readTermsOfService } from './public-sets';
import { printReport } from './report';
import { scoreContract } from './score';
import { scoreCuadNonCompete, scoreTermsOfService } from './score-public-sets';
import { requirePath } from './scoring-command';
import { countStatedFigures } from './stated-figures';

const printScores = (title: string, contracts: (ContractFolder & { pages: string[] })[]): void => {
  const results = contracts.map((contract) => {
    const { pages } = tidyPages(contract.pages);
    return { contract, review: reviewContract({ pages }), keywordFlags: flagByKeywords(pages) };
  });
  const outcomes = results.flatMap(({ contract, review }) =>
    scoreContract(contract, review.findings),
  );
  printReport(
    `${contracts.length} ${title}`,
    outcomes,
    results.flatMap(({ contract, keywordFlags }) => scoreContract(contract, keywordFlags)),
  );
  const { stated, explained } = countStatedFigures(
    results.flatMap(({ review }) => review.findings),
  );
  console.log(`${explained} of ${stated} quotes that state a figure have it in their explanation.`);
  const checks = outcomes.flatMap(({ isFigureGiven }) => isFigureGiven ?? []);
  if (checks.length > 0) {
    console.log(
      `${checks.filter(Boolean).length} of ${checks.length} found labels have their figure explained.`,
    );
  }
  for (const { contract, review } of results.filter((result) => result.contract.isFair)) {
    console.log(`Fair contract ${contract.name}: ${review.riskScore}, ${review.riskBand}.`);
  }
};

const withTextPages = (contract: ContractFolder) => ({
  ...contract,
  pages: contract.text.split('\f'),
});

const findFlags = (text: string) => reviewContract({ pages: [text] }).findings;

const findFlagsForBothSides = (text: string) => {
  const { findings, viewpoint } = reviewContract({ pages: [text] });
  if (!viewpoint.otherParty) return findings;
  const opposite = reviewContract({ pages: [text], choice: { userParty: viewpoint.otherParty } });
  return [...findings, ...opposite.findings];
};

const printPublicScores = (dataFolder: string): void => {
  const documents = readTermsOfService(dataFolder, 'unfair_tos', 'dev');
  printReport(
    'UNFAIR-ToS, dev split',
    documents.flatMap((terms) => scoreTermsOfService(terms, findFlags)),
  );
  printReport(
    'The same, with the four labels as one',
    documents.flatMap((terms) =>
      scoreTermsOfService(terms, findFlags, { one_sided: PLATFORM_TOPICS }),
    ),
  );
  printReport(
    'CUAD Non-Compete, dev split, reviewed for each side',
    readCuad(dataFolder, 'dev').flatMap((contract) =>
      scoreCuadNonCompete(contract, findFlagsForBothSides),
    ),
  );
};

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { originals: { type: 'boolean' }, public: { type: 'boolean' } },
});
const folder = requirePath(positionals[0], 'npm run eval -- [--originals | --public] FOLDER');
const contracts = readContractFolders(folder);

if (values.public) {
  printPublicScores(folder);
} else if (contracts.length === 0) {
  console.error(
    `${folder} has no labelled contracts: each is a folder with text.txt and labels.json.`,
  );
  process.exitCode = 1;
} else {
  printScores('contracts', contracts.map(withTextPages));
  if (values.originals) {
    const originals = await readOriginals(contracts);
    printScores('PDF and Word originals', originals);
    printScores('of the same contracts, from text.txt', originals.map(withTextPages));
  }
}
