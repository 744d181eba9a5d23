import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createPhone, requestSignInCode } from '../../../test/owners';
import { createApp } from '../../app';
import { signInCodes } from './tables';

const server = await createTestServer();
const { client, clock } = server;

function createLimitedClient(clientAddress: string, trustedProxyCount: number): ApiClient {
  const settings = { ...server.settings, trustedProxyCount, dailyCodeLimits: { phone: 10, address: 1 } };
  return new ApiClient(createApp({ ...server, settings }), { clientAddress });
}

test('the code is sent by SMS and stored only as a hash', async () => {
  const phone = createPhone();

  const code = await requestSignInCode(server, phone);

  const [row] = await server.database.select().from(signInCodes).where(eq(signInCodes.phone, phone));
  expect(code).toMatch(/^\d{6}$/);
  expect(row?.codeHash).toHaveLength(43);
  expect(row?.codeHash).not.toContain(code);
});

test('a landline number is rejected', async () => {
  expectError(await client.post('/auth/request-code', { phone: '02838221234' }), 400, 'validation_failed');
});

test('a resend within 60 seconds is rejected with the remaining time', async () => {
  const phone = createPhone();
  await requestSignInCode(server, phone);
  clock.advanceTime({ seconds: 59 });

  const response = await client.post('/auth/request-code', { phone });

  expectError(response, 429, 'code_resend_too_soon', { retryAfterSeconds: 1 });
});

test('concurrent requests send one code', async () => {
  const phone = createPhone();

  const responses = await Promise.all([1, 2, 3].map(() => client.post('/auth/request-code', { phone })));

  expect(responses.map(response => response.status).sort()).toEqual([200, 429, 429]);
});

test('a phone receives at most 10 codes a day', async () => {
  const phone = createPhone();
  for (let index = 0; index < 10; index++) {
    await requestSignInCode(server, phone);
    clock.advanceTime({ seconds: 60 });
  }

  expectError(await client.post('/auth/request-code', { phone }), 429, 'code_daily_limit');
});

test('the daily limit of an address spans phones and ignores a forged X-Forwarded-For', async () => {
  const directClient = createLimitedClient('192.0.2.1', 0);
  await directClient.post('/auth/request-code', { phone: createPhone() });

  const headers = { 'X-Forwarded-For': '192.0.2.99' };
  const response = await directClient.post('/auth/request-code', { phone: createPhone() }, headers);

  expectError(response, 429, 'code_daily_limit');
});

test('clients behind a trusted proxy have separate limits', async () => {
  const proxyClient = createLimitedClient('192.0.2.2', 1);
  await proxyClient.post('/auth/request-code', { phone: createPhone() }, { 'X-Forwarded-For': '192.0.2.3' });

  const headers = { 'X-Forwarded-For': '192.0.2.3, 192.0.2.4' };
  const response = await proxyClient.post('/auth/request-code', { phone: createPhone() }, headers);

  expect(response.status).toBe(200);
});

test('a failed delivery returns 503 and allows an immediate retry', async () => {
  const phone = createPhone();
  const smsSender = { send: () => Promise.reject(new Error('The gateway is down')) };
  const failingClient = new ApiClient(createApp({ ...server, smsSender }));

  expectError(await failingClient.post('/auth/request-code', { phone }), 503, 'sms_unavailable');
  expect((await client.post('/auth/request-code', { phone })).status).toBe(200);
});

test("failed deliveries do not count toward the phone's daily limit", async () => {
  const phone = createPhone();
  const smsSender = { send: () => Promise.reject(new Error('The gateway is down')) };
  const failingClient = new ApiClient(createApp({ ...server, smsSender }));
  for (let index = 0; index < 10; index++) {
    await failingClient.post('/auth/request-code', { phone });
  }

  expect((await client.post('/auth/request-code', { phone })).status).toBe(200);
});
