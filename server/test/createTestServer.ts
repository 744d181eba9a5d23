import { pino } from 'pino';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDevDependencies, type DevDependencies } from '../dev/createDevDependencies';
import { createTemporaryDatabase, getDatabaseName } from '../dev/databaseAdmin';
import { FakeSmsSender } from '../dev/FakeSmsSender';
import { createApp } from '../src/app';
import type { App } from '../src/http/createHttpApp';
import { ApiClient } from './ApiClient';
import { FakeClock, TEST_START_TIME } from './FakeClock';

/** Extends Dependencies, so it can be passed to a use case. */
export interface TestServer extends DevDependencies {
  clock: FakeClock;
  app: App;
  /** Sends no token. */
  client: ApiClient;
  databaseUrl: string;
  /** The JSON lines logged during the current test. */
  logLines: string[];
}

/**
 * Call once at the top of a test file. The file's tests share one empty database, so each creates its own shop.
 * The clock and the log are reset before each test. The global teardown drops the database.
 */
export async function createTestServer(): Promise<TestServer> {
  const templateUrl = inject('templateDatabaseUrl');
  const databaseUrl = await createTemporaryDatabase(getDatabaseName(templateUrl), templateUrl);
  const clock = new FakeClock();
  const logLines: string[] = [];
  const logger = pino({ level: 'info' }, { write: line => logLines.push(line) });
  const dependencies = createDevDependencies(databaseUrl, { clock, logger, smsSender: new FakeSmsSender() });
  const app = createApp(dependencies);

  beforeEach(({ onTestFailed }) => {
    clock.setTime(TEST_START_TIME);
    logLines.length = 0;
    // A 500 response omits its cause, which is only in the log.
    onTestFailed(() => logLines.filter(line => line.includes('"error"')).forEach(line => console.error(line)));
  });
  afterAll(() => dependencies.database.$client.end());

  return { ...dependencies, clock, app, client: new ApiClient(app), databaseUrl, logLines };
}
