import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestItem, getStock } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { createTestSale, getDayTotals, uploadSales } from '../../../test/sales';

const server = await createTestServer();
const voidRequest = { reason: 'Tính nhầm' };

test('concurrent voids restore stock once', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { stock: 10 });
  const sale = await createTestSale(client, { lines: [{ itemId: item.id, qty: 2 }] });

  const responses = await Promise.all([1, 2].map(() => client.post(`/sales/${sale.id}/void`, voidRequest)));

  expect(responses).toMatchObject(Array(2).fill({ status: 200, body: { status: 'voided', voidReason: 'Tính nhầm' } }));
  expect(await getStock(client, item.id)).toBe(10);
});

test("a later void reverses revenue on the sale's date", async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client);
  server.clock.advanceTime({ days: 2 });

  await client.post(`/sales/${sale.id}/void`, voidRequest);

  expect(await getDayTotals(client)).toMatchObject({ saleCount: 0, salesVnd: 0, vatVnd: 0, cashVnd: 0 });
});

test('a replay of a voided sale is accepted and leaves it voided', async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client);
  await client.post(`/sales/${sale.id}/void`, voidRequest);

  expect(await uploadSales(client, [sale])).toEqual([{ id: sale.id, status: 'accepted' }]);
  expect((await client.get(`/sales/${sale.id}`)).body).toMatchObject({ status: 'voided' });
});

test('a void needs a reason', async () => {
  const { client } = await createTestShop(server);
  const sale = await createTestSale(client);

  expectError(await client.post(`/sales/${sale.id}/void`, { reason: ' ' }), 400, 'validation_failed');
});

test("a shop cannot void another shop's sale", async () => {
  const sale = await createTestSale((await createTestShop(server)).client);
  const { client: otherClient } = await createTestShop(server);

  expectError(await otherClient.post(`/sales/${sale.id}/void`, voidRequest), 404, 'not_found');
});
