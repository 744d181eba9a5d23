import { migrateDatabase } from '../src/database/migrateDatabase';
import { startHttpServer } from '../src/http/startHttpServer';
import { createDevApp } from './createDevApp';
import type { DevDependencies } from './createDevDependencies';
import { DEMO_PHONE } from './seed/seedShop';
import { seedDatabase } from './seed/seedDatabase';

const DEFAULT_PORT = 3000;

/** Migrates and seeds before it listens, so /health answers only when the data is ready. */
export async function runDevServer(dependencies: DevDependencies, shutdownSignal: Promise<unknown>): Promise<void> {
  try {
    await migrateDatabase(dependencies.database);
    await seedDatabase(dependencies);
    const server = await startHttpServer(createDevApp(dependencies), {
      host: process.env.HOST || '127.0.0.1',
      port: Number(process.env.PORT || DEFAULT_PORT),
    });
    console.log(`Server: ${server.url}`);
    console.log(`Test login: ${DEMO_PHONE} (the code is printed here, and at /dev/sms-code?phone=${DEMO_PHONE})`);
    await shutdownSignal;
    await server.stop();
  } finally {
    await dependencies.database.$client.end();
  }
}
