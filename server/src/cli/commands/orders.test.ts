import { formatOrderNumber } from '@tiemloc/domain';
import { expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import { createTestProduct } from '../../../test/catalog';
import { createTestServer } from '../../../test/createTestServer';
import { placeTestOrder } from '../../../test/orders';
import { createTestShop } from '../../../test/owners';

const server = await createTestServer();
const agent = await createTestAgent(server);
const product = await createTestProduct(server);

async function placeOrderInNewShop(): Promise<string> {
  const { client } = await createTestShop(server);
  return formatOrderNumber((await placeTestOrder(client, [[product, 12]])).number);
}

test("orders list pages one shop's orders, newest first", async () => {
  const { client, shop } = await createTestShop(server);
  await placeTestOrder(client, [[product, 12]]);
  await placeTestOrder(client, [[product, 24]]);
  await placeOrderInNewShop();

  const { output } = await agent.runCommand('orders', 'list', '--shop', shop.id, '--limit', '1');

  expect(output).toMatch(/placed +Tạp hóa Lan +Đại lý Bến Mây +240\.000\s₫ +cash\nOlder orders: --cursor \d+\n$/);
});

test('orders show prints the address and the lines', async () => {
  const { output } = await agent.runCommand('orders', 'show', await placeOrderInNewShop());

  expect(output).toMatch(/12 Lê Lợi[^]+Coca-Cola lon 320ml +12 lon/);
});

test('orders advance moves one step at a time, and stops at delivered', async () => {
  const number = await placeOrderInNewShop();
  const outputs: string[] = [];

  for (let index = 0; index < 4; index++) {
    const { output, errorOutput } = await agent.runCommand('orders', 'advance', number);
    outputs.push((output + errorOutput).replace(number, 'N'));
  }

  expect(outputs).toEqual([
    'N is confirmed.\n',
    'N is shipping.\n',
    'N is delivered.\n',
    'error: Order N has status delivered, which operations cannot advance\n',
  ]);
});

test('orders advance --to is safe to repeat', async () => {
  const number = await placeOrderInNewShop();
  await agent.runCommand('orders', 'advance', number, '--to', 'confirmed');

  expect((await agent.runCommand('orders', 'advance', number, '--to', 'confirmed')).output).toContain('is confirmed');
});

test('orders cancel stores the reason', async () => {
  const number = await placeOrderInNewShop();

  const { output } = await agent.runCommand('orders', 'cancel', number, '--reason', 'Hết hàng', '--json');

  expect(JSON.parse(output)).toMatchObject({ status: 'cancelled', cancelReason: 'Hết hàng' });
});

test('an unknown order number fails', async () => {
  expect(await agent.runCommand('orders', 'advance', '9999')).toMatchObject({
    exitCode: 1,
    errorOutput: 'error: Order NH-9999 does not exist\n',
  });
});
