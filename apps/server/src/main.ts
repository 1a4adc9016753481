import { createApp } from './app';
import { buildServices } from './build-services';
import { runProcess } from './run-process';
import { readSettings } from './settings';
import { startServer } from './start-server';

await runProcess(async () => {
  const settings = readSettings(process.env);
  const services = buildServices(settings);
  return startServer(settings, services, createApp(services));
});
