import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import { createTestServer } from '../../../test/createTestServer';
import { cancelTestInvoice, createSigningShop, createTestInvoice, type SigningShop } from '../../../test/invoices';
import { runDueJobs } from '../../../test/runDueJobs';
import { users } from '../auth/tables';
import { signatureRequests } from '../signatures/tables';
import { invoiceArchive, invoices } from './tables';

const server = await createTestServer();

async function deleteOwner({ shop }: SigningShop): Promise<void> {
  await server.database.delete(users).where(eq(users.id, shop.ownerId));
}

function listArchivedRows({ taxCode }: SigningShop): Promise<(typeof invoiceArchive.$inferSelect)[]> {
  return server.database
    .select()
    .from(invoiceArchive)
    .where(eq(invoiceArchive.sellerTaxCode, taxCode))
    .orderBy(invoiceArchive.number);
}

/** Numbers 1 to 5: a cancelled invoice, its adjustment, and an issued, a rejected and a pending invoice. */
async function createShopWithEveryStatus(): Promise<SigningShop> {
  const owner = await createSigningShop(server);
  await cancelTestInvoice(server, owner.client, (await createTestInvoice(server, owner.client)).id);
  for (const mode of ['accept', 'reject', 'pending'] as const) {
    server.invoiceIssuer.modesByTaxCode.set(owner.taxCode, mode);
    await createTestInvoice(server, owner.client);
  }
  return owner;
}

test("issued and cancelled invoices outlive the owner's account unchanged", async () => {
  const owner = await createShopWithEveryStatus();
  const expectedRows = await listArchivedRows(owner);

  await deleteOwner(owner);

  expect(expectedRows.map(row => row.number)).toEqual([1, 2, 3]);
  expect(await listArchivedRows(owner)).toEqual(expectedRows);
});

test('the other invoices and the signing key are deleted with the account', async () => {
  const owner = await createShopWithEveryStatus();

  await deleteOwner(owner);

  expect(await server.database.$count(invoices, eq(invoices.sellerTaxCode, owner.taxCode))).toBe(0);
  expect(await server.database.$count(signatureRequests, eq(signatureRequests.taxCode, owner.taxCode))).toBe(0);
});

test('an archived invoice holds no id or phone number of the account', async () => {
  const owner = await createSigningShop(server);
  const { id, saleId } = await createTestInvoice(server, owner.client);

  const archivedText = JSON.stringify(await listArchivedRows(owner));

  expect(archivedText).toContain('Coca-Cola lon');
  expect([owner.shop.id, owner.shop.ownerId, id, saleId, '+84'].filter(link => archivedText.includes(link))).toEqual(
    [],
  );
});

test("a deleted shop's pending job ends without an error", async () => {
  await deleteOwner(await createShopWithEveryStatus());
  server.clock.advanceTime({ minutes: 1 });

  expect(await runDueJobs(server)).toEqual([]);
});

test("a seller's new account continues after the archived numbers", async () => {
  const owner = await createSigningShop(server);
  await createTestInvoice(server, owner.client);
  await deleteOwner(owner);

  const { client } = await createSigningShop(server, { taxCode: owner.taxCode });

  expect(await createTestInvoice(server, client)).toMatchObject({ number: '00000002' });
});

test("operations can print a deleted shop's invoice", async () => {
  const owner = await createSigningShop(server);
  const { authorityCode } = await createTestInvoice(server, owner.client);
  await deleteOwner(owner);

  const { output } = await (await createTestAgent(server)).runCommand('archived-invoice', owner.taxCode, 'C27TAA', '1');

  expect(output).toContain(`<MCCQT>${authorityCode}</MCCQT>`);
});
