import { expect, test } from 'vitest';
import { createTestAgent, type CliResult } from '../../../test/agents';
import { createTestServer } from '../../../test/createTestServer';
import { createTestVoucher } from '../../../test/vouchers';

const server = await createTestServer();
const agent = await createTestAgent(server);

function runCreateCommand(code: string, ...options: string[]): Promise<CliResult> {
  const requiredOptions = ['--title', 'Tết', '--from', '2027-01-01', '--to', '2027-02-05', '--uses', '10'];
  return agent.runCommand('vouchers', 'create', code, ...requiredOptions, ...options);
}

test('vouchers create stores a voucher that vouchers list prints', async () => {
  await runCreateCommand('tet5', '--percent', '5', '--max-discount', '150000', '--min-tier', 'Silver');

  expect((await agent.runCommand('vouchers', 'list')).output).toMatch(
    /TET5 +Tết +5% +150\.000\s₫ +0\s₫ +Silver +01\/01\/2027 +05\/02\/2027 +10 +yes/,
  );
});

test('repeating vouchers create does not reset the remaining uses', async () => {
  await runCreateCommand('REPEAT', '--amount', '50000');
  await agent.runCommand('vouchers', 'update', 'REPEAT', '--uses', '3');

  const { output } = await runCreateCommand('REPEAT', '--amount', '50000', '--json');

  expect(JSON.parse(output)).toMatchObject({ usesLeft: 3, isListed: true });
});

test('a stored code cannot take different terms', async () => {
  await runCreateCommand('TAKEN', '--amount', '50000');

  expect((await runCreateCommand('TAKEN', '--amount', '60000')).errorOutput).toContain('409 voucher_code_taken');
});

test.each([
  [[], '--amount or --percent is required'],
  [['--amount', '50.000'], 'Expected digits only'],
  [['--percent', '101'], 'A percentage must be at most 100'],
  [['--amount', '1', '--max-discount', '1'], 'Applies only to discountType percent'],
  [['--amount', '1', '--to', '2026-12-31'], 'Must not be before validFrom'],
])('vouchers create with %j fails with "%s"', async (options, expectedMessage) => {
  expect((await runCreateCommand('INVALID', ...options)).errorOutput).toContain(expectedMessage);
});

test('vouchers update --no-listed keeps the remaining uses', async () => {
  const { code } = await createTestVoucher(server.database);

  const { output } = await agent.runCommand('vouchers', 'update', code, '--no-listed', '--json');

  expect(JSON.parse(output)).toMatchObject({ isListed: false, usesLeft: 100 });
});
