import { runProcess } from '@evenhand/server/run-process';
import { startAppBundler } from './app-bundler';
import { startLastingServer } from './lasting-server';

await runProcess(async () => {
  const server = await startLastingServer();
  console.log('Building the app. The first time takes about a minute.');
  const appUrl = await startAppBundler(server.url);
  console.log(`
Evenhand is ready: open ${appUrl}
To sign in, accept the disclaimer and tap a test login, or enter any email address and use the code printed here.
`);
  return server;
});
