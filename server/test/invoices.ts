import { createSelfSignedCredential } from '../dev/createSelfSignedCredential';
import { seedSignaturePackages } from '../dev/seed/seedSignaturePackages';
import type { Invoice, InvoiceInput } from '../src/features/invoices/schemas';
import { activateRequest } from '../src/features/signatures/operations/reviewRequest';
import type { SignatureInput, SignatureRequest } from '../src/features/signatures/schemas';
import { getSuccessBody, type ApiClient } from './ApiClient';
import type { TestServer } from './createTestServer';
import type { FakeIssuerMode } from './FakeInvoiceIssuer';
import { createTestShop, type TestShop } from './owners';
import { runDueJobs } from './runDueJobs';
import { createTestSale } from './sales';

export const signatureInput: SignatureInput = {
  legalName: 'Hộ kinh doanh Lan',
  taxCode: '079175009999',
  idNumber: '079175004321',
  package: '1-year',
};

export interface SigningShop extends TestShop {
  taxCode: string;
}

let taxCodeCount = 0;

export async function createSignatureRequest(
  server: TestServer,
  client: ApiClient,
  overrides: Partial<SignatureInput> = {},
): Promise<SignatureRequest> {
  await seedSignaturePackages(server);
  return getSuccessBody(
    await client.post<SignatureRequest>('/signature-requests', { ...signatureInput, ...overrides }),
  );
}

/** A shop with a tax code and a signature that is valid until 2028-01-10. By default the fake issuer accepts it. */
export async function createSigningShop(
  server: TestServer,
  { mode = 'accept', taxCode = `0791750${10_000 + ++taxCodeCount}` }: { mode?: FakeIssuerMode; taxCode?: string } = {},
): Promise<SigningShop> {
  const owner = await createTestShop(server, { taxCode });
  const { id } = await createSignatureRequest(server, owner.client, { taxCode });
  await activateRequest(server, id, await createSelfSignedCredential(taxCode, '2028-01-10'));
  server.invoiceIssuer.modesByTaxCode.set(taxCode, mode);
  return { ...owner, taxCode };
}

export async function fetchInvoice(client: ApiClient, id: string): Promise<Invoice> {
  return getSuccessBody(await client.get<Invoice>(`/invoices/${id}`));
}

/** Requests an invoice, by default for a new sale, and returns it after its job has run. */
export async function createTestInvoice(
  server: TestServer,
  client: ApiClient,
  input: Partial<InvoiceInput> = {},
): Promise<Invoice> {
  const saleId = input.saleId ?? (await createTestSale(client)).id;
  const { id } = getSuccessBody(await client.post<Invoice>('/invoices', { ...input, saleId }));
  await runDueJobs(server);
  return fetchInvoice(client, id);
}

/** Returns the invoice after the cancellation's job has run. */
export async function cancelTestInvoice(server: TestServer, client: ApiClient, id: string): Promise<Invoice> {
  getSuccessBody(await client.post(`/invoices/${id}/cancel`));
  await runDueJobs(server);
  return fetchInvoice(client, id);
}
