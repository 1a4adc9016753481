import type { ScanChange } from '@evenhand/api';
import { isOwned, type Owned, requireOwned, withUserLock } from '../../db/ownership';
import { cases } from '../../db/schema/cases';
import { scans } from '../../db/schema/scans';
import type { Services } from '../../services';
import { getScan } from './read-scans';

/** Renames a scan, or moves it into or out of a case. */
export const changeScan = async (
  services: Services,
  record: Owned,
  { caseId, title }: ScanChange,
) => {
  const { db, vault } = services;
  await withUserLock(db, record.userId, async (tx) => {
    if (caseId) await requireOwned(tx, cases, { userId: record.userId, id: caseId });
    await tx
      .update(scans)
      .set({ caseId, title: title ? vault.seal(title) : scans.title })
      .where(isOwned(scans, record));
  });
  return getScan(services, record);
};
