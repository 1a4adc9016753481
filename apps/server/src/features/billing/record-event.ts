import { AppError, type BillingEvent } from '@evenhand/api';
import { addMonths } from 'date-fns/addMonths';
import { isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/connect';
import { withUserLock } from '../../db/ownership';
import { purchases } from '../../db/schema/accounts';
import type { Services } from '../../services';
import { getEntitlement } from './get-entitlement';
import { PRODUCTS } from './offers';

const endOfPeriod = async (tx: Transaction, event: BillingEvent) => {
  const { period } = PRODUCTS[event.productId];
  if (!period) return null;
  if (event.expiresAt) return new Date(event.expiresAt);
  const { pro, expiresAt } = await getEntitlement(tx, event.userId);
  return addMonths(pro && expiresAt ? expiresAt : new Date(), period === 'year' ? 12 : 1);
};

/** Safe to repeat and to receive out of order: a refund that comes first still cancels its purchase. */
export const recordBillingEvent = ({ db }: Services, event: BillingEvent) =>
  withUserLock(db, event.userId, async (tx) => {
    const { purchaseId: id, userId, productId } = event;
    const refundedAt = event.type === 'refund' ? new Date() : null;
    await tx
      .insert(purchases)
      .values({ id, userId, productId, refundedAt, expiresAt: await endOfPeriod(tx, event) })
      .onConflictDoUpdate({
        target: purchases.id,
        set: { refundedAt },
        setWhere: isNull(purchases.refundedAt),
      });
    return getEntitlement(tx, userId);
  }).catch((error: unknown) => {
    const isUnknownUser = error instanceof AppError && error.code === 'no_session';
    throw isUnknownUser ? new AppError('not_found', 'There is no such user.') : error;
  });
