import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { topicSchema, type Topic } from '@evenhand/api';
import { createWordingReader, sidesOf, splitContract } from '@evenhand/reviewer/stages';
import { targetsOf, withCategories, type Example } from '../example';

export interface OwnClause {
  file: string;
  document: string;
  user: string;
  other: string;
  text: string;
  topics: Topic[];
  /** The topics that it resembles without stating them. */
  nearMisses: Topic[];
}

const FOLDER = join(import.meta.dirname, '..', 'clauses');

const parseContract = (block: string, file: string, index: number): OwnClause[] => {
  const [header = '', ...lines] = block.split('\n').filter((line) => line.trim());
  const [, user = '', other = ''] =
    /user=(?:the )?([^;]*); other=(?:the )?([^;]*)/i.exec(header) ?? [];
  return lines.map((line) => {
    const divider = line.indexOf('|');
    const labels = line.slice(0, divider).match(/~?\w+/g) ?? [];
    const topicsOf = (isNearMiss: boolean) =>
      labels
        .filter((label) => label.startsWith('~') === isNearMiss)
        .map((label) => topicSchema.parse(label.replace('~', '')));
    const text = line.slice(divider + 1).trim();
    return {
      file,
      document: `${file}#${index}`,
      user,
      other,
      text,
      topics: topicsOf(false),
      nearMisses: topicsOf(true),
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

export const ownExamples = (clauses: OwnClause[]): Example[] =>
  clauses.map(({ document, user, other, text, topics }) => ({
    wordings: splitContract(text).map(createWordingReader(text, sidesOf([user], [other]))),
    targets: targetsOf(0, [withCategories(topics), 1]),
    weight: 1,
    source: 'own',
    document,
  }));
