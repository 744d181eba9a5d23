import { execFileSync } from 'node:child_process';
import { pino } from 'pino';
import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabaseAndCopies } from '../dev/databaseAdmin';
import { exitOnSetupError } from '../dev/exitOnSetupError';
import { connectDatabase } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrateDatabase';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database for the run. Its name is unique, so several checkouts can test at once. */
export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  // Several test files run dist/main.js at once, so it is built before any of them.
  execFileSync(process.execPath, ['scripts/build.js']);
  const templateUrl = await createTemporaryDatabase('tiemloc_test').catch(exitOnSetupError);
  const dropDatabases = (): Promise<void> => dropDatabaseAndCopies(templateUrl);
  const database = connectDatabase(templateUrl, pino({ enabled: false }));
  try {
    await migrateDatabase(database).finally(() => database.$client.end());
  } catch (error) {
    await dropDatabases();
    throw error;
  }
  project.provide('templateDatabaseUrl', templateUrl);
  return dropDatabases;
}
