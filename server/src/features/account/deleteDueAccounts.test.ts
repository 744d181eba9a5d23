import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import { getSuccessBody } from '../../../test/ApiClient';
import { createTestProduct } from '../../../test/catalog';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { createTestApplication } from '../../../test/displayApplications';
import { createSigningShop, createTestInvoice, type SigningShop } from '../../../test/invoices';
import { createTestItem } from '../../../test/items';
import { placeTestOrder, receiveTestOrder } from '../../../test/orders';
import { createTestShop, requestSignInCode, type TestShop } from '../../../test/owners';
import { createTestTicket } from '../../../test/tickets';
import { invoiceArchive } from '../invoices/tables';
import type { AuditLogPage } from '../operations/schemas';
import { deleteDueAccounts } from './deleteDueAccounts';
import { listShopTables } from './listShopTables';

const server = await createTestServer();
const agent = await createTestAgent(server);
const product = await createTestProduct(server, { packSize: 1, minQty: 1 });

/** Records data of several features, and agents' writes that quote the owner's name. */
async function createActiveShop(ownerName: string): Promise<SigningShop> {
  const owner = await createSigningShop(server);
  getSuccessBody(await owner.client.patch('/shop', { ownerName, name: `Tiệm ${ownerName}` }));
  await createTestItem(owner.client, { name: `Bánh ${ownerName}`, stock: 5 });
  await createTestInvoice(server, owner.client);
  await receiveTestOrder(server, owner.client, [[product, 1]]);
  const order = await placeTestOrder(owner.client, [[product, 1]]);
  getSuccessBody(await agent.client.post(`/operations/orders/${order.id}/cancel`, { reason: `${ownerName} vắng nhà` }));
  const ticket = await createTestTicket(owner.client);
  await agent.client.post(`/operations/tickets/${ticket.number}/messages`, { text: `Chào ${ownerName}` });
  const application = await createTestApplication(owner.client);
  await agent.client.post(`/operations/display-applications/${application.number}/decision`, {
    status: 'approved',
    benefitNote: `Tặng ${ownerName}`,
  });
  await agent.client.post(`/operations/account-deletions/${owner.user.id}/cancel`);
  return owner;
}

async function deleteAccount({ client, user }: TestShop): Promise<void> {
  await client.post('/account/deletion');
  server.clock.advanceTime({ days: 30 });
  await requestSignInCode(server, user.phone);
  await deleteDueAccounts(server);
}

/** Walks every table of every schema, the job queue's included. */
async function findTablesContaining(texts: string[]): Promise<string[]> {
  const { rows: tables } = await server.database.execute<{ schemaname: string; tablename: string }>(sql`
    select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const tableNames: string[] = [];
  for (const { schemaname, tablename } of tables) {
    const { rowCount } = await server.database.execute(sql`
      select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} stored_row
      where stored_row::text like any(${sql.param(texts.map(text => `%${text}%`))})`);
    if (rowCount !== 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

test('after the job, no table links to the account', async () => {
  const owner = await createActiveShop('Kim Liên');
  const identifiers = [owner.user.id, owner.shop.id, owner.user.phone.slice(3)];
  expect(await findTablesContaining(identifiers)).toEqual(
    expect.arrayContaining(['audit_entries', 'invoices', 'users']),
  );

  await deleteAccount(owner);

  expect(await findTablesContaining(identifiers)).toEqual([]);
});

test("after the job, only the invoice archive holds the owner's name or tax code", async () => {
  const owner = await createActiveShop('Diễm Quỳnh');

  await deleteAccount(owner);

  expect(await findTablesContaining(['Diễm Quỳnh', owner.taxCode])).toEqual(['invoice_archive']);
});

test('the job leaves issued invoices unchanged', async () => {
  const owner = await createActiveShop('Mỹ Lệ');
  const expectedRows = await server.database.select().from(invoiceArchive);

  await deleteAccount(owner);

  expect(await server.database.select().from(invoiceArchive)).toEqual(expectedRows);
});

test('every shop-owned table cascades from shops', async () => {
  const { rows } = await server.database.execute<{ name: string }>(sql`
    select conrelid::regclass::text as name from pg_constraint
    where confrelid = 'shops'::regclass and confdeltype = 'c'`);
  const cascadingNames = rows.map(row => row.name);

  expect((await listShopTables(server.database)).filter(table => !cascadingNames.includes(table.name))).toEqual([]);
});

test("the job leaves another shop's records unchanged", async () => {
  const { client } = await createActiveShop('Bích Ngọc');
  const expectedPage = await pullChanges(client);

  await deleteAccount(await createActiveShop('Thu Hà'));

  expect(await pullChanges(client)).toEqual(expectedPage);
});

test("only the deleted user's audit entries are redacted", async () => {
  const [deletedOwner, otherOwner] = [await createTestShop(server), await createTestShop(server)];
  for (const { client } of [deletedOwner, otherOwner]) {
    const { number } = await createTestTicket(client);
    await agent.client.post(`/operations/tickets/${number}/messages`, { text: 'Chào' });
  }

  await deleteAccount(deletedOwner);

  expect((await agent.client.get<AuditLogPage>('/operations/audit-log?limit=2')).body.entries).toMatchObject([
    { input: '{"text":"Chào"}' },
    { input: null, path: '/operations/tickets/deleted/messages', agentName: 'agent-1' },
  ]);
});
