import { expect, test } from 'vitest';
import { ApiClient, type ApiResponse } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop, signInUser } from '../../../test/owners';
import { createApp } from '../../app';
import type { Tokens } from './schemas';

const server = await createTestServer();

function refreshTokens(refreshToken: string): Promise<ApiResponse<Tokens>> {
  return server.client.post('/auth/refresh', { refreshToken });
}

function getShopWithToken(accessToken: string, app = server.app): Promise<ApiResponse> {
  return new ApiClient(app, { getToken: () => accessToken }).get('/shop');
}

test('an access token expires after an hour', async () => {
  const { accessToken } = await createTestShop(server);

  server.clock.advanceTime({ minutes: 60 });

  expectError(await getShopWithToken(accessToken), 401, 'unauthorized');
});

test('an access token that was just accepted still expires on time', async () => {
  const { accessToken } = await createTestShop(server);
  server.clock.advanceTime({ minutes: 59 });
  expect((await getShopWithToken(accessToken)).status).toBe(200);

  server.clock.advanceTime({ minutes: 1 });

  expectError(await getShopWithToken(accessToken), 401, 'unauthorized');
});

test('an access token signed with another secret is rejected', async () => {
  const { accessToken } = await createTestShop(server);
  const otherApp = createApp({ ...server, settings: { ...server.settings, secret: 'another-secret' } });

  expectError(await getShopWithToken(accessToken, otherApp), 401, 'unauthorized');
});

test('a refresh returns a working access token and a new refresh token', async () => {
  const { refreshToken } = await createTestShop(server);
  server.clock.advanceTime({ days: 30 });

  const { body } = await refreshTokens(refreshToken);

  expect(body.refreshToken).not.toBe(refreshToken);
  expect((await getShopWithToken(body.accessToken)).status).toBe(200);
});

test('a refresh that is retried after a lost response returns the same refresh token', async () => {
  const { refreshToken } = await signInUser(server);
  const lostResponse = await refreshTokens(refreshToken);

  const response = await refreshTokens(refreshToken);

  expect(response).toMatchObject({ status: 200, body: { refreshToken: lostResponse.body.refreshToken } });
});

test('a refresh token stops working once its successor has been used', async () => {
  const { refreshToken } = await signInUser(server);

  await refreshTokens((await refreshTokens(refreshToken)).body.refreshToken);

  expectError(await refreshTokens(refreshToken), 401, 'unauthorized');
});

test('a session expires after 180 idle days', async () => {
  const { refreshToken } = await signInUser(server);

  server.clock.advanceTime({ days: 180 });

  expectError(await refreshTokens(refreshToken), 401, 'unauthorized');
});

test('a sign-out revokes both tokens at once', async () => {
  const { client, accessToken, refreshToken } = await createTestShop(server);

  await client.post('/auth/sign-out');

  expectError(await getShopWithToken(accessToken), 401, 'unauthorized');
  expectError(await refreshTokens(refreshToken), 401, 'unauthorized');
});

test("a sign-out keeps the account's other devices signed in", async () => {
  const firstDevice = await createTestShop(server);
  const secondDevice = await signInUser(server, firstDevice.user.phone);

  await firstDevice.client.post('/auth/sign-out');

  expect((await secondDevice.client.get('/shop')).status).toBe(200);
});
