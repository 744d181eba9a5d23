import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getSuccessBody, type ApiClient } from '../../../test/ApiClient';
import { createTestProduct } from '../../../test/catalog';
import { createTestServer } from '../../../test/createTestServer';
import { importFile } from '../../../test/itemImports';
import { createTestItem, itemInput } from '../../../test/items';
import { placeTestOrder } from '../../../test/orders';
import { createTestShop } from '../../../test/owners';
import { createTestSale } from '../../../test/sales';
import { purchaseOrders } from '../orders/tables';
import type { ReorderCandidate, ReorderCandidateList } from './schemas';

const server = await createTestServer();

async function listCandidates(client: ApiClient): Promise<ReorderCandidate[]> {
  return getSuccessBody(await client.get<ReorderCandidateList>('/reorder-candidates')).candidates;
}

/** Sells 6 of the stock today, which is 2 a day. */
async function createSoldItem(client: ApiClient, stock: number | undefined, barcodes: string[] = []): Promise<string> {
  const { id: itemId } = await createTestItem(client, { stock, barcodes });
  await createTestSale(client, { lines: [{ itemId, unit: 'lốc', factor: 6 }] });
  return itemId;
}

test('the items with under 14 days of stock are listed, soonest first', async () => {
  const { client } = await createTestShop(server);
  const laterId = await createSoldItem(client, 33);
  const soonerId = await createSoldItem(client, 8);
  await createSoldItem(client, 34);

  expect(await listCandidates(client)).toEqual([
    { itemId: soonerId, dailyThousandths: 2_000, offer: null },
    { itemId: laterId, dailyThousandths: 2_000, offer: null },
  ]);
});

test('the rate of sale covers the last 28 days', async () => {
  const { client } = await createTestShop(server);
  const { id: itemId } = await createTestItem(client, { stock: 1 });
  await createTestSale(client, { lines: [{ itemId, qty: 500 }], createdAt: '2026-12-13T23:59:00+07:00' });
  await createTestSale(client, { lines: [{ itemId, qty: 56 }], createdAt: '2026-12-14T00:00:00+07:00' });

  expect(await listCandidates(client)).toMatchObject([{ dailyThousandths: 2_000 }]);
});

test('a voided sale is not demand', async () => {
  const { client } = await createTestShop(server);
  const { id: itemId } = await createTestItem(client, { stock: 1 });
  const sale = await createTestSale(client, { lines: [{ itemId, qty: 6 }] });

  await client.post(`/sales/${sale.id}/void`, { reason: 'Wrong item' });

  expect(await listCandidates(client)).toEqual([]);
});

test('an item that was never counted or received is not listed', async () => {
  const { client } = await createTestShop(server);
  await createSoldItem(client, undefined);

  expect(await listCandidates(client)).toEqual([]);
});

test('a deleted item is not listed', async () => {
  const { client } = await createTestShop(server);

  await client.delete(`/items/${await createSoldItem(client, 8)}`);

  expect(await listCandidates(client)).toEqual([]);
});

test('the offer is the cheapest active product with the barcode', async () => {
  const { client } = await createTestShop(server);
  const barcode = randomUUID();
  await createSoldItem(client, 8, [barcode]);
  await createTestProduct(server, { barcode, priceVnd: 9_000, popularity: 9 });
  await createTestProduct(server, { barcode, priceVnd: 8_000 });
  await createTestProduct(server, { barcode, priceVnd: 7_000, active: false });

  expect(await listCandidates(client)).toMatchObject([{ offer: { product: { priceVnd: 8_000 }, factor: 1 } }]);
});

test('an item that an open order restocks is not listed', async () => {
  const { client } = await createTestShop(server);
  const barcode = randomUUID();
  await createSoldItem(client, 8, [barcode]);
  const product = await createTestProduct(server, { barcode });

  await client.post('/orders', { lines: [{ productId: product.id, qty: 36 }] });

  expect(await listCandidates(client)).toEqual([]);
});

test('an open order of a linked product restocks the linked item, not the one with its barcode', async () => {
  const { client } = await createTestShop(server);
  const barcode = randomUUID();
  const barcodedId = await createSoldItem(client, 8, [barcode]);
  const linkedId = await createSoldItem(client, 7);
  const product = await createTestProduct(server, { barcode });
  const order = await placeTestOrder(client, [[product, 12]]);

  await client.put(`/orders/${order.id}/lines/${product.id}/item`, { itemId: linkedId, factor: 1 });

  expect(await listCandidates(client)).toMatchObject([
    { itemId: barcodedId, offer: null },
    { itemId: linkedId, offer: { product: { id: product.id } } },
  ]);
});

test('a product is not offered when its receipt would go to another item with the same barcode', async () => {
  const { client } = await createTestShop(server);
  const barcode = randomUUID();
  await client.put('/items/00000000-0000-4000-8000-000000000000', { ...itemInput, barcodes: [barcode] });
  await createSoldItem(client, 8, [barcode]);
  await createTestProduct(server, { barcode });

  expect(await listCandidates(client)).toMatchObject([{ offer: null }]);
});

test('an item is listed behind 200 more urgent ones that an open order restocks', async () => {
  const { client } = await createTestShop(server);
  const fileRows = Array.from({ length: 200 }, (_, index) => `Hàng ${index},10000,1,barcode-${index}`);
  const { items } = await importFile(client, ['Tên hàng,Giá bán,Tồn kho,Mã vạch', ...fileRows].join('\n'));
  await createTestSale(client, { lines: items.map(item => ({ itemId: item.id })) });
  const order = await placeTestOrder(client, [[await createTestProduct(server), 12]]);
  const lines = items.flatMap(({ barcode }) =>
    order.lines.map(line => ({ ...line, product: { ...line.product, barcode } })),
  );
  await server.database.update(purchaseOrders).set({ lines }).where(eq(purchaseOrders.id, order.id));
  const itemId = await createSoldItem(client, 8);

  expect(await listCandidates(client)).toMatchObject([{ itemId }]);
});

test('a sale that rounds to no stock is not demand', async () => {
  const { client } = await createTestShop(server);
  const { id: itemId } = await createTestItem(client, { stock: 0 });
  await createTestSale(client, { lines: [{ itemId, qty: 0.001, factor: 0.001 }] });

  expect(await listCandidates(client)).toEqual([]);
});

test("a shop does not see another shop's candidates", async () => {
  await createSoldItem((await createTestShop(server)).client, 8);

  expect(await listCandidates((await createTestShop(server)).client)).toEqual([]);
});
