import { eq, like } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createPhone, requestSignInCode, signInUser } from '../../../test/owners';
import { deleteExpiredAuthRecords } from './deleteExpiredAuthRecords';
import { rateLimits, sessions, signInCodes } from './tables';

const server = await createTestServer();
const { database, clock, client } = server;

test('only expired rate limits are deleted', async () => {
  const nowMs = clock.now().getTime();
  await database.insert(rateLimits).values([
    { key: 'test-expired', expire: nowMs - 1 },
    { key: 'test-current', expire: nowMs + 1 },
  ]);

  await deleteExpiredAuthRecords(server);

  const rows = await database.select().from(rateLimits).where(like(rateLimits.key, 'test-%'));
  expect(rows.map(row => row.key)).toEqual(['test-current']);
});

test('only expired sign-in codes are deleted', async () => {
  const [expiredPhone, currentPhone] = [createPhone(), createPhone()];
  await requestSignInCode(server, expiredPhone);
  clock.advanceTime({ minutes: 5 });
  await requestSignInCode(server, currentPhone);

  await deleteExpiredAuthRecords(server);

  expect(await database.$count(signInCodes, eq(signInCodes.phone, expiredPhone))).toBe(0);
  expect(await database.$count(signInCodes, eq(signInCodes.phone, currentPhone))).toBe(1);
});

test('a locked phone stays locked', async () => {
  const phone = createPhone();
  await Promise.all([1, 2, 3, 4, 5].map(() => client.post('/auth/verify', { phone, code: '000000' })));

  await deleteExpiredAuthRecords(server);

  expectError(await client.post('/auth/request-code', { phone }), 429, 'phone_locked');
});

test('only sessions that were idle for 180 days are deleted', async () => {
  const idleUser = await signInUser(server);
  clock.advanceTime({ days: 1 });
  const activeUser = await signInUser(server);
  clock.advanceTime({ days: 179 });

  await deleteExpiredAuthRecords(server);

  expect(await database.$count(sessions, eq(sessions.userId, idleUser.user.id))).toBe(0);
  expect(await database.$count(sessions, eq(sessions.userId, activeUser.user.id))).toBe(1);
});
