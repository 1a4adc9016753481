import type { Case, Deadline, PrepEntry } from '@evenhand/api';
import type { Records } from './records';

/** A case with its deadlines, soonest first, and its prep entries. */
export type CaseFile = { case: Case; deadlines: Deadline[]; entries: PrepEntry[] };

export const newestCases = ({ cases }: Records): Case[] =>
  [...cases].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

export const soonestDeadlines = ({ deadlines }: Pick<Records, 'deadlines'>): Deadline[] =>
  [...deadlines].sort(
    (a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt) || a.id.localeCompare(b.id),
  );

const filesOf = (records: Records, cases: Case[]): CaseFile[] => {
  const files = new Map<string, CaseFile>(
    cases.map((one) => [one.id, { case: one, deadlines: [], entries: [] }]),
  );
  for (const deadline of records.deadlines) files.get(deadline.caseId)?.deadlines.push(deadline);
  for (const entry of records.prepEntries) files.get(entry.caseId)?.entries.push(entry);
  return [...files.values()].map((file) => ({ ...file, deadlines: soonestDeadlines(file) }));
};

export const allFiles = (records: Records): CaseFile[] => filesOf(records, newestCases(records));

export const fileOf = (records: Records, caseId?: string): CaseFile | null => {
  const found = records.cases.filter(({ id }) => id === caseId);
  return filesOf(records, found)[0] ?? null;
};
