import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobTables } from 'graphile-worker';
import type { Database } from './database';

/** Relative to the server package, which is the working directory of every server command. */
const MIGRATIONS_DIRECTORY = 'drizzle';

export async function migrateDatabase(database: Database): Promise<void> {
  await migrateJobTables({ pgPool: database.$client });
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}
