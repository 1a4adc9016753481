import { join } from 'node:path';
import type { PLATFORM_TOPICS, Span } from '@evenhand/reviewer/stages';
import { readJsonLines } from './json-lines';

type PlatformTopic = (typeof PLATFORM_TOPICS)[number];
type Split = 'train' | 'dev';

const TOPIC_OF_TERMS_LABEL = new Map<string, PlatformTopic>([
  ['Limitation of liability', 'liability_limit'],
  ['Unilateral termination', 'unilateral_termination'],
  ['Unilateral change', 'unilateral_change'],
  ['Content removal', 'content_removal'],
]);

export interface TermsOfService {
  company: string;
  sentences: { text: string; topics: PlatformTopic[] }[];
}

/** One of the CLAUDETTE sets, as whole documents. */
export const readTermsOfService = (
  dataFolder: string,
  set: string,
  split: Split,
): TermsOfService[] => {
  const path = join(dataFolder, 'clauses', set, `${split}.jsonl`);
  const rows = readJsonLines<{ doc: string; text: string; labels: string[] }>(path);
  return [...new Set(rows.map((row) => row.doc))].map((company) => ({
    company,
    sentences: rows
      .filter((row) => row.doc === company)
      .map(({ text, labels }) => ({
        text,
        topics: labels.flatMap((label) => TOPIC_OF_TERMS_LABEL.get(label) ?? []),
      })),
  }));
};

export interface CuadContract {
  doc: string;
  text: string;
  spans: (Span & { label: string })[];
}

export const readCuad = (dataFolder: string, split: Split) =>
  readJsonLines<CuadContract>(join(dataFolder, 'clauses', 'cuad', `${split}.jsonl`));
