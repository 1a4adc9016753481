import type { PrepEntry, PrepEntryInput } from '@evenhand/api';
import type { SQL } from 'drizzle-orm';
import {
  type CaseScope,
  found,
  inScope,
  isOwned,
  type Owned,
  withUserLock,
} from '../../db/ownership';
import { prepEntries } from '../../db/schema/cases';
import { applyEdit, deleteForGood, type Edit } from '../../db/synced-records';
import type { Services } from '../../services';

const findEntries = async ({ db, vault }: Services, where?: SQL): Promise<PrepEntry[]> => {
  const rows = await db.select().from(prepEntries).where(where).orderBy(prepEntries.updatedAt);
  return rows.map(({ id, content }) => ({ id, ...vault.open(content) }));
};

export const listPrepEntries = (services: Services, scope: CaseScope) =>
  findEntries(services, inScope(prepEntries, scope));

export const savePrepEntry = async (services: Services, edit: Edit<PrepEntryInput>) => {
  const { db, vault } = services;
  await withUserLock(db, edit.userId, (tx) => applyEdit({ tx, vault }, prepEntries, edit));
  return found(await findEntries(services, isOwned(prepEntries, edit)));
};

export const deletePrepEntry = ({ db }: Services, record: Owned) =>
  withUserLock(db, record.userId, (tx) => deleteForGood(tx, prepEntries, record));
