import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { ApiResponse } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createPhone, createTestShop, requestSignInCode, signInUser } from '../../../test/owners';
import type { SignIn } from './schemas';
import { users } from './tables';

const server = await createTestServer();
const { client, clock } = server;

function submitCode(phone: string, code: string): Promise<ApiResponse<SignIn>> {
  return client.post('/auth/verify', { phone, code });
}

function submitWrongCodes(phone: string, count: number): Promise<ApiResponse[]> {
  return Promise.all(Array.from({ length: count }, () => submitCode(phone, 'wrong')));
}

test('a first sign-in creates a user without a shop', async () => {
  const phone = createPhone();

  const { body } = await submitCode(phone, await requestSignInCode(server, phone));

  expect(body).toMatchObject({ user: { phone }, receiptPrefix: 'A' });
  expect(body.shop).toBeUndefined();
});

test('a second device receives the shop and its own receipt prefix', async () => {
  const { user, shop } = await createTestShop(server);

  expect(await signInUser(server, user.phone)).toMatchObject({ user, shop, receiptPrefix: 'B' });
});

test.each(['0987654321', '84987654321', '+84 987 654 321', '0987.654.321'])('%s is +84987654321', async phone => {
  const { body } = await submitCode(phone, await requestSignInCode(server, '+84987654321'));

  expect(body.user.phone).toBe('+84987654321');
});

test('a wrong code returns 401 with the remaining attempts', async () => {
  const phone = createPhone();
  await requestSignInCode(server, phone);

  expectError(await submitCode(phone, 'wrong'), 401, 'code_invalid', { remainingAttemptCount: 4 });
});

test.each([
  [299, 200],
  [300, 401],
])('a code that is %i seconds old returns %i', async (seconds, expectedStatus) => {
  const phone = createPhone();
  const code = await requestSignInCode(server, phone);
  clock.advanceTime({ seconds });

  expect((await submitCode(phone, code)).status).toBe(expectedStatus);
});

test('a code works once, even when submitted concurrently', async () => {
  const phone = createPhone();
  const code = await requestSignInCode(server, phone);

  const responses = await Promise.all([submitCode(phone, code), submitCode(phone, code)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
});

test('a new code replaces the previous one', async () => {
  const phone = createPhone();
  const previousCode = await requestSignInCode(server, phone);
  clock.advanceTime({ seconds: 60 });
  const newCode = await requestSignInCode(server, phone);

  expectError(await submitCode(phone, previousCode), 401, 'code_invalid');
  expect((await submitCode(phone, newCode)).status).toBe(200);
});

test('five failures lock out the correct code and new requests', async () => {
  const phone = createPhone();
  const code = await requestSignInCode(server, phone);

  await submitWrongCodes(phone, 5);

  expectError(await submitCode(phone, code), 429, 'phone_locked', { retryAfterMinutes: 10 });
  expectError(await client.post('/auth/request-code', { phone }), 429, 'phone_locked');
});

test('the lock ends after 10 minutes', async () => {
  const phone = createPhone();
  await submitWrongCodes(phone, 5);

  clock.advanceTime({ minutes: 10 });

  expect((await submitCode(phone, await requestSignInCode(server, phone))).status).toBe(200);
});

test('a new code does not reset the failure count', async () => {
  const phone = createPhone();
  await submitWrongCodes(phone, 4);

  await requestSignInCode(server, phone);

  expectError(await submitCode(phone, 'wrong'), 401, 'code_invalid', { remainingAttemptCount: 0 });
});

test('of 20 concurrent guesses only five are checked', async () => {
  const phone = createPhone();
  await requestSignInCode(server, phone);

  const statuses = (await submitWrongCodes(phone, 20)).map(response => response.status);

  expect(statuses.filter(status => status === 401)).toHaveLength(5);
  expect(statuses.filter(status => status === 429)).toHaveLength(15);
});

test('a lock ends no existing session', async () => {
  const owner = await createTestShop(server);

  await submitWrongCodes(owner.user.phone, 5);

  expect((await owner.client.get('/shop')).status).toBe(200);
  expect((await client.post('/auth/refresh', { refreshToken: owner.refreshToken })).status).toBe(200);
});

test('an account whose deletion was requested cannot sign in or use its session', async () => {
  const { user, client: ownerClient } = await createTestShop(server);
  await server.database.update(users).set({ deletionRequestedAt: clock.now() }).where(eq(users.id, user.id));

  expectError(await submitCode(user.phone, await requestSignInCode(server, user.phone)), 403, 'account_locked');
  expectError(await ownerClient.get('/shop'), 401, 'unauthorized');
});
