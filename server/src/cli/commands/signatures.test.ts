import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createSelfSignedCredential } from '../../../dev/createSelfSignedCredential';
import { createTestAgent, type CliResult } from '../../../test/agents';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { createSignatureRequest, signatureInput } from '../../../test/invoices';
import { createTestShop } from '../../../test/owners';
import type { SignatureRequest, SigningCredential } from '../../features/signatures/schemas';

const server = await createTestServer();
const agent = await createTestAgent(server);
const credential = await createSelfSignedCredential(signatureInput.taxCode, '2028-01-10');
const otherCredential = await createSelfSignedCredential('0312345673', '2028-01-10');
const expiredCredential = await createSelfSignedCredential(signatureInput.taxCode, '2027-01-09');

async function createOpenRequest(): Promise<{ id: string; pullRequest: () => Promise<SignatureRequest | undefined> }> {
  const { client } = await createTestShop(server);
  const { id } = await createSignatureRequest(server, client);
  return { id, pullRequest: async () => (await pullChanges(client)).records.signatureRequests?.[0] };
}

async function runActivation(id: string, { certificatePem, privateKeyPem }: SigningCredential): Promise<CliResult> {
  const directory = await mkdtemp(join(tmpdir(), 'credential-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const certificatePath = join(directory, 'certificate.pem');
  const keyPath = join(directory, 'key.pem');
  await writeFile(certificatePath, certificatePem);
  await writeFile(keyPath, privateKeyPem);
  return agent.runCommand('signatures', 'activate', id, '--certificate', certificatePath, '--key', keyPath);
}

test('list shows an open request with a masked ID number', async () => {
  const { id } = await createOpenRequest();

  expect((await agent.runCommand('signatures', 'list')).output).toMatch(new RegExp(`${id}.*••••••••4321`));
});

test('verify prints the whole ID number', async () => {
  const { id } = await createOpenRequest();

  expect((await agent.runCommand('signatures', 'verify', id)).output).toContain('079175004321');
});

test("the owner receives the timeline and the certificate's last day", async () => {
  const { id, pullRequest } = await createOpenRequest();
  await agent.runCommand('signatures', 'verify', id);

  await runActivation(id, credential);

  expect(await pullRequest()).toMatchObject({
    status: 'active',
    validUntil: '2028-01-10',
    statusHistory: [{ status: 'submitted' }, { status: 'verifying' }, { status: 'active' }],
  });
});

test('the owner receives the reason for a rejection', async () => {
  const { id, pullRequest } = await createOpenRequest();

  await agent.runCommand('signatures', 'reject', id, '--reason', 'Sai tên');

  expect(await pullRequest()).toMatchObject({ status: 'rejected', rejectionReason: 'Sai tên' });
});

test('a rejected request cannot be activated', async () => {
  const { id } = await createOpenRequest();
  await agent.runCommand('signatures', 'reject', id, '--reason', 'Sai tên');

  expect((await runActivation(id, credential)).errorOutput).toContain('409 signature_request_closed');
});

test.each([
  ['must be a PEM certificate', { ...credential, certificatePem: 'text' }],
  ['does not belong to', { ...credential, privateKeyPem: otherCredential.privateKeyPem }],
  ["does not contain the request's taxCode", otherCredential],
  ['is valid only from', expiredCredential],
])('activation fails with "%s"', async (expectedMessage, invalidCredential) => {
  const { id } = await createOpenRequest();

  expect((await runActivation(id, invalidCredential)).errorOutput).toContain(expectedMessage);
});

test('the audit log records an activation without its credential', async () => {
  const { id } = await createOpenRequest();
  await runActivation(id, credential);

  expect((await agent.client.get('/operations/audit-log?limit=1')).body).toMatchObject({
    entries: [{ path: `/operations/signature-requests/${id}/activate`, input: '"redacted"' }],
  });
});

test('set-package offers a package to owners', async () => {
  const { client } = await createTestShop(server);

  await agent.runCommand('signatures', 'set-package', 'trial', '--months', '3', '--price', '99000');

  const { body } = await client.get<{ packages: unknown[] }>('/signature-packages');
  expect(body.packages[0]).toEqual({
    id: 'trial',
    monthCount: 3,
    priceVnd: 99_000,
    listPriceVnd: 99_000,
    isOffered: true,
  });
});
