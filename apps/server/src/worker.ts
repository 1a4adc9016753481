import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';
import { z } from 'zod';
import { purgeAccount } from './features/account/delete-account';
import { requeueOverdueReminders, sendReminder } from './features/deadlines/send-reminder';
import { requeueAbandonedScans } from './features/scans/heartbeat';
import { runScan } from './features/scans/run-scan';
import { clearExpired } from './jobs/clear-expired';
import type { Services } from './services';

const SWEEP_EVERY_MS = 10_000;
// Threads bound the CPU. There are more slots, so that a text scan rarely waits behind recognition.
const SCAN_SLOTS = 12;

const payloadSchema = z.object({ id: z.string() });

export const startWorker = async (services: Services) => {
  const { db, files, log } = services;

  const task =
    (job: (services: Services, id: string) => Promise<void>): Task =>
    (payload, { job: { task_identifier: name } }) =>
      job(services, payloadSchema.parse(payload).id).catch((error: unknown) => {
        log.error({ error, job: name }, 'job failed');
        // The queue stores the message of what is thrown, and the real one may quote users' text.
        throw new Error('See the log');
      });

  const shared: RunnerOptions = {
    pgPool: db.$client,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message),
    ),
  };

  // The queue does not await its record of a job's end, so losing the database then would end us.
  const reportStray = (error: unknown) => log.error({ error }, 'unhandled rejection');
  process.on('unhandledRejection', reportStray);

  // Two runners, so that a reminder never waits behind scans.
  const runners = await Promise.all([
    run({
      ...shared,
      concurrency: SCAN_SLOTS,
      parsedCronItems: [],
      taskList: { review_scan: task(runScan) },
    }),
    run({
      ...shared,
      concurrency: 4,
      crontab: '*/10 * * * * clear_expired ?max=1',
      taskList: {
        send_reminder: task(sendReminder),
        purge_account: task(purgeAccount),
        remove_folder: task((_, folder) => files.removeFolder(folder)),
        clear_expired: () => clearExpired(services),
      },
    }),
  ]);

  // The queue itself frees a dead worker's jobs only after four hours.
  const sweep = setInterval(() => {
    Promise.all([requeueAbandonedScans(services), requeueOverdueReminders(services)]).catch(
      (error: unknown) => log.warn({ error }, 'sweep failed'),
    );
  }, SWEEP_EVERY_MS);

  return {
    stop: async () => {
      clearInterval(sweep);
      await Promise.all(runners.map((runner) => runner.stop()));
      process.off('unhandledRejection', reportStray);
    },
  };
};
