import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

/** Ends with a line of usage unless the path exists. */
export const requirePath = (path: string | undefined, usage: string): string => {
  if (path && existsSync(path)) return path;
  console.error(`${path ? `${path} was not found. ` : ''}Usage: ${usage}`);
  process.exit(2);
};

/** Reads `[--misses] PATH`. */
export const readArguments = (usage: string) => {
  const { values, positionals } = parseArgs({
    options: { misses: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  return { path: requirePath(positionals[0], usage), showMisses: values.misses };
};

export const shareOf = (right: number, all: number) =>
  `${right} of ${all} (${((100 * right) / all).toFixed(1)}%)`;
