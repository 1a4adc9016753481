import { createHash, randomBytes } from 'node:crypto';
import { AppError } from '@evenhand/api';
import { addDays } from 'date-fns/addDays';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { sessions } from '../../db/schema/accounts';

/** A session ends after this long without use. */
const IDLE_DAYS = 60;

export const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

export const startSession = async (db: Queryable, userId: string) => {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addDays(new Date(), IDLE_DAYS);
  await db.insert(sessions).values({ tokenHash: hashOf(token), userId, expiresAt });
  return { token };
};

export const sessionResumer = (db: Queryable) => {
  // Prepared, since nearly every request begins with it.
  const selectSession = db
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session');

  return async (token: string) => {
    const now = new Date();
    const tokenHash = hashOf(token);
    const [session] = await selectSession.execute({ tokenHash });
    if (!session || session.expiresAt <= now) throw new AppError('no_session');

    // Extended once a day, so that reads don't each cost a write.
    if (session.expiresAt < addDays(now, IDLE_DAYS - 1)) {
      await db
        .update(sessions)
        .set({ expiresAt: addDays(now, IDLE_DAYS) })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return { userId: session.userId, tokenHash };
  };
};

export const endSession = async (db: Queryable, tokenHash: string) => {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
};
