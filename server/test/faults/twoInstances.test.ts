import { pushProtocol } from '@tiemloc/domain';
import { on, once } from 'node:events';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import type { ApiClient, ApiResponse } from '../ApiClient';
import { pullChanges } from '../changes';
import { createTestItem } from '../items';
import { createPhone, createTestShop, requestSignInCode } from '../owners';
import { ServerProcess } from '../ServerProcess';
import { createTestVoucher } from '../vouchers';
import { createDeployment, createInvoicingShop } from './Deployment';
import { workloadFactories } from './workloads';

vi.setConfig({ testTimeout: 60_000 });

const deployment = await createDeployment();
const { server, environment } = deployment;
const instances = [new ServerProcess(environment), new ServerProcess(environment)] as const;

beforeAll(() => Promise.all(instances.map(instance => instance.start())));
afterAll(() => Promise.all(instances.map(instance => instance.kill())));

/** Sends `countPerInstance` requests to each instance, all at once. */
function sendToBoth<Result>(
  token: string,
  countPerInstance: number,
  send: (client: ApiClient) => Promise<Result>,
): Promise<Result[]> {
  const clients = instances.map(instance => instance.createClient(token));
  return Promise.all(clients.flatMap(client => Array.from({ length: countPerInstance }, () => send(client))));
}

function countStatus(responses: ApiResponse[], status: number): number {
  return responses.filter(response => response.status === status).length;
}

test.each(workloadFactories)('$name: five writes that reach both instances at once count once each', async factory => {
  const owner = await createInvoicingShop(deployment);
  const { createWrite, expectWriteCount } = await factory.createWorkload(deployment, owner);
  const writes = await Promise.all(Array.from({ length: 5 }, createWrite));

  const responses = await Promise.all(writes.map(write => sendToBoth(owner.accessToken, 2, write)));

  expect(countStatus(responses.flat(), 200)).toBe(20);
  await expectWriteCount(5);
});

test('concurrent writes on both instances get distinct cursors in the change feed', async () => {
  const { client, accessToken } = await createTestShop(server);
  const firstPage = await pullChanges(client);

  await sendToBoth(accessToken, 10, sender => createTestItem(sender));

  const secondPage = await pullChanges(client, firstPage);
  expect(secondPage.records.items).toHaveLength(20);
  expect(secondPage.cursor - firstPage.cursor).toBe(20);
});

test("a voucher's last use goes to one of two shops that claim it on different instances", async () => {
  const { code } = await createTestVoucher(server.database, {
    usesLeft: 1,
    validFrom: '2020-01-01',
    validTo: '2099-01-01',
  });
  const clients = await Promise.all(
    instances.map(async instance => instance.createClient((await createTestShop(server)).accessToken)),
  );

  const responses = await Promise.all(clients.map(client => client.post('/vouchers/claim', { code })));

  expect(countStatus(responses, 200)).toBe(1);
});

test('wrong sign-in codes on both instances count towards one lock', async () => {
  const phone = createPhone();
  const code = await requestSignInCode(server, phone);
  const wrongCode = code === '000000' ? '111111' : '000000';

  await sendToBoth('', 3, client => client.post('/auth/verify', { phone, code: wrongCode }));

  const responses = await sendToBoth('', 1, client => client.post('/auth/verify', { phone, code }));
  expect(countStatus(responses, 429)).toBe(2);
});

test('the limit of 10 exports an hour holds across instances', async () => {
  const { accessToken } = await createTestShop(server);

  const responses = await sendToBoth(accessToken, 6, client => client.get('/account/export'));

  expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([10, 2]);
});

test('a write on one instance is pushed to a phone on the other', async () => {
  const { accessToken } = await createTestShop(server);
  const socket = new WebSocket(instances[0].url.replace('http', 'ws') + pushProtocol.path);
  onTestFinished(() => socket.terminate());
  const frames = on(socket, 'message');
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: accessToken }));
  await frames.next();

  await createTestItem(instances[1].createClient(accessToken));

  const [frame] = (await frames.next()).value as [Buffer];
  expect(JSON.parse(frame.toString())).toEqual({ type: 'changed', collections: ['items'] });
});
