import { AppError } from '@evenhand/api';
import { and, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/connect';
import { purchases } from '../../db/schema/accounts';
import { getEntitlement, isStandingPurchaseOf, isUnspentCredit } from './get-entitlement';

/** Spends the oldest credit, unless the user has Pro. The caller holds the user's lock. */
export const payForDocument = async (tx: Transaction, userId: string) => {
  if ((await getEntitlement(tx, userId)).pro) return { purchaseId: null };
  const oldestCredit = tx
    .select({ id: purchases.id })
    .from(purchases)
    .where(and(isStandingPurchaseOf(userId), isUnspentCredit))
    .orderBy(purchases.createdAt)
    .limit(1);
  const [spent] = await tx
    .update(purchases)
    .set({ spentAt: new Date() })
    .where(inArray(purchases.id, oldestCredit))
    .returning({ purchaseId: purchases.id });
  if (!spent) throw new AppError('payment_required');
  return spent;
};
