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
  type Span,
} from '@evenhand/reviewer/stages';
import { readJsonLines } from '../../eval/json-lines';
import type { Label, LabelledContract } from '../../eval/labelled-contract';
import { targetsOf, UNKNOWN, withCategories, withTopics, type Example } from '../example';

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
const MAY_TARGET = 0.7;
const MAY_WEIGHT = 0.5;
const MUST_WEIGHT = 2;

/** The labelled part of each labelled contract. */
export const readCorpus = (dataFolder: string): CorpusContract[] => {
  const rows = readJsonLines<{ id: string; text: string }>(
    join(dataFolder, 'corpus', 'contracts.jsonl'),
  );
  const texts = new Map(rows.map(({ id, text }) => [id, text]));
  return readdirSync(FOLDER)
    .sort()
    .flatMap((file) => readJsonLines<LabelRow>(join(FOLDER, file)))
    .map(({ id, kind, user, read: [from, to], flags }) => ({
      name: id,
      kind,
      user,
      text: texts.get(id)?.slice(from, to) ?? '',
      labels: flags.map(({ need, start, end, ...flag }) => {
        const topic = topicSchema.safeParse(flag.topic).data;
        const category = topic ? CATEGORY_OF_TOPIC[topic] : categorySchema.parse(flag.topic);
        return { topic, category, need, start: start - from, end: end - from };
      }),
    }));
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

  const origin = { source: 'corpus', document: contract.name } as const;
  const harmless = sentences.map((sentence) => {
    const labelled = labels.filter((label) => label.sentences.includes(sentence));
    const targets = targetsOf(0, [withTopics(labelled.map((label) => label.category)), UNKNOWN]);
    return { ...origin, wordings: [sentence.wording], targets, weight: 1 };
  });
  const risky = labels.flatMap((label) => {
    const { topic, category, need } = label;
    if (!topic || label.sentences.length === 0) return [];
    const alongside = labels
      .filter((other) => overlapOf(other, label) > 0)
      .flatMap((other) => other.topic ?? []);
    const targets = targetsOf(
      UNKNOWN,
      [withTopics([category]), 0],
      [alongside, UNKNOWN],
      [withCategories([topic]), need === 'must' ? 1 : MAY_TARGET],
    );
    const wordings = label.sentences.map((sentence) => sentence.wording);
    return [{ ...origin, wordings, targets, weight: need === 'must' ? MUST_WEIGHT : MAY_WEIGHT }];
  });
  return [...harmless, ...risky];
};
