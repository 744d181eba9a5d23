import { migrateDatabase } from '../src/database/migrateDatabase';
import { startServer } from '../src/startServer';
import { createDevApp } from './createDevApp';
import type { DevDependencies } from './createDevDependencies';
import { DEV_AGENT_TOKEN } from './seed/seedAgent';
import { seedDatabase } from './seed/seedDatabase';
import { DEMO_PHONE } from './seed/seedShop';

const DEFAULT_PORT = 3000;

/** Migrates and seeds before it listens, so /health answers only when the data is ready. */
export async function runDevServer(dependencies: DevDependencies, shutdownSignal: Promise<unknown>): Promise<void> {
  try {
    await migrateDatabase(dependencies.database);
    await seedDatabase(dependencies);
    const server = await startServer(createDevApp(dependencies), dependencies, {
      host: process.env.HOST || '127.0.0.1',
      port: Number(process.env.PORT || DEFAULT_PORT),
    });
    console.log(`Server: ${server.url}`);
    console.log(`Test login: ${DEMO_PHONE} (the code is printed here, and at /dev/sms-code?phone=${DEMO_PHONE})`);
    console.log(`Operations CLI: OPERATIONS_URL=${server.url} OPERATIONS_TOKEN=${DEV_AGENT_TOKEN}`);
    await shutdownSignal;
    await server.stop();
  } finally {
    await dependencies.database.$client.end();
  }
}
