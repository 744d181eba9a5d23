import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './database';

/** Relative to the server package, which is the working directory of every server command. */
const MIGRATIONS_DIRECTORY = 'drizzle';

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}
