import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import type { TestServer } from './test-server';

/** Every row of every table, the job queue's too, by the table's full name. */
export const readEveryTable = async ({ query }: TestServer) => {
  const tables = await query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const readTable = async ({ name }: { name: string }) =>
    [name, await query(`select * from ${name} order by 1`)] as const;
  return Object.fromEntries(await Promise.all(tables.map(readTable)));
};

export const readEveryFile = ({ settings: { FILES_DIR } }: TestServer) =>
  readdirSync(FILES_DIR, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))
    .map((path) => ({ key: relative(FILES_DIR, path), bytes: readFileSync(path) }));

/** Each piece of text in a value, however deep. Bytes count as text. */
export const textsIn = (value: unknown): string[] => {
  if (typeof value === 'string') return [value];
  if (Buffer.isBuffer(value)) return [value.toString('latin1')];
  return value && typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];
};
