import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { pullChanges } from '../../../test/changes';
import { countBlockedQueries } from '../../../test/countBlockedQueries';
import { createTestServer } from '../../../test/createTestServer';
import { createTestItem, itemInput } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { buildSale, createTestSale, uploadSales } from '../../../test/sales';
import { applySaleEffects } from '../sales/applySaleEffects';
import { sales } from '../sales/tables';
import { runShopTransaction } from './runShopTransaction';

const server = await createTestServer();

test('a sale arrives with its stock level and daily totals', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { stock: 10 });
  const previousPage = await pullChanges(client);

  const sale = await createTestSale(client, { lines: [{ itemId: item.id, qty: 2 }] });

  expect((await pullChanges(client, previousPage)).records).toEqual({
    sales: [sale],
    stockLevels: [{ id: item.id, stockThousandths: 8000, saleCount: 1, costVnd: null }],
    dailyTotals: [expect.objectContaining({ id: '2027-01-10', salesVnd: 20_000 })],
  });
});

test('a pull without new changes is empty and keeps the cursors', async () => {
  const { client } = await createTestShop(server);
  await createTestSale(client);
  const previousPage = await pullChanges(client);

  expect(await pullChanges(client, previousPage)).toEqual({ ...previousPage, records: {}, hasMore: false });
});

test('a record that changed several times arrives once, in its current state', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client);
  await client.put(`/items/${item.id}`, { ...itemInput, name: 'Coca' });
  await client.delete(`/items/${item.id}`);

  expect((await pullChanges(client)).records.items).toMatchObject([{ name: 'Coca', deleted: true }]);
});

test('a void and a shop update are published', async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client);
  const previousPage = await pullChanges(client);

  await client.post(`/sales/${sale.id}/void`, { reason: 'Tính nhầm' });
  await client.patch('/shop', { name: 'Tiệm mới' });

  expect((await pullChanges(client, previousPage)).records).toMatchObject({
    sales: [{ status: 'voided' }],
    shops: [{ name: 'Tiệm mới' }],
  });
});

test('pages hold items before earlier sales, and every sale once', async () => {
  const { client } = await createTestShop(server);
  const uploadedSales = Array.from({ length: 500 }, () => buildSale());
  await uploadSales(client, uploadedSales);
  const item = await createTestItem(client);

  const firstPage = await pullChanges(client);
  const secondPage = await pullChanges(client, firstPage);

  const pulledIds = [firstPage, secondPage].flatMap(page => page.records.sales ?? []).map(sale => sale.id);
  expect(firstPage).toMatchObject({ hasMore: true, records: { items: [{ id: item.id }] } });
  expect(secondPage.hasMore).toBe(false);
  expect(pulledIds.sort()).toEqual(uploadedSales.map(sale => sale.id).sort());
});

test('a sale older than 90 days is omitted, and its daily totals are not', async () => {
  const { client } = await createTestShop(server);
  await createTestSale(client);

  server.clock.advanceTime({ days: 91 });

  expect((await pullChanges(client)).records).toEqual({ dailyTotals: [expect.objectContaining({ id: '2027-01-10' })] });
});

test('omitted sales take no room in a page, and the cursor passes them', async () => {
  const { client } = await createTestShop(server);
  await uploadSales(
    client,
    Array.from({ length: 500 }, () => buildSale({ createdAt: '2026-01-10T02:00:00.000Z' })),
  );

  expect(await pullChanges(client)).toMatchObject({ hasMore: false, saleCursor: 501 });
});

test('a new device starts at the first recent sale', async () => {
  const { client } = await createTestShop(server);
  const oldSale = await createTestSale(client, { createdAt: '2026-01-10T02:00:00.000Z' });
  await client.post(`/sales/${oldSale.id}/void`, { reason: 'Tính nhầm' });
  const recentSale = await createTestSale(client);

  expect((await pullChanges(client)).records.sales).toEqual([recentSale]);
});

test('a sale older than 90 days is returned once it is voided', async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client, { createdAt: '2026-01-10T02:00:00.000Z' });
  const previousPage = await pullChanges(client);

  await client.post(`/sales/${sale.id}/void`, { reason: 'Tính nhầm' });

  expect((await pullChanges(client, previousPage)).records.sales).toMatchObject([{ id: sale.id, status: 'voided' }]);
});

test('a write that commits during a pull is entirely absent from that page', async () => {
  const { client, shop } = await createTestShop(server);
  const sale = await createTestSale(client);

  const { pendingPage } = await runShopTransaction(server.database, shop.id, async shopTransaction => {
    const { transaction } = shopTransaction;
    // The pull reads the daily totals first, and then waits for this lock.
    await transaction.execute(sql`lock table ${sales}`);
    const pendingPage = pullChanges(client);
    await expect.poll(() => countBlockedQueries(server.database), { timeout: 10_000 }).toBe(1);
    await transaction.execute(sql`update ${sales} set status = 'voided' where id = ${sale.id}`);
    await applySaleEffects(shopTransaction, 'void', [{ sale, occurredAt: sale.createdAt }]);
    return { pendingPage };
  });

  expect((await pendingPage).records).toMatchObject({
    sales: [{ status: 'completed' }],
    dailyTotals: [{ saleCount: 1 }],
  });
});

test("the feed holds nothing of another shop's", async () => {
  const { client: otherClient } = await createTestShop(server);
  await createTestSale(otherClient, { lines: [{ itemId: (await createTestItem(otherClient)).id }] });

  expect((await pullChanges((await createTestShop(server)).client)).records).toEqual({});
});
