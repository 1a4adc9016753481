import { eq } from 'drizzle-orm';
import { withUserLock } from '../../db/ownership';
import { sessions, signInCodes, users } from '../../db/schema/accounts';
import { deadlines } from '../../db/schema/cases';
import { queueJobs } from '../../jobs/queue';
import type { Services } from '../../services';
import { cancelReminders } from '../deadlines/schedule-reminders';

/** Puts everything out of reach at once, and leaves the erasing to a job. */
export const deleteAccount = ({ db, vault, rateLimits }: Services, userId: string) =>
  withUserLock(db, userId, async (tx, user) => {
    const email = user.email ?? '';
    await tx
      .update(users)
      .set({ email: null, number: null, deletedAt: new Date() })
      .where(eq(users.id, userId));
    await tx.delete(sessions).where(eq(sessions.userId, userId));
    await tx.delete(signInCodes).where(eq(signInCodes.emailDigest, vault.digest(email)));
    await rateLimits.forget(tx, [userId, email]);
    await cancelReminders(tx, eq(deadlines.userId, userId));
    await queueJobs(tx, 'purge_account', [{ id: userId }]);
  });

export const purgeAccount = async ({ db, files }: Services, userId: string) => {
  await files.removeFolder(userId);
  await db.delete(users).where(eq(users.id, userId));
};
