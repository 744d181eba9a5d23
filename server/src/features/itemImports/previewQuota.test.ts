import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { exhaustQuota } from '../../../test/exhaustQuota';
import { expectError } from '../../../test/expectError';
import { previewFile, sendImportFile } from '../../../test/itemImports';
import { createTestShop } from '../../../test/owners';
import { previewImport } from './previewImport';
import { previewQuota } from './previewQuota';

const server = await createTestServer();

const fileText = 'Tên hàng,Giá bán\nĐường cát,38000\n';

test('a preview above the hourly limit of the shop returns 429', async () => {
  const { client } = await createTestShop(server);
  await previewFile(client, fileText);
  await exhaustQuota(server, previewQuota);

  expectError(await sendImportFile(client, fileText), 429, 'import_hourly_limit');
});

test('a preview is rejected while eight others wait for a running one', async () => {
  const { shop } = await createTestShop(server);
  const startPreview = async (): Promise<unknown> =>
    new Response(await previewImport(server, shop.id, Buffer.from(fileText), {})).json();
  const acceptedPreviews = Promise.all(Array.from({ length: 9 }, startPreview));

  await expect(startPreview()).rejects.toMatchObject({ status: 503, code: 'import_queue_full' });
  await expect(acceptedPreviews).resolves.toHaveLength(9);
});
