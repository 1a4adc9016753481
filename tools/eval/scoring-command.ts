import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

/** Reads `[--misses] PATH`, or ends with a line of usage. */
export const readArguments = (usage: string) => {
  const { values, positionals } = parseArgs({
    options: { misses: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [path] = positionals;
  if (!path || !existsSync(path)) {
    console.error(`${path ? `${path} was not found. ` : ''}Usage: ${usage}`);
    process.exit(2);
  }
  return { path, showMisses: values.misses };
};

export const shareOf = (right: number, all: number) =>
  `${right} of ${all} (${((100 * right) / all).toFixed(1)}%)`;
