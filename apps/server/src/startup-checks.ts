import { access, constants, mkdir } from 'node:fs/promises';
import { notExists } from 'drizzle-orm';
import { users } from './db/schema/accounts';
import { keyProofs } from './db/schema/keys';
import type { Services } from './services';
import { type Settings, StartupError } from './settings';

export const requireFilesFolder = ({ FILES_DIR }: Settings) =>
  mkdir(FILES_DIR, { recursive: true })
    .then(() => access(FILES_DIR, constants.W_OK))
    .catch(() => {
      throw new StartupError('Check the settings: FILES_DIR must be a folder that can be written.');
    });

export const requireDatabase = ({ db }: Services) =>
  db.$client.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `PostgreSQL could not be used (${error.message || error.code}): check DATABASE_URL.`,
    );
  });

/** With a key dropped or mistyped, old data would not open and new data would be lost with it. */
export const requireEveryKey = async ({ db, vault }: Services, settings: Settings) => {
  await db.delete(keyProofs).where(notExists(db.select().from(users)));
  for (const { keyName, proof } of await db.select().from(keyProofs)) {
    try {
      vault.open(proof);
    } catch {
      throw new StartupError(
        `Check the settings: ENCRYPTION_KEYS lacks the key "${keyName}" that this database's data is encrypted with, or gives it another secret.`,
      );
    }
  }
  const [{ name: keyName }] = settings.ENCRYPTION_KEYS;
  await db
    .insert(keyProofs)
    .values({ keyName, proof: vault.seal(keyName) })
    .onConflictDoNothing();
};
