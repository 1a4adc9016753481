import { extname } from 'node:path';
import { AppError } from '@evenhand/api';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { TaskMap, TaskReply } from './serve-tasks';

interface ThreadPoolOptions {
  maxThreads: number;
  /** Started at once and kept. Other threads end, and free their memory, after `idleMs` idle. */
  minThreads?: number;
  idleMs?: number;
  /** A task that runs longer fails with `timeout`. Time in the queue is not counted. */
  timeoutMs?: number;
  /** How far the threads give way to requests when cores are short. */
  niceness?: number;
}

const DEFAULT_IDLE_MS = 5 * 60_000;
/** Left to itself, each thread would keep 48 MB for new objects alone. */
const HEAP_LIMITS = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 12 };

/** Runs the tasks of `<name>.thread.ts`, which sits beside the module at `moduleUrl`. */
export const createThreadPool = <Tasks extends TaskMap>(
  moduleUrl: string,
  name: string,
  {
    maxThreads,
    minThreads = 0,
    idleMs = DEFAULT_IDLE_MS,
    timeoutMs,
    niceness = 10,
  }: ThreadPoolOptions,
) => {
  const extension = extname(new URL(moduleUrl).pathname);
  const pool = new Piscina({
    filename: new URL(`${name}.thread${extension}`, moduleUrl).href,
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    minThreads,
    maxThreads,
    idleTimeout: idleMs,
    // A thread that sleeps between tasks would never collect the last one's memory.
    atomics: 'disabled',
    resourceLimits: HEAP_LIMITS,
    // Only Linux gives a thread a niceness of its own.
    niceIncrement: process.platform === 'linux' ? niceness : 0,
  });
  const whenThreadIsFree = pLimit(maxThreads);

  type Result<Name extends keyof Tasks> = Awaited<ReturnType<Tasks[Name]>>;

  const run = async <Name extends keyof Tasks>(
    task: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Result<Name>> =>
    await whenThreadIsFree(async () => {
      const signal = timeoutMs === undefined ? undefined : AbortSignal.timeout(timeoutMs);
      const reply: TaskReply<Result<Name>> = await pool
        .run({ name: task, input }, { signal })
        .catch((error: NodeJS.ErrnoException) => {
          if (signal?.aborted) throw new AppError('timeout');
          throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new AppError('too_large') : error;
        });
      if ('refusal' in reply) throw new AppError(reply.refusal.code, reply.refusal.message);
      return reply.value;
    });

  return { run, close: () => pool.destroy() };
};
