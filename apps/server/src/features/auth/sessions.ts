import { createHash, randomBytes } from 'node:crypto';
import { AppError } from '@evenhand/api';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { preparedQuery, type Slots } from '../../db/prepared-query';
import { sessions } from '../../db/schema/accounts';
import type { Services } from '../../services';
import { isOfDeletedAccount } from './account-stamp';

/** A session ends after this long without use. */
const IDLE_DAYS = 60;

export const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

export const startSession = async (db: Queryable, userId: string, stamp: string) => {
  const token = `${stamp}.${randomBytes(32).toString('base64url')}`;
  const expiresAt = addDays(new Date(), IDLE_DAYS);
  await db.insert(sessions).values({ tokenHash: hashOf(token), userId, expiresAt });
  return { token };
};

const selectSession = preparedQuery((db, { tokenHash }: Slots<{ tokenHash: string }>) =>
  db
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, tokenHash)),
);

export const resumeSession = async (services: Services, token: string) => {
  const { db } = services;
  const now = new Date();
  const tokenHash = hashOf(token);
  const [session] = await selectSession(db, { tokenHash });
  const [stamp = ''] = token.split('.');
  if (!session && (await isOfDeletedAccount(services, stamp)))
    throw new AppError('account_deleted');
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

export const endSession = async (db: Queryable, tokenHash: string) => {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
};
