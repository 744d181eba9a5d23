import { waitForShutdownSignal } from '../src/waitForShutdownSignal';
import { createDevDependencies } from './createDevDependencies';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databaseAdmin';
import { exitOnSetupError } from './exitOnSetupError';
import { runDevServer } from './runDevServer';

const databaseUrl = getDevDatabaseUrl();
await createDatabaseIfMissing(databaseUrl).catch(exitOnSetupError);
await runDevServer(createDevDependencies(databaseUrl), waitForShutdownSignal());
