import type { CodeCheck } from '@evenhand/api';
import { notAfterNow } from '../../db/instants';
import { found } from '../../db/ownership';
import { users } from '../../db/schema/accounts';
import type { AccountStore } from './account-stamp';
import { startSession } from './sessions';

/** Starts a session for a proven address, making its account the first time. */
export const signIn = async (store: AccountStore, account: Omit<CodeCheck, 'code'>) => {
  const { email } = account;
  const { userId } = found(
    await store.db
      .insert(users)
      .values({ email, disclaimerAcceptedAt: notAfterNow(account.disclaimerAcceptedAt) })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ userId: users.id }),
  );
  return { userId, ...(await startSession(store, userId)) };
};
