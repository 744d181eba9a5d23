import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { expectError } from '../../test/expectError';
import { createPhone, createTestShop, requestSignInCode } from '../../test/owners';

const server = await createTestServer();
const { client, database } = server;

/** Omits the numeric fields and the random request id, in which six digits can occur by chance. */
function getLoggedText(): string {
  const omitField = (key: string, value: unknown): unknown =>
    typeof value === 'number' || key === 'requestId' ? undefined : value;
  return server.logLines.map(line => JSON.stringify(JSON.parse(line), omitField)).join('\n');
}

test("a request is logged with the error's request id", async () => {
  const { body } = await client.get<{ requestId: string }>('/items/1?phone=0912345678');

  expect(server.logLines.map(line => JSON.parse(line) as unknown)).toMatchObject([
    { requestId: body.requestId, method: 'GET', route: '/items/:id', status: 401 },
  ]);
});

test('a sign-in logs no phone number, code or token', async () => {
  const { user, accessToken, refreshToken } = await createTestShop(server);
  await client.post('/auth/refresh', { refreshToken });
  await client.get(`/unknown/${user.phone}?token=${accessToken}`);

  const loggedText = getLoggedText();
  expect(loggedText).toContain('/auth/verify');
  for (const secret of [user.phone.slice(3), server.smsSender.findLastCode(user.phone), accessToken, refreshToken]) {
    expect(loggedText).not.toContain(secret);
  }
});

test('a database error is logged without its parameters, and the response omits it', async () => {
  const phone = createPhone();
  const code = await requestSignInCode(server, phone);
  await database.execute(sql`alter table users add constraint always_fails check (false) not valid`);
  onTestFinished(async () => {
    await database.execute(sql`alter table users drop constraint always_fails`);
  });

  const response = await client.post('/auth/verify', { phone, code });

  expectError(response, 500, 'internal_error');
  expect(JSON.stringify(response.body)).not.toContain('always_fails');
  expect(getLoggedText()).toContain('"constraint":"always_fails"');
  expect(getLoggedText()).not.toContain(phone.slice(3));
});
