import { randomUUID } from 'node:crypto';
import type { Purchase, PurchaseInput } from '../src/features/purchases/schemas';
import { getSuccessBody, type ApiClient } from './ApiClient';
import { TEST_START_TIME } from './FakeClock';

/** 2 cases of 24 for 384,000 VND, which is 8,000 VND a can, unless overridden. */
export function buildPurchase(itemId: string, overrides: Partial<PurchaseInput> = {}): PurchaseInput {
  const terms = { unit: 'thùng', factor: 24, qty: 2, amountVnd: 384_000 };
  return { id: randomUUID(), itemId, ...terms, createdAt: TEST_START_TIME, ...overrides };
}

export async function createTestPurchase(
  client: ApiClient,
  itemId: string,
  overrides?: Partial<PurchaseInput>,
): Promise<Purchase> {
  return getSuccessBody(await client.post<Purchase>('/purchases', buildPurchase(itemId, overrides)));
}
