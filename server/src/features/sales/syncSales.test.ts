import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestItem, getStock, itemInput } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { recordStatements } from '../../../test/recordStatements';
import { buildSale, buildSaleLine, createTestSale, getDayTotals, uploadSales } from '../../../test/sales';
import type { Sale } from './schemas';

const server = await createTestServer();

describe('idempotency', () => {
  test('a retry after a lost response is accepted and counts once', async () => {
    const { client } = await createTestShop(server);
    const item = await createTestItem(client, { stock: 10 });
    const sale = buildSale({ lines: [{ itemId: item.id, qty: 2 }] });
    await uploadSales(client, [sale]);

    expect(await uploadSales(client, [sale])).toEqual([{ id: sale.id, status: 'accepted' }]);
    expect(await getStock(client, item.id)).toBe(8);
    expect(await getDayTotals(client)).toMatchObject({ saleCount: 1, salesVnd: 20_000 });
  });

  test('concurrent replays are all accepted and count once', async () => {
    const { client } = await createTestShop(server);
    const sale = buildSale();

    const results = await Promise.all(Array.from({ length: 20 }, () => uploadSales(client, [sale])));

    expect(results.flat()).toEqual(Array(20).fill({ id: sale.id, status: 'accepted' }));
    expect(await getDayTotals(client)).toMatchObject({ saleCount: 1 });
  });

  test('an id repeated in one batch, in either letter case, counts once', async () => {
    const { client } = await createTestShop(server);
    const sale = buildSale();

    const results = await uploadSales(client, [sale, { ...sale, id: sale.id.toUpperCase() }]);

    expect(results).toEqual([
      { id: sale.id, status: 'accepted' },
      { id: sale.id.toUpperCase(), status: 'accepted' },
    ]);
    expect(await getDayTotals(client)).toMatchObject({ saleCount: 1 });
  });

  test('two identical carts with different ids are two sales', async () => {
    const { client } = await createTestShop(server);

    await uploadSales(client, [buildSale(), buildSale()]);

    expect(await getDayTotals(client)).toMatchObject({ saleCount: 2 });
  });

  test('a batch of 50 that overlaps 20 stored sales leaves 50', async () => {
    const { client } = await createTestShop(server);
    const sales = Array.from({ length: 50 }, () => buildSale());
    await uploadSales(client, sales.slice(0, 20));

    await uploadSales(client, sales);

    expect(await getDayTotals(client)).toMatchObject({ saleCount: 50 });
  });

  test('a known id with different lines is rejected and changes nothing', async () => {
    const { client } = await createTestShop(server);
    const sale = await createTestSale(client);

    const results = await uploadSales(client, [buildSale({ id: sale.id, lines: [{ qty: 2 }] })]);

    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'sale_conflict' } }]);
    expect((await client.get(`/sales/${sale.id}`)).body).toEqual(sale);
  });
});

describe('invalid sales', () => {
  test.each<[string, unknown, string]>([
    ['quantity 0', buildSale({ lines: [{ qty: 0 }] }), 'sale_quantity_invalid'],
    ['no lines', buildSale({ lines: [] }), 'sale_empty'],
    ['four decimals', buildSale({ lines: [{ qty: 0.0001 }] }), 'validation_failed'],
    ['NUL in a name', buildSale({ lines: [{ name: 'a\0b' }] }), 'validation_failed'],
    ['an unpaired surrogate', buildSale({ lines: [{ name: 'a\ud800' }] }), 'validation_failed'],
    ['501 lines', buildSale({ lines: Array.from({ length: 501 }, () => ({})) }), 'validation_failed'],
    ['a total above the limit', buildSale({ lines: [{ qty: 1e6, unitPriceVnd: 1e11 }] }), 'sale_too_large'],
    ['a discount above the subtotal', buildSale({ discountVnd: 10_001 }), 'sale_discount_too_large'],
    ['credit without a customer', buildSale({ creditVnd: 5000 }), 'sale_credit_invalid'],
    ['30 February', buildSale({ createdAt: '2027-02-30T00:00:00Z' }), 'validation_failed'],
    ['text as its time', buildSale({ createdAt: '2027 was the year' }), 'validation_failed'],
    ['no content', null, 'validation_failed'],
  ])('a sale with %s fails only itself', async (_description, invalidSale, expectedCode) => {
    const { client } = await createTestShop(server);

    const results = await uploadSales(client, [buildSale(), invalidSale, buildSale()]);

    expect(results).toMatchObject([
      { status: 'accepted' },
      { status: 'rejected', error: { code: expectedCode } },
      { status: 'accepted' },
    ]);
    expect(await getDayTotals(client)).toMatchObject({ saleCount: 2 });
  });

  test('a sale nested within the depth limit fails only itself', async () => {
    const { client } = await createTestShop(server);
    const body = `{"sales":[{"lines":${'['.repeat(25)}${']'.repeat(25)}},${JSON.stringify(buildSale())}]}`;

    const response = await client.sendRequest('/sales/sync', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body,
    });

    expect(response.body).toMatchObject({ results: [{ status: 'rejected' }, { status: 'accepted' }] });
  });

  test('a sale whose cost of goods exceeds the limit fails only itself', async () => {
    const { client } = await createTestShop(server);
    const line = buildSaleLine({ qty: 1_000_000, factor: 10, unitPriceVnd: 1, costVnd: 100_000_000_000 });

    const response = await client.post('/sales/sync', { sales: [buildSale({ lines: [line] }), buildSale()] });

    expect(response.body).toMatchObject({ results: [{ error: { code: 'sale_too_large' } }, { status: 'accepted' }] });
  });

  test('a batch of 501 sales is rejected whole', async () => {
    const { client } = await createTestShop(server);
    const sales = Array.from({ length: 501 }, () => buildSale());

    expectError(await client.post('/sales/sync', { sales }), 400, 'validation_failed');
  });
});

describe('totals', () => {
  test('a sale needs only its required fields', async () => {
    const { client } = await createTestShop(server);
    const { id, payMethod, source, createdAt } = buildSale();
    const lines = [{ name: 'Đá', qty: 1.005, unitPriceVnd: 18_500, vatRate: 0 }];

    await uploadSales(client, [{ id, lines, payMethod, source, createdAt }]);

    expect((await client.get(`/sales/${id}`)).body).toMatchObject({ totalVnd: 18_593, status: 'completed' });
  });

  test('VAT is rounded per line', async () => {
    const { client } = await createTestShop(server);

    expect(await createTestSale(client, { lines: [{}, {}, {}] })).toMatchObject({ totalVnd: 30_000, vatVnd: 2223 });
  });

  test('a sale keeps its price and VAT rate when the item has changed', async () => {
    const { client } = await createTestShop(server);
    const item = await createTestItem(client, { sellPriceVnd: 108_000, vatRate: 8 });
    await client.put(`/items/${item.id}`, { ...itemInput, sellPriceVnd: 120_000, vatRate: 10 });

    const sale = await createTestSale(client, { lines: [{ itemId: item.id, unitPriceVnd: 108_000, vatRate: 8 }] });

    expect(sale).toMatchObject({ totalVnd: 108_000, vatVnd: 8000 });
  });

  test('a sale of a deleted or unknown item is accepted', async () => {
    const { client } = await createTestShop(server);
    const item = await createTestItem(client);
    await client.delete(`/items/${item.id}`);

    const sale = await createTestSale(client, { lines: [{ itemId: item.id }, { itemId: randomUUID() }] });

    expect(sale.totalVnd).toBe(20_000);
  });

  test('billions of VND are exact', async () => {
    const { client } = await createTestShop(server);

    await createTestSale(client, { lines: [{ qty: 3, unitPriceVnd: 9_000_000_001, vatRate: 10 }] });

    expect(await getDayTotals(client)).toMatchObject({ salesVnd: 27_000_000_003, vatVnd: 2_454_545_455 });
  });
});

test.each(['1970-01-01T00:00:00.000Z', '1900-01-01T00:00:00.000Z', '2099-12-31T23:59:59.999Z'])(
  'a sale from a device whose clock reads %s keeps that time',
  async createdAt => {
    const { client } = await createTestShop(server);

    expect(await createTestSale(client, { createdAt })).toMatchObject({ createdAt });
  },
);

test("a date's list holds its UTC+7 sales, newest first", async () => {
  const { client } = await createTestShop(server);
  const times = ['2027-01-09T16:59:59Z', '2027-01-09T17:00:00Z', '2027-01-10T16:59:59Z', '2027-01-10T17:00:00Z'];
  await uploadSales(
    client,
    times.map(createdAt => buildSale({ createdAt })),
  );

  const { body } = await client.get<{ sales: Sale[] }>('/sales?date=2027-01-10');

  expect(body.sales.map(sale => sale.createdAt)).toEqual(['2027-01-10T16:59:59.000Z', '2027-01-09T17:00:00.000Z']);
});

test.each([1, 500])('a batch of %i sales takes 10 round trips', async saleCount => {
  const { accessToken } = await createTestShop(server);
  const sales = Array.from({ length: saleCount }, () =>
    buildSale({ lines: [1, 2, 3].map(() => buildSaleLine({ itemId: randomUUID() })) }),
  );

  expect(await recordStatements(server, accessToken, client => uploadSales(client, sales))).toHaveLength(10);
});

describe('shop isolation', () => {
  test("a shop cannot read another shop's sales", async () => {
    const sale = await createTestSale((await createTestShop(server)).client);
    const { client: otherClient } = await createTestShop(server);

    expectError(await otherClient.get(`/sales/${sale.id}`), 404, 'not_found');
    expect((await otherClient.get('/sales?date=2027-01-10')).body).toEqual({ sales: [] });
  });

  test("a sale that uses another shop's ids changes nothing there", async () => {
    const { client, shop } = await createTestShop(server);
    const item = await createTestItem(client, { stock: 10 });
    const sale = await createTestSale(client);
    const { client: otherClient } = await createTestShop(server);

    await uploadSales(otherClient, [{ ...buildSale({ id: sale.id, lines: [{ itemId: item.id }] }), shopId: shop.id }]);

    expect((await client.get(`/sales/${sale.id}`)).body).toEqual(sale);
    expect(await getStock(client, item.id)).toBe(10);
  });
});
