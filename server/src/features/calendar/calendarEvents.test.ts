import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';

const server = await createTestServer();
const eventInput = {
  title: 'Giỗ ông nội',
  solarDate: '2027-01-26',
  time: '10:30',
  repeatLunarYearly: true,
  reminderMinutes: 1440,
};

test('the change feed returns the latest version of an event', async () => {
  const { client } = await createTestShop(server);
  const id = randomUUID();
  await client.put(`/calendar-events/${id}`, eventInput);
  await client.put(`/calendar-events/${id}`, { ...eventInput, time: null });

  expect((await pullChanges(client)).records.calendarEvents).toEqual([
    { ...eventInput, id, time: null, deleted: false },
  ]);
});

test('an edit that arrives after the deletion does not restore the event', async () => {
  const { client } = await createTestShop(server);
  const path = `/calendar-events/${randomUUID()}`;
  await client.put(path, eventInput);
  await client.delete(path);

  expect((await client.put(path, eventInput)).body).toMatchObject({ deleted: true });
});

test("a shop cannot delete another shop's event", async () => {
  const [shop, otherShop] = [await createTestShop(server), await createTestShop(server)];
  const path = `/calendar-events/${randomUUID()}`;
  await shop.client.put(path, eventInput);

  expectError(await otherShop.client.delete(path), 404, 'not_found');
});

test.each([
  { title: ' ' },
  { solarDate: '2027-02-30' },
  { solarDate: '2101-01-01' },
  { time: '24:00' },
  { reminderMinutes: -1 },
])('%j is rejected', async overrides => {
  const { client } = await createTestShop(server);

  expectError(
    await client.put(`/calendar-events/${randomUUID()}`, { ...eventInput, ...overrides }),
    400,
    'validation_failed',
  );
});
