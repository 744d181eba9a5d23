import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { getSuccessBody, type ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { buildDebtEntry, createTestCustomer } from '../../../test/customers';
import { expectError } from '../../../test/expectError';
import { previewFile } from '../../../test/itemImports';
import { createTestItem } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { postReturn } from '../../../test/returns';
import { createTestSale } from '../../../test/sales';

const server = await createTestServer();
const itemFields = {
  name: '=1+1',
  category: 'Nước ngọt',
  stock: 1.234,
  barcodes: ['0012345678905', '8934563138165'],
  sellingUnits: [{ unit: 'thùng', factor: 24, sellPriceVnd: 230_000, barcodes: ['00123'] }],
};

async function downloadFile(client: ApiClient, path: string): Promise<Buffer> {
  return getSuccessBody(await client.get<Buffer>(path));
}

/** Returns each sheet's rows without the header. */
async function downloadRows(client: ApiClient, path: string): Promise<Record<string, unknown[][]>> {
  const sheets = await readExcelFile(await downloadFile(client, path));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data.slice(1)]));
}

test('the item export imports back unchanged, also with repeated names', async () => {
  const { client } = await createTestShop(server);
  await createTestItem(client, itemFields);
  await createTestItem(client, { name: 'Tổng' });
  await createTestItem(client, { name: 'Hai  khoảng trắng' });
  await createTestItem(client, { name: 'Hai  khoảng trắng' });

  expect(await previewFile(client, await downloadFile(client, '/exports/items'))).toMatchObject({
    items: Array(4).fill({ status: 'unchanged' }),
    rowErrors: [],
  });
});

test('another shop reads every field from the item export, leading zeros included', async () => {
  const { client } = await createTestShop(server);
  await createTestItem(client, itemFields);

  const preview = await previewFile(
    (await createTestShop(server)).client,
    await downloadFile(client, '/exports/items'),
  );

  expect(preview.items).toMatchObject([{ ...itemFields, unit: 'lon', sellPriceVnd: 10_000, vatRate: 8 }]);
});

test('=1+1 is not written as a formula', async () => {
  const { client } = await createTestShop(server);
  await createTestItem(client, itemFields);

  const xmlFiles = Object.values(unzipSync(await downloadFile(client, '/exports/items')));
  const xml = xmlFiles.map(file => strFromU8(file)).join('');

  expect(xml).toContain('<t>=1+1</t>');
  expect(xml).not.toContain('<f>');
});

test("the sales export covers the range in Vietnam's time, with voided sales apart", async () => {
  const { client } = await createTestShop(server);
  await createTestSale(client, { createdAt: '2026-12-31T23:59:00+07:00' });
  const createdAt = '2027-01-01T00:00:00+07:00';
  await createTestSale(client, { createdAt, receiptNumber: 'A1', lines: [{ qty: 2 }], discountVnd: 1000 });
  await client.post(`/sales/${(await createTestSale(client, { createdAt })).id}/void`, { reason: 'Nhầm' });

  expect(await downloadRows(client, '/exports/sales?from=2027-01-01&to=2027-01-31')).toMatchObject({
    'Đơn bán': [['01/01/2027', '00:00', 'A1', null, 1000, 19_000, 0, 'Tiền mặt']],
    'Chi tiết': [['01/01/2027', '00:00', 'A1', 'Coca-Cola lon', 'lon', 2, 10_000, 19_000]],
    'Đơn đã hủy': [['01/01/2027', '00:00', null, null, 0, 10_000, 0, 'Tiền mặt', 'Nhầm']],
  });
});

test('the sales export lists a return with its refund', async () => {
  const { client } = await createTestShop(server);
  getSuccessBody(await postReturn(client, (await createTestSale(client, { lines: [{ qty: 2 }] })).id));

  const [row] = (await downloadRows(client, '/exports/sales?from=2027-01-10&to=2027-01-10'))['Trả hàng'] ?? [];

  expect(row?.slice(3)).toEqual(['Coca-Cola lon', 'lon', 1, 10_000]);
});

test('a sales range above 31 days is rejected', async () => {
  const { client } = await createTestShop(server);

  expectError(await client.get('/exports/sales?from=2027-01-01&to=2027-02-01'), 400, 'validation_failed');
});

test('the debt export has the balance after a credit sale and a repayment', async () => {
  const { client } = await createTestShop(server);
  const customerId = (await createTestCustomer(client)).id;
  await createTestSale(client, { lines: [{ qty: 15 }], customerId, creditVnd: 100_000 });
  getSuccessBody(await client.post('/debt-entries', buildDebtEntry(customerId)));

  expect((await downloadRows(client, '/exports/debts'))['Sổ nợ']).toEqual([['Chị Lan', null, 40_000]]);
});
