import { expect, test } from 'vitest';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { createTestItem } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { recordRestore } from './recordRestore';

const server = await createTestServer();

test('the feed returns the id of the latest restore', async () => {
  const { client } = await createTestShop(server);
  await recordRestore(server);

  const restoreId = await recordRestore(server);

  expect((await pullChanges(client)).restoreId).toBe(restoreId);
});

test('a device whose cursor is ahead of the restored counter receives new changes', async () => {
  const { client } = await createTestShop(server);
  await recordRestore(server);

  const item = await createTestItem(client);

  expect((await pullChanges(client, { cursor: 5000, saleCursor: 5000 })).records.items).toMatchObject([
    { id: item.id },
  ]);
});

test('the feed returns a shop that never changed', async () => {
  const { client, shop } = await createTestShop(server);

  await recordRestore(server);

  expect((await pullChanges(client)).records).toEqual({ shops: [shop] });
});
