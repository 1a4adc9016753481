import { createScratchDatabase } from '@evenhand/dev-server/databases';
import { startDevServer } from '@evenhand/dev-server/dev-server';
import { runProcess } from '@evenhand/server/run-process';
import { serveWebApp } from './web-app';

// The test run has ended without stopping this process.
process.once('disconnect', () => process.kill(process.pid));

await runProcess(async () => {
  const database = await createScratchDatabase();
  // Cold, it could take longer over the first scan than a test waits.
  const options = { databaseUrl: database.url, warm: true };
  const api = await startDevServer(options).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });

  const site = await serveWebApp(api.url);
  process.send?.({ E2E_APP_URL: site.url, E2E_API_URL: api.url });

  return { stop: () => api.stop().finally(database.drop) };
});
