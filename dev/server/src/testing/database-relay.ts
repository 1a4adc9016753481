import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A way to PostgreSQL that can be cut, which its clients cannot tell from a crash. */
export const startDatabaseRelay = async (databaseUrl: string) => {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clients = new Set<Socket>();
  const relay = createServer({ noDelay: true }, (client) => {
    clients.add(client);
    pipeline(client, connect(target), client, () => clients.delete(client));
  });
  const listen = (ownPort: number) => once(relay.listen(ownPort, '127.0.0.1'), 'listening');
  await listen(0);

  const ownPort = (relay.address() as AddressInfo).port;
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', `${ownPort}`);
  return {
    url: url.href,
    cut: () => {
      relay.close();
      for (const client of clients) client.destroy();
    },
    restore: () => listen(ownPort),
  };
};
