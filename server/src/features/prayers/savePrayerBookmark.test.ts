import { expect, test } from 'vitest';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';

const server = await createTestServer();

test('the change feed returns the latest state of a bookmark', async () => {
  const { client } = await createTestShop(server);
  await client.put('/prayer-bookmarks/ong-tao', { isBookmarked: true });
  await client.put('/prayer-bookmarks/ong-tao', { isBookmarked: false });

  expect((await pullChanges(client)).records.prayerBookmarks).toEqual([{ id: 'ong-tao', isBookmarked: false }]);
});

test('an unknown prayer is rejected', async () => {
  const { client } = await createTestShop(server);

  expectError(await client.put('/prayer-bookmarks/unknown', { isBookmarked: true }), 400, 'validation_failed');
});
