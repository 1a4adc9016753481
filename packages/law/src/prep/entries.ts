import type { PrepEntry } from '@evenhand/api';

const inOrderOf = (field: 'createdAt' | 'updatedAt') => (a: PrepEntry, b: PrepEntry) =>
  Date.parse(a[field]) - Date.parse(b[field]) || a.id.localeCompare(b.id);

/** Two phones can each make an entry for one target. The one written last counts. */
export const latestEntry = (
  entries: PrepEntry[],
  kind: 'tick' | 'outline',
  target: string,
): PrepEntry | undefined =>
  entries
    .filter((entry) => entry.kind === kind && entry.target === target)
    .sort(inOrderOf('updatedAt'))
    .at(-1);

export const isTicked = (entries: PrepEntry[], itemId: string): boolean =>
  latestEntry(entries, 'tick', itemId)?.done ?? false;

export const writtenEntries = (
  entries: PrepEntry[],
  kind: 'item' | 'exhibit',
): (PrepEntry & { text: string })[] =>
  entries
    .flatMap((entry) => (entry.kind === kind && entry.text ? [{ ...entry, text: entry.text }] : []))
    .sort(inOrderOf('createdAt'));
