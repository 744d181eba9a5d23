import { sql } from 'drizzle-orm';
import type pg from 'pg';
import { expect, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer';

const { database, client } = await createTestServer();

test('a transaction whose BEGIN fails releases its connection', async () => {
  const pool = database.$client;
  pool.once('acquire', connection => void (connection as unknown as pg.Client).end());

  await expect(database.transaction(transaction => transaction.execute(sql`select 1`))).rejects.toThrow('begin');

  expect(pool.totalCount - pool.idleCount).toBe(0);
});

test('the server recovers when PostgreSQL terminates a connection', async () => {
  await expect(
    database.transaction(transaction => transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`)),
  ).rejects.toThrow();

  expect((await client.get('/health')).status).toBe(200);
});
