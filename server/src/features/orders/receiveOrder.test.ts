import { expect, test } from 'vitest';
import { createTestProduct, createTestSupplier } from '../../../test/catalog';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestItem, getStock } from '../../../test/items';
import { deliverTestOrder, placeTestOrder, receiveTestOrder } from '../../../test/orders';
import { createTestShop } from '../../../test/owners';
import { claimTestVoucher, setLifetimeStamps } from '../../../test/vouchers';

const BARCODE = '8930000000019';

const server = await createTestServer();
const supplier = await createTestSupplier(server);
const cola = await createTestProduct(server, { supplier, barcode: BARCODE, priceVnd: 10_000, packSize: 12 });
const cheapCola = await createTestProduct(server, { supplier, barcode: BARCODE, priceVnd: 8_000, packSize: 12 });
const rice = await createTestProduct(server, { supplier, name: 'Gạo', priceVnd: 100_000, packSize: 1, minQty: 1 });

test('a quantity of 60 with pack size 12 adds 60 to the item with that barcode', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { barcodes: [BARCODE], stock: 5 });

  await receiveTestOrder(server, client, [[cola, 60]]);

  expect(await getStock(client, item.id)).toBe(65);
});

test("a selling unit's barcode converts the quantity and the cost by its factor", async () => {
  const { client } = await createTestShop(server);
  const sellingUnits = [{ unit: 'lốc', factor: 4, sellPriceVnd: 15_000, barcodes: [BARCODE] }];
  await createTestItem(client, { sellingUnits });

  await receiveTestOrder(server, client, [[cola, 12]]);

  expect((await pullChanges(client)).records.stockLevels).toMatchObject([{ stockThousandths: 48_000, costVnd: 2_500 }]);
});

test('an unmatched product creates one item that needs a price, which later receipts reuse', async () => {
  const { client } = await createTestShop(server);

  await receiveTestOrder(server, client, [[rice, 2]]);
  await receiveTestOrder(server, client, [[rice, 3]]);

  expect((await pullChanges(client)).records).toMatchObject({
    items: [{ name: 'Gạo', needsPrice: true }],
    stockLevels: [{ stockThousandths: 5_000 }],
  });
});

test('a deleted item receives no stock', async () => {
  const { client } = await createTestShop(server);
  const firstOrder = await receiveTestOrder(server, client, [[cola, 12]]);
  const itemId = firstOrder.lines[0]?.receipt?.itemId ?? '';
  await client.delete(`/items/${itemId}`);

  await receiveTestOrder(server, client, [[cola, 12]]);

  expect(await getStock(client, itemId)).toBe(12);
});

test('two lines with one barcode go to one item at their average cost', async () => {
  const { client } = await createTestShop(server);

  await receiveTestOrder(server, client, [
    [cola, 12],
    [cheapCola, 36],
  ]);

  expect((await pullChanges(client)).records.stockLevels).toMatchObject([{ stockThousandths: 48_000, costVnd: 8_500 }]);
});

test('the cost is the moving average of two receipts', async () => {
  const { client } = await createTestShop(server);

  await receiveTestOrder(server, client, [[cola, 12]]);
  await receiveTestOrder(server, client, [[cheapCola, 12]]);

  expect((await pullChanges(client)).records.stockLevels).toMatchObject([{ costVnd: 9_000 }]);
});

test('cost and stamps follow the total after the discount', async () => {
  const { client } = await createTestShop(server);
  const { id: voucherId } = await claimTestVoucher(server.database, client, { value: 50_000 });

  await receiveTestOrder(server, client, [[rice, 10]], { voucherId });

  expect((await pullChanges(client)).records).toMatchObject({
    stockLevels: [{ costVnd: 95_000 }],
    stampEvents: [{ stamps: 1 }],
  });
});

test('two receipts at once add stock, stamps and purchases once', async () => {
  const { client } = await createTestShop(server);
  const { id } = await deliverTestOrder(server, await placeTestOrder(client, [[rice, 12]]));

  await Promise.all([client.post(`/orders/${id}/receive`), client.post(`/orders/${id}/receive`)]);

  expect((await pullChanges(client)).records).toMatchObject({
    stockLevels: [{ stockThousandths: 12_000 }],
    shops: [{ lifetimeStamps: 2, stampCount: 2 }],
    stampEvents: [{ orderId: id, stamps: 2 }],
    dailyTotals: [{ purchasesVnd: 1_200_000 }],
  });
});

test('the purchase belongs to the day of receipt', async () => {
  const { client } = await createTestShop(server);
  const { id } = await deliverTestOrder(server, await placeTestOrder(client, [[rice, 1]]));
  server.clock.setTime('2027-01-11T17:30:00Z');

  await client.post(`/orders/${id}/receive`);

  expect((await pullChanges(client)).records.dailyTotals).toMatchObject([{ id: '2027-01-12', purchasesVnd: 100_000 }]);
});

test.each([
  [49, 'Silver'],
  [199, 'Gold'],
  [499, 'Platinum'],
])('one more stamp takes a shop with %d to %s', async (lifetimeStamps, expectedTier) => {
  const { client, shop } = await createTestShop(server);
  await setLifetimeStamps(server.database, shop.id, lifetimeStamps);

  await receiveTestOrder(server, client, [[rice, 5]]);

  expect((await pullChanges(client)).records.shops).toMatchObject([{ tier: expectedTier }]);
});

test('an order that is not delivered cannot be received', async () => {
  const { client } = await createTestShop(server);
  const { id } = await placeTestOrder(client, [[rice, 1]]);

  expectError(await client.post(`/orders/${id}/receive`), 409, 'order_status_conflict');
});
