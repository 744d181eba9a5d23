import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { vi } from 'vitest';
import type { Dependencies } from '../src/dependencies';
import { createWorkerOptions } from '../src/jobs/createWorkerOptions';
import type { TestServer } from './createTestServer';

/** Moves due jobs to the fake clock's time, and returns their count. A job without runAt has run_at = created_at. */
async function rescheduleDueJobs({ database, clock }: TestServer, includeRetries: boolean): Promise<number> {
  const now = clock.now().toISOString();
  const { rows } = await database.execute(sql`
    select id from graphile_worker.reschedule_jobs(
      array(
        select id from graphile_worker.jobs
        where attempts < max_attempts
          and case when attempts = 0 then run_at = created_at or run_at <= ${now} else ${includeRetries} end
      ),
      run_at => ${now}
    )`);
  return rows.length;
}

/**
 * Runs the jobs that are due on the fake clock, and the jobs that they enqueue. A failed job is retried once by each
 * further call, whatever its backoff. Returns the error messages of the jobs that remain failed.
 */
export async function runDueJobs(server: TestServer, overrides: Partial<Dependencies> = {}): Promise<string[]> {
  // graphile-worker takes no clock, and reads Date under useNodeTime.
  vi.useFakeTimers({ toFake: ['Date'], now: server.clock.now() });
  try {
    let dueJobCount = await rescheduleDueJobs(server, true);
    while (dueJobCount > 0) {
      await runOnce({ ...createWorkerOptions({ ...server, ...overrides }), useNodeTime: true });
      dueJobCount = await rescheduleDueJobs(server, false);
    }
  } finally {
    vi.useRealTimers();
  }
  const { rows } = await server.database.execute<{ last_error: string }>(
    sql`select last_error from graphile_worker.jobs where last_error is not null order by id`,
  );
  return rows.map(row => row.last_error);
}
