import type { CodeCheck } from '@evenhand/api';
import type { Vault } from '../../adapters/vault';
import type { Transaction } from '../../db/connect';
import { notAfterNow } from '../../db/instants';
import { found } from '../../db/ownership';
import { users } from '../../db/schema/accounts';
import { stampAccount } from './account-stamp';
import { startSession } from './sessions';

/** Starts a session for a proven address, making its account the first time. */
export const signIn = async (tx: Transaction, vault: Vault, account: Omit<CodeCheck, 'code'>) => {
  const { email } = account;
  const user = found(
    await tx
      .insert(users)
      .values({ email, disclaimerAcceptedAt: notAfterNow(account.disclaimerAcceptedAt) })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
  const stamp = await stampAccount(tx, vault, user);
  return { userId: user.id, ...(await startSession(tx, user.id, stamp)) };
};
