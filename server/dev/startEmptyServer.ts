// The dev server without demo data, on a new database that is dropped on SIGINT or SIGTERM. The app's sync tests and
// benchmarks use it, and read its addresses from the first line of output.
import { migrateDatabase } from '../src/database/migrateDatabase';
import { startServer } from '../src/startServer';
import { waitForShutdownSignal } from '../src/waitForShutdownSignal';
import { createDevApp } from './createDevApp';
import { createDevDependencies, devSettings } from './createDevDependencies';
import { createTemporaryDatabase, dropDatabase } from './databaseAdmin';
import { exitOnSetupError } from './exitOnSetupError';
import { FakeSmsSender } from './FakeSmsSender';

// Every simulated phone signs in from the same address.
const settings = { ...devSettings, dailyCodeLimits: { phone: 10_000, address: 1_000_000 } };

const shutdownSignal = waitForShutdownSignal();
const databaseUrl = await createTemporaryDatabase('tiemloc_empty').catch(exitOnSetupError);
const dependencies = createDevDependencies(databaseUrl, { settings, smsSender: new FakeSmsSender() });
try {
  await migrateDatabase(dependencies.database);
  const server = await startServer(createDevApp(dependencies), dependencies, { host: '127.0.0.1', port: 0 });
  console.log(JSON.stringify({ url: server.url, databaseUrl }));
  await shutdownSignal;
  await server.stop();
} finally {
  await dependencies.database.$client.end();
  await dropDatabase(databaseUrl);
}
