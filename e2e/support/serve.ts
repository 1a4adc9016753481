import { once } from 'node:events';
import { join } from 'node:path';
import { createScratchDatabase } from '@evenhand/dev-server/databases';
import { startDevServer } from '@evenhand/dev-server/dev-server';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';

// 'disconnect' comes when the test run itself has died.
const runEnded = Promise.race(
  ['SIGINT', 'SIGTERM', 'disconnect'].map((name) => once(process, name)),
);

const database = await createScratchDatabase();
try {
  const api = await startDevServer({ databaseUrl: database.url, port: 0 });

  // Behind a fixed path, the API's changing port stays out of the bundle, which can then be cached.
  const site = new Hono()
    .mount('/api', (request) => {
      const { pathname, search } = new URL(request.url);
      return proxy(api.url + pathname + search, { raw: request });
    })
    .use(serveStatic({ root: join(import.meta.dirname, '../../dev/mobile/dist') }));

  serve({ fetch: site.fetch, hostname: '127.0.0.1', port: 0 }, ({ port }) => {
    process.send?.({ E2E_APP_URL: `http://127.0.0.1:${port}`, E2E_API_URL: api.url });
  });

  await runEnded;
  await api.stop();
} finally {
  await database.drop();
}
process.exit();
