import { sql } from 'drizzle-orm';
import type { TaskSpec } from 'graphile-worker';
import type { Transaction } from '../database/database';
import type { JobName, JobPayloads } from './jobHandlers';

/** A job with the `jobKey` of a pending job replaces it. Jobs with the same `queueName` run one at a time. */
export type JobOptions = Pick<TaskSpec, 'runAt' | 'maxAttempts' | 'jobKey' | 'queueName'>;

/** The job commits or rolls back with `transaction`. */
export async function enqueueJob<Name extends JobName>(
  transaction: Transaction,
  name: Name,
  payload: JobPayloads[Name],
  options: JobOptions = {},
): Promise<void> {
  await transaction.execute(sql`
    select graphile_worker.add_job(
      identifier => ${name},
      payload => ${JSON.stringify(payload)},
      run_at => ${options.runAt?.toISOString() ?? null},
      max_attempts => ${options.maxAttempts ?? null},
      job_key => ${options.jobKey ?? null},
      queue_name => ${options.queueName ?? null}
    )`);
}
