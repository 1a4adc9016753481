import { AppError } from '@evenhand/api';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createThreadPool } from './thread-pool';

const beside = new URL('../../testing/files.ts', import.meta.url).href;
const pool = createThreadPool(beside, 'example', { maxThreads: 1, timeoutMs: 60_000 });

afterEach(() => vi.restoreAllMocks());
afterAll(() => pool.close());

test('carries a refusal across with its class, code and message', async () => {
  const error = await pool.run('refuse', 'Locked.').catch((thrown) => thrown);
  expect(error).toBeInstanceOf(AppError);
  expect(error).toMatchObject({ code: 'file_locked', message: 'Locked.' });
});

test('ends a task that runs too long, and starts the next one’s clock only then', async () => {
  const clock = new AbortController();
  const startClock = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(clock.signal);
  const [stuck, queued] = [pool.run('hang'), pool.run('wait', 1)];
  await expect.poll(() => startClock).toHaveBeenCalledExactlyOnceWith(60_000);

  clock.abort();
  await expect(stuck).rejects.toMatchObject({ code: 'timeout' });
  expect(await queued).toBe(1);
  expect(startClock).toHaveBeenCalledTimes(2);
});
