import { randomUUID } from 'node:crypto';
import { createLog } from '@evenhand/server/adapters/log';
import { createScratchDatabase } from '../databases';
import { startDevServer } from '../dev-server';
import { callerOf, sessionOf } from './client';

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

  const stop = async () => {
    await server.stop();
    await database.drop();
  };

  return { ...server, call, newUser, query, logLines, stop };
};
