import { randomBytes } from 'node:crypto';
import { completeAddress } from '@evenhand/server/db/address';
import { StartupError } from '@evenhand/server/settings';
import pg from 'pg';

const MISSING_DATABASE = '3D000';

const LOGIN_REFUSED =
  'PostgreSQL refused the login: run `sudo -u postgres createuser --createdb "$USER"`, or set DATABASE_URL.';
const REMEDIES: Record<string, string> = {
  '28000': LOGIN_REFUSED,
  '28P01': LOGIN_REFUSED,
  '42501':
    'Your PostgreSQL user may not create databases: run `sudo -u postgres psql -c "alter role \\"$USER\\" createdb"`, or set DATABASE_URL.',
};

const configuredUrl = () => {
  const url = completeAddress(process.env.DATABASE_URL || 'postgresql:///evenhand_dev');
  if (!url)
    throw new StartupError('Set DATABASE_URL to an address like postgresql://user@host/name.');
  return new URL(url);
};

const urlOf = (database: string) =>
  Object.assign(configuredUrl(), { pathname: `/${database}` }).href;

export const query = async (connectionString: string, statement: string) => {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
};

const explain = ({ code = '', message }: NodeJS.ErrnoException): never => {
  throw new StartupError(
    REMEDIES[code] ??
      `PostgreSQL cannot be reached (${message || code}): start it, or set DATABASE_URL to its address.`,
  );
};

const administer = (statement: string) => query(urlOf('postgres'), statement).catch(explain);

const createDatabase = (name: string) =>
  administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);

// `with (force)` fails for an ordinary user whenever autovacuum is in the database. A plain drop ends it.
const dropDatabase = async (name: string) => {
  await administer(`alter database ${name} allow_connections false`);
  await administer(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = session_user`,
  );
  await administer(`drop database ${name}`);
};

/** The database that keeps a developer's data between runs. */
export const ensureDevDatabase = async () => {
  const url = configuredUrl();
  await query(url.href, 'select 1').catch((error: NodeJS.ErrnoException) =>
    error.code === MISSING_DATABASE
      ? createDatabase(decodeURIComponent(url.pathname.slice(1)))
      : explain(error),
  );
  return url.href;
};

export const createScratchDatabase = async () => {
  const name = `evenhand_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { url: urlOf(name), drop: () => dropDatabase(name) };
};
