import { execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const ROOT = join(import.meta.dirname, '../..');

const exportWebApp = async () => {
  // Metro caches inlined settings in the temporary folder, so this build gets one of its own.
  const cache = join(ROOT, 'node_modules/.cache/e2e');
  await mkdir(cache, { recursive: true });
  await promisify(execFile)('npm', ['run', 'export:web', '-w', '@evenhand/dev-mobile'], {
    cwd: ROOT,
    env: { ...process.env, TMPDIR: cache, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: '/api' },
  });
};

/** Starts the app and its server, unless E2E_APP_URL and E2E_API_URL name a running pair. */
const globalSetup = async () => {
  if (process.env.E2E_APP_URL && process.env.E2E_API_URL) return undefined;

  const servers = fork(join(import.meta.dirname, 'serve.ts'), { execArgv: ['--import', 'tsx'] });
  const exited = once(servers, 'exit');
  const addresses = await new Promise((resolve, reject) => {
    servers.once('message', resolve);
    servers.once('exit', () => reject(new Error('The test server did not start.')));
  });
  Object.assign(process.env, addresses);
  await exportWebApp();

  return async () => {
    servers.kill();
    await exited;
  };
};

export default globalSetup;
