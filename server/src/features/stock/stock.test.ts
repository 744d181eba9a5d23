import { eq, sum } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { TEST_START_TIME } from '../../../test/FakeClock';
import { createTestItem, getStock, itemInput } from '../../../test/items';
import { createTestShop, signInUser } from '../../../test/owners';
import { createTestSale } from '../../../test/sales';
import type { StockCount } from './schemas';
import { stockMovements } from './tables';

const server = await createTestServer();

function buildCount(differenceQty: number): StockCount {
  return { id: randomUUID(), differenceQty, createdAt: TEST_START_TIME };
}

test('a count that is sent twice applies once', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { stock: 10 });
  const count = buildCount(-2.5);

  await Promise.all([1, 2].map(() => client.post(`/items/${item.id}/stock-counts`, count)));

  expect(await getStock(client, item.id)).toBe(7.5);
});

test("a shop cannot count another shop's item", async () => {
  const item = await createTestItem((await createTestShop(server)).client);
  const { client: otherClient } = await createTestShop(server);

  expectError(await otherClient.post(`/items/${item.id}/stock-counts`, buildCount(5)), 404, 'not_found');
  expect(await server.database.$count(stockMovements, eq(stockMovements.itemId, item.id))).toBe(0);
});

test('three sales of 0.1 from a stock of 0.3 leave exactly 0', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { stock: 0.3 });

  await Promise.all([1, 2, 3].map(() => createTestSale(client, { lines: [{ itemId: item.id, qty: 0.1 }] })));

  expect(await getStock(client, item.id)).toBe(0);
});

test('a selling unit reduces stock by its factor', async () => {
  const { client } = await createTestShop(server);
  const { id: itemId } = await createTestItem(client, { stock: 48 });

  await createTestSale(client, { lines: [{ itemId, unit: 'thùng', factor: 24 }, { itemId }] });

  expect(await getStock(client, itemId)).toBe(23);
});

test('stock can become negative', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { stock: 1 });

  await createTestSale(client, { lines: [{ itemId: item.id, qty: 3 }] });

  expect(await getStock(client, item.id)).toBe(-2);
});

test('two phones that sell 3 and 4 of 10, while one renames the item, leave 3', async () => {
  const firstPhone = await createTestShop(server);
  const secondPhone = await signInUser(server, firstPhone.user.phone);
  const { id: itemId } = await createTestItem(firstPhone.client, { stock: 10 });

  await Promise.all([
    createTestSale(firstPhone.client, { lines: [{ itemId, qty: 3 }] }),
    createTestSale(secondPhone.client, { lines: [{ itemId, qty: 4 }] }),
    secondPhone.client.put(`/items/${itemId}`, { ...itemInput, name: 'Coca' }),
  ]);

  const movementSums = await server.database
    .select({ thousandths: sum(stockMovements.stockThousandths).mapWith(Number) })
    .from(stockMovements)
    .where(eq(stockMovements.itemId, itemId));
  expect((await firstPhone.client.get(`/items/${itemId}`)).body).toMatchObject({ name: 'Coca', stock: 3 });
  expect(movementSums).toEqual([{ thousandths: 3000 }]);
});
