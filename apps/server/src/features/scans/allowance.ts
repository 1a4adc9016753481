import { AppError, LIMITS } from '@evenhand/api';
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/connect';
import { type User, users } from '../../db/schema/accounts';
import { type ScanRow, scans } from '../../db/schema/scans';
import { getEntitlement } from '../billing/get-entitlement';

export const isInProgress = inArray(scans.status, ['extracting', 'analyzing']);

/** Failed scans and corrections spend nothing, so the work itself has a limit too. */
export const REVIEW_REQUESTS = { name: 'reviews', tries: 300, seconds: 3_600 };

const thisMonth = () => new Date().toISOString().slice(0, 7);

const proScansThisMonth = (user: User) =>
  user.proScanMonth === thisMonth() ? user.proScansUsed : 0;

/** Names the allowance that has room for one more. Scans in progress hold a place in theirs. */
export const allowanceWithRoom = async (
  tx: Transaction,
  user: User,
): Promise<ScanRow['allowance']> => {
  const { pro } = await getEntitlement(tx, user.id);
  const allowance = pro ? 'pro' : 'free';
  const held = await tx.$count(
    scans,
    and(eq(scans.userId, user.id), eq(scans.allowance, allowance), isInProgress),
  );
  if (pro && proScansThisMonth(user) + held >= LIMITS.proScansPerMonth)
    throw new AppError('monthly_cap_reached');
  if (!pro && user.freeScansUsed + held >= LIMITS.freeScans)
    throw new AppError('scan_allowance_used');
  return allowance;
};

export const spendScan = async (tx: Transaction, user: User, allowance: ScanRow['allowance']) => {
  const counts =
    allowance === 'pro'
      ? { proScanMonth: thisMonth(), proScansUsed: proScansThisMonth(user) + 1 }
      : { freeScansUsed: user.freeScansUsed + 1 };
  await tx.update(users).set(counts).where(eq(users.id, user.id));
};
