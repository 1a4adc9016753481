import type { CaseInput, DeadlineInput, PrepEntryInput } from '@evenhand/api';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, sealed } from '../columns';
import { owner } from './accounts';

/** The columns of a record that the phone names and may edit offline. */
const syncedColumns = <Content>() => ({
  id: uuid().primaryKey(),
  userId: owner(),
  content: sealed<Content>().notNull(),
  updatedAt: instant().notNull(),
});

export const cases = pgTable(
  'cases',
  { ...syncedColumns<CaseInput>(), createdAt: createdAt() },
  (table) => [index().on(table.userId)],
);

export const parentCase = () => uuid().references(() => cases.id, { onDelete: 'cascade' });

export const deadlines = pgTable(
  'deadlines',
  { ...syncedColumns<DeadlineInput>(), caseId: parentCase().notNull() },
  (table) => [index().on(table.userId), index().on(table.caseId)],
);

export const prepEntries = pgTable(
  'prep_entries',
  { ...syncedColumns<PrepEntryInput>(), caseId: parentCase().notNull() },
  (table) => [index().on(table.userId), index().on(table.caseId)],
);

/** Reminders that are still to be pushed. */
export const reminders = pgTable(
  'reminders',
  {
    id: text().primaryKey(),
    deadlineId: uuid()
      .notNull()
      .references(() => deadlines.id, { onDelete: 'cascade' }),
    /** When it is due, or when it was last queued again. */
    at: instant().notNull(),
    /** The sessions that it has reached, which a retry for another's sake leaves alone. */
    reached: text().array().notNull().default([]),
  },
  (table) => [index().on(table.deadlineId), index().on(table.at)],
);

/** IDs of deleted records, so that an edit from a phone that was offline cannot revive one. */
export const tombstones = pgTable(
  'tombstones',
  { id: uuid().notNull(), userId: owner() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
