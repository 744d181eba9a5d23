import { test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { exhaustQuota } from '../../../test/exhaustQuota';
import { expectError } from '../../../test/expectError';
import { previewFile, sendImportFile } from '../../../test/itemImports';
import { createTestShop } from '../../../test/owners';
import { previewQuota } from './previewQuota';

const server = await createTestServer();

const fileText = 'Tên hàng,Giá bán\nĐường cát,38000\n';

test('a preview above the hourly limit of the shop returns 429', async () => {
  const { client } = await createTestShop(server);
  await previewFile(client, fileText);
  await exhaustQuota(server, previewQuota);

  expectError(await sendImportFile(client, fileText), 429, 'import_hourly_limit');
});
