import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApp } from '@evenhand/server/app';
import { buildServices } from '@evenhand/server/build-services';
import type { Services } from '@evenhand/server/services';
import { readSettings } from '@evenhand/server/settings';
import { startServer } from '@evenhand/server/start-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { devRoutes } from './dev-routes';
import { type Mail, startOutbox } from './outbox';
import { type ReviewerModes, withStandIns } from './stand-in-reviewer';

/** Public, so they protect nothing. Production has no defaults for these. */
export const DEV_SETTINGS = {
  ENCRYPTION_KEYS: `dev:${Buffer.alloc(32, 'evenhand').toString('base64')}`,
  BILLING_SECRET: 'a billing secret for development only',
  MAIL_FROM: 'Evenhand <codes@example.com>',
  LOG_LEVEL: 'warn',
};

const LOCAL_PAGE = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface DevServerOptions {
  databaseUrl: string;
  /** A free port, if left out. */
  port?: number;
  /** Settings by their usual names. Without FILES_DIR, files last as long as the server. */
  environment?: Record<string, string | undefined>;
  /** Starts the threads before the first request, as production does. */
  warm?: boolean;
  standIns?: (real: Services) => Partial<Services>;
  onMail?: (mail: Mail) => void;
}

export const startDevServer = async (options: DevServerOptions) => {
  const outbox = await startOutbox({ onMail: options.onMail });
  const scratchFolder = join(tmpdir(), `evenhand-files-${randomUUID()}`);
  const settings = readSettings({
    ...DEV_SETTINGS,
    FILES_DIR: scratchFolder,
    PORT: String(options.port ?? 0),
    ...options.environment,
    SMTP_URL: outbox.url,
    DATABASE_URL: options.databaseUrl,
  });

  const real = buildServices(settings);
  const reviewerModes: ReviewerModes = new Map();
  const services: Services = {
    ...real,
    reviewer: withStandIns(real.reviewer, reviewerModes),
    addressOf: () => undefined,
    ...options.standIns?.(real),
  };

  const app = createApp(services);
  app.route('/dev', devRoutes(services, outbox, reviewerModes));
  const forBrowsers = new Hono()
    .use(cors({ origin: (origin) => (LOCAL_PAGE.test(origin) ? origin : null), maxAge: 600 }))
    .all('*', (c) => app.fetch(c.req.raw, c.env));

  const server = await startServer(settings, services, forBrowsers, {
    warm: options.warm ?? false,
  });
  return {
    url: `http://${settings.HOST}:${server.port}`,
    app,
    services,
    settings,
    outbox,
    stop: async () => {
      await server.stop();
      await outbox.stop();
      await rm(scratchFolder, { recursive: true, force: true });
    },
  };
};
