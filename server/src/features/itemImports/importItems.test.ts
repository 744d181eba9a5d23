import { expect, test } from 'vitest';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { importFile, previewFile } from '../../../test/itemImports';
import { createTestItem, getStock, itemInput } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { createTestSale } from '../../../test/sales';

const server = await createTestServer();
const fileText = 'Tên hàng,ĐVT,Giá bán,Giá vốn,Tồn kho,Mã vạch\nCoca-Cola lon,lon,11000,8000,48,111';

test('the item, its stock and its cost reach the change feed', async () => {
  const { client } = await createTestShop(server);

  await importFile(client, fileText);

  expect((await pullChanges(client)).records).toMatchObject({
    items: [{ name: 'Coca-Cola lon', sellPriceVnd: 11_000, barcodes: ['111'] }],
    stockLevels: [{ stockThousandths: 48_000, costVnd: 8000 }],
  });
});

test('importing the same file after a sale and an edit changes nothing', async () => {
  const { client } = await createTestShop(server);
  const itemId = (await importFile(client, fileText)).items[0]?.id ?? '';
  await createTestSale(client, { lines: [{ itemId, qty: 3 }] });
  await client.put(`/items/${itemId}`, { ...itemInput, name: 'Coca', barcodes: [] });
  const previousPage = await pullChanges(client);

  await importFile(client, fileText);

  expect((await pullChanges(client, previousPage)).cursor).toBe(previousPage.cursor);
  expect(await getStock(client, itemId)).toBe(45);
});

test('two previews that are applied at once create the item and its stock once', async () => {
  const { client } = await createTestShop(server);
  const previews = [await previewFile(client, fileText), await previewFile(client, fileText)];

  await Promise.all(previews.map(({ items }) => client.post('/item-imports', { items })));

  expect((await pullChanges(client)).records.stockLevels).toMatchObject([{ stockThousandths: 48_000 }]);
});

test('a stored item takes the price, and keeps its stock and the values that the file lacks', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { stock: 5, category: 'Nước ngọt', barcodes: ['999'] });

  await importFile(client, fileText);

  expect((await client.get(`/items/${item.id}`)).body).toMatchObject({
    sellPriceVnd: 11_000,
    stock: 5,
    vatRate: 8,
    category: 'Nước ngọt',
    barcodes: ['999', '111'],
  });
});

test('a barcode identifies a stored item with another name', async () => {
  const { client } = await createTestShop(server);
  const item = await createTestItem(client, { name: 'Coca', barcodes: ['111'] });

  expect((await previewFile(client, fileText)).items).toMatchObject([{ id: item.id, status: 'updated' }]);
});

test("a barcode of another item's selling unit is a row error", async () => {
  const { client } = await createTestShop(server);
  const sellingUnits = [{ unit: 'thùng', factor: 24, sellPriceVnd: 1, barcodes: ['111'] }];
  await createTestItem(client, { name: 'Pepsi', sellingUnits });

  expect((await previewFile(client, fileText)).rowErrors).toMatchObject([
    { code: 'barcode_taken', otherItemName: 'Pepsi' },
  ]);
});

test('a deleted item is imported as a new one', async () => {
  const { client } = await createTestShop(server);
  await client.delete(`/items/${(await importFile(client, fileText)).items[0]?.id}`);

  await importFile(client, fileText);

  expect((await pullChanges(client)).records.items).toMatchObject([{ deleted: true }, { deleted: false }]);
});

test('an item that replaced two deleted ones is found after a rename and a change of its row', async () => {
  const { client } = await createTestShop(server);
  const importItem = async (): Promise<string | undefined> => (await importFile(client, fileText)).items[0]?.id;
  await client.delete(`/items/${await importItem()}`);
  await client.delete(`/items/${await importItem()}`);
  const id = await importItem();
  await client.put(`/items/${id}`, { ...itemInput, name: 'Coca', barcodes: [] });

  const { items } = await previewFile(client, fileText.replace('11000', '12000'));

  expect(items).toMatchObject([{ id, status: 'updated' }]);
});

test('an item that the owner created is found by its imported row after a rename', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestItem(client);
  await importFile(client, fileText);
  await client.put(`/items/${id}`, { ...itemInput, name: 'Coca', barcodes: [] });

  expect((await previewFile(client, fileText)).items).toMatchObject([{ id, status: 'unchanged' }]);
});

test("another shop's import of the same file has no effect", async () => {
  await importFile((await createTestShop(server)).client, fileText);

  expect((await previewFile((await createTestShop(server)).client, fileText)).items).toMatchObject([{ status: 'new' }]);
});
