import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Pdu, Session } from 'smpp';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTestServer } from '../test/createTestServer';
import { createPhone } from '../test/owners';
import { productionEnvironment } from '../test/productionEnvironment';
import { acceptRequest, startSmppGateway, type SmppGateway } from '../test/startSmppGateway';

const { databaseUrl } = await createTestServer();

function runScript(path: string, env: NodeJS.ProcessEnv): Promise<{ stdout: string }> {
  return promisify(execFile)(process.execPath, [path], { env });
}

interface BuiltServer {
  child: ChildProcess;
  url: string | undefined;
  waitForLogEntry: (message: string) => Promise<unknown>;
}

async function startBuiltServer(gateway: SmppGateway): Promise<BuiltServer> {
  const env = { ...productionEnvironment, DATABASE_URL: databaseUrl, SMPP_URL: gateway.url, PORT: '0' };
  const child = spawn(process.execPath, ['dist/main.js'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => void child.kill('SIGKILL'));
  const logEntries: Record<string, string>[] = [];
  createInterface(child.stdout).on('line', line => logEntries.push(JSON.parse(line) as Record<string, string>));
  const waitForLogEntry = async (message: string): Promise<Record<string, string> | undefined> => {
    await expect.poll(() => logEntries.map(entry => entry.msg), { timeout: 20_000 }).toContain(message);
    return logEntries.find(entry => entry.msg === message);
  };
  return { child, url: (await waitForLogEntry('Server started'))?.url, waitForLogEntry };
}

beforeAll(() => runScript('scripts/build.js', {}));

test('the server does not start without its settings', async () => {
  await expect(runScript('dist/main.js', {})).rejects.toThrow('DATABASE_URL: Required, but not set');
});

test('the migrate command succeeds on a migrated database', async () => {
  expect((await runScript('dist/migrate.js', { DATABASE_URL: databaseUrl })).stdout).toContain('Database migrated');
});

test('the server has no /dev routes', async () => {
  const { url } = await startBuiltServer(await startSmppGateway());

  const response = await fetch(`${url}/dev/sms-code?phone=0900000001`);

  expect(await response.json()).toMatchObject({ error: { code: 'route_not_found' } });
});

test('on SIGTERM the server finishes the request in progress and exits with 0', async () => {
  const gateway = await startSmppGateway();
  const submission = new Promise<[Session, Pdu]>(resolve => {
    gateway.handleSubmit = (session, request) => resolve([session, request]);
  });
  const { child, url, waitForLogEntry } = await startBuiltServer(gateway);
  const exit = once(child, 'exit');
  const response = fetch(`${url}/auth/request-code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ phone: createPhone() }),
  });
  const [session, request] = await submission;

  child.kill('SIGTERM');
  await waitForLogEntry('Server stopping');
  acceptRequest(session, request);

  expect((await response).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});
