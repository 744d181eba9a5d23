import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import { createTestServer } from '../../../test/createTestServer';
import { createTestApplication } from '../../../test/displayApplications';
import { createTestShop } from '../../../test/owners';

const server = await createTestServer();
const agent = await createTestAgent(server);

async function submitApplication(): Promise<string> {
  return String((await createTestApplication((await createTestShop(server)).client)).number);
}

test('displays list prints the submitted applications', async () => {
  await submitApplication();

  expect((await agent.runCommand('displays', 'list')).output).toContain('12 Lê Lợi  Cạnh cửa ra vào');
});

test('displays photo saves the photo that the shop sees', async () => {
  const { client } = await createTestShop(server);
  const { number, photoUrl } = await createTestApplication(client);
  const outputDirectory = await mkdtemp(join(tmpdir(), 'displays-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));

  await agent.runCommand('displays', 'photo', String(number), join(outputDirectory, 'shelf.jpg'));

  expect(await readFile(join(outputDirectory, 'shelf.jpg'))).toEqual((await client.get(photoUrl)).body);
});

test('displays approve and activate make an application active', async () => {
  const number = await submitApplication();
  await agent.runCommand('displays', 'approve', number, '--benefit', 'Tặng kệ');

  const { output } = await agent.runCommand('displays', 'activate', number, '--json');

  expect(JSON.parse(output)).toMatchObject({ status: 'active', benefitNote: 'Tặng kệ' });
});

test('displays reject stores the reason', async () => {
  const number = await submitApplication();

  const { output } = await agent.runCommand('displays', 'reject', number, '--reason', 'Ảnh mờ', '--json');

  expect(JSON.parse(output)).toMatchObject({ status: 'rejected', rejectionReason: 'Ảnh mờ' });
});
