import { expect, test } from 'vitest';
import { ApiClient } from '../test/ApiClient';
import { createTestServer } from '../test/createTestServer';
import { requestSignInCode } from '../test/owners';
import { createDevApp } from './createDevApp';

const server = await createTestServer();
const app = createDevApp(server);
const code = await requestSignInCode(server, '+84987654321');

test.each(['0987654321', '+84987654321', '%2B84987654321', '0987.654.321'])('the code of %s is served', async phone => {
  expect((await new ApiClient(app).get(`/dev/sms-code?phone=${phone}`)).body).toEqual({ code });
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost.example', null],
])('CORS for the origin %s allows %s', async (origin, expectedOrigin) => {
  const response = await app.request('/shop', { headers: { Origin: origin } });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});
