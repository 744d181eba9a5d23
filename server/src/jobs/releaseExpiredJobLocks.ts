import { sql } from 'drizzle-orm';
import type { Database } from '../database/database';

/**
 * graphile-worker keeps the jobs of a dead instance locked for 4 hours, which would hold an invoice pending. A job
 * that is still running after 2 minutes starts a second time, which handlers tolerate because they are idempotent.
 */
export async function releaseExpiredJobLocks(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '2 minutes'
    having count(*) > 0`);
}
