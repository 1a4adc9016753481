import type { Entitlement } from '@evenhand/api';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../db/connect';
import { preparedQuery, type Slots } from '../../db/prepared-query';
import { purchases } from '../../db/schema/accounts';

type Purchase = typeof purchases.$inferSelect;

/** A plan with no stated end runs on from those before it, so a refund of one shortens the rest. */
const extend = (end: Date | null, { productId, expiresAt, createdAt }: Purchase): Date =>
  expiresAt
    ? max([end ?? 0, expiresAt])
    : addMonths(max([end ?? 0, createdAt]), productId === 'pro_annual' ? 12 : 1);

const selectStanding = preparedQuery((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select()
    .from(purchases)
    .where(
      and(eq(purchases.userId, userId), isNull(purchases.refundedAt), isNull(purchases.spentAt)),
    )
    .orderBy(purchases.createdAt),
);

/** What is neither refunded nor spent. Credits come oldest first. */
export const getHoldings = async (db: Queryable, userId: string) => {
  const standing = await selectStanding(db, { userId });
  const proEnd = standing.filter(({ productId }) => productId !== 'document').reduce(extend, null);
  return {
    pro: proEnd !== null && proEnd > new Date(),
    proEnd,
    credits: standing.filter(({ productId }) => productId === 'document'),
  };
};

export const getEntitlement = async (db: Queryable, userId: string): Promise<Entitlement> => {
  const { pro, proEnd, credits } = await getHoldings(db, userId);
  return { pro, expiresAt: proEnd?.toISOString() ?? null, documentCredits: credits.length };
};
