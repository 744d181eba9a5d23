import { pino } from 'pino';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { databaseEnvironmentSchema, readEnvironmentOrExit } from './environment';

const logger = pino();
const database = connectDatabase(readEnvironmentOrExit(databaseEnvironmentSchema).DATABASE_URL, logger);
try {
  await migrateDatabase(database);
  logger.info('Database migrated');
} finally {
  await database.$client.end();
}
