import { expect, test } from 'vitest';
import type { ApiClient } from '../../../test/ApiClient';
import { createTestServer } from '../../../test/createTestServer';
import { exhaustQuota } from '../../../test/exhaustQuota';
import { expectError } from '../../../test/expectError';
import { createTestItem, itemInput } from '../../../test/items';
import { createTestShop } from '../../../test/owners';
import { recordStatements } from '../../../test/recordStatements';
import { createTestSale } from '../../../test/sales';
import type { VoiceLine, VoiceOrder } from './schemas';
import { voiceQuota } from './voiceQuota';

const server = await createTestServer();

async function parseLines(client: ApiClient, transcript: string): Promise<VoiceLine[]> {
  return (await client.post<VoiceOrder>('/voice/parse', { transcript })).body.lines;
}

test('"two rice five kilo" is 2 × Rice 5kg', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestItem(client, { name: 'Rice 5kg', unit: 'bag', sellPriceVnd: 110_000 });

  expect(await parseLines(client, 'two rice five kilo')).toEqual([
    {
      itemId: id,
      name: 'Rice 5kg',
      unit: 'bag',
      qty: 2,
      unitPriceVnd: 110_000,
      spokenName: 'rice five kilo',
      suggestions: [],
    },
  ]);
});

test('an empty transcript gives no lines', async () => {
  const { client } = await createTestShop(server);

  expect(await parseLines(client, '')).toEqual([]);
});

test('a transcript above 1,000 characters is rejected', async () => {
  const { client } = await createTestShop(server);

  expectError(await client.post('/voice/parse', { transcript: 'a'.repeat(1001) }), 400, 'validation_failed');
});

test('a deleted item is not matched', async () => {
  const { client } = await createTestShop(server);
  await client.delete(`/items/${(await createTestItem(client)).id}`);

  expect(await parseLines(client, 'hai lon Coca')).toMatchObject([{ itemId: null, suggestions: [] }]);
});

test('a price that changed after a transcript applies to the next one', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestItem(client);
  await parseLines(client, 'hai lon Coca');

  await client.put(`/items/${id}`, { ...itemInput, sellPriceVnd: 13_500 });

  expect(await parseLines(client, 'hai lon Coca')).toMatchObject([{ itemId: id, unitPriceVnd: 13_500 }]);
});

test('an item that was deleted after a transcript is not matched in the next one', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestItem(client);
  await parseLines(client, 'hai lon Coca');

  await client.delete(`/items/${id}`);

  expect(await parseLines(client, 'hai lon Coca')).toMatchObject([{ itemId: null }]);
});

test('an alias that was corrected after a transcript applies to the next one', async () => {
  const { client } = await createTestShop(server);
  const pepsi = await createTestItem(client, { name: 'Pepsi' });
  await client.put('/voice/aliases', { phrase: 'nước đen', itemId: (await createTestItem(client)).id });
  await parseLines(client, 'nước đen');

  await client.put('/voice/aliases', { phrase: 'nước đen', itemId: pepsi.id });

  expect(await parseLines(client, 'nước đen')).toMatchObject([{ itemId: pepsi.id }]);
});

test('a transcript that follows only a sale does not read the items again', async () => {
  const { client, accessToken } = await createTestShop(server);
  const { id: itemId } = await createTestItem(client);

  const statements = await recordStatements(server, accessToken, async recordedClient => {
    await parseLines(recordedClient, 'hai lon Coca');
    await createTestSale(client, { lines: [{ itemId }] });
    await parseLines(recordedClient, 'ba lon Coca');
  });

  expect(statements.filter(({ text }) => text.includes('from "items"'))).toHaveLength(1);
});

test("another shop's item is not matched", async () => {
  await createTestItem((await createTestShop(server)).client);
  const { client } = await createTestShop(server);

  expect(await parseLines(client, 'hai lon Coca')).toMatchObject([{ itemId: null, suggestions: [] }]);
});

test('a saved alias matches its item', async () => {
  const { client } = await createTestShop(server);
  const { id } = await createTestItem(client);

  await client.put('/voice/aliases', { phrase: 'Nước đen', itemId: id });

  expect(await parseLines(client, 'ba lon nước đen')).toMatchObject([{ itemId: id, qty: 3 }]);
});

test('the latest correction of a phrase wins', async () => {
  const { client } = await createTestShop(server);
  const pepsi = await createTestItem(client, { name: 'Pepsi' });
  await client.put('/voice/aliases', { phrase: 'nước đen', itemId: (await createTestItem(client)).id });

  await client.put('/voice/aliases', { phrase: 'Nước Đen', itemId: pepsi.id });

  expect(await parseLines(client, 'nước đen')).toMatchObject([{ itemId: pepsi.id }]);
});

test("an alias of another shop's item is rejected", async () => {
  const { id } = await createTestItem((await createTestShop(server)).client);
  const { client } = await createTestShop(server);

  expectError(await client.put('/voice/aliases', { phrase: 'nước đen', itemId: id }), 404, 'not_found');
});

test('the log omits the transcript', async () => {
  const { client } = await createTestShop(server);

  await parseLines(client, 'hai lon Coca cho chị Nguyệt');

  expect(server.logLines.join()).not.toContain('Nguyệt');
});

test('a transcript above the hourly limit of the shop returns 429', async () => {
  const { client } = await createTestShop(server);
  await parseLines(client, 'hai lon bia');
  await exhaustQuota(server, voiceQuota);

  expectError(await client.post('/voice/parse', { transcript: 'hai lon bia' }), 429, 'voice_hourly_limit');
});
