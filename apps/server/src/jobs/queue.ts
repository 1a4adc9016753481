import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/connect';

export type JobName = 'review_scan' | 'send_reminder' | 'remove_folder' | 'purge_account';

/** A job is about one thing: `id` names a scan, a reminder, a folder or a user. */
interface Job {
  id: string;
  at?: Date;
}

const rowsOf = (jobs: Job[]) =>
  sql`json_to_recordset(${JSON.stringify(jobs)}::json) as job(id text, at timestamptz)`;

const keyOf = (name: JobName) => sql`${name}::text || ':' || job.id`;

/** Queuing the same ID twice leaves one job. In a transaction, the jobs share its fate. */
export const queueJobs = async (db: Queryable, name: JobName, jobs: Job[]) => {
  if (jobs.length === 0) return;
  await db.execute(
    sql`select graphile_worker.add_job(${name}, json_build_object('id', job.id),
      run_at => job.at, job_key => ${keyOf(name)}) from ${rowsOf(jobs)}`,
  );
};

export const cancelJobs = async (db: Queryable, name: JobName, jobs: Job[]) => {
  if (jobs.length === 0) return;
  await db.execute(sql`select graphile_worker.remove_job(${keyOf(name)}) from ${rowsOf(jobs)}`);
};

/**
 * The queue keeps forever a job that is out of attempts. One with no key was replaced or canceled
 * while a worker held it, and can go. Any other, such as a purge, still has to be done.
 */
export const settleExhaustedJobs = async (db: Queryable) => {
  const exhausted = sql`select id from graphile_worker.jobs where attempts >= max_attempts`;
  await db.execute(sql`select graphile_worker.complete_jobs(array(${exhausted} and key is null))`);
  await db.execute(
    sql`select graphile_worker.reschedule_jobs(array(${exhausted} and key is not null), attempts => 0)`,
  );
};
