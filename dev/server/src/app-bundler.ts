import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import getPort, { portNumbers } from 'get-port';

const PROJECT = new URL('../../mobile/', import.meta.url);

const fetchWhenListening = async (url: string): Promise<Response> =>
  fetch(url).catch(() => setTimeout(500).then(() => fetchWhenListening(url)));

/** Serves the app for the browser, and resolves with its address once the first bundle is built. */
export const startAppBundler = async (apiUrl: string) => {
  const port = await getPort({ port: portNumbers(8081, 8099) });
  const cli = createRequire(PROJECT).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cli, 'start', '--web', '--localhost', '--port', `${port}`],
    {
      cwd: PROJECT,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  process.once('exit', () => expo.kill());
  expo.once('exit', (code) => code && process.exit(code));

  const url = `http://localhost:${port}`;
  const page = await (await fetchWhenListening(url)).text();
  const [, script = ''] = /<script src="([^"]+)"/.exec(page) ?? [];
  await (await fetch(new URL(script, url))).arrayBuffer();
  return url;
};
