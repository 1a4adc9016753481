import { found, isOwned, type Owned, withUserLock } from '../../db/ownership';
import { scans } from '../../db/schema/scans';
import { queueJobs } from '../../jobs/queue';
import type { Services } from '../../services';

export const deleteScan = ({ db }: Services, record: Owned) =>
  withUserLock(db, record.userId, async (tx) => {
    found(await tx.delete(scans).where(isOwned(scans, record)).returning({ id: scans.id }));
    await queueJobs(tx, 'remove_folder', [{ id: `${record.userId}/${record.id}` }]);
  });
