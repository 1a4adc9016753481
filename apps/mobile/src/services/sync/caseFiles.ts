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

const gather = (records: Records, of: Case): CaseFile => ({
  case: of,
  deadlines: soonestDeadlines({
    deadlines: records.deadlines.filter(({ caseId }) => caseId === of.id),
  }),
  entries: records.prepEntries.filter(({ caseId }) => caseId === of.id),
});

export const allFiles = (records: Records): CaseFile[] =>
  newestCases(records).map((one) => gather(records, one));

export const fileOf = (records: Records, caseId?: string): CaseFile | null => {
  const found = records.cases.find(({ id }) => id === caseId);
  return found ? gather(records, found) : null;
};
