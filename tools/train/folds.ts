import { CATEGORY_OF_TOPIC } from '@evenhand/api';
import type { LabelledContract } from '../eval/labelled-contract';
import type { OwnClause } from './sources/own-clauses';
import type { TrainingData } from './training-data';

const FOLD_COUNT = 4;

/** These files were written to mend errors on the others, so they are never held out. */
const isAlwaysTrainedOn = ({ file }: OwnClause): boolean => file.startsWith('any-kind');

const heldOut = <Item>(items: Item[], groupOf: (item: Item) => string, fold: number): Item[] => {
  const groups = [...new Set(items.map(groupOf))];
  return items.filter((item) => groups.indexOf(groupOf(item)) % FOLD_COUNT === fold);
};

const contractsOf = (clauses: OwnClause[]): LabelledContract[] => {
  const contracts = new Map<string, LabelledContract>();
  for (const { document: name, text, topics } of clauses) {
    const contract = contracts.get(name) ?? { name, text: '', labels: [] };
    const span = { start: contract.text.length, end: contract.text.length + text.length };
    for (const category of new Set(topics.map((topic) => CATEGORY_OF_TOPIC[topic]))) {
      contract.labels.push({ ...span, category, need: 'must' });
    }
    contract.text += `${text}\n\n`;
    contracts.set(name, contract);
  }
  return [...contracts.values()];
};

/** Each fold holds out whole contracts, whole companies' terms, and whole kinds of our own clauses. */
export const foldsOf = (data: TrainingData) =>
  Array.from({ length: FOLD_COUNT }, (_, fold) => {
    const contracts = heldOut(data.contracts, ({ name }) => name, fold);
    const terms = heldOut(data.terms, ({ company }) => company.toLowerCase(), fold);
    const byKind = data.clauses.filter((clause) => !isAlwaysTrainedOn(clause));
    const ownContracts = contractsOf(heldOut(byKind, ({ file }) => file, fold));
    const documents = new Set([
      ...[...contracts, ...ownContracts].map(({ name }) => name),
      ...terms.map(({ company }) => company.toLowerCase()),
    ]);
    return { contracts, ownContracts, terms, documents };
  });
