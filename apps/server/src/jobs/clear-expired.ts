import { lt } from 'drizzle-orm';
import { rateLimits, sessions, signInCodes } from '../db/schema/accounts';
import type { Services } from '../services';
import { settleExhaustedJobs } from './queue';

export const clearExpired = async ({ db }: Services) => {
  const now = new Date();
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await settleExhaustedJobs(db);
};
