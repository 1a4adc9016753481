import { AppError, ERRORS } from '@evenhand/api';
import { and, DrizzleQueryError, eq, sql } from 'drizzle-orm';
import { withUserLock } from '../../db/ownership';
import { type ScanRow, scans } from '../../db/schema/scans';
import { failedOutcome, type Outcome } from '../../review/outcome';
import type { Services } from '../../services';
import { isInProgress, spendScan } from './allowance';
import { HEARTBEAT, withHeartbeat } from './heartbeat';
import { columnsOf } from './outcome-columns';

// A file that kills its worker must not be tried forever.
const MAX_ATTEMPTS = 3;

const isRunning = (id: string) => and(eq(scans.id, id), isInProgress);

const readFiles = async (
  { db, vault, files, intake, log }: Services,
  { id, fileRefs }: ScanRow,
) => {
  const onProgress = (pagesDone: number) => {
    db.update(scans)
      .set({ pagesDone: sql`greatest(${scans.pagesDone}, ${pagesDone})` })
      .where(isRunning(id))
      .catch((error: unknown) => log.warn({ error, scanId: id }, 'progress not saved'));
  };
  const pages = await intake.read(await Promise.all(fileRefs.map((key) => files.get(key))), {
    onProgress,
  });
  await db
    .update(scans)
    .set({ status: 'analyzing', pages: vault.seal(pages), pagesDone: scans.pageCount })
    .where(isRunning(id));
  return pages;
};

const outcomeOf = async (services: Services, scan: ScanRow): Promise<Outcome> => {
  try {
    if (scan.attempts > MAX_ATTEMPTS) throw new AppError('review_failed');
    const pages = scan.pages ? services.vault.open(scan.pages) : await readFiles(services, scan);
    return await services.reviewer.review({ userId: scan.userId, pages, state: scan.state });
  } catch (error) {
    // No fault of the scan's, so the job is left to be tried again.
    if (error instanceof DrizzleQueryError) throw error;
    const failure = error instanceof AppError ? error : new AppError('review_failed');
    if (ERRORS[failure.code][0] >= 500)
      services.log.error({ error, scanId: scan.id }, 'scan failed');
    return failedOutcome(failure);
  }
};

/** Safe to repeat: only the run that takes the scan out of progress stores a result and counts it. */
export const runScan = async (services: Services, id: string) => {
  const { db, vault } = services;
  const [scan] = await db
    .update(scans)
    .set({ ...HEARTBEAT, attempts: sql`${scans.attempts} + 1` })
    .where(isRunning(id))
    .returning();
  if (!scan) return;

  const outcome = await withHeartbeat(services, id, outcomeOf(services, scan));
  await withUserLock(db, scan.userId, async (tx, user) => {
    const [ended] = await tx
      .update(scans)
      .set(columnsOf(vault, outcome))
      .where(isRunning(id))
      .returning({ allowance: scans.allowance });
    if (ended && outcome.status === 'done') await spendScan(tx, user, ended.allowance);
  });
};
