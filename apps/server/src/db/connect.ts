import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from '../adapters/log';

export const connectDatabase = (connectionString: string, log: Log) => {
  const pool = new pg.Pool({ connectionString, max: 16, connectionTimeoutMillis: 10_000 });
  // Without both listeners, a restart of PostgreSQL would end the process.
  const report = (error: Error) => log.warn({ error }, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return drizzle({ client: pool, casing: 'snake_case' });
};

export type Database = ReturnType<typeof connectDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;
