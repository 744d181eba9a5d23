import { expect, test } from 'vitest';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createSignatureRequest, createSigningShop, signatureInput } from '../../../test/invoices';
import { createTestShop } from '../../../test/owners';
import { listShopRequestRows } from './findSignatureRequests';
import { savePackage } from './packages';

const server = await createTestServer();

test("a request is submitted with a masked ID number and the package's price", async () => {
  const { client } = await createTestShop(server);

  expect(await createSignatureRequest(server, client)).toMatchObject({
    status: 'submitted',
    idNumber: '••••••••4321',
    package: '1-year',
    priceVnd: 590_000,
    validUntil: null,
  });
});

test('repeating the open request returns it', async () => {
  const { client } = await createTestShop(server);
  const expectedRequest = await createSignatureRequest(server, client);

  expect(await createSignatureRequest(server, client)).toEqual(expectedRequest);
});

test('a different request is rejected while one is open', async () => {
  const { client } = await createTestShop(server);
  await createSignatureRequest(server, client);

  const response = await client.post('/signature-requests', { ...signatureInput, idNumber: '001175004321' });

  expectError(response, 409, 'signature_request_open');
});

test('a shop with an active signature can request a renewal', async () => {
  const { client } = await createSigningShop(server);

  expect(await createSignatureRequest(server, client)).toMatchObject({ status: 'submitted' });
});

test('a withdrawn package cannot be requested', async () => {
  const { client } = await createTestShop(server);
  await savePackage(server.database, { id: 'old', monthCount: 6, priceVnd: 1, listPriceVnd: 1, isOffered: false });

  const response = await client.post('/signature-requests', { ...signatureInput, package: 'old' });

  expectError(response, 409, 'signature_package_unavailable');
});

test.each([{ idNumber: '12345' }, { taxCode: '0312345670' }, { legalName: ' ' }])('%o is invalid', async fields => {
  const { client } = await createTestShop(server);

  expect((await client.post('/signature-requests', { ...signatureInput, ...fields })).status).toBe(400);
});

test('neither the database nor the change feed holds the ID number or the private key in clear', async () => {
  const { client, shop } = await createSigningShop(server);

  const text = JSON.stringify([await listShopRequestRows(server.database, shop.id), await pullChanges(client)]);

  expect(text).toContain('Hộ kinh doanh Lan');
  expect(text).not.toMatch(/079175004321|PRIVATE KEY/);
});
