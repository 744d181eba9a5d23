import { normalizePhone } from '@tiemloc/domain';
import { expect, test } from 'vitest';
import { pullChanges } from '../../test/changes';
import { createTestServer } from '../../test/createTestServer';
import { signInUser } from '../../test/owners';
import { seedDatabase } from './seedDatabase';
import { DEMO_PHONE } from './seedShop';

const server = await createTestServer();
await seedDatabase(server);
const { client, shop } = await signInUser(server, normalizePhone(DEMO_PHONE) ?? '');

test('the test login opens the demo shop', () => {
  expect(shop).toMatchObject({ name: 'Tạp hóa Hạnh Phát', ownerName: 'cô Hạnh', lifetimeStamps: 166 });
});

test('every demo item has stock and a cost', async () => {
  const { items = [], stockLevels = [] } = (await pullChanges(client)).records;

  expect(items.length).toBeGreaterThan(80);
  expect(stockLevels.filter(level => level.stockThousandths > 0 && level.costVnd)).toHaveLength(items.length);
});

test('seeding again changes no record', async () => {
  const expectedPage = await pullChanges(client);

  await seedDatabase(server);

  expect(await pullChanges(client)).toEqual(expectedPage);
});
