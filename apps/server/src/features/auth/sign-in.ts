import type { CodeCheck } from '@evenhand/api';
import type { Queryable } from '../../db/connect';
import { notAfterNow } from '../../db/instants';
import { found } from '../../db/ownership';
import { users } from '../../db/schema/accounts';
import { startSession } from './sessions';

/** Starts a session for a proven address, making its account the first time. */
export const signIn = async (db: Queryable, account: Omit<CodeCheck, 'code'>) => {
  const { email } = account;
  const { userId } = found(
    await db
      .insert(users)
      .values({ email, disclaimerAcceptedAt: notAfterNow(account.disclaimerAcceptedAt) })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ userId: users.id }),
  );
  return { userId, ...(await startSession(db, userId)) };
};
