import { randomUUID } from 'node:crypto';
import type { ItemInput, ShopItem } from '../src/features/items/schemas';
import { getSuccessBody, type ApiClient } from './ApiClient';
import { TEST_START_TIME } from './FakeClock';

export const itemInput: ItemInput = { name: 'Coca-Cola lon', unit: 'lon', sellPriceVnd: 10_000, vatRate: 8 };

export async function createTestItem(
  client: ApiClient,
  { stock, ...overrides }: Partial<ItemInput> & { stock?: number } = {},
): Promise<ShopItem> {
  const path = `/items/${randomUUID()}`;
  const item = getSuccessBody(await client.put<ShopItem>(path, { ...itemInput, ...overrides }));
  if (stock === undefined) {
    return item;
  }
  const count = { id: randomUUID(), differenceQty: stock, createdAt: TEST_START_TIME };
  return getSuccessBody(await client.post<ShopItem>(`${path}/stock-counts`, count));
}

export async function getStock(client: ApiClient, itemId: string): Promise<number> {
  return getSuccessBody(await client.get<ShopItem>(`/items/${itemId}`)).stock;
}
