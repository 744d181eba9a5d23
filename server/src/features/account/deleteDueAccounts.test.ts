import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { createTestApplication } from '../../../test/displayApplications';
import { createTestItem } from '../../../test/items';
import { createTestShop, requestSignInCode, type TestShop } from '../../../test/owners';
import { createTestSale } from '../../../test/sales';
import { createTestTicket } from '../../../test/tickets';
import type { AuditLogPage } from '../operations/schemas';
import { deleteDueAccounts } from './deleteDueAccounts';
import { listShopTables } from './listShopTables';

const server = await createTestServer();
const agent = await createTestAgent(server);

/** Records data of several features, and agents' writes that quote the owner's name. */
async function createActiveShop(ownerName: string): Promise<TestShop> {
  const owner = await createTestShop(server, { ownerName, name: `Tiệm ${ownerName}` });
  await createTestItem(owner.client, { name: `Bánh ${ownerName}`, stock: 5 });
  await createTestSale(owner.client);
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

test('after the job, no table holds anything of the user', async () => {
  const owner = await createActiveShop('Diễm Quỳnh');
  const identifiers = [owner.user.id, owner.shop.id, owner.user.phone.slice(3), 'Diễm Quỳnh'];
  expect(await findTablesContaining(identifiers)).toEqual(expect.arrayContaining(['audit_entries', 'items', 'users']));

  await deleteAccount(owner);

  expect(await findTablesContaining(identifiers)).toEqual([]);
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
