import { expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import { createTestServer } from '../../../test/createTestServer';
import { createTestShop } from '../../../test/owners';
import { createTestTicket } from '../../../test/tickets';

const server = await createTestServer();
const agent = await createTestAgent(server);
const { client } = await createTestShop(server);

test('tickets list prints the open tickets', async () => {
  await createTestTicket(client);

  expect((await agent.runCommand('tickets', 'list')).output.split('\n').slice(0, 2)).toEqual([
    'Number  Status  Updated           Shop         Phone         Subject',
    '1001    open    10/01/2027 10:00  Tạp hóa Lan  +84912000001  Giao thiếu hàng',
  ]);
});

test('tickets show prints the reply that tickets answer sent', async () => {
  const number = String((await createTestTicket(client)).number);

  await agent.runCommand('tickets', 'answer', number, 'Dạ em giao bù');

  expect((await agent.runCommand('tickets', 'show', number)).output).toContain('agent  Dạ em giao bù');
});

test('tickets close --json prints the closed ticket', async () => {
  const number = String((await createTestTicket(client)).number);

  const { output } = await agent.runCommand('tickets', 'close', number, '--json');

  expect(JSON.parse(output)).toMatchObject({ status: 'closed' });
});

test('an unknown ticket number exits with 1', async () => {
  const { exitCode, errorOutput } = await agent.runCommand('tickets', 'show', '7');

  expect([exitCode, errorOutput]).toEqual([1, expect.stringContaining('Ticket 7 does not exist')]);
});
