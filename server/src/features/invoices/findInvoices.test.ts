import { expect, test } from 'vitest';
import { getSuccessBody, type ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { cancelTestInvoice, createSigningShop, createTestInvoice } from '../../../test/invoices';
import { runDueJobs } from '../../../test/runDueJobs';
import { buildSale, uploadSales } from '../../../test/sales';
import type { InvoicePage } from './schemas';

const server = await createTestServer();

async function fetchPage(client: ApiClient, query = ''): Promise<InvoicePage> {
  return getSuccessBody(await client.get<InvoicePage>(`/invoices?${query}`));
}

test('the list has pages of 30, newest first', async () => {
  const { client } = await createSigningShop(server);
  await client.patch('/shop', { autoIssuesInvoices: true });
  await uploadSales(
    client,
    Array.from({ length: 31 }, () => buildSale()),
  );
  await runDueJobs(server);

  const firstPage = await fetchPage(client);

  expect(firstPage.invoices).toHaveLength(30);
  expect(await fetchPage(client, `cursor=${firstPage.nextCursor}`)).toMatchObject({
    invoices: [{ number: '00000001' }],
    nextCursor: null,
  });
});

test('a status filter omits adjustments and keeps the counts of the other statuses', async () => {
  const { client, taxCode } = await createSigningShop(server);
  await cancelTestInvoice(server, client, (await createTestInvoice(server, client)).id);
  const { id } = await createTestInvoice(server, client);
  server.invoiceIssuer.modesByTaxCode.set(taxCode, 'reject');
  await createTestInvoice(server, client);

  expect(await fetchPage(client, 'status=issued')).toMatchObject({
    invoices: [{ id }],
    pendingCount: 0,
    rejectedCount: 1,
  });
});

test("pdfUrl returns the invoice's PDF", async () => {
  const { client } = await createSigningShop(server);
  const { pdfUrl } = await createTestInvoice(server, client);

  expect((await client.get<Buffer>(pdfUrl ?? '')).body.toString('latin1', 0, 5)).toBe('%PDF-');
});

test("a shop cannot reach another shop's invoice", async () => {
  const { id, saleId } = await createTestInvoice(server, (await createSigningShop(server)).client);
  const { client } = await createSigningShop(server);

  for (const suffix of ['', '/pdf', '/xml']) {
    expectError(await client.get(`/invoices/${id}${suffix}`), 404, 'not_found');
  }
  expectError(await client.post(`/invoices/${id}/cancel`), 404, 'not_found');
  expectError(await client.post('/invoices', { saleId }), 404, 'not_found');
  expect((await fetchPage(client)).invoices).toEqual([]);
});
