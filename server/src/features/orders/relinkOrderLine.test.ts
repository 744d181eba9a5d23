import { expect, test } from 'vitest';
import type { ApiClient, ApiResponse } from '../../../test/ApiClient';
import { createTestProduct } from '../../../test/catalog';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestItem, getStock } from '../../../test/items';
import { placeTestOrder, receiveTestOrder } from '../../../test/orders';
import { createTestShop } from '../../../test/owners';
import type { StockLevel } from '../stock/schemas';
import type { PurchaseOrder } from './schemas';

const BARCODE = '8930000000019';

const server = await createTestServer();
const rice = await createTestProduct(server, { barcode: BARCODE, priceVnd: 100_000, packSize: 1, minQty: 1 });

function sendRelink(client: ApiClient, order: PurchaseOrder, itemId: string, factor: number): Promise<ApiResponse> {
  return client.put(`/orders/${order.id}/lines/${rice.id}/item`, { itemId, factor });
}

async function findStockLevel(client: ApiClient, itemId: string): Promise<StockLevel | undefined> {
  return (await pullChanges(client)).records.stockLevels?.find(level => level.id === itemId);
}

test('a stored link wins over the barcode and applies its factor', async () => {
  const { client } = await createTestShop(server);
  await createTestItem(client, { barcodes: [BARCODE] });
  const item = await createTestItem(client, { unit: 'kg' });
  await sendRelink(client, await placeTestOrder(client, [[rice, 1]]), item.id, 2.5);

  await receiveTestOrder(server, client, [[rice, 3]]);

  expect(await findStockLevel(client, item.id)).toMatchObject({ stockThousandths: 7_500, costVnd: 40_000 });
});

test('relinking a received line twice moves its stock once', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { unit: 'kg', stock: 4 });
  const order = await receiveTestOrder(server, client, [[rice, 2]]);

  await sendRelink(client, order, item.id, 5);
  await sendRelink(client, order, item.id, 5);

  expect(await findStockLevel(client, item.id)).toMatchObject({ stockThousandths: 14_000, costVnd: 20_000 });
});

test('relinking deletes the item that the receipt created', async () => {
  const { client } = await createTestShop(server);
  const order = await receiveTestOrder(server, client, [[rice, 2]]);

  await sendRelink(client, order, (await createTestItem(client)).id, 1);

  const { body } = await client.get(`/items/${order.lines[0]?.receipt?.itemId}`);
  expect(body).toMatchObject({ deleted: true, stock: 0 });
});

test("relinking restores the stock and the cost of the owner's own item", async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { barcodes: [BARCODE] });
  const cheapRice = await createTestProduct(server, { barcode: BARCODE, priceVnd: 80_000 });
  await receiveTestOrder(server, client, [[cheapRice, 12]]);
  const order = await receiveTestOrder(server, client, [[rice, 2]]);

  await sendRelink(client, order, (await createTestItem(client)).id, 1);

  expect(await findStockLevel(client, item.id)).toMatchObject({ stockThousandths: 12_000, costVnd: 80_000 });
});

test('a corrected factor replaces the received quantity', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { barcodes: [BARCODE] });
  const order = await receiveTestOrder(server, client, [[rice, 2]]);

  await sendRelink(client, order, item.id, 5);

  expect(await getStock(client, item.id)).toBe(10);
});

test("another shop's item returns 404", async () => {
  const [owner, otherOwner] = [await createTestShop(server), await createTestShop(server)];
  const item = await createTestItem(otherOwner.client);
  const order = await placeTestOrder(owner.client, [[rice, 1]]);

  expectError(await sendRelink(owner.client, order, item.id, 1), 404, 'not_found');
});
