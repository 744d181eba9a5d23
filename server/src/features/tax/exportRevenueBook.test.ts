import { listDates } from '@tiemloc/domain';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { getSuccessBody, type ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';
import { buildSale, createTestSale, uploadSales } from '../../../test/sales';

const server = await createTestServer();

async function downloadBook(client: ApiClient, period: string, format: string): Promise<Buffer> {
  return getSuccessBody(await client.get<Buffer>(`/tax/book?period=${period}&format=${format}`));
}

/** Returns the filled cells of each row. */
async function readBookRows(client: ApiClient, period: string): Promise<unknown[][]> {
  const rows = await readSheet(await downloadBook(client, period, 'xlsx'));
  return rows.map(row => row.filter(cell => cell !== null));
}

async function readPdfPages(client: ApiClient, period: string): Promise<string[]> {
  return (await extractText(new Uint8Array(await downloadBook(client, period, 'pdf')))).text;
}

async function readAmountRows(client: ApiClient, period: string): Promise<unknown[][]> {
  return (await readBookRows(client, period)).filter(row => typeof row.at(-1) === 'number');
}

test('an exempt shop gets S1a-HKD with a row for each day and a total', async () => {
  const { client } = await createTestShop(server);
  await createTestSale(client);
  await createTestSale(client);
  await createTestSale(client, { createdAt: '2027-01-02T09:00:00+07:00' });

  expect(await readBookRows(client, '2027')).toContainEqual(['Mẫu số S1a-HKD']);
  expect(await readAmountRows(client, '2027')).toEqual([
    ['02/01/2027', 'Doanh thu bán hàng trong ngày (1 đơn)', 10_000],
    ['10/01/2027', 'Doanh thu bán hàng trong ngày (2 đơn)', 20_000],
    ['Tổng cộng', 30_000],
  ]);
});

test('a taxed shop gets S2a-HKD with its outside revenue and both taxes', async () => {
  const { client } = await createTestShop(server);
  await createTestSale(client, { lines: [{ unitPriceVnd: 2_000_000_000 }] });
  await client.put('/tax/outside-revenues/2027-Q1', { revenueVnd: 555_000_000 });

  expect(await readBookRows(client, '2027')).toContainEqual(['Mẫu số S2a-HKD']);
  expect(await readAmountRows(client, '2027')).toEqual([
    ['BK20270110', '10/01/2027', 'Doanh thu bán hàng trong ngày (1 đơn)', 2_000_000_000],
    ['Doanh thu ghi ngoài ứng dụng, quý 1/2027', 555_000_000],
    ['Tổng cộng', 2_555_000_000],
    ['Thuế GTGT', 25_550_000],
    ['Thuế TNCN', 5_442_500],
    ['Tổng số thuế GTGT phải nộp', 25_550_000],
    ['Tổng số thuế TNCN phải nộp', 5_442_500],
  ]);
});

test("a sale made on 31 March at 21:00 and synced on 2 April is in quarter 1's book only", async () => {
  const { client } = await createTestShop(server);
  server.clock.setTime('2027-04-02T09:00:00+07:00');
  await createTestSale(client, { createdAt: '2027-03-31T21:00:00+07:00' });

  expect(await readAmountRows(client, '2027-Q1')).toContainEqual(['Tổng cộng', 10_000]);
  expect(await readAmountRows(client, '2027-Q2')).toEqual([['Tổng cộng', 0]]);
});

test("markup and a formula in the shop's details stay text in xlsx", async () => {
  const { client } = await createTestShop(server, { name: '<b>&', address: '=1+1' });

  expect(await readBookRows(client, '2027')).toEqual(
    expect.arrayContaining([['HỘ, CÁ NHÂN KINH DOANH: <b>&'], ['Địa chỉ: =1+1, Hồ Chí Minh']]),
  );
});

test("markup and a formula in the shop's details stay text in PDF", async () => {
  const { client } = await createTestShop(server, { name: '<b>&', address: '=1+1' });

  const text = (await readPdfPages(client, '2027')).join();

  expect(text).toContain('KINH DOANH: <b>&');
  expect(text).toContain('Địa chỉ: =1+1, Hồ Chí Minh');
});

test('a PDF of several pages repeats the column titles and ends with the total', async () => {
  const { client } = await createTestShop(server);
  await uploadSales(
    client,
    listDates('2026-10-01', '2026-11-19').map(date => buildSale({ createdAt: `${date}T03:00:00Z` })),
  );

  const pages = await readPdfPages(client, '2026-Q4');

  expect(pages).toHaveLength(2);
  expect(pages[1]).toMatch(/^Ngày tháng Diễn giải Số tiền[^]*Tổng cộng 500\.000/);
});

test('a company has no household book', async () => {
  const { client } = await createTestShop(server);
  await client.patch('/shop', { taxRegime: 'company' });

  expectError(await client.get('/tax/book?period=2027&format=pdf'), 422, 'tax_book_unavailable');
});

test('a year before the first rules has no book', async () => {
  const { client } = await createTestShop(server);

  expectError(await client.get('/tax/book?period=2025&format=xlsx'), 422, 'tax_book_unavailable');
});
