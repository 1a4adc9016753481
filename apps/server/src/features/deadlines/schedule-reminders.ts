import { type Deadline, remindersOf } from '@evenhand/api';
import { and, eq, inArray, notInArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/connect';
import { storable } from '../../db/instants';
import { deadlines, reminders } from '../../db/schema/cases';
import { cancelJobs, queueJobs } from '../../jobs/queue';

const cancel = async (tx: Transaction, which: SQL | undefined) =>
  cancelJobs(tx, 'send_reminder', await tx.delete(reminders).where(which).returning());

export const cancelReminders = (tx: Transaction, ofDeadlines: SQL | undefined) =>
  cancel(
    tx,
    inArray(
      reminders.deadlineId,
      tx.select({ id: deadlines.id }).from(deadlines).where(ofDeadlines),
    ),
  );

export const scheduleReminders = async (tx: Transaction, deadline: Deadline) => {
  // One that is due but not yet delivered outlives an edit that leaves its time alone.
  const stillWanted = remindersOf(deadline, new Date(0)).map(({ id }) => id);
  await cancel(
    tx,
    and(eq(reminders.deadlineId, deadline.id), notInArray(reminders.id, stillWanted)),
  );

  const coming = remindersOf(deadline, new Date()).map(({ id, deadlineId, at }) => ({
    id,
    deadlineId,
    at: storable(at),
  }));
  if (coming.length === 0) return;
  await queueJobs(
    tx,
    'send_reminder',
    await tx.insert(reminders).values(coming).onConflictDoNothing().returning(),
  );
};
