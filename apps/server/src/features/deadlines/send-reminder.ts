import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { sessions } from '../../db/schema/accounts';
import { reminders } from '../../db/schema/cases';
import { queueJobs } from '../../jobs/queue';
import type { Reminder } from '@evenhand/api';
import type { Services } from '../../services';
import { findPendingReminders } from './read-deadlines';

const pushToPhone = async (
  { db, vault, pushRelay }: Services,
  reminder: Reminder,
  phone: typeof sessions.$inferSelect,
) => {
  if (!pushRelay || !phone.pushToken) return;
  const token = vault.open(phone.pushToken);
  const silent = phone.heldReminders.includes(reminder.id);
  const outcome = await pushRelay.send({ ...reminder, token, silent });
  if (silent && outcome === 'sent') return;
  // Once a phone has been alerted, a retry for another phone's sake reaches it silently.
  const alerted = { heldReminders: sql`array_append(${sessions.heldReminders}, ${reminder.id})` };
  await db
    .update(sessions)
    .set(outcome === 'token_gone' ? { pushToken: null } : alerted)
    .where(eq(sessions.tokenHash, phone.tokenHash));
};

export const sendReminder = async (services: Services, id: string) => {
  const { db } = services;
  const now = new Date();
  const [pending] = await findPendingReminders(services, eq(reminders.id, id));
  if (pending && new Date(pending.dueAt) > now) {
    const phones = await db
      .select()
      .from(sessions)
      .where(and(eq(sessions.userId, pending.userId), gt(sessions.expiresAt, now)));
    const pushes = phones.map((phone) => pushToPhone(services, pending.reminder, phone));
    const failure = (await Promise.allSettled(pushes)).find((push) => push.status === 'rejected');
    if (failure) throw failure.reason;
  }
  await db.delete(reminders).where(eq(reminders.id, id));
};

/** Picks up, once a minute each, the reminders whose worker died or whose relay is down. */
export const requeueOverdueReminders = ({ db }: Services) =>
  db.transaction(async (tx) => {
    const now = new Date();
    const overdue = await tx
      .update(reminders)
      .set({ at: now })
      .where(lt(reminders.at, subMinutes(now, 1)))
      .returning({ id: reminders.id });
    await queueJobs(tx, 'send_reminder', overdue);
  });
