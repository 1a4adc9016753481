import { eq, sql } from 'drizzle-orm';
import type { Vault } from '../../adapters/vault';
import type { Queryable } from '../../db/connect';
import { found } from '../../db/ownership';
import { users } from '../../db/schema/accounts';

export interface AccountStore {
  db: Queryable;
  vault: Vault;
}

/** The account's number, encrypted so that its tokens don't show how many accounts there are. */
export const stampAccount = async ({ db, vault }: AccountStore, userId: string) => {
  // Drawn here, once for each account. A column default would skip a number at every later sign-in.
  const { number } = found(
    await db
      .update(users)
      .set({ number: sql`coalesce(${users.number}, nextval('account_numbers'))` })
      .where(eq(users.id, userId))
      .returning({ number: users.number }),
  );
  return vault.encrypt(Buffer.from(`${number}`)).toString('base64url');
};

const numberIn = (vault: Vault, stamp: string) => {
  try {
    return Number(vault.decrypt(Buffer.from(stamp, 'base64url')));
  } catch {
    return null;
  }
};

/**
 * A deleted account leaves nothing but a gap: a number that was drawn and that nobody holds.
 * Being unknown is not enough, since a restored backup knows no later session or account either.
 */
export const isOfDeletedAccount = async ({ db, vault }: AccountStore, stamp: string) => {
  const number = numberIn(vault, stamp);
  if (!number) return false;
  const gap = await db.execute(sql`
    select from account_numbers where is_called and last_value >= ${number}
    and not exists (select from ${users} where ${users.number} = ${number})`);
  return gap.rowCount === 1;
};
