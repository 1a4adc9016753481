import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { topicSchema, type Topic } from '@evenhand/api';
import {
  createWordingReader,
  ACTOR,
  firstSubjectOf,
  mirrored,
  reflow,
  sidesOf,
  splitContract,
  type Wording,
} from '@evenhand/reviewer/stages';
import { EVERYDAY_OUTPUTS, truthsOf, withCategories, withTopics, type Example } from '../example';

export interface OwnClause {
  file: string;
  document: string;
  user: string;
  other: string;
  text: string;
  topics: Topic[];
}

const FOLDER = join(import.meta.dirname, '..', 'clauses');
const WEIGHT = 1.5;
const MIRRORED_WEIGHT = 0.2;
const HARMLESS = truthsOf(EVERYDAY_OUTPUTS, []);
const RISKY_FOR_EITHER_SIDE = [
  ...withTopics(['auto_renewal', 'arbitration', 'personal_guarantee']),
  'jury_waiver',
  'class_waiver',
];

const parseContract = (block: string, file: string, index: number): OwnClause[] => {
  const [header = '', ...lines] = block.split('\n').filter((line) => line.trim());
  const [, user = '', other = ''] =
    /user=(?:the )?([^;]{0,200}); other=(?:the )?([^;]*)/i.exec(header) ?? [];
  return lines.map((line) => {
    const divider = line.indexOf('|');
    const labels = line.slice(0, divider).match(/~?\w+/g) ?? [];
    const topics = labels
      .filter((label) => !label.startsWith('~'))
      .map((label) => topicSchema.parse(label));
    return {
      file,
      document: `${file}#${index}`,
      user,
      other,
      text: line.slice(divider + 1).trim(),
      topics,
    };
  });
};

export const readOwnClauses = (): OwnClause[] =>
  readdirSync(FOLDER)
    .sort()
    .flatMap((file) =>
      readFileSync(join(FOLDER, file), 'utf8')
        .split(/^#/m)
        .flatMap((block, index) => parseContract(block, file, index)),
    );

export const ownExamples = ({ document, user, other, text, topics }: OwnClause): Example[] => {
  const { text: reflowed } = reflow([text]);
  const wordings = splitContract(reflowed).map(
    createWordingReader(reflowed, sidesOf([user], [other])),
  );
  const origin = { source: 'own', document } as const;
  const harmless = (wording: Wording, weight: number) => ({
    ...origin,
    wordings: [wording],
    truths: HARMLESS,
    weight,
  });
  if (topics.length === 0) return wordings.map((wording) => harmless(wording, WEIGHT));

  // With its sides exchanged, a burden on the user becomes a protection.
  const reversible = topics.some((topic) => RISKY_FOR_EITHER_SIDE.includes(topic))
    ? []
    : wordings.filter(({ words }) => [ACTOR.user, ACTOR.other].includes(firstSubjectOf(words)));
  return [
    {
      ...origin,
      wordings,
      truths: truthsOf(EVERYDAY_OUTPUTS, withCategories(topics)),
      weight: WEIGHT,
    },
    ...reversible.map((wording) => harmless(mirrored(wording), MIRRORED_WEIGHT)),
  ];
};
