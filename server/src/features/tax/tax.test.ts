import type { TaxSummary } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { ApiClient } from '../../../test/ApiClient';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';
import { createTestSale } from '../../../test/sales';
import type { ServiceRequest } from './schemas';

const server = await createTestServer();

async function getSummary(client: ApiClient, period: string): Promise<TaxSummary> {
  return (await client.get<TaxSummary>(`/tax/summary?period=${period}`)).body;
}

describe('the summary', () => {
  test('holds revenue and collected VAT, and a household below the threshold owes nothing', async () => {
    const { client } = await createTestShop(server);
    await createTestSale(client, { lines: [{}, {}, {}] });

    expect(await getSummary(client, '2027-Q1')).toMatchObject({
      revenueVnd: 30_000,
      collectedVatVnd: 2_223,
      estimate: { isExempt: true, totalVnd: 0 },
    });
  });

  test('counts a sale made on 31 March at 21:00 and synced on 2 April in quarter 1', async () => {
    const { client } = await createTestShop(server);
    server.clock.setTime('2027-04-02T09:00:00+07:00');
    await createTestSale(client, { createdAt: '2027-03-31T21:00:00+07:00' });

    expect(await getSummary(client, '2027-Q1')).toMatchObject({ revenueVnd: 10_000 });
    expect(await getSummary(client, '2027-Q2')).toMatchObject({ revenueVnd: 0 });
  });

  test('excludes a voided sale', async () => {
    const { client } = await createTestShop(server);
    const sale = await createTestSale(client);
    await client.post(`/sales/${sale.id}/void`, { reason: 'Nhầm giá' });

    expect(await getSummary(client, '2027')).toMatchObject({ revenueVnd: 0, collectedVatVnd: 0 });
  });

  test("excludes another shop's revenue", async () => {
    const { client: otherClient } = await createTestShop(server);
    await createTestSale(otherClient);
    await otherClient.put('/tax/outside-revenues/2027-Q1', { revenueVnd: 5_000 });
    const { client } = await createTestShop(server);

    expect(await getSummary(client, '2027')).toMatchObject({ revenueVnd: 0 });
  });

  test('charges VAT from quarter 1 when the previous year exceeded the threshold', async () => {
    const { client } = await createTestShop(server);
    await createTestSale(client, { createdAt: '2026-06-01T09:00:00Z', lines: [{ unitPriceVnd: 1_200_000_000 }] });
    await createTestSale(client, { lines: [{ unitPriceVnd: 400_000_000 }] });

    expect(await getSummary(client, '2027-Q1')).toMatchObject({ estimate: { vatVnd: 4_000_000 } });
  });

  test('has no estimate for a company', async () => {
    const { client } = await createTestShop(server);
    await client.patch('/shop', { taxRegime: 'company' });

    expect(await getSummary(client, '2027')).toMatchObject({ estimate: null });
  });

  test('rejects quarter 5', async () => {
    const { client } = await createTestShop(server);

    expectError(await client.get('/tax/summary?period=2027-Q5'), 400, 'validation_failed');
  });
});

describe('outside revenue', () => {
  test("replaces the quarter's earlier amount", async () => {
    const { client } = await createTestShop(server);
    await client.put('/tax/outside-revenues/2027-Q1', { revenueVnd: 5_000_000 });
    await client.put('/tax/outside-revenues/2027-Q1', { revenueVnd: 2_000_000_000 });

    expect(await getSummary(client, '2027')).toMatchObject({
      revenueVnd: 2_000_000_000,
      estimate: { totalVnd: 23_500_000 },
    });
  });

  test('reaches other phones through the change feed', async () => {
    const { client } = await createTestShop(server);
    await client.put('/tax/outside-revenues/2027-Q1', { revenueVnd: 5_000_000 });

    expect((await pullChanges(client)).records.outsideRevenues).toEqual([{ id: '2027-Q1', revenueVnd: 5_000_000 }]);
  });
});

describe('a service request', () => {
  const declaration = { type: 'declaration', period: '2027-Q1' };

  test("opens a ticket with the period's figures and the note", async () => {
    const { client } = await createTestShop(server);
    await createTestSale(client, { lines: [{ unitPriceVnd: 2_000_000_000 }] });

    const { body } = await client.post<ServiceRequest>('/tax/service-requests', {
      id: randomUUID(),
      ...declaration,
      note: 'Gọi buổi chiều',
    });

    const { tickets, ticketMessages } = (await pullChanges(client)).records;
    expect(tickets).toMatchObject([{ id: body.ticketId, subject: 'Kê khai thuế quý 1/2027' }]);
    expect(ticketMessages?.[0]?.text.split('\n').slice(-4)).toEqual([
      'Doanh thu: 2.000.000.000\u00a0₫',
      'Thuế GTGT ước tính: 20.000.000\u00a0₫',
      'Thuế TNCN ước tính: 3.500.000\u00a0₫',
      'Ghi chú: Gọi buổi chiều',
    ]);
  });

  test('opens one ticket when it is sent twice at once', async () => {
    const { client } = await createTestShop(server);
    const request = { id: randomUUID(), ...declaration };

    await Promise.all([client.post('/tax/service-requests', request), client.post('/tax/service-requests', request)]);

    expect((await pullChanges(client)).records.tickets).toHaveLength(1);
  });

  test('is rejected when its id is known with another period', async () => {
    const { client } = await createTestShop(server);
    const request = { id: randomUUID(), ...declaration };
    await client.post('/tax/service-requests', request);

    const response = await client.post('/tax/service-requests', { ...request, period: '2026-Q4' });

    expectError(response, 409, 'tax_request_conflict');
  });

  test('for a finalization is rejected with a quarter', async () => {
    const { client } = await createTestShop(server);
    const request = { id: randomUUID(), type: 'finalization', period: '2027-Q1' };

    expectError(await client.post('/tax/service-requests', request), 400, 'validation_failed');
  });
});
