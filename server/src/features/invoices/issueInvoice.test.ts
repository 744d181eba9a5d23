import { describe, expect, test } from 'vitest';
import { getSuccessBody } from '../../../test/ApiClient';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { FAKE_REJECTION_MESSAGE } from '../../../test/FakeInvoiceIssuer';
import { createSigningShop, createTestInvoice, fetchInvoice } from '../../../test/invoices';
import { createTestShop } from '../../../test/owners';
import { runDueJobs } from '../../../test/runDueJobs';
import { buildSale, createTestSale, uploadSales } from '../../../test/sales';
import type { Invoice, InvoicePage } from './schemas';

const server = await createTestServer();

describe('preconditions', () => {
  test('a shop without a signature cannot issue', async () => {
    const { client } = await createTestShop(server, { taxCode: '0312345673' });

    expectError(
      await client.post('/invoices', { saleId: (await createTestSale(client)).id }),
      409,
      'signature_required',
    );
  });

  test('a signature ends after its last day in Vietnam', async () => {
    const { client } = await createSigningShop(server);
    const saleId = (await createTestSale(client)).id;
    server.clock.setTime('2028-01-10T17:00:00Z');

    expectError(await client.post('/invoices', { saleId }), 409, 'signature_required');
  });

  test.each([
    [null, 'tax_code_required'],
    ['0312345673', 'signature_tax_code_mismatch'],
  ])('the tax code %s gives %s', async (taxCode, expectedCode) => {
    const { client } = await createSigningShop(server);
    await client.patch('/shop', { taxCode });

    expectError(await client.post('/invoices', { saleId: (await createTestSale(client)).id }), 409, expectedCode);
  });

  test('a voided sale cannot be invoiced', async () => {
    const { client } = await createSigningShop(server);
    const saleId = (await createTestSale(client)).id;
    await client.post(`/sales/${saleId}/void`, { reason: 'Nhầm' });

    expectError(await client.post('/invoices', { saleId }), 409, 'invoice_sale_voided');
  });

  test("a buyer's tax code needs a name", async () => {
    const { client } = await createSigningShop(server);
    const input = { saleId: (await createTestSale(client)).id, buyerTaxCode: '0312345673' };

    expect((await client.post('/invoices', input)).status).toBe(400);
  });
});

describe('attempts', () => {
  test('a new invoice is pending, without a number or a PDF', async () => {
    const { client } = await createSigningShop(server, { mode: 'pending' });

    const invoice = await createTestInvoice(server, client);

    expect(invoice).toMatchObject({ status: 'pending', number: null, pdfUrl: null });
    expectError(await client.get(`/invoices/${invoice.id}/pdf`), 409, 'invoice_not_issued');
  });

  test('a rejected invoice has the message, and its retry is issued', async () => {
    const { client } = await createSigningShop(server, { mode: 'rejectFirst' });

    const rejectedInvoice = await createTestInvoice(server, client);
    const retriedInvoice = await createTestInvoice(server, client, { saleId: rejectedInvoice.saleId });

    expect(rejectedInvoice).toMatchObject({ status: 'rejected', errorMessage: FAKE_REJECTION_MESSAGE });
    expect(retriedInvoice).toMatchObject({
      id: rejectedInvoice.id,
      status: 'issued',
      number: '00000001',
      errorMessage: null,
    });
  });

  test.each([
    [undefined, 'Anh Ba'],
    [null, null],
    ['Chị Tư', 'Chị Tư'],
  ])('a retry with buyerName %s has the buyer %s', async (buyerName, expectedName) => {
    const { client } = await createSigningShop(server, { mode: 'rejectFirst' });
    const { saleId } = await createTestInvoice(server, client, { buyerName: 'Anh Ba' });

    expect(await createTestInvoice(server, client, { saleId, buyerName })).toMatchObject({ buyerName: expectedName });
  });

  test('concurrent requests for one sale give one invoice', async () => {
    const { client } = await createSigningShop(server);
    const saleId = (await createTestSale(client)).id;

    const responses = await Promise.all([1, 2, 3].map(() => client.post<Invoice>('/invoices', { saleId })));

    expect(new Set(responses.map(response => getSuccessBody(response).id)).size).toBe(1);
  });

  test('a request for an issued sale changes nothing', async () => {
    const { client } = await createSigningShop(server);
    const invoice = await createTestInvoice(server, client);

    expect(await createTestInvoice(server, client, { saleId: invoice.saleId, buyerName: 'Anh Ba' })).toEqual(invoice);
  });

  test('an invoice that stays pending for a month is still issued', async () => {
    const { client, taxCode } = await createSigningShop(server, { mode: 'pending' });
    const { id } = await createTestInvoice(server, client);
    server.invoiceIssuer.modesByTaxCode.set(taxCode, 'accept');
    server.clock.advanceTime({ days: 30 });

    await runDueJobs(server);

    expect(await fetchInvoice(client, id)).toMatchObject({ status: 'issued' });
  });

  test("the change feed carries the invoice's id and status on the sale", async () => {
    const { client } = await createSigningShop(server);
    const saleId = (await createTestSale(client)).id;
    const previousPage = await pullChanges(client);

    const { id } = await createTestInvoice(server, client, { saleId });

    expect((await pullChanges(client, previousPage)).records).toMatchObject({
      sales: [{ invoiceId: id, invoiceStatus: 'issued' }],
    });
  });

  test("a company's invoice for three lines of 10,000 at 8% has VAT 2,223 and total 30,000", async () => {
    const { client } = await createSigningShop(server);
    await client.patch('/shop', { taxRegime: 'company' });
    const saleId = (await createTestSale(client, { lines: [{}, {}, {}] })).id;

    expect(await createTestInvoice(server, client, { saleId })).toMatchObject({
      form: 'vat',
      vatVnd: 2223,
      totalVnd: 30_000,
    });
  });
});

describe('numbers', () => {
  test('two shops of one seller share consecutive numbers under concurrency', async () => {
    const firstShop = await createSigningShop(server);
    const clients = [firstShop.client, (await createSigningShop(server, { taxCode: firstShop.taxCode })).client];

    const requests = await Promise.all(
      [...clients, ...clients].map(async client => {
        const saleId = (await createTestSale(client)).id;
        return { client, id: getSuccessBody(await client.post<Invoice>('/invoices', { saleId })).id };
      }),
    );
    await runDueJobs(server);

    const invoices = await Promise.all(requests.map(({ client, id }) => fetchInvoice(client, id)));
    expect(invoices.map(invoice => invoice.number).sort()).toEqual(['00000001', '00000002', '00000003', '00000004']);
  });

  test('the series changes, and numbers restart, at midnight on 1 January in Vietnam', async () => {
    const { client } = await createSigningShop(server);
    server.clock.setTime('2027-12-31T16:59:59Z');
    const lastInvoice = await createTestInvoice(server, client);
    server.clock.advanceTime({ seconds: 1 });

    expect([lastInvoice, await createTestInvoice(server, client)]).toMatchObject([
      { series: 'C27TAA', number: '00000001' },
      { series: 'C28TAA', number: '00000001' },
    ]);
  });
});

describe('automatic invoices', () => {
  async function listInvoicedSaleIds(settings: object, batches: object[][]): Promise<string[]> {
    const { client } = await createSigningShop(server);
    await client.patch('/shop', settings);
    for (const sales of batches) {
      await uploadSales(client, sales);
    }
    expect(await runDueJobs(server)).toEqual([]);
    return getSuccessBody(await client.get<InvoicePage>('/invoices')).invoices.map(invoice => invoice.saleId);
  }

  test('each synced sale gets one invoice, also after a replay', async () => {
    const sales = [buildSale(), buildSale()];

    expect(await listInvoicedSaleIds({ autoIssuesInvoices: true }, [sales, sales])).toEqual([
      sales[1]?.id,
      sales[0]?.id,
    ]);
  });

  test.each([
    ['the setting is off', { autoIssuesInvoices: false }, {}],
    ['the shop cannot sign', { autoIssuesInvoices: true, taxCode: null }, {}],
    ['the phone holds a draft', { autoIssuesInvoices: true }, { hasInvoiceDraft: true }],
  ])('a sale gets none when %s', async (_description, settings, saleFields) => {
    expect(await listInvoicedSaleIds(settings, [[buildSale(saleFields)]])).toEqual([]);
  });
});
