import { and, eq, lt, sql } from 'drizzle-orm';
import { inTransaction } from '../../db/connect';
import { scans } from '../../db/schema/scans';
import { queueJobs } from '../../jobs/queue';
import type { Services } from '../../services';
import { isInProgress } from './allowance';

const BEAT_EVERY_MS = 5_000;

/** On the database's clock, which every worker shares. */
export const HEARTBEAT = { heartbeatAt: sql`now()` };

export const withHeartbeat = async <Result>(
  { db, log }: Services,
  id: string,
  work: Promise<Result>,
) => {
  const timer = setInterval(() => {
    db.update(scans)
      .set(HEARTBEAT)
      .where(eq(scans.id, id))
      .catch((error: unknown) => log.warn({ error, scanId: id }, 'heartbeat missed'));
  }, BEAT_EVERY_MS);
  return work.finally(() => clearInterval(timer));
};

/** A scan that is merely waiting for a slot is queued again too, and keeps its place by its age. */
export const requeueAbandonedScans = ({ db }: Services) =>
  inTransaction(db, async (tx) => {
    const abandoned = await tx
      .update(scans)
      .set(HEARTBEAT)
      .where(and(isInProgress, lt(scans.heartbeatAt, sql`now() - interval '20 seconds'`)))
      .returning({ id: scans.id, at: scans.createdAt });
    await queueJobs(tx, 'review_scan', abandoned);
  });
