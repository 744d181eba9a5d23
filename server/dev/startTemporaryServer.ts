// The dev server on a new database that is dropped on SIGINT or SIGTERM. Playwright and the screenshots use it.
import { waitForShutdownSignal } from '../src/waitForShutdownSignal';
import { createDevDependencies, devSettings } from './createDevDependencies';
import { createTemporaryDatabase, dropDatabase } from './databaseAdmin';
import { exitOnSetupError } from './exitOnSetupError';
import { runDevServer } from './runDevServer';

// One run signs in to the demo shop more often than an owner may in a day.
const settings = { ...devSettings, dailyCodeLimits: { phone: 10_000, address: 10_000 } };

const shutdownSignal = waitForShutdownSignal();
const databaseUrl = await createTemporaryDatabase('tiemloc_temporary').catch(exitOnSetupError);
try {
  await runDevServer(createDevDependencies(databaseUrl, { settings }), shutdownSignal);
} finally {
  await dropDatabase(databaseUrl);
}
