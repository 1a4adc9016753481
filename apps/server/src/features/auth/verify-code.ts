import { AppError, type CodeCheck, LIMITS } from '@evenhand/api';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { inTransaction } from '../../db/connect';
import { signInCodes } from '../../db/schema/accounts';
import type { Services } from '../../services';
import { signIn } from './sign-in';

export const verifyCode = async ({ db, vault }: Services, { code, ...account }: CodeCheck) => {
  const isForEmail = eq(signInCodes.emailDigest, vault.digest(account.email));
  const session = await inTransaction(db, async (tx) => {
    // Counting first locks the row, so parallel guesses get no extra attempts.
    const [sent] = await tx
      .update(signInCodes)
      .set({ attempts: sql`${signInCodes.attempts} + 1` })
      .where(
        and(
          isForEmail,
          lt(signInCodes.attempts, LIMITS.codeAttempts),
          gt(signInCodes.expiresAt, new Date()),
        ),
      )
      .returning();
    if (sent?.codeDigest !== vault.digest(`${account.email} ${code}`)) return null;
    await tx.delete(signInCodes).where(isForEmail);
    return signIn(tx, vault, account);
  });
  if (!session) throw new AppError('wrong_code');
  return { token: session.token };
};
