import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { runDueJobs } from '../../test/runDueJobs';
import { rateLimits } from '../features/auth/tables';
import { enqueueJob, type JobOptions } from './enqueueJob';
import { startJobWorker } from './startJobWorker';

const server = await createTestServer();
const { database, clock } = server;

function enqueueCleanup(options?: JobOptions): Promise<void> {
  return database.transaction(transaction => enqueueJob(transaction, 'deleteExpiredAuthRecords', {}, options));
}

async function countExpiredRows(): Promise<number> {
  return await database.$count(rateLimits);
}

beforeEach(async () => {
  await database.delete(rateLimits);
  await database.insert(rateLimits).values({ key: randomUUID(), expire: 0 });
});

test('the worker runs a committed job', async () => {
  const worker = await startJobWorker(server);
  onTestFinished(() => worker.stop());

  await enqueueCleanup();

  await expect.poll(countExpiredRows, { timeout: 10_000 }).toBe(0);
});

test('a job rolls back with its transaction', async () => {
  const rolledBackTransaction = database.transaction(async transaction => {
    await enqueueJob(transaction, 'deleteExpiredAuthRecords', {});
    transaction.rollback();
  });
  await expect(rolledBackTransaction).rejects.toThrow('Rollback');

  await runDueJobs(server);

  expect(await countExpiredRows()).toBe(1);
});

test.each(['2020-01-01T00:00:00Z', '2090-01-01T00:00:00Z'])('a job waits until its runAt of %s', async runAt => {
  await enqueueCleanup({ runAt: new Date(runAt) });
  clock.setTime(runAt);

  clock.advanceTime({ seconds: -1 });
  await runDueJobs(server);
  expect(await countExpiredRows()).toBe(1);

  clock.advanceTime({ seconds: 1 });
  await runDueJobs(server);
  expect(await countExpiredRows()).toBe(0);
});

test('a failed job records no query parameters, and is retried', async () => {
  await enqueueCleanup();
  await database.execute(sql`alter table rate_limits rename to unavailable`);
  const errorMessages = await runDueJobs(server);
  await database.execute(sql`alter table unavailable rename to rate_limits`);

  expect(errorMessages).toEqual([expect.stringContaining('"sqlState":"42P01"')]);
  expect([...errorMessages, ...server.logLines].join()).not.toContain('params:');
  expect(await runDueJobs(server)).toEqual([]);
  expect(await countExpiredRows()).toBe(0);
});
