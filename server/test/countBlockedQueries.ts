import { sql } from 'drizzle-orm';
import type { Database } from '../src/database/database';

/** Counts the queries on `database` that are waiting for a lock. */
export async function countBlockedQueries(database: Database): Promise<number> {
  const { rows } = await database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}
