import { expect, test } from 'vitest';
import type { ApiClient, ApiResponse } from '../../../test/ApiClient';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';
import { claimTestVoucher, createTestVoucher, setLifetimeStamps } from '../../../test/vouchers';
import type { VoucherList } from './schemas';
import { listVouchers } from './voucherOperations';

const server = await createTestServer();
const { database } = server;

function sendClaim(client: ApiClient, code: string): Promise<ApiResponse> {
  return client.post('/vouchers/claim', { code });
}

async function getUsesLeft(code: string): Promise<number | undefined> {
  return (await listVouchers(database)).find(voucher => voucher.code === code)?.usesLeft;
}

async function listClaimableCodes(client: ApiClient): Promise<string[]> {
  return (await client.get<VoucherList>('/vouchers')).body.vouchers.map(voucher => voucher.code);
}

test('a typed code is claimed whatever its case, and reaches the change feed', async () => {
  const { client } = await createTestShop(server);
  await createTestVoucher(database, { code: 'TET2027', isListed: false });

  await sendClaim(client, ' tet2027 ');

  expect((await pullChanges(client)).records.shopVouchers).toMatchObject([{ code: 'TET2027', status: 'owned' }]);
});

test('two claims by one shop take one use', async () => {
  const { client } = await createTestShop(server);
  const { code } = await createTestVoucher(database, { usesLeft: 5 });

  const responses = await Promise.all([sendClaim(client, code), sendClaim(client, code)]);

  expect(responses.map(response => response.status)).toEqual([200, 200]);
  expect(await getUsesLeft(code)).toBe(4);
});

test('of eight shops that claim the last use at once, one owns it and the counter is 0', async () => {
  const shops = await Promise.all(Array.from({ length: 8 }, () => createTestShop(server)));
  const { code } = await createTestVoucher(database, { usesLeft: 1 });

  const responses = await Promise.all(shops.map(({ client }) => sendClaim(client, code)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409, 409, 409, 409, 409, 409]);
  expect(await getUsesLeft(code)).toBe(0);
});

test.each([
  ['voucher_exhausted', { usesLeft: 0 }],
  ['voucher_not_started', { validFrom: '2027-01-11' }],
  ['voucher_expired', { validTo: '2027-01-09' }],
  ['voucher_tier_too_low', { minTier: 'Silver' }],
] as const)('a claim is rejected with %s for %o', async (expectedCode, terms) => {
  const { client } = await createTestShop(server);
  const { code } = await createTestVoucher(database, terms);

  expectError(await sendClaim(client, code), 409, expectedCode);
});

test('a shop that reaches the tier can claim', async () => {
  const { client, shop } = await createTestShop(server);
  await setLifetimeStamps(database, shop.id, 50);

  expect(await claimTestVoucher(database, client, { minTier: 'Silver' })).toMatchObject({ status: 'owned' });
});

test('the last valid day ends at midnight in Vietnam', async () => {
  const { client } = await createTestShop(server);
  const { code } = await createTestVoucher(database, { validTo: '2027-01-10' });
  server.clock.setTime('2027-01-10T17:00:00Z');

  expectError(await sendClaim(client, code), 409, 'voucher_expired');
});

test('an unknown code returns 404', async () => {
  const { client } = await createTestShop(server);

  expectError(await sendClaim(client, 'UNKNOWN'), 404, 'voucher_not_found');
});

test.each([{ isListed: false }, { usesLeft: 0 }, { validFrom: '2027-01-11' }, { validTo: '2027-01-09' }])(
  'the claimable list omits a voucher with %o',
  async terms => {
    const { client } = await createTestShop(server);
    const { code } = await createTestVoucher(database, terms);

    expect(await listClaimableCodes(client)).not.toContain(code);
  },
);

test('a claimed voucher leaves the claimable list of that shop only', async () => {
  const [owner, otherOwner] = [await createTestShop(server), await createTestShop(server)];

  const { code } = await claimTestVoucher(database, owner.client);

  expect(await listClaimableCodes(owner.client)).not.toContain(code);
  expect(await listClaimableCodes(otherOwner.client)).toContain(code);
});
