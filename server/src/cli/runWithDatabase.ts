import { pino } from 'pino';
import { connectDatabase, type Database } from '../database/database';
import { databaseEnvironmentSchema, parseEnvironment } from '../environment';

export async function runWithDatabase<Result>(
  environment: NodeJS.ProcessEnv,
  run: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, environment);
  const database = connectDatabase(DATABASE_URL, pino({ enabled: false }));
  try {
    return await run(database);
  } finally {
    await database.$client.end();
  }
}
