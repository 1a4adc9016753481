import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  categorySchema,
  CATEGORY_OF_TOPIC,
  topicSchema,
  type ContractKind,
  type Topic,
} from '@evenhand/api';
import {
  createWordingReader,
  indexSkeleton,
  overlapOf,
  readViewpoint,
  reflow,
  skeletonOf,
  splitContract,
  type Output,
  type Span,
} from '@evenhand/reviewer/stages';
import { readJsonLines } from '../../eval/json-lines';
import type { Label, LabelledContract } from '../../eval/labelled-contract';
import { EVERYDAY_OUTPUTS, truthsOf, withCategories, withTopics, type Example } from '../example';

export interface CorpusContract extends LabelledContract {
  kind: ContractKind;
  user: string;
  labels: (Label & { topic: Topic | undefined })[];
}

interface LabelRow {
  id: string;
  kind: ContractKind;
  user: string;
  read: [number, number];
  flags: (Span & { topic: string; need: Label['need'] })[];
}

const FOLDER = join(import.meta.dirname, '..', 'labels');
const WEIGHTS = { must: 2, may: 0.25, harmless: 0.8 };

/** The labelled parts of each labelled contract. */
export const readCorpus = (dataFolder: string): CorpusContract[] => {
  const rows = readJsonLines<{ id: string; text: string }>(
    join(dataFolder, 'corpus', 'contracts.jsonl'),
  );
  const texts = new Map(rows.map(({ id, text }) => [id, text]));
  const parts = readdirSync(FOLDER)
    .sort()
    .flatMap((file) => readJsonLines<LabelRow>(join(FOLDER, file)))
    .sort((a, b) => a.read[0] - b.read[0]);

  const contracts = new Map<string, CorpusContract>();
  for (const { id, kind, user, read, flags } of parts) {
    const contract = contracts.get(id) ?? { name: id, kind, user, text: '', labels: [] };
    const shift = contract.text.length - read[0];
    for (const { need, start, end, ...flag } of flags) {
      const topic = topicSchema.safeParse(flag.topic).data;
      const category = topic ? CATEGORY_OF_TOPIC[topic] : categorySchema.parse(flag.topic);
      contract.labels.push({ topic, category, need, start: start + shift, end: end + shift });
    }
    contract.text += `${texts.get(id)?.slice(...read) ?? ''}\n\n`;
    contracts.set(id, contract);
  }
  return [...contracts.values()];
};

export const corpusExamples = (contract: CorpusContract): Example[] => {
  const { text } = reflow(contract.text.split('\f'));
  const { sides } = readViewpoint(text, { userParty: contract.user, contractKind: contract.kind });
  const wordingOf = createWordingReader(text, sides);
  const sentences = splitContract(text).map((sentence) => ({
    ...sentence,
    wording: wordingOf(sentence),
  }));

  // Reflowing keeps every letter and digit, so counting them carries an offset across.
  const { offsets } = indexSkeleton(text);
  const reflowed = (offset: number) =>
    offsets[skeletonOf(contract.text.slice(0, offset)).length] ?? text.length;
  const labels = contract.labels.map((label) => {
    const span = { start: reflowed(label.start), end: reflowed(label.end) };
    const isCovered = ({ start, end }: Span) =>
      overlapOf({ start, end }, span) > Math.min(end - start, span.end - span.start) / 2;
    return { ...label, sentences: sentences.filter(isCovered) };
  });

  const origin = { source: 'outside', document: contract.name } as const;
  const harmless = sentences.map((sentence) => {
    const covering = labels.filter((label) => label.sentences.includes(sentence));
    const open = withTopics(covering.map((label) => label.category));
    const truths = truthsOf(
      EVERYDAY_OUTPUTS.filter((output) => !open.includes(output)),
      [],
    );
    return { ...origin, wordings: [sentence.wording], truths, weight: WEIGHTS.harmless };
  });
  const risky = labels.flatMap((label) => {
    const { topic, category, need } = label;
    if (!topic) return [];
    const isOpen = (output: Output) =>
      output !== topic &&
      labels.some((other) => other.topic === output && overlapOf(other, label) > 0);
    const truths = truthsOf(
      withTopics([category]).filter((output) => !isOpen(output)),
      withCategories([topic]),
    );
    const wordings = label.sentences.map((sentence) => sentence.wording);
    return [{ ...origin, wordings, truths, weight: WEIGHTS[need] }];
  });
  return [...harmless, ...risky];
};
