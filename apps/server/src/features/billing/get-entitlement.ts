import type { Entitlement } from '@evenhand/api';
import { and, eq, isNull, max, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { found } from '../../db/ownership';
import { purchases } from '../../db/schema/accounts';

export const isStandingPurchaseOf = (userId: string) =>
  and(eq(purchases.userId, userId), isNull(purchases.refundedAt));

export const isUnspentCredit = and(eq(purchases.productId, 'document'), isNull(purchases.spentAt));

export const getEntitlement = async (db: Queryable, userId: string): Promise<Entitlement> => {
  const { expiresAt, documentCredits } = found(
    await db
      .select({
        expiresAt: max(purchases.expiresAt),
        documentCredits: sql`count(*) filter (where ${isUnspentCredit})`.mapWith(Number),
      })
      .from(purchases)
      .where(isStandingPurchaseOf(userId)),
  );
  return {
    pro: expiresAt !== null && expiresAt > new Date(),
    expiresAt: expiresAt?.toISOString() ?? null,
    documentCredits,
  };
};
