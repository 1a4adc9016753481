import { AppError } from '@evenhand/api';
import { and, lte } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Sealed, Vault } from '../adapters/vault';
import type { Transaction } from './connect';
import { notAfterNow } from './instants';
import { found, isOwned, type Owned, type OwnedTable, requireOwned } from './ownership';
import { preparedQuery, type Slots } from './prepared-query';
import { cases, tombstones } from './schema/cases';

type SyncedTable<Input> = OwnedTable & {
  content: AnyPgColumn<{ data: Sealed<Input> }>;
  updatedAt: AnyPgColumn;
};

export type Edit<Input> = Owned & { input: Input };

const selectTombstone = preparedQuery((db, record: Slots<Owned>) =>
  db.select().from(tombstones).where(isOwned(tombstones, record)),
);

/** The last write wins: false means that a later edit was already there. */
export const applyEdit = async <Input extends { updatedAt: string; caseId?: string }>(
  { tx, vault }: { tx: Transaction; vault: Vault },
  table: SyncedTable<Input>,
  { input, ...record }: Edit<Input>,
) => {
  const { caseId } = input;
  if (caseId) await requireOwned(tx, cases, { userId: record.userId, id: caseId });
  const [tombstone] = await selectTombstone(tx, record);
  if (tombstone) throw new AppError('not_found');

  // A clock set in the future would otherwise outrank every later edit.
  const updatedAt = notAfterNow(input.updatedAt);
  const content = vault.seal({ ...input, updatedAt: updatedAt.toISOString() });
  const row = { ...record, caseId, content, updatedAt };
  const { rowCount } = await tx
    .insert(table)
    .values(row)
    .onConflictDoUpdate({
      target: table.id,
      set: row,
      setWhere: and(isOwned(table, record), lte(table.updatedAt, updatedAt)),
    });
  return rowCount === 1;
};

export const deleteForGood = async (tx: Transaction, table: OwnedTable, record: Owned) => {
  found(await tx.delete(table).where(isOwned(table, record)).returning({ id: table.id }));
  await tx.insert(tombstones).values(record).onConflictDoNothing();
};
