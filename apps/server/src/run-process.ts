import { StartupError } from './settings';

/** Runs a server until a signal stops it. A reason not to start is printed as one sentence. */
export const runProcess = async (start: () => Promise<{ stop: () => Promise<void> }>) => {
  const server = await start().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
  await new Promise((resolve) => {
    process.once('SIGINT', resolve);
    process.once('SIGTERM', resolve);
  });
  await server.stop();
  process.exit();
};
