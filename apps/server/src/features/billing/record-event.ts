import { AppError, type BillingEvent } from '@evenhand/api';
import { eq, sql } from 'drizzle-orm';
import { storable } from '../../db/instants';
import { withUserLock } from '../../db/ownership';
import { purchases } from '../../db/schema/accounts';
import type { Services } from '../../services';
import { getEntitlement } from './get-entitlement';

/** Safe to repeat and to receive out of order: a refund that comes first still cancels its purchase. */
export const recordBillingEvent = ({ db }: Services, event: BillingEvent) =>
  withUserLock(db, event.userId, async (tx) => {
    const { purchaseId: id, userId, productId } = event;
    const refundedAt = event.type === 'refund' ? new Date() : null;
    const expiresAt = event.expiresAt ? storable(event.expiresAt) : null;
    const { rowCount } = await tx
      .insert(purchases)
      .values({ id, userId, productId, refundedAt, expiresAt })
      .onConflictDoUpdate({
        target: purchases.id,
        set: {
          refundedAt: sql`coalesce(${purchases.refundedAt}, excluded.refunded_at)`,
          expiresAt: sql`greatest(${purchases.expiresAt}, excluded.expires_at)`,
        },
        setWhere: eq(purchases.userId, userId),
      });
    if (!rowCount) throw new AppError('invalid_input', 'That purchase belongs to another user.');
    return getEntitlement(tx, userId);
  }).catch((error: unknown) => {
    const isUnknownUser = error instanceof AppError && error.code === 'no_session';
    throw isUnknownUser ? new AppError('not_found', 'There is no such user.') : error;
  });
