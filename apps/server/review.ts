import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { bundle } from './bundle';

// Bundling takes far less time than each thread would need to load the source file by file.
const folder = join(import.meta.dirname, '.data', randomUUID());
await bundle('src/review-command.ts', folder);

const command = fork(join(folder, 'review-command.js'), process.argv.slice(2), { execArgv: [] });
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => command.kill(signal));
const [code] = await once(command, 'exit');
await rm(folder, { recursive: true });
process.exitCode = code ?? 1;
