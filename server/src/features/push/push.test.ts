import { sql } from 'drizzle-orm';
import { on, once } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import { createTestServer } from '../../../test/createTestServer';
import { createTestItem } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { createTestTicket } from '../../../test/tickets';
import { connectDatabase } from '../../database/database';
import { startHttpServer } from '../../http/startHttpServer';
import { runShopTransaction } from '../changes/runShopTransaction';
import { startPushServer } from './startPushServer';

const LISTENING_BACKENDS = sql`pg_stat_activity where datname = current_database() and query = 'listen shop_changes'`;
const TICKET_CHANGE = { type: 'changed', collections: ['tickets', 'ticketMessages'] };

const server = await createTestServer();
let pushUrl = '';

interface TestSocket {
  socket: WebSocket;
  readFrame: () => Promise<unknown>;
  closeCode: Promise<unknown>;
}

async function openSocket(options?: ClientOptions): Promise<TestSocket> {
  const socket = new WebSocket(pushUrl, options);
  const frames = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]: unknown[]) => code);
  await once(socket, 'open');
  const readFrame = async (): Promise<unknown> => {
    const [frame] = (await frames.next()).value as [Buffer];
    return JSON.parse(frame.toString());
  };
  return { socket, closeCode, readFrame };
}

async function registerSocket(token: string, options?: ClientOptions): Promise<TestSocket> {
  const testSocket = await openSocket(options);
  testSocket.socket.send(JSON.stringify({ token }));
  expect(await testSocket.readFrame()).toEqual({ type: 'registered' });
  return testSocket;
}

async function waitForListenerCount(expectedCount: number): Promise<void> {
  await expect
    .poll(
      async () => (await server.database.execute(sql`select from ${LISTENING_BACKENDS} and state = 'idle'`)).rowCount,
      {
        timeout: 10_000,
      },
    )
    .toBe(expectedCount);
}

// The sockets connect to a second instance, which shares only PostgreSQL with the instance that takes the writes.
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const database = connectDatabase(server.databaseUrl, server.logger);
  const pushServer = startPushServer({ ...server, database });
  const httpServer = await startHttpServer(server.app, { host: '127.0.0.1', port: 0 }, pushServer.handleUpgrade);
  pushUrl = `${httpServer.url.replace('http', 'ws')}/push`;
  await waitForListenerCount(1);
  return async () => {
    await Promise.all([pushServer.stop(), httpServer.stop()]);
    await database.$client.end();
    await waitForListenerCount(0);
  };
});

afterEach(() => vi.useRealTimers());

test("a write on one instance reaches the shop's device on another", async () => {
  const { client, accessToken } = await createTestShop(server);
  const { readFrame } = await registerSocket(accessToken);

  await createTestTicket(client);

  expect(await readFrame()).toEqual(TICKET_CHANGE);
});

test("a device receives nothing about another shop's write", async () => {
  const { client, accessToken } = await createTestShop(server);
  const { readFrame } = await registerSocket(accessToken);

  await createTestItem((await createTestShop(server)).client);
  await createTestTicket(client);

  expect(await readFrame()).toEqual(TICKET_CHANGE);
});

test('a rolled-back write sends nothing', async () => {
  const { client, accessToken, shop } = await createTestShop(server);
  const { readFrame } = await registerSocket(accessToken);

  await runShopTransaction(server.database, shop.id, ({ markChanged }) => {
    markChanged('shops', [shop.id]);
    return Promise.reject(new Error('Rolled back'));
  }).catch(() => undefined);
  await createTestTicket(client);

  expect(await readFrame()).toEqual(TICKET_CHANGE);
});

test.each(['{"token":"unknown"}', '{"token":', 'null'])('the first frame %s closes with 4401', async frame => {
  const { socket, closeCode } = await openSocket();

  socket.send(frame);

  expect(await closeCode).toBe(4401);
});

test('a frame above 2 KiB closes with 1009', async () => {
  const { socket, closeCode } = await openSocket();

  socket.send('a'.repeat(2049));

  expect(await closeCode).toBe(1009);
});

test('a socket that sends no token for 10 s is terminated', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const { closeCode } = await openSocket();

  vi.advanceTimersByTime(10_000);

  expect(await closeCode).toBe(1006);
});

test('a change closes the socket of an expired token with 4401', async () => {
  const { client, accessToken } = await createTestShop(server);
  const { closeCode } = await registerSocket(accessToken);
  server.clock.advanceTime({ minutes: 60 });

  await createTestTicket(client);

  expect(await closeCode).toBe(4401);
});

test("a shop's 21st socket closes with 1013", async () => {
  const { accessToken } = await createTestShop(server);
  await Promise.all(Array.from({ length: 20 }, () => registerSocket(accessToken)));
  const { socket, closeCode } = await openSocket();

  socket.send(JSON.stringify({ token: accessToken }));

  expect(await closeCode).toBe(1013);
});

test('a heartbeat is sent after 25 s', async () => {
  const { readFrame } = await registerSocket((await createTestShop(server)).accessToken);

  vi.advanceTimersByTime(25_000);

  expect(await readFrame()).toEqual({ type: 'heartbeat' });
});

test('a socket that answers no ping is terminated', async () => {
  const { closeCode } = await registerSocket((await createTestShop(server)).accessToken, { autoPong: false });

  vi.advanceTimersByTime(50_000);

  expect(await closeCode).toBe(1006);
});

test('push resumes after the listening connection is lost', async () => {
  const { client, accessToken } = await createTestShop(server);
  const { closeCode } = await registerSocket(accessToken);

  await server.database.execute(sql`select pg_terminate_backend(pid) from ${LISTENING_BACKENDS}`);
  expect(await closeCode).toBe(1012);
  const { readFrame } = await registerSocket(accessToken);
  await createTestTicket(client);

  expect(await readFrame()).toEqual(TICKET_CHANGE);
});
