import { expect, test } from 'vitest';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';

const server = await createTestServer();

test('a second draw on the same day returns the first', async () => {
  const { client } = await createTestShop(server);
  const firstResponse = await client.post('/fortune-draws', { drawnAt: '2027-01-22T01:00:00Z' });
  const secondResponse = await client.post('/fortune-draws', { drawnAt: '2027-01-22T09:00:00Z' });

  expect(secondResponse).toMatchObject({ status: 200, body: firstResponse.body });
});

test('a leap month has a draw of its own', async () => {
  const { client } = await createTestShop(server);
  await client.post('/fortune-draws', { drawnAt: '2028-05-24T02:00:00Z' });
  await client.post('/fortune-draws', { drawnAt: '2028-06-23T02:00:00Z' });

  const { fortuneDraws = [] } = (await pullChanges(client)).records;
  expect(fortuneDraws.map(draw => draw.lunarKey).sort()).toEqual(['2028-05-01', '2028-05L-01']);
});

test('a draw on lunar day 16 is rejected', async () => {
  const { client } = await createTestShop(server);

  expectError(await client.post('/fortune-draws', { drawnAt: '2027-01-22T17:00:00Z' }), 422, 'not_fortune_date');
});
