import { describe, expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import type { ApiResponse } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop, requestSignInCode, signInUser, type TestShop } from '../../../test/owners';
import { deleteDueAccounts } from './deleteDueAccounts';

const server = await createTestServer();
const agent = await createTestAgent(server);

async function createLockedShop(): Promise<TestShop> {
  const owner = await createTestShop(server);
  await owner.client.post('/account/deletion');
  return owner;
}

function cancelDeletion({ user }: TestShop): Promise<ApiResponse> {
  return agent.client.post(`/operations/account-deletions/${user.id}/cancel`);
}

describe('a locked account', () => {
  test("rejects every device's access token at once", async () => {
    const { client, user } = await createTestShop(server);
    const secondDevice = await signInUser(server, user.phone);

    await client.post('/account/deletion');

    expectError(await secondDevice.client.get('/changes'), 401, 'unauthorized');
  });

  test('rejects its refresh token at once', async () => {
    const { refreshToken } = await createLockedShop();

    expectError(await server.client.post('/auth/refresh', { refreshToken }), 401, 'unauthorized');
  });

  test('cannot sign in', async () => {
    const { phone } = (await createLockedShop()).user;
    const code = await requestSignInCode(server, phone);

    expectError(await server.client.post('/auth/verify', { phone, code }), 403, 'account_locked');
  });
});

describe('cancellation', () => {
  test('one second before the window ends, it keeps the shop', async () => {
    const owner = await createLockedShop();
    server.clock.advanceTime({ days: 30, seconds: -1 });
    await deleteDueAccounts(server);

    await cancelDeletion(owner);
    server.clock.advanceTime({ days: 1 });
    await deleteDueAccounts(server);

    expect((await signInUser(server, owner.user.phone)).shop?.id).toBe(owner.shop.id);
  });

  test('does not restore earlier tokens', async () => {
    const owner = await createLockedShop();

    await cancelDeletion(owner);

    expectError(await owner.client.get('/changes'), 401, 'unauthorized');
  });

  test('returns 404 when the window has ended', async () => {
    const owner = await createLockedShop();
    server.clock.advanceTime({ days: 30 });

    expectError(await cancelDeletion(owner), 404, 'not_found');
  });
});

test('the window follows its setting', async () => {
  const { user } = await createLockedShop();
  server.clock.advanceTime({ days: 20 });

  await deleteDueAccounts({ ...server, settings: { ...server.settings, deletionWindowDays: 20 } });

  expect((await signInUser(server, user.phone)).shop).toBeUndefined();
});

test("the list for a phone number holds only that account's request", async () => {
  await createLockedShop();
  const { user } = await createLockedShop();

  const response = await agent.client.get('/operations/account-deletions', {
    'Account-Phone': user.phone.replace('+84', '0'),
  });

  expect(response.body).toMatchObject({ requests: [{ userId: user.id }] });
});

test('deletions list prints the date of removal', async () => {
  const { user } = await createLockedShop();

  expect((await agent.runCommand('deletions', 'list')).output).toContain(
    `${user.phone}  Tạp hóa Lan  10/01/2027 10:00  09/02/2027 10:00`,
  );
});

test('deletions cancel accepts a local phone number', async () => {
  const { user, shop } = await createLockedShop();

  await agent.runCommand('deletions', 'cancel', user.phone.replace('+84', '0'));

  expect((await signInUser(server, user.phone)).shop?.id).toBe(shop.id);
});
