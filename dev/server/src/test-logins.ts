import { randomUUID } from 'node:crypto';
import type { ProductId } from '@evenhand/api';
import { inTransaction } from '@evenhand/server/db/connect';
import { saveProfile } from '@evenhand/server/features/account/profile';
import { signIn } from '@evenhand/server/features/auth/sign-in';
import { getEntitlement } from '@evenhand/server/features/billing/get-entitlement';
import { recordBillingEvent } from '@evenhand/server/features/billing/record-event';
import type { Services } from '@evenhand/server/services';

export const TEST_LOGINS = [
  {
    email: 'free@example.com',
    label: 'Free user in Texas',
    displayName: 'Jordan Reyes',
    state: 'TX',
    pro: false,
  },
  {
    email: 'pro@example.com',
    label: 'Pro user in California',
    displayName: 'Maya Chen',
    state: 'CA',
    pro: true,
  },
] as const;

export const buy = (services: Services, userId: string, productId: ProductId) =>
  recordBillingEvent(services, { type: 'purchase', purchaseId: randomUUID(), userId, productId });

export const signInWithoutCode = async (services: Services, email: string) => {
  const disclaimerAcceptedAt = new Date().toISOString();
  const { userId, token } = await inTransaction(services.db, (tx) =>
    signIn(tx, services.vault, { email, disclaimerAcceptedAt }),
  );
  const login = TEST_LOGINS.find((listed) => listed.email === email);
  if (login) await saveProfile(services, userId, login);
  if (login?.pro && !(await getEntitlement(services.db, userId)).pro)
    await buy(services, userId, 'pro_annual');
  return { token };
};
