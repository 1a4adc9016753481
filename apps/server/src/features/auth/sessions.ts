import { createHash, randomBytes } from 'node:crypto';
import { AppError } from '@evenhand/api';
import { addDays } from 'date-fns/addDays';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { found } from '../../db/ownership';
import { sessions, users } from '../../db/schema/accounts';

/** A session ends after this long without use. */
const IDLE_DAYS = 60;

export const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

/** Drawn here, once for each account. A column default would skip a number at every later sign-in. */
const numberAccount = async (db: Queryable, userId: string) =>
  found(
    await db
      .update(users)
      .set({ number: sql`coalesce(${users.number}, nextval('account_numbers'))` })
      .where(eq(users.id, userId))
      .returning({ number: users.number }),
  ).number;

/**
 * A deleted account leaves nothing but a gap: a number that was drawn and that nobody holds.
 * Being unknown is not enough, since a restored backup knows no later session or account either.
 */
const isOfDeletedAccount = async (db: Queryable, token: string) => {
  const [, number] = /^(\d{1,9})\./.exec(token) ?? [];
  if (!number) return false;
  const gap = await db.execute(sql`
    select from account_numbers where is_called and ${number}::integer between 1 and last_value
    and not exists (select from ${users} where ${users.number} = ${number})`);
  return gap.rowCount === 1;
};

export const startSession = async (db: Queryable, userId: string) => {
  const token = `${await numberAccount(db, userId)}.${randomBytes(32).toString('base64url')}`;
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
    if (!session && (await isOfDeletedAccount(db, token))) throw new AppError('account_deleted');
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
