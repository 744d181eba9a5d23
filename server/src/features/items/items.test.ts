import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestItem, itemInput } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import type { ShopItem } from './schemas';

const server = await createTestServer();

test('a new item is stored with its selling units and no stock', async () => {
  const { client } = await createTestShop(server);
  const id = randomUUID();
  const sellingUnits = [{ unit: 'thùng', factor: 24, sellPriceVnd: 240_000, barcodes: ['0012345678905'] }];

  await client.put(`/items/${id}`, { ...itemInput, sellingUnits });

  expect((await client.get(`/items/${id}`)).body).toMatchObject({ ...itemInput, id, sellingUnits, stock: 0 });
});

test('an edit keeps omitted fields and never writes stock', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { category: 'Đồ uống', stock: 10 });

  const { body } = await client.put(`/items/${item.id}`, { ...itemInput, sellPriceVnd: 12_000, stock: 99 });

  expect(body).toMatchObject({ sellPriceVnd: 12_000, category: 'Đồ uống', stock: 10 });
});

test('a name is stored trimmed and in NFC', async () => {
  const { client } = await createTestShop(server);

  expect((await createTestItem(client, { name: ' Đường '.normalize('NFD') })).name).toBe('Đường');
});

test.each([{ vatRate: 7 }, { sellPriceVnd: -1 }, { sellPriceVnd: 1.5 }, { name: '' }, { name: 'a\0b' }])(
  '%j is rejected',
  async overrides => {
    const { client } = await createTestShop(server);

    expectError(await client.put(`/items/${randomUUID()}`, { ...itemInput, ...overrides }), 400, 'validation_failed');
  },
);

test('a repeated deletion succeeds', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client);
  await client.delete(`/items/${item.id}`);

  expect(await client.delete(`/items/${item.id}`)).toMatchObject({ status: 200, body: { deleted: true } });
});

test("another device's late edit does not restore a deleted item", async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client);
  await client.delete(`/items/${item.id}`);

  expect((await client.put<ShopItem>(`/items/${item.id}`, itemInput)).body.deleted).toBe(true);
});

test("a shop can neither read nor delete another shop's item", async () => {
  const item = await createTestItem((await createTestShop(server)).client);
  const { client: otherClient } = await createTestShop(server);

  expectError(await otherClient.get(`/items/${item.id}`), 404, 'not_found');
  expectError(await otherClient.delete(`/items/${item.id}`), 404, 'not_found');
});

test("saving under another shop's item id leaves that item unchanged", async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client);
  const { client: otherClient } = await createTestShop(server);

  await otherClient.put(`/items/${item.id}`, { ...itemInput, name: 'Khác' });

  expect((await client.get(`/items/${item.id}`)).body).toEqual(item);
});
