import { inScope, type Owned, withUserLock } from '../../db/ownership';
import { cases, deadlines } from '../../db/schema/cases';
import { scans } from '../../db/schema/scans';
import { deleteForGood } from '../../db/synced-records';
import { queueJobs } from '../../jobs/queue';
import type { Services } from '../../services';
import { cancelReminders } from '../deadlines/schedule-reminders';

/** The database cascades to the case's rows. Its reminders' jobs and its files are ours to remove. */
export const deleteCase = ({ db }: Services, record: Owned) =>
  withUserLock(db, record.userId, async (tx) => {
    const scope = { userId: record.userId, caseId: record.id };
    const itsScans = await tx.select({ id: scans.id }).from(scans).where(inScope(scans, scope));
    await cancelReminders(tx, inScope(deadlines, scope));
    await deleteForGood(tx, cases, record);
    const folders = [record, ...itsScans].map(({ id }) => ({ id: `${record.userId}/${id}` }));
    await queueJobs(tx, 'remove_folder', folders);
  });
