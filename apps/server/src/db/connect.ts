import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from '../adapters/log';

const casing = 'snake_case';

export const connectDatabase = (connectionString: string, log: Log) => {
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // Without both listeners, a restart of PostgreSQL would end the process.
  const report = (error: Error) => log.warn({ error }, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return drizzle({ client: pool, casing });
};

export type Database = ReturnType<typeof connectDatabase>;
type Connection = NodePgDatabase & { $client: pg.PoolClient };
/** A second one can't be begun inside it, since that would commit it early. */
export type Transaction = Omit<Connection, 'transaction'>;
export type Queryable = Database | Transaction;

// Kept with its connection, so that a prepared query is built only once for it.
const connections = new WeakMap<pg.PoolClient, Connection>();

/** Use this, not `db.transaction`, which loses a place in the pool for good when `begin` fails. */
export const inTransaction = async <Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
) => {
  const client = await db.$client.connect();
  const connection = connections.get(client) ?? drizzle({ client, casing });
  connections.set(client, connection);
  try {
    return await connection.transaction(() => work(connection));
  } finally {
    client.release();
  }
};
