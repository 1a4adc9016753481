import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { MIGRATIONS_FOLDER } from '../migrations-folder';
import type { Database } from './connect';

/** Processes that start together take turns, under a lock that ends with its connection. */
export const migrateDatabase = async (db: Database) => {
  const lock = await db.$client.connect();
  try {
    await lock.query(`select pg_advisory_lock(hashtext('evenhand migrations'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations({ pgPool: db.$client });
  } finally {
    lock.release(true);
  }
};
