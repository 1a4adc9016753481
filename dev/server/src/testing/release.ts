import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SERVER = fileURLToPath(new URL('../../../../apps/server', import.meta.url));

// Nothing else is inherited, or a developer's own settings could point a test at a real service.
const DATABASE_LOGIN = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PG.+|USER|HOME)$/.test(name)),
);

/** The production build, in a folder of its own so that a running `npm start` is left alone. */
export const buildRelease = async () => {
  const folder = join(SERVER, '.data', randomUUID());
  const build = ['--import', 'tsx', 'build.ts', join(folder, 'dist')];
  await promisify(execFile)(process.execPath, build, { cwd: SERVER });
  await cp(join(SERVER, 'migrations'), join(folder, 'migrations'), { recursive: true });
  const children: ChildProcess[] = [];

  /** Resolves once the process is ready, or has ended. */
  const start = async (settings: NodeJS.ProcessEnv) => {
    const child = spawn(process.execPath, [join(folder, 'dist/main.js')], {
      env: { ...DATABASE_LOGIN, ...settings },
    });
    children.push(child);
    const started = { child, output: '', url: '', closed: once(child, 'close') };
    const ready = new Promise<void>((resolve) => {
      const keep = (chunk: Buffer) => {
        started.output += chunk;
        if (!started.url && started.output.includes('"msg":"ready"')) resolve();
      };
      child.stdout.on('data', keep);
      child.stderr.on('data', keep);
    });
    await Promise.race([ready, started.closed]);
    started.url = `http://127.0.0.1:${/"port":(\d+)/.exec(started.output)?.[1]}`;
    return started;
  };

  const remove = async () => {
    for (const child of children) child.kill('SIGKILL');
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  };

  return { folder, start, remove };
};
