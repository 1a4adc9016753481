import { join } from 'node:path';
import { createScratchDatabase } from '@evenhand/dev-server/databases';
import { startDevServer } from '@evenhand/dev-server/dev-server';
import { runProcess } from '@evenhand/server/run-process';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';

// The test run has ended without stopping this process.
process.once('disconnect', () => process.kill(process.pid));

await runProcess(async () => {
  const database = await createScratchDatabase();
  const api = await startDevServer({ databaseUrl: database.url }).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });

  // Behind a fixed path, the API's changing port stays out of the bundle, which can then be cached.
  const site = new Hono()
    .mount('/api', (request) => {
      const { pathname, search } = new URL(request.url);
      return proxy(api.url + pathname + search, { raw: request });
    })
    .use(
      serveStatic({
        root: join(import.meta.dirname, '../../dev/mobile'),
        rewriteRequestPath: (path) => `/dist${path}`,
      }),
    );

  serve({ fetch: site.fetch, hostname: '127.0.0.1', port: 0 }, ({ port }) => {
    process.send?.({ E2E_APP_URL: `http://127.0.0.1:${port}`, E2E_API_URL: api.url });
  });

  return { stop: () => api.stop().finally(database.drop) };
});
