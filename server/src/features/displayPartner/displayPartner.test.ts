import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import type { ApiResponse } from '../../../test/ApiClient';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { createImage, createTestApplication, sendApplication } from '../../../test/displayApplications';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';
import type { Decision } from './schemas';

const server = await createTestServer();
const agent = await createTestAgent(server);
const jpeg = await createImage().jpeg().toBuffer();

function sendDecision(number: number, decision: Decision): Promise<ApiResponse> {
  return agent.client.post(`/operations/display-applications/${number}/decision`, decision);
}

async function storePhoto(photo: Buffer): Promise<Buffer> {
  const { client } = await createTestShop(server);
  const { photoUrl } = await createTestApplication(client, { photo });
  return (await client.get<Buffer>(photoUrl)).body;
}

describe('photo', () => {
  test('metadata is removed', async () => {
    const photo = await createImage()
      .withExif({ IFD3: { GPSLatitude: '10/1 48/1 0/1' } })
      .jpeg()
      .toBuffer();

    expect((await sharp(await storePhoto(photo)).metadata()).exif).toBeUndefined();
  });

  test('a rotated photo is stored upright', async () => {
    const photo = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await sharp(await storePhoto(photo)).metadata()).toMatchObject({ width: 30, height: 40 });
  });

  test.each(['png', 'webp'] as const)('a large %s becomes a JPEG of 1,600 pixels', async format => {
    const storedPhoto = await storePhoto(await createImage(2000, 1000).toFormat(format).toBuffer());

    expect(await sharp(storedPhoto).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 800 });
  });

  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['a PDF', Buffer.from('%PDF-1.7')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', jpeg.subarray(0, 100)],
  ])('%s returns photo_invalid', async (_description, photo) => {
    const { client } = await createTestShop(server);

    expectError(await sendApplication(client, { photo }), 400, 'photo_invalid');
  });

  test('a file above 2 MiB returns photo_too_large', async () => {
    const { client } = await createTestShop(server);
    const photo = Buffer.concat([jpeg, Buffer.alloc(2 * 1024 * 1024)]);

    expectError(await sendApplication(client, { photo }), 413, 'photo_too_large', { maxMegabytes: 2 });
  });

  test('a small file above 25 megapixels returns photo_too_large', async () => {
    const { client } = await createTestShop(server);
    const photo = await createImage(5001, 5000).jpeg().toBuffer();

    expectError(await sendApplication(client, { photo }), 413, 'photo_too_large');
  });

  test('another shop cannot read it', async () => {
    const { photoUrl } = await createTestApplication((await createTestShop(server)).client);
    const { client } = await createTestShop(server);

    expectError(await client.get(photoUrl), 404, 'not_found');
  });
});

describe('application', () => {
  test('a replay returns the stored application', async () => {
    const { client } = await createTestShop(server);
    const id = randomUUID();
    const application = await createTestApplication(client, { id });

    expect(await createTestApplication(client, { id })).toEqual(application);
  });

  test('one of two simultaneous applications succeeds', async () => {
    const { client } = await createTestShop(server);

    const responses = await Promise.all([sendApplication(client), sendApplication(client)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  test('a shop can apply again after a rejection', async () => {
    const { client } = await createTestShop(server);
    const { number } = await createTestApplication(client);
    await sendDecision(number, { status: 'rejected', rejectionReason: 'Ảnh mờ' });

    expect((await sendApplication(client)).status).toBe(200);
  });

  test('activation keeps the benefit note and reaches the change feed', async () => {
    const { client } = await createTestShop(server);
    const { number } = await createTestApplication(client);
    await sendDecision(number, { status: 'approved', benefitNote: '300.000 ₫ mỗi tháng' });
    const previousPage = await pullChanges(client);

    await sendDecision(number, { status: 'active' });

    expect((await pullChanges(client, previousPage)).records.displayApplications).toMatchObject([
      { status: 'active', benefitNote: '300.000 ₫ mỗi tháng' },
    ]);
  });

  test('activation before approval returns 409', async () => {
    const { number } = await createTestApplication((await createTestShop(server)).client);

    expectError(await sendDecision(number, { status: 'active' }), 409, 'display_status_conflict');
  });

  test('approval after a rejection returns 409', async () => {
    const { number } = await createTestApplication((await createTestShop(server)).client);
    await sendDecision(number, { status: 'rejected', rejectionReason: 'Ảnh mờ' });

    expectError(await sendDecision(number, { status: 'approved' }), 409, 'display_status_conflict');
  });
});
