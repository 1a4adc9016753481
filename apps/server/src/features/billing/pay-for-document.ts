import { AppError } from '@evenhand/api';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/connect';
import { purchases } from '../../db/schema/accounts';
import { getHoldings } from './get-entitlement';

/** Spends the oldest credit, unless the user has Pro. The caller holds the user's lock. */
export const payForDocument = async (tx: Transaction, userId: string) => {
  const { pro, credits } = await getHoldings(tx, userId);
  if (pro) return { purchaseId: null };
  const [oldest] = credits;
  if (!oldest) throw new AppError('payment_required');
  await tx.update(purchases).set({ spentAt: new Date() }).where(eq(purchases.id, oldest.id));
  return { purchaseId: oldest.id };
};
