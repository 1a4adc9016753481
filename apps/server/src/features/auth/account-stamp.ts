import { and, eq, gte, notExists, sql } from 'drizzle-orm';
import type { Vault } from '../../adapters/vault';
import type { Transaction } from '../../db/connect';
import { found } from '../../db/ownership';
import { accountNumbers, type User, users } from '../../db/schema/accounts';
import type { Services } from '../../services';

const drawNumber = async (tx: Transaction, userId: string) => {
  const { lastDrawn } = found(
    await tx
      .insert(accountNumbers)
      .values({ lastDrawn: 1 })
      .onConflictDoUpdate({
        target: accountNumbers.id,
        set: { lastDrawn: sql`${accountNumbers.lastDrawn} + 1` },
      })
      .returning(),
  );
  await tx.update(users).set({ number: lastDrawn }).where(eq(users.id, userId));
  return lastDrawn;
};

/** The account's number, encrypted so that its tokens don't show how many accounts there are. */
export const stampAccount = async (tx: Transaction, vault: Vault, user: User) => {
  const number = user.number ?? (await drawNumber(tx, user.id));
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
export const isOfDeletedAccount = async ({ db, vault }: Services, stamp: string) => {
  const number = numberIn(vault, stamp);
  if (!number) return false;
  const holder = db.select({ id: users.id }).from(users).where(eq(users.number, number));
  const isGap = and(gte(accountNumbers.lastDrawn, number), notExists(holder));
  return (await db.$count(accountNumbers, isGap)) > 0;
};
