import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { expect, test } from 'vitest';
import { getSuccessBody, type ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { createTestApplication } from '../../../test/displayApplications';
import { createSigningShop, createTestInvoice } from '../../../test/invoices';
import { createTestItem } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { buildSale, uploadSales } from '../../../test/sales';
import { listShopTables } from './listShopTables';

const server = await createTestServer();

// Represents the table of a later feature.
await server.database.execute(sql`
  create table later_features (shop_id uuid not null, note text, encrypted_key text, pin_hash text)`);

async function downloadExport(client: ApiClient): Promise<Unzipped> {
  return unzipSync(getSuccessBody(await client.get<Buffer>('/account/export')));
}

function parseFile(files: Unzipped, name: string): unknown {
  return JSON.parse(strFromU8(files[name] ?? new Uint8Array()));
}

test('the export holds the user and the shop', async () => {
  const { client, user } = await createTestShop(server);

  expect(parseFile(await downloadExport(client), 'account.json')).toMatchObject({
    user: { phone: user.phone, displayName: 'Lan' },
    shop: { name: 'Tạp hóa Lan', address: '12 Lê Lợi' },
  });
});

test('every shop-owned table has a file, apart from the change feed and the photos', async () => {
  const files = await downloadExport((await createTestShop(server)).client);

  const missingTables = (await listShopTables(server.database)).filter(table => !files[`${table.name}.json`]);

  expect(missingTables.map(table => table.name)).toEqual(['changes', 'display_photos']);
});

test("the export holds only this shop's rows, with their text unchanged", async () => {
  const { client } = await createTestShop(server);
  await createTestItem(client, { name: 'Nước mắm "Đệ Nhị" \\ =1+1' });
  await createTestItem((await createTestShop(server)).client);

  expect(parseFile(await downloadExport(client), 'items.json')).toMatchObject([{ name: 'Nước mắm "Đệ Nhị" \\ =1+1' }]);
});

test('a table that spans several fetches is complete', async () => {
  const { client } = await createTestShop(server);
  for (const saleCount of [500, 1]) {
    await uploadSales(
      client,
      Array.from({ length: saleCount }, () => buildSale()),
    );
  }

  expect(parseFile(await downloadExport(client), 'sales.json')).toHaveLength(501);
});

test('a shelf photo is exported as its JPEG file', async () => {
  const { client } = await createTestShop(server);
  const { id, photoUrl } = await createTestApplication(client);

  const files = await downloadExport(client);

  expect(Buffer.from(files[`display_photos/${id}.jpg`] ?? [])).toEqual((await client.get(photoUrl)).body);
});

test("the export holds the signed XML of this shop's invoices, and not of another shop with its tax code", async () => {
  const { client, taxCode } = await createSigningShop(server);
  const { id } = await createTestInvoice(server, client);
  await createTestInvoice(server, (await createSigningShop(server, { taxCode })).client);
  const xml = String(getSuccessBody(await client.get<Buffer>(`/invoices/${id}/xml`)));

  expect(parseFile(await downloadExport(client), 'invoice_archive.json')).toMatchObject([{ number: 1, xml }]);
});

test('encrypted and hashed columns are omitted', async () => {
  const { client, shop } = await createTestShop(server);
  await server.database.execute(sql`insert into later_features values (${shop.id}, 'Note', 'key', 'hash')`);

  expect(parseFile(await downloadExport(client), 'later_features.json')).toEqual([{ shop_id: shop.id, note: 'Note' }]);
});

test("a signature is exported without its key or the owner's full ID number", async () => {
  const files = await downloadExport((await createSigningShop(server)).client);

  const text = JSON.stringify(parseFile(files, 'signature_requests.json'));

  expect(text).toContain('Hộ kinh doanh Lan');
  expect(text).not.toMatch(/private_key|PRIVATE KEY|encrypted|079175004321/);
});

test('every shop-owned column that names a credential is encrypted or hashed', async () => {
  const columnNames = (await listShopTables(server.database)).flatMap(table => table.columnNames);

  const credentialNames = columnNames.filter(name => /token|secret|password|private/.test(name));

  expect(credentialNames.filter(name => !name.startsWith('encrypted_') && !name.endsWith('_hash'))).toEqual([]);
});
