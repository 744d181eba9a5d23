import { addDays, getBusinessDate } from '@tiemloc/domain';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect } from 'vitest';
import { createSelfSignedCredential } from '../../dev/createSelfSignedCredential';
import { createApp } from '../../src/app';
import { activateRequest } from '../../src/features/signatures/operations/reviewRequest';
import { ApiClient } from '../ApiClient';
import { createTestServer, type TestServer } from '../createTestServer';
import { createSignatureRequest } from '../invoices';
import { GATEWAY_TOKEN, LocalInvoiceGateway } from '../LocalInvoiceGateway';
import { createTestShop, type TestShop } from '../owners';
import { productionEnvironment } from '../productionEnvironment';

const APPLICATION_NAME = 'server-process';

/** The server processes' connections to this test file's database, and no others. */
export const serverConnections = sql`
  pg_stat_activity where datname = current_database() and application_name = ${APPLICATION_NAME}`;

export const POLL_OPTIONS = { timeout: 40_000, interval: 100 };

export interface Deployment {
  /** An instance in the test's process, which prepares data and runs no jobs. Its tokens are valid on the others. */
  server: TestServer;
  gateway: LocalInvoiceGateway;
  /** The settings of a ServerProcess. */
  environment: NodeJS.ProcessEnv;
}

/** Call once at the top of a test file. */
export async function createDeployment(): Promise<Deployment> {
  const testServer = await createTestServer();
  const settings = { ...testServer.settings, secret: productionEnvironment.SERVER_SECRET };
  const app = createApp({ ...testServer, settings });
  const gateway = new LocalInvoiceGateway();
  const databaseUrl = new URL(testServer.databaseUrl);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  // A server process reads the system clock.
  beforeEach(() => testServer.clock.setTime(new Date().toISOString()));
  afterAll(() => gateway.stop());
  return {
    server: { ...testServer, settings, app, client: new ApiClient(app) },
    gateway,
    environment: {
      DATABASE_URL: databaseUrl.href,
      INVOICE_GATEWAY_URL: await gateway.start(),
      INVOICE_GATEWAY_TOKEN: GATEWAY_TOKEN,
    },
  };
}

let taxCodeCount = 0;

/** The shop's signature is valid on the system clock. */
export async function createInvoicingShop({ server }: Deployment): Promise<TestShop & { taxCode: string }> {
  const taxCode = `0791760${10_000 + ++taxCodeCount}`;
  const owner = await createTestShop(server, { taxCode });
  const { id } = await createSignatureRequest(server, owner.client, { taxCode });
  const validUntil = addDays(getBusinessDate(server.clock.now()), 30);
  await activateRequest(server, id, await createSelfSignedCredential(taxCode, validUntil));
  return { ...owner, taxCode };
}

/** The invoice numbers of one seller that the gateway has given a code, in ascending order. */
export function listIssuedNumbers({ gateway }: Deployment, taxCode: string): number[] {
  return gateway.issuedKeys
    .filter(key => key.startsWith(`${taxCode}/`))
    .map(key => Number(key.split('/').at(-1)))
    .sort((a, b) => a - b);
}

/** Waits until the shop has exactly `expectedCount` invoices and all are issued. Job locks expire at once meanwhile. */
export async function waitForIssuedInvoices(
  { server }: Deployment,
  shopId: string,
  expectedCount: number,
): Promise<void> {
  const listStatuses = async (): Promise<unknown[]> => {
    await server.database.execute(sql`
      update graphile_worker._private_jobs set locked_at = now() - interval '3 minutes'
      where locked_at < now() - interval '1 second'`);
    const { rows } = await server.database.execute(sql`select status from invoices where shop_id = ${shopId}`);
    return rows.map(row => row.status);
  };
  await expect.poll(listStatuses, POLL_OPTIONS).toEqual(Array<string>(expectedCount).fill('issued'));
}
