import type { PrepEntry, PrepEntryInput } from '@evenhand/api';
import type { Vault } from '../../adapters/vault';
import {
  type CaseScope,
  found,
  inScope,
  isOwned,
  type Owned,
  withUserLock,
} from '../../db/ownership';
import { preparedQuery, type Slots } from '../../db/prepared-query';
import { prepEntries } from '../../db/schema/cases';
import { applyEdit, deleteForGood, type Edit } from '../../db/synced-records';
import type { Services } from '../../services';

const toEntry = (vault: Vault, { id, content }: typeof prepEntries.$inferSelect): PrepEntry => ({
  id,
  ...vault.open(content),
});

const selectEntries = preparedQuery((db, scope: Slots<CaseScope>) =>
  db.select().from(prepEntries).where(inScope(prepEntries, scope)).orderBy(prepEntries.updatedAt),
);

export const listPrepEntries = async ({ db, vault }: Services, scope: CaseScope) =>
  (await selectEntries(db, scope)).map((row) => toEntry(vault, row));

const selectEntry = preparedQuery((db, record: Slots<Owned>) =>
  db.select().from(prepEntries).where(isOwned(prepEntries, record)),
);

export const savePrepEntry = async (services: Services, edit: Edit<PrepEntryInput>) => {
  const { db, vault } = services;
  await withUserLock(db, edit.userId, (tx) => applyEdit({ tx, vault }, prepEntries, edit));
  return toEntry(vault, found(await selectEntry(db, edit)));
};

export const deletePrepEntry = ({ db }: Services, record: Owned) =>
  withUserLock(db, record.userId, (tx) => deleteForGood(tx, prepEntries, record));
