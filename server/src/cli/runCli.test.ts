import { expect, test } from 'vitest';
import { captureCli, createTestAgent } from '../../test/agents';
import { createTestServer } from '../../test/createTestServer';
import { startHttpServer } from '../http/startHttpServer';

const server = await createTestServer();

test('--help lists the commands and needs no settings', async () => {
  const { exitCode, output } = await captureCli(['--help'], {});

  expect(exitCode).toBe(0);
  expect(output).toContain('audit-log');
});

test('a missing setting is named', async () => {
  const { exitCode, errorOutput } = await captureCli(['audit-log'], {});

  expect(exitCode).toBe(1);
  expect(errorOutput).toContain('OPERATIONS_TOKEN: Required, but not set');
});

test("the server's error is printed with its status and code", async () => {
  const agent = await createTestAgent(server);

  const { exitCode, errorOutput } = await agent.runCommand('audit-log', '--limit', '0');

  expect(exitCode).toBe(1);
  expect(errorOutput).toMatch(/^error: limit: .* \(400 validation_failed, request .*\)\n$/);
});

test('a stopped server is reported with its address', async () => {
  const { url, stop } = await startHttpServer(server.app, { host: '127.0.0.1', port: 0 });
  await stop();

  const { errorOutput } = await captureCli(['audit-log'], { OPERATIONS_URL: url, OPERATIONS_TOKEN: 'token' });

  expect(errorOutput).toContain(`No response from ${url}`);
});
