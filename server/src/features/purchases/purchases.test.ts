import { expect, test } from 'vitest';
import type { ApiClient } from '../../../test/ApiClient';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { TEST_START_TIME } from '../../../test/FakeClock';
import { createTestItem, getStock } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { buildPurchase, createTestPurchase } from '../../../test/purchases';
import { createTestSale, getDayTotals } from '../../../test/sales';

const server = await createTestServer();
const purchaseVoid = { voidedAt: TEST_START_TIME };

async function createShopWithItem(): Promise<{ client: ApiClient; itemId: string }> {
  const { client } = await createTestShop(server);
  return { client, itemId: (await createTestItem(client)).id };
}

async function getCost(client: ApiClient): Promise<number | null | undefined> {
  return (await pullChanges(client)).records.stockLevels?.[0]?.costVnd;
}

test('2 cases of 24, less a pack of 6 and a can, leave 41 cans', async () => {
  const { client, itemId } = await createShopWithItem();
  await createTestPurchase(client, itemId);

  await createTestSale(client, { lines: [{ itemId, unit: 'lốc', factor: 6 }, { itemId }] });

  expect(await getStock(client, itemId)).toBe(41);
});

test('a second purchase moves the average cost', async () => {
  const { client, itemId } = await createShopWithItem();
  await createTestPurchase(client, itemId);

  await createTestPurchase(client, itemId, { qty: 1, amountVnd: 264_000 });

  expect(await getCost(client)).toBe(9_000);
});

test('a purchase counts on the day on which it was made', async () => {
  const { client, itemId } = await createShopWithItem();

  await createTestPurchase(client, itemId, { createdAt: '2027-01-08T23:59:00+07:00' });

  expect(await getDayTotals(client, '2027-01-08')).toMatchObject({ purchasesVnd: 384_000, salesVnd: 0 });
});

test('a purchase that is sent twice applies once', async () => {
  const { client, itemId } = await createShopWithItem();
  const input = buildPurchase(itemId, { qty: 1.5, factor: 0.5 });

  const responses = await Promise.all([1, 2].map(() => client.post('/purchases', input)));

  expect(responses.map(response => response.status)).toEqual([200, 200]);
  expect(await getStock(client, itemId)).toBe(0.75);
});

test('a known id with another amount is a conflict', async () => {
  const { client, itemId } = await createShopWithItem();
  const { id } = await createTestPurchase(client, itemId);

  expectError(await client.post('/purchases', buildPurchase(itemId, { id, amountVnd: 1 })), 409, 'purchase_conflict');
});

test("the id of the item's sale is a conflict", async () => {
  const { client, itemId } = await createShopWithItem();
  const { id } = await createTestSale(client, { lines: [{ itemId }] });

  expectError(await client.post('/purchases', buildPurchase(itemId, { id })), 409, 'purchase_conflict');
});

test.each([
  [{ qty: 0 }, 'validation_failed'],
  [{ amountVnd: -1 }, 'validation_failed'],
  [{ qty: 0.001, factor: 0.001 }, 'purchase_quantity_out_of_range'],
  [{ qty: 1_000_000, factor: 24 }, 'purchase_quantity_out_of_range'],
  [{ qty: 0.001, factor: 1, amountVnd: 1_000_000_000 }, 'purchase_cost_too_high'],
])('a purchase with %o is rejected as %s', async (overrides, expectedCode) => {
  const { client, itemId } = await createShopWithItem();

  expectError(await client.post('/purchases', buildPurchase(itemId, overrides)), 400, expectedCode);
});

test("a shop cannot purchase another shop's item", async () => {
  const { itemId } = await createShopWithItem();
  const { client: otherClient } = await createTestShop(server);

  expectError(await otherClient.post('/purchases', buildPurchase(itemId)), 404, 'not_found');
});

test('a void that is sent twice reverses stock, cost and spending once', async () => {
  const { client, itemId } = await createShopWithItem();
  const { id } = await createTestPurchase(client, itemId);

  await Promise.all([1, 2].map(() => client.post(`/purchases/${id}/void`, purchaseVoid)));

  expect((await pullChanges(client)).records).toMatchObject({
    stockLevels: [{ stockThousandths: 0, costVnd: null }],
    dailyTotals: [{ purchasesVnd: 0 }],
  });
});

test("voiding the first of two purchases leaves the second one's cost", async () => {
  const { client, itemId } = await createShopWithItem();
  const { id } = await createTestPurchase(client, itemId);
  await createTestPurchase(client, itemId, { qty: 1, amountVnd: 264_000 });

  await client.post(`/purchases/${id}/void`, purchaseVoid);

  expect(await getCost(client)).toBe(11_000);
});

test('voiding the first of two purchases at one price keeps that cost', async () => {
  const { client, itemId } = await createShopWithItem();
  const { id } = await createTestPurchase(client, itemId);
  await createTestPurchase(client, itemId);

  await client.post(`/purchases/${id}/void`, purchaseVoid);

  expect(await getCost(client)).toBe(8_000);
});

test('voiding the only purchase that remains makes the cost of counted stock unknown', async () => {
  const { client } = await createTestShop(server);
  const { id: itemId } = await createTestItem(client, { stock: 100 });
  const firstPurchase = await createTestPurchase(client, itemId);
  const secondPurchase = await createTestPurchase(client, itemId);
  await client.post(`/purchases/${secondPurchase.id}/void`, purchaseVoid);

  await client.post(`/purchases/${firstPurchase.id}/void`, purchaseVoid);

  expect(await getCost(client)).toBeNull();
});

test("a shop cannot void another shop's purchase", async () => {
  const { client, itemId } = await createShopWithItem();
  const { id } = await createTestPurchase(client, itemId);
  const { client: otherClient } = await createTestShop(server);

  expectError(await otherClient.post(`/purchases/${id}/void`, purchaseVoid), 404, 'not_found');
});
