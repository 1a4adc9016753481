import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import type { Page } from '@playwright/test';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';

const ROOT = join(import.meta.dirname, '../..');

export const exportWebApp = async () => {
  // Metro caches inlined settings in the temporary folder, so this build gets one of its own.
  const cache = join(ROOT, 'node_modules/.cache/e2e');
  await mkdir(cache, { recursive: true });
  await promisify(execFile)('npm', ['run', 'export:web', '-w', '@evenhand/dev-mobile'], {
    cwd: ROOT,
    env: { ...process.env, TMPDIR: cache, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: '/api' },
  });
};

export const serveWebApp = async (apiUrl: string) => {
  // Behind a fixed path, the API's changing port stays out of the bundle, which can then be cached.
  const site = new Hono()
    .mount('/api', (request) => {
      const { pathname, search } = new URL(request.url);
      return proxy(apiUrl + pathname + search, { raw: request });
    })
    .use(
      serveStatic({ root: join(ROOT, 'dev/mobile'), rewriteRequestPath: (path) => `/dist${path}` }),
    );
  const server = serve({ fetch: site.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
};

export const keepSignedIn = (page: Page, { token, userId }: { token: string; userId: string }) => {
  const session = JSON.stringify({ token, userId });
  return page.addInitScript(`localStorage['evenhand.session'] ??= ${JSON.stringify(session)}`);
};
