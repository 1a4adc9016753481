import {
  caseSchema,
  deadlineSchema,
  prepEntrySchema,
  type Case,
  type Deadline,
  type DocumentChange,
  type GeneratedDocument,
  type PrepEntry,
} from '@evenhand/api';
import type { z } from 'zod';

const SCHEMAS = { cases: caseSchema, deadlines: deadlineSchema, prepEntries: prepEntrySchema };

/** The records that can be edited offline. */
export type RecordOf = { cases: Case; deadlines: Deadline; prepEntries: PrepEntry };
export type Kind = keyof RecordOf;
export type Records = { [K in Kind]: RecordOf[K][] };

/** A record as a screen gives it. Without an ID it is new. */
export type Draft<K extends Kind> = { id?: string } & Omit<
  z.input<(typeof SCHEMAS)[K]>,
  'id' | 'createdAt' | 'updatedAt'
>;

/** A document's status, which is all of it that can be changed offline. */
export type Mark = DocumentChange & Pick<GeneratedDocument, 'id' | 'caseId' | 'title'>;

export type Change =
  | { action: 'save' | 'remove'; kind: Kind; record: RecordOf[Kind] }
  | { action: 'mark'; record: Mark };

export type Edit = Change & { id: string };

export const RECORD_SCHEMAS: { [K in Kind]: z.ZodType<RecordOf[K]> } = SCHEMAS;

export const NO_RECORDS: Records = { cases: [], deadlines: [], prepEntries: [] };

/** Whether a record is the one with this ID, or belongs to the case with this ID. */
export const goesWith = (record: Edit['record'], id: string): boolean =>
  record.id === id || ('caseId' in record && record.caseId === id);

export const applyEdit = (records: Records, edit: Edit): Records => {
  if (edit.action === 'mark') return records;
  const { action, kind, record } = edit;
  if (action === 'remove') {
    const stays = (other: RecordOf[Kind]) => !goesWith(other, record.id);
    return {
      cases: records.cases.filter(stays),
      deadlines: records.deadlines.filter(stays),
      prepEntries: records.prepEntries.filter(stays),
    };
  }
  const isOrphan = 'caseId' in record && !records.cases.some(({ id }) => id === record.caseId);
  if (isOrphan) return records;
  return { ...records, [kind]: [...records[kind].filter(({ id }) => id !== record.id), record] };
};

/** What the user sees: the server's last known records, with the unsent edits on top. */
export const withEdits = (records: Records, edits: Edit[]): Records =>
  edits.reduce(applyEdit, records);
