import { found, isOwned, type Owned, withUserLock } from '../../db/ownership';
import { scans } from '../../db/schema/scans';
import { queueJobs } from '../../jobs/queue';
import type { Services } from '../../services';
import { allowanceWithRoom, REVIEW_REQUESTS } from './allowance';
import { HEARTBEAT } from './heartbeat';
import { getScan } from './read-scans';

/** Runs a failed scan again. A second tap finds it no longer failed, and changes nothing. */
export const retryScan = async (services: Services, record: Owned) => {
  await services.rateLimits.spend(REVIEW_REQUESTS, record.userId);
  await withUserLock(services.db, record.userId, async (tx, user) => {
    const scan = found(await tx.select().from(scans).where(isOwned(scans, record)));
    if (scan.status !== 'failed') return;
    await tx
      .update(scans)
      .set({
        ...HEARTBEAT,
        ...(scan.pages ? { status: 'analyzing' } : { status: 'extracting', pagesDone: 0 }),
        allowance: await allowanceWithRoom(tx, user),
        errorCode: null,
        report: null,
        attempts: 0,
      })
      .where(isOwned(scans, record));
    await queueJobs(tx, 'review_scan', [record]);
  });
  return getScan(services, record);
};
