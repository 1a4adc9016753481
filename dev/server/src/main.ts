import { runProcess } from '@evenhand/server/run-process';
import { startLastingServer } from './lasting-server';

await runProcess(startLastingServer);
