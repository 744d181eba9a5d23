import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestProduct } from '../../../test/catalog';
import { createTestServer } from '../../../test/createTestServer';
import { findCatalogProducts } from './findProducts';

const server = await createTestServer();

test('findCatalogProducts returns an inactive product and omits an unknown id', async () => {
  const { id } = await createTestProduct(server, { active: false });

  expect(await findCatalogProducts(server.database, [id, randomUUID()])).toMatchObject([
    { id, active: false, supplierName: 'Đại lý Bến Mây', supplierVerified: true },
  ]);
});
