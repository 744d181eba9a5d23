import { afterEach, beforeEach, expect, test } from 'vitest';
import { getSuccessBody, type ApiClient } from '../../../../test/ApiClient';
import { createTestServer } from '../../../../test/createTestServer';
import { createSigningShop, fetchInvoice } from '../../../../test/invoices';
import { GATEWAY_TOKEN, LocalInvoiceGateway } from '../../../../test/LocalInvoiceGateway';
import { runDueJobs } from '../../../../test/runDueJobs';
import { createTestSale } from '../../../../test/sales';
import { listSignedElements } from '../../../../test/verifyXmlSignature';
import { getSigningCredential } from '../../signatures/findSignatureRequests';
import { getInvoiceRow, matchInvoice } from '../findInvoices';
import type { Invoice } from '../schemas';
import { invoices } from '../tables';
import { GatewayInvoiceIssuer } from './GatewayInvoiceIssuer';
import { findText, parseXml } from './xml';

const server = await createTestServer();
let gateway: LocalInvoiceGateway;
let invoiceIssuer: GatewayInvoiceIssuer;

beforeEach(async () => {
  gateway = new LocalInvoiceGateway();
  invoiceIssuer = new GatewayInvoiceIssuer({
    url: await gateway.start(),
    token: GATEWAY_TOKEN,
    gatewayTaxCode: '0100100103',
    providerTaxCode: '0300000000',
    clock: server.clock,
    timeoutMs: 1500,
  });
});
afterEach(() => gateway.stop());

async function runJobRounds(roundCount: number): Promise<void> {
  for (let round = 0; round < roundCount; round++) {
    await runDueJobs(server, { invoiceIssuer });
    server.clock.advanceTime({ minutes: 1 });
  }
}

async function requestInvoice(client: ApiClient, sale?: Parameters<typeof createTestSale>[1]): Promise<Invoice> {
  const saleId = (await createTestSale(client, sale)).id;
  return getSuccessBody(await client.post<Invoice>('/invoices', { saleId }));
}

async function createSignedMessage({ shopId, id }: Invoice): Promise<string> {
  const row = await getInvoiceRow(server.database, shopId, id);
  return invoiceIssuer.createMessage(row, await getSigningCredential(server, shopId, row.signatureRequestId));
}

test.each(['household', 'company'])("a %s's invoice passes the gateway's checks", async taxRegime => {
  const { client } = await createSigningShop(server);
  await client.patch('/shop', { taxRegime });
  const { id } = await requestInvoice(client, {
    lines: [{ qty: 1.005 }, { vatRate: 0 }, { vatRate: 10 }],
    discountVnd: 999,
  });

  await runJobRounds(2);

  expect(await fetchInvoice(client, id)).toMatchObject({
    status: 'issued',
    authorityCode: '0000000000000000000000000000000001',
  });
});

test('the archived XML has a valid signature over the invoice and the XAdES properties', async () => {
  const { client } = await createSigningShop(server);
  const { id } = await requestInvoice(client, { lines: [{ name: '<b>& "Bánh"\r\n\u0007]]>' }] });
  await runJobRounds(2);

  const { body } = await client.get<Buffer>(`/invoices/${id}/xml`);

  expect(listSignedElements(body.toString())).toEqual(['DLHDon', 'xades:SignedProperties']);
});

test("the signature names the certificate's subject and the signing time", async () => {
  const { client, taxCode } = await createSigningShop(server);
  await requestInvoice(client);
  await runJobRounds(2);

  const message = parseXml(gateway.receivedMessages[0] ?? '');

  expect(findText(message, 'ds:X509SubjectName')).toContain(`MST:${taxCode}`);
  expect(findText(message, 'xades:SigningTime')).toBe('2027-01-10T03:00:00.000Z');
});

test('a message that was changed after signing is rejected', async () => {
  const { client } = await createSigningShop(server);
  const invoice = await requestInvoice(client);
  const message = (await createSignedMessage(invoice)).replace('Coca-Cola', 'Pepsi');
  await server.database.update(invoices).set({ message }).where(matchInvoice(invoice));

  await runJobRounds(2);

  expect(await fetchInvoice(client, invoice.id)).toMatchObject({ errorMessage: '0001: Chữ ký số không hợp lệ' });
});

test.each(['timeout', 'unavailable'] as const)(
  'after the fault %s, the resend gives one invoice and one number',
  async fault => {
    const { client, taxCode } = await createSigningShop(server);
    const { id } = await requestInvoice(client);
    gateway.nextFault = fault;

    await runJobRounds(3);

    expect(await fetchInvoice(client, id)).toMatchObject({ status: 'issued', number: '00000001' });
    expect(gateway.issuedKeys).toEqual([`${taxCode}/2/C27TAA/1`]);
    expect(new Set(gateway.receivedMessages).size).toBe(1);
  },
);

test('after a crash between sending and recording, the job does not issue twice', async () => {
  const { client } = await createSigningShop(server);
  const invoice = await requestInvoice(client);
  const message = await createSignedMessage(invoice);
  await server.database.update(invoices).set({ message }).where(matchInvoice(invoice));
  await invoiceIssuer.submitMessage(await getInvoiceRow(server.database, invoice.shopId, invoice.id), message);

  await runJobRounds(1);

  expect(await fetchInvoice(client, invoice.id)).toMatchObject({ status: 'issued' });
  expect(gateway.issuedKeys).toHaveLength(1);
});

test('a retry after a rejection is a new message with the same number', async () => {
  const { client } = await createSigningShop(server);
  const { id, saleId } = await requestInvoice(client);
  gateway.nextFault = 'rejection';
  await runJobRounds(2);

  await client.post('/invoices', { saleId });
  await runJobRounds(2);

  expect(await fetchInvoice(client, id)).toMatchObject({ status: 'issued', number: '00000001' });
  expect(new Set(gateway.receivedMessages.map(xml => findText(parseXml(xml), 'MTDiep'))).size).toBe(2);
});

test("a cancellation passes the gateway's checks", async () => {
  const { client } = await createSigningShop(server);
  await client.patch('/shop', { taxRegime: 'company' });
  const { id } = await requestInvoice(client);
  await runJobRounds(2);

  await client.post(`/invoices/${id}/cancel`);
  await runJobRounds(2);

  expect(await fetchInvoice(client, id)).toMatchObject({ status: 'cancelled' });
});
