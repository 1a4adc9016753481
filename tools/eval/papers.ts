import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Paper, paperSchema } from '@evenhand/api';
import { readPaper } from '@evenhand/law';
import { z } from 'zod';
import { readArguments, shareOf } from './scoring-command';

const FIELDS = paperSchema.keyof().options;

const { path, showMisses } = readArguments('npm run eval:papers -- [--misses] FOLDER');
const read = (file: string) => readFileSync(join(path, file), 'utf8');

/** A name is compared without its case and punctuation. */
const comparable = (paper: Paper, field: keyof Paper) =>
  field === 'plaintiff' ? paper.plaintiff?.toLowerCase().replace(/[^\p{L}\d]/gu, '') : paper[field];

const papers = paperSchema
  .extend({ file: z.string() })
  .array()
  .min(1)
  .parse(JSON.parse(read('expected.json')));

const misses = papers.flatMap(({ file, ...expected }) => {
  const found = readPaper([read(file)]);
  return FIELDS.filter((field) => comparable(found, field) !== comparable(expected, field)).map(
    (field) => ({ file, field, expected: expected[field], found: found[field] }),
  );
});

if (showMisses && misses.length > 0) console.table(misses);

const rowOf = (fields: (keyof Paper)[]) => {
  const missed = misses.filter(({ field }) => fields.includes(field));
  const wrong = missed.filter(({ found }) => found !== null).length;
  const all = papers.length * fields.length;
  return { right: shareOf(all - missed.length, all), 'left empty': missed.length - wrong, wrong };
};

console.table({
  ...Object.fromEntries(FIELDS.map((field) => [field, rowOf([field])])),
  all: rowOf(FIELDS),
});
const flawed = new Set(misses.map(({ file }) => file)).size;
console.log(`Papers with every field right: ${shareOf(papers.length - flawed, papers.length)}`);
