import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Pdu, Session } from 'smpp';
import { expect, test } from 'vitest';
import { createTestServer } from '../test/createTestServer';
import { createPhone } from '../test/owners';
import { startServerProcess } from '../test/ServerProcess';
import { acceptRequest, startSmppGateway } from '../test/startSmppGateway';

const { databaseUrl } = await createTestServer();

function runScript(path: string, env: NodeJS.ProcessEnv): Promise<{ stdout: string }> {
  return promisify(execFile)(process.execPath, [path], { env });
}

test('the server does not start without its settings', async () => {
  await expect(runScript('dist/main.js', {})).rejects.toThrow('DATABASE_URL: Required, but not set');
});

test('the migrate command succeeds on a migrated database', async () => {
  expect((await runScript('dist/migrate.js', { DATABASE_URL: databaseUrl })).stdout).toContain('Database migrated');
});

test('the server has no /dev routes', async () => {
  const { url } = await startServerProcess({ DATABASE_URL: databaseUrl });

  const response = await fetch(`${url}/dev/sms-code?phone=0900000001`);

  expect(await response.json()).toMatchObject({ error: { code: 'route_not_found' } });
});

test('on SIGTERM the server finishes the request in progress and exits with 0', async () => {
  const gateway = await startSmppGateway();
  const submission = new Promise<[Session, Pdu]>(resolve => {
    gateway.handleSubmit = (session, request) => resolve([session, request]);
  });
  const serverProcess = await startServerProcess({ DATABASE_URL: databaseUrl, SMPP_URL: gateway.url });
  const response = fetch(`${serverProcess.url}/auth/request-code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ phone: createPhone() }),
  });
  const [session, request] = await submission;

  const exit = serverProcess.kill('SIGTERM');
  await serverProcess.waitForLogEntry('Server stopping');
  acceptRequest(session, request);

  expect((await response).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});
