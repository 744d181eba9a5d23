import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createTestItem, itemInput } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { findItemIdsByBarcode, findItemIdsByName } from './findItemIds';

const server = await createTestServer();

// As in a database with the C locale, where lower() changes only ASCII letters.
await server.database.execute(sql`alter table items alter column name type text collate "C"`);

test('a name is found in either case of every Vietnamese letter', async () => {
  const { client, shop } = await createTestShop(server);
  const name = 'ĐÀÁẢÃẠĂẰẮẲẴẶÂẦẤẨẪẬÈÉẺẼẸÊỀẾỂỄỆÌÍỈĨỊÒÓỎÕỌÔỒỐỔỖỘƠỜỚỞỠỢÙÚỦŨỤƯỪỨỬỮỰỲÝỶỸỴ';
  const { id } = await createTestItem(client, { name });

  expect(await findItemIdsByName(server.database, shop.id, [name.toLowerCase()])).toEqual([id]);
});

test('a barcode that an edit adds is found', async () => {
  const { client, shop } = await createTestShop(server);
  const { id } = await createTestItem(client, { barcodes: ['111'] });

  await client.put(`/items/${id}`, { ...itemInput, barcodes: ['111', '222', '222'] });

  expect(await findItemIdsByBarcode(server.database, shop.id, ['222'])).toEqual([id]);
});

test("another shop's barcode is not found", async () => {
  await createTestItem((await createTestShop(server)).client, { barcodes: ['111'] });
  const { shop } = await createTestShop(server);

  expect(await findItemIdsByBarcode(server.database, shop.id, ['111'])).toEqual([]);
});
