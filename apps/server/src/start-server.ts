import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { closeServices } from './build-services';
import { migrateDatabase } from './db/migrate';
import type { Services } from './services';
import { type Settings, StartupError } from './settings';
import { requireDatabase, requireEveryKey, requireFilesFolder } from './startup-checks';
import { warmUp } from './warm-up';
import { startWorker } from './worker';

type App = Pick<Parameters<typeof serve>[0], 'fetch'>;

const listen = async (app: App, { HOST, PORT }: Settings) => {
  const server = serve({ fetch: app.fetch, hostname: HOST, port: PORT });
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is busy: stop what uses it, or set PORT to a free one.`
        : `${HOST}:${PORT} cannot be listened on (${error.code}): check HOST and PORT.`,
    );
  });
  return {
    port: (server.address() as AddressInfo).port,
    stop: promisify(server.close.bind(server)),
  };
};

/** Migrates the database, then starts the API, the worker or both. */
export const startServer = async (
  settings: Settings,
  services: Services,
  app: App,
  { warm = true } = {},
) => {
  await requireFilesFolder(settings);
  await requireDatabase(services);
  await migrateDatabase(services.db);
  await requireEveryKey(services, settings);
  if (warm) await warmUp(services);
  const api = settings.ROLE === 'worker' ? null : await listen(app, settings);
  const worker = settings.ROLE === 'api' ? null : await startWorker(services);
  services.log.info({ role: settings.ROLE, port: api?.port }, 'ready');
  return {
    port: api?.port,
    stop: async () => {
      await Promise.all([api?.stop(), worker?.stop()]);
      await closeServices(services);
    },
  };
};
