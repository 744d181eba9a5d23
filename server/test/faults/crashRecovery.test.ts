import { sql } from 'drizzle-orm';
import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test, vi } from 'vitest';
import { SeededRandom } from '../../dev/seed/seededRandom';
import type { ApiClient } from '../ApiClient';
import { createTestSale } from '../sales';
import { startServerProcess, type ServerProcess } from '../ServerProcess';
import {
  createDeployment,
  createInvoicingShop,
  listIssuedNumbers,
  POLL_OPTIONS,
  serverConnections,
  waitForIssuedInvoices,
} from './Deployment';
import { workloadFactories, type Write } from './workloads';

const ROUND_COUNT = Number(process.env.FAULT_ROUND_COUNT ?? 2);
const RESTART_COMMAND = process.env.POSTGRES_RESTART_COMMAND;

vi.setConfig({ testTimeout: 60_000 + ROUND_COUNT * 20_000 });

const deployment = await createDeployment();
const { database } = deployment.server;

type Fault = (serverProcess: ServerProcess) => Promise<unknown>;

const killServer: Fault = async serverProcess => {
  await serverProcess.kill();
  await serverProcess.start();
};
const terminateConnections: Fault = () =>
  database.execute(sql`select pg_terminate_backend(pid) from ${serverConnections}`);
const restartPostgres: Fault = () => promisify(exec)(RESTART_COMMAND ?? '');

/** Resolves to null when no response arrives. */
function sendWrite(write: Write, client: ApiClient): Promise<number | null> {
  return write(client).then(
    response => response.status,
    () => null,
  );
}

async function sendUntilAcknowledged(write: Write, client: ApiClient): Promise<void> {
  await expect.poll(() => sendWrite(write, client), POLL_OPTIONS).toBe(200);
}

/** The change feed is the last table that a shop's transaction writes, so its lock stops `write` just before COMMIT. */
function interruptBeforeCommit(write: Write, client: ApiClient, inject: () => Promise<unknown>): Promise<unknown> {
  const countBlockedInserts = async (): Promise<number | null> =>
    (await database.execute(sql`select from ${serverConnections} and wait_event = 'relation'`)).rowCount;
  return database.transaction(async transaction => {
    await transaction.execute(sql`lock table changes in share mode`);
    const status = sendWrite(write, client);
    await expect.poll(countBlockedInserts, POLL_OPTIONS).toBe(1);
    await inject();
    return status;
  });
}

describe.each([
  { faultName: 'the server is killed', injectFault: killServer },
  { faultName: 'its database connections break', injectFault: terminateConnections },
])('when $faultName', ({ injectFault }) => {
  test.each(workloadFactories)('during $name, an acknowledged and a retried write count once each', async factory => {
    const serverProcess = await startServerProcess(deployment.environment);
    const owner = await createInvoicingShop(deployment);
    const client = serverProcess.createClient(owner.accessToken);
    const { createWrite, expectWriteCount } = await factory.createWorkload(deployment, owner);
    const [acknowledgedWrite, interruptedWrite] = [await createWrite(), await createWrite()];
    await sendUntilAcknowledged(acknowledgedWrite, client);
    await expectWriteCount(1);

    expect(await interruptBeforeCommit(interruptedWrite, client, () => injectFault(serverProcess))).not.toBe(200);
    await expectWriteCount(1);
    await sendUntilAcknowledged(interruptedWrite, client);
    await sendUntilAcknowledged(acknowledgedWrite, client);

    await expectWriteCount(2);
  });
});

test('an invoice whose job dies with the server, after the gateway accepted it, is issued once', async () => {
  const serverProcess = await startServerProcess(deployment.environment);
  const { client, shop, taxCode } = await createInvoicingShop(deployment);
  deployment.gateway.nextFault = 'timeout';
  await client.post('/invoices', { saleId: (await createTestSale(client)).id });
  await expect.poll(() => listIssuedNumbers(deployment, taxCode), POLL_OPTIONS).toEqual([1]);

  await killServer(serverProcess);

  await waitForIssuedInvoices(deployment, shop.id, 1);
  expect(listIssuedNumbers(deployment, taxCode)).toEqual([1]);
});

test('the job worker starts again after it has stopped itself', async () => {
  const serverProcess = await startServerProcess(deployment.environment);
  const { client, shop } = await createInvoicingShop(deployment);
  // An outage stops the worker only after minutes of retries. This notification stops it at once.
  await database.execute(sql`notify "worker:migrate", '{"migrationNumber": 999, "breaking": true}'`);
  await serverProcess.waitForLogEntry('Job worker stopped');

  await client.post('/invoices', { saleId: (await createTestSale(client)).id });

  await waitForIssuedInvoices(deployment, shop.id, 1);
});

test('faults at random points of concurrent writes lose and double nothing', async () => {
  const random = new SeededRandom('crash-recovery');
  const faults = [terminateConnections, killServer, ...(RESTART_COMMAND ? [restartPostgres] : [])];
  const serverProcess = await startServerProcess(deployment.environment);
  const owner = await createInvoicingShop(deployment);
  const client = serverProcess.createClient(owner.accessToken);
  const workloads = await Promise.all(workloadFactories.map(factory => factory.createWorkload(deployment, owner)));
  const writesPerRound = 4;
  const rounds: Write[][] = [];
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const roundWorkloads = workloads.flatMap(workload => Array.from({ length: writesPerRound }, () => workload));
    rounds.push(await Promise.all(roundWorkloads.map(workload => workload.createWrite())));
  }

  for (const [roundIndex, writes] of rounds.entries()) {
    const acknowledgements = writes.map(write => sendUntilAcknowledged(write, client));
    await random.pickElement(acknowledgements);
    await faults[roundIndex % faults.length]?.(serverProcess);
    await Promise.all(acknowledgements);
  }

  for (const workload of workloads) {
    await workload.expectWriteCount(ROUND_COUNT * writesPerRound);
  }
});
