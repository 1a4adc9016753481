import { fileURLToPath } from 'node:url';
import { ensureDevDatabase } from './databases';
import { startDevServer } from './dev-server';

const FILES_DIR = fileURLToPath(new URL('../.data/files', import.meta.url));

/** The dev server whose accounts, scans and files are still there after a restart. */
export const startLastingServer = async () => {
  const server = await startDevServer({
    databaseUrl: await ensureDevDatabase(),
    port: 4000,
    warm: true,
    environment: { FILES_DIR, ...process.env },
    onMail: ({ to, text }) => console.log(`Mail to ${to}: ${text.split('\n')[0]}`),
  });
  console.log(`The API is at ${server.url}`);
  return server;
};
