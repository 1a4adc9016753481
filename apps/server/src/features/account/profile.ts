import type { Profile, ProfileInput } from '@evenhand/api';
import { eq } from 'drizzle-orm';
import { found } from '../../db/ownership';
import { preparedQuery, type Slots } from '../../db/prepared-query';
import { sessions, users } from '../../db/schema/accounts';
import type { Services } from '../../services';

const selectProfile = preparedQuery((db, { tokenHash }: Slots<{ tokenHash: string }>) =>
  db
    .select({ user: users, pushToken: sessions.pushToken })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, tokenHash)),
);

/** Read by session, since each of a user's phones has its own push token. */
export const getProfile = async ({ db, vault }: Services, tokenHash: string): Promise<Profile> => {
  const { user, pushToken } = found(await selectProfile(db, { tokenHash }));
  return {
    id: user.id,
    userId: user.id,
    email: user.email ?? '',
    displayName: user.displayName && vault.open(user.displayName),
    state: user.state,
    disclaimerAcceptedAt: user.disclaimerAcceptedAt.toISOString(),
    freeScansUsed: user.freeScansUsed,
    pushToken: pushToken && vault.open(pushToken),
    createdAt: user.createdAt.toISOString(),
  };
};

export const saveProfile = async ({ db, vault }: Services, userId: string, input: ProfileInput) => {
  await db
    .update(users)
    .set({ displayName: vault.seal(input.displayName), state: input.state })
    .where(eq(users.id, userId));
};
