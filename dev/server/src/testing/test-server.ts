import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createLog } from '@evenhand/server/adapters/log';
import { createScratchDatabase } from '../databases';
import { startDevServer } from '../dev-server';
import { callerOf, sessionOf } from './client';

const JOBS_IN_HAND = `select from graphile_worker.jobs
  where locked_at is not null or (run_at <= now() and attempts < max_attempts)`;

type Options = Partial<Parameters<typeof startDevServer>[0]>;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A dev server that keeps its log. Unless it is given a database, it has one that `stop` drops. */
export const startTestServer = async ({ databaseUrl, standIns, ...options }: Options = {}) => {
  const database = databaseUrl
    ? { url: databaseUrl, drop: () => {} }
    : await createScratchDatabase();
  const logLines: string[] = [];
  const log = createLog('debug', { write: (line) => logLines.push(line) });
  const server = await startDevServer({
    ...options,
    databaseUrl: database.url,
    standIns: (real) => ({ log, ...standIns?.(real) }),
  });
  const call = callerOf(server.url);

  const newUser = async (email = `${randomUUID()}@example.com`) => {
    const user = sessionOf(server.url, (await call('POST', '/dev/logins', { email })).body.token);
    const id: string = (await user.read('/profile')).id;
    const buy = (productId: string) => user.call('POST', '/dev/purchases', { productId });
    return { ...user, id, email, buy };
  };

  const query = async (statement: string, ...values: unknown[]) =>
    (await server.services.db.$client.query(statement, values)).rows;

  /** Resolves once no job is due or running, so that what is stored holds still. */
  const whenIdle = async () => {
    while ((await query(JOBS_IN_HAND)).length > 0) await setTimeout(20);
  };

  const stop = async () => {
    await server.stop();
    await database.drop();
  };

  return { ...server, call, newUser, query, whenIdle, logLines, stop };
};
