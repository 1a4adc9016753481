import { type Deadline, type Reminder, reminderTitleOf } from '@evenhand/api';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lt, notInArray, sql } from 'drizzle-orm';
import { inTransaction } from '../../db/connect';
import { sessions } from '../../db/schema/accounts';
import { reminders } from '../../db/schema/cases';
import { queueJobs } from '../../jobs/queue';
import type { Services } from '../../services';
import { NO_PUSH_TOKEN } from '../account/register-for-push';
import { findPendingReminders } from './read-deadlines';

const LATE_AFTER_MINUTES = 5;

/** After an outage, the planned wording would promise time that is gone. */
const wordedFor = (now: Date, reminder: Reminder, { kind, dueAt }: Deadline): Reminder => {
  if (new Date(reminder.at) > subMinutes(now, LATE_AFTER_MINUTES)) return reminder;
  const wait = formatDistanceStrict(dueAt, now, { roundingMethod: 'floor' });
  return { ...reminder, title: reminderTitleOf(kind, wait) };
};

const pushToPhone = async (
  { db, vault, pushRelay }: Services,
  reminder: Reminder,
  { tokenHash, pushToken, heldReminders }: typeof sessions.$inferSelect,
) => {
  if (!pushRelay || !pushToken) return;
  const silent = heldReminders.includes(reminder.id);
  const outcome = await pushRelay.send({ ...reminder, token: vault.open(pushToken), silent });
  if (outcome === 'token_gone') {
    await db.update(sessions).set(NO_PUSH_TOKEN).where(eq(sessions.tokenHash, tokenHash));
  }
  await db
    .update(reminders)
    .set({ reached: sql`array_append(${reminders.reached}, ${tokenHash})` })
    .where(eq(reminders.id, reminder.id));
};

export const sendReminder = async (services: Services, id: string) => {
  const { db } = services;
  const now = new Date();
  const [pending] = await findPendingReminders(services, eq(reminders.id, id));
  if (pending && new Date(pending.deadline.dueAt) > now) {
    const phones = await db
      .select()
      .from(sessions)
      .where(
        and(
          eq(sessions.userId, pending.userId),
          gt(sessions.expiresAt, now),
          notInArray(sessions.tokenHash, pending.reached),
        ),
      );
    const reminder = wordedFor(now, pending.reminder, pending.deadline);
    const pushes = phones.map((phone) => pushToPhone(services, reminder, phone));
    const failure = (await Promise.allSettled(pushes)).find((push) => push.status === 'rejected');
    if (failure) throw failure.reason;
  }
  await db.delete(reminders).where(eq(reminders.id, id));
};

/** Picks up, once a minute each, the reminders whose worker died or whose relay is down. */
export const requeueOverdueReminders = ({ db }: Services) =>
  inTransaction(db, async (tx) => {
    const now = new Date();
    const overdue = await tx
      .update(reminders)
      .set({ at: now })
      .where(lt(reminders.at, subMinutes(now, 1)))
      .returning({ id: reminders.id });
    await queueJobs(tx, 'send_reminder', overdue);
  });
