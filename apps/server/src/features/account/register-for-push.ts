import type { PushRegistration } from '@evenhand/api';
import { and, eq, ne, sql } from 'drizzle-orm';
import { sessions } from '../../db/schema/accounts';
import { reminders } from '../../db/schema/cases';
import type { Services } from '../../services';
import { hashOf } from '../auth/sessions';

export const NO_PUSH_TOKEN = { pushToken: null, pushTokenHash: null };

// A phone stops listing a reminder once it has shown it, but our push for it may be yet to come.
const ALREADY_SHOWN = sql`array(select ${reminders.id} from ${reminders}
  where ${reminders.id} = any(${sessions.heldReminders}) and ${reminders.at} <= now())`;

export const registerForPush = async (
  { db, vault }: Services,
  tokenHash: string,
  { pushToken, heldReminders }: PushRegistration,
) => {
  const stored = pushToken
    ? { pushToken: vault.seal(pushToken), pushTokenHash: hashOf(pushToken) }
    : NO_PUSH_TOKEN;
  if (stored.pushTokenHash) {
    // An earlier session on this phone, perhaps another user's, would go on alerting it.
    await db
      .update(sessions)
      .set(NO_PUSH_TOKEN)
      .where(
        and(eq(sessions.pushTokenHash, stored.pushTokenHash), ne(sessions.tokenHash, tokenHash)),
      );
  }
  await db
    .update(sessions)
    .set({ ...stored, heldReminders: sql`${sql.param(heldReminders)}::text[] || ${ALREADY_SHOWN}` })
    .where(eq(sessions.tokenHash, tokenHash));
};
