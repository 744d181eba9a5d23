import { expect, test } from 'vitest';
import { captureCli, type CliResult } from '../../../test/agents';
import { ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

function runAgentsCommand(...commandArguments: string[]): Promise<CliResult> {
  return captureCli(['agents', ...commandArguments], { DATABASE_URL: server.databaseUrl });
}

async function createToken(name: string): Promise<string> {
  return (JSON.parse((await runAgentsCommand('create', name, '--json')).output) as { token: string }).token;
}

async function getStatusWithToken(token: string): Promise<number> {
  return (await new ApiClient(server.app, { getToken: () => token }).get('/operations/audit-log')).status;
}

test('create prints a working token', async () => {
  expect(await getStatusWithToken(await createToken('an'))).toBe(200);
});

test("create rejects an active agent's name", async () => {
  await createToken('binh');

  expect(await runAgentsCommand('create', 'binh')).toMatchObject({
    exitCode: 1,
    errorOutput: 'error: Agent binh already exists; revoke it first to replace its token\n',
  });
});

test('revoke and create replace the token', async () => {
  const previousToken = await createToken('chi');

  await runAgentsCommand('revoke', 'chi');
  const newToken = await createToken('chi');

  expect(await getStatusWithToken(previousToken)).toBe(401);
  expect(await getStatusWithToken(newToken)).toBe(200);
});

test('revoke rejects an unknown name', async () => {
  expect((await runAgentsCommand('revoke', 'nobody')).errorOutput).toBe('error: Agent nobody does not exist\n');
});

test('list shows an active agent without a revocation time', async () => {
  await createToken('dung');

  expect((await runAgentsCommand('list')).output).toMatch(/^dung +\S+ \S+ +-$/m);
});
