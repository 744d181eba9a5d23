// The fixture is a database of the first release. When a test here fails, fix the migration and keep the fixture.
import { readFile, writeFile } from 'node:fs/promises';
import { afterAll, expect, inject, test } from 'vitest';
import { createTemporaryDatabase, getDatabaseName } from '../../dev/databaseAdmin';
import { createApp } from '../../src/app';
import { connectDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { listShopTables } from '../../src/features/account/listShopTables';
import type { Tokens } from '../../src/features/auth/schemas';
import type { ChangePage } from '../../src/features/changes/schemas';
import { ApiClient, getSuccessBody } from '../ApiClient';
import { pullChanges } from '../changes';
import { createTestServer, type TestServer } from '../createTestServer';
import { createTestInvoice } from '../invoices';
import { createTestTicket } from '../tickets';
import { applyFirstMigrations, dumpDatabase, loadDatabase, type DatabaseContents } from './databaseFixture';
import { populateShop } from './populateShop';

const FIXTURE_URL = new URL('fixtures/database.json', import.meta.url);

interface Fixture extends DatabaseContents {
  refreshToken: string;
  taxCode: string;
  changePage: ChangePage;
}

async function writeFixture(source: TestServer): Promise<void> {
  const { client, refreshToken, taxCode } = await populateShop(source);
  const contents = await dumpDatabase(source.database);
  const emptyTables = (await listShopTables(source.database)).filter(({ name }) => !contents.rowsByTable[name]?.length);
  expect(
    emptyTables.map(table => table.name),
    'tables that populateShop leaves empty',
  ).toEqual([]);
  const newFixture: Fixture = { refreshToken, taxCode, changePage: await pullChanges(client), ...contents };
  await writeFile(FIXTURE_URL, `${JSON.stringify(newFixture, null, 1)}\n`);
}

const emptyServer = await createTestServer();
if (process.env.WRITE_FIXTURES) {
  await writeFixture(emptyServer);
}
const fixture = JSON.parse(await readFile(FIXTURE_URL, 'utf8')) as Fixture;

const databaseUrl = await createTemporaryDatabase(getDatabaseName(inject('templateDatabaseUrl')));
const database = connectDatabase(databaseUrl, emptyServer.logger);
afterAll(() => database.$client.end());
await applyFirstMigrations(database, 1);
await loadDatabase(database, fixture);
await migrateDatabase(database);
const migratedContents = await dumpDatabase(database);
const server = { ...emptyServer, database, databaseUrl, app: createApp({ ...emptyServer, database }) };

async function restoreSession(): Promise<ApiClient> {
  const { refreshToken } = fixture;
  const tokens = getSuccessBody(await new ApiClient(server.app).post<Tokens>('/auth/refresh', { refreshToken }));
  return new ApiClient(server.app, { getToken: () => tokens.accessToken });
}

test.each(Object.entries(fixture.rowsByTable))('the migrations keep every row of %s', (name, rows) => {
  expect(migratedContents.rowsByTable[name]).toHaveLength(rows.length);
});

test('a stored session reads the same records from the change feed', async () => {
  expect(await pullChanges(await restoreSession())).toMatchObject(fixture.changePage);
});

test('the stored signing key issues the next invoice number', async () => {
  server.invoiceIssuer.modesByTaxCode.set(fixture.taxCode, 'accept');

  expect(await createTestInvoice(server, await restoreSession())).toMatchObject({
    status: 'issued',
    number: '00000002',
  });
});

test('ticket numbers continue after the stored one', async () => {
  const { number } = await createTestTicket(await restoreSession());

  expect(number).toBeGreaterThan(fixture.changePage.records.tickets?.[0]?.number ?? Infinity);
});
