import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { exportWebApp } from './web-app';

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
