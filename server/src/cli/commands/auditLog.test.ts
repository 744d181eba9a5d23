import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import { createTestServer } from '../../../test/createTestServer';
import { startAuditEntry } from '../../features/operations/auditLog';

const server = await createTestServer();
const agent = await createTestAgent(server);
await startAuditEntry(server.database, {
  agentId: agent.id,
  requestId: randomUUID(),
  method: 'POST',
  path: '/operations/example',
  status: 200,
  createdAt: server.clock.now(),
});

test('audit-log prints a table', async () => {
  expect((await agent.runCommand('audit-log')).output.split('\n')).toEqual([
    'ID  Time              Agent    Request                   Status',
    '1   10/01/2027 10:00  agent-1  POST /operations/example  200',
    '',
  ]);
});

test('audit-log --json prints the response', async () => {
  const { output } = await agent.runCommand('audit-log', '--json');

  expect(JSON.parse(output)).toMatchObject({ entries: [{ agentName: 'agent-1' }], nextCursor: null });
});
