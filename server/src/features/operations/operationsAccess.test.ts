import { createRoute, z } from '@hono/zod-openapi';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestAgent, type TestAgent } from '../../../test/agents';
import { ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { describeJsonBody, describeJsonResponses } from '../../http/routeParts';
import { revokeAgent } from './agents';
import { operationsAccess } from './operationsAccess';
import type { AuditLogPage } from './schemas';
import { agents } from './tables';

const server = await createTestServer();

server.app.openapi(
  createRoute({
    ...operationsAccess,
    method: 'post',
    path: '/operations/example/{id}',
    request: { body: describeJsonBody(z.object({ note: z.string() })) },
    responses: describeJsonResponses(z.object({ agentName: z.string() })),
  }),
  context => context.json({ agentName: context.var.agent.name }, 200),
);

async function getAuditLog({ client, name }: TestAgent, query = ''): Promise<AuditLogPage> {
  return (await client.get<AuditLogPage>(`/operations/audit-log?agentName=${name}&${query}`)).body;
}

test('a handler receives the agent', async () => {
  const agent = await createTestAgent(server);

  expect((await agent.client.post('/operations/example/1', { note: '' })).body).toEqual({ agentName: agent.name });
});

test('a token is stored only as a hash', async () => {
  const { token } = await createTestAgent(server);

  expect(JSON.stringify(await server.database.select().from(agents))).not.toContain(token);
});

test('a revoked token is rejected', async () => {
  const { name, token } = await createTestAgent(server);

  await revokeAgent(server, name);

  const client = new ApiClient(server.app, { getToken: () => token });
  expectError(await client.get('/operations/audit-log'), 401, 'unauthorized');
});

test('a write is recorded with its agent, input and status', async () => {
  const agent = await createTestAgent(server);

  await agent.client.post('/operations/example/1', { note: 'Giao lại' });

  expect((await getAuditLog(agent)).entries).toMatchObject([
    {
      agentName: agent.name,
      method: 'POST',
      path: '/operations/example/1',
      input: '{"note":"Giao lại"}',
      status: 200,
      createdAt: '2027-01-10T03:00:00.000Z',
    },
  ]);
});

test('a write whose key exceeds the size of an index row is recorded', async () => {
  const agent = await createTestAgent(server);
  const path = `/operations/example/${Array.from({ length: 200 }, () => randomUUID()).join()}`;

  await agent.client.post(path, { note: '' });

  expect((await getAuditLog(agent)).entries).toMatchObject([{ path, status: 200 }]);
});

test('a rejected write is recorded with its status', async () => {
  const agent = await createTestAgent(server);

  await agent.client.post('/operations/example/%00', { note: 1 });

  expect((await getAuditLog(agent)).entries).toMatchObject([{ path: '/operations/example/%00', status: 400 }]);
});

test('a read is not recorded', async () => {
  const agent = await createTestAgent(server);
  await getAuditLog(agent);

  expect(await getAuditLog(agent)).toEqual({ entries: [], nextCursor: null });
});

test('the log is paged, newest first', async () => {
  const agent = await createTestAgent(server);
  await agent.client.post('/operations/example/1', { note: '' });
  await agent.client.post('/operations/example/2', { note: '' });

  const firstPage = await getAuditLog(agent, 'limit=1');
  const secondPage = await getAuditLog(agent, `limit=1&cursor=${firstPage.nextCursor}`);

  expect(firstPage.entries).toMatchObject([{ path: '/operations/example/2' }]);
  expect(secondPage).toMatchObject({ entries: [{ path: '/operations/example/1' }], nextCursor: null });
});
