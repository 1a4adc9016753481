import { randomUUID } from 'node:crypto';
import { createScratchDatabase } from '../databases';
import { startDevServer } from '../dev-server';

type Options = Omit<Parameters<typeof startDevServer>[0], 'databaseUrl'>;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A dev server on a database of its own, which `stop` drops. */
export const startTestServer = async (options: Options = {}) => {
  const database = await createScratchDatabase();
  const server = await startDevServer({ ...options, databaseUrl: database.url });

  /** A reply's `body` is its JSON, or else its bytes. */
  const callAs = (token?: string) => async (method: string, path: string, json?: unknown) => {
    const reply = await fetch(server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(json),
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      body: isJson ? await reply.json() : Buffer.from(await reply.arrayBuffer()),
    };
  };

  const newUser = async (email = `${randomUUID()}@example.com`) => {
    const token: string = (await callAs()('POST', '/dev/logins', { email })).body.token;
    const call = callAs(token);
    const saveCase = async (fields: object = {}, id: string = randomUUID()) => {
      const usual = {
        title: 'A case',
        type: 'other',
        state: 'CA',
        updatedAt: new Date().toISOString(),
      };
      await call('PUT', `/cases/${id}`, { ...usual, ...fields });
      return id;
    };
    return {
      token,
      call,
      saveCase,
      buy: (productId: string) => call('POST', '/dev/purchases', { productId }),
    };
  };

  const stop = async () => {
    await server.stop();
    await database.drop();
  };

  return { ...server, call: callAs(), newUser, stop };
};
