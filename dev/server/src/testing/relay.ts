import { once } from 'node:events';
import {
  type AddressInfo,
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A way to a server that can be cut. It keeps its port meanwhile, or another test could take it. */
export const startRelay = async (target: NetConnectOpts) => {
  const clients = new Set<Socket>();
  let isCut = false;
  const relay = createServer({ noDelay: true }, (client) => {
    if (isCut) return client.resetAndDestroy();
    clients.add(client);
    return pipeline(client, connect(target), client, () => clients.delete(client));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (relay.address() as AddressInfo).port,
    cut: () => {
      isCut = true;
      for (const client of clients) client.destroy();
    },
    restore: () => {
      isCut = false;
    },
    stop: () => void relay.close(),
  };
};

export const startDatabaseRelay = async (databaseUrl: string) => {
  const { host, port } = new pg.Client(databaseUrl);
  const relay = await startRelay(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', `${relay.port}`);
  return { ...relay, url: url.href };
};
