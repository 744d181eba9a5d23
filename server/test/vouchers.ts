import { eq } from 'drizzle-orm';
import type { Queryable } from '../src/database/database';
import { shops } from '../src/features/shops/tables';
import type { ShopVoucher, Voucher, VoucherInput } from '../src/features/vouchers/schemas';
import { createVoucher } from '../src/features/vouchers/voucherOperations';
import { getSuccessBody, type ApiClient } from './ApiClient';

let voucherCount = 0;

/** By default 50,000 VND off any order, for every tier, throughout January 2027. */
export function createTestVoucher(database: Queryable, overrides: Partial<VoucherInput> = {}): Promise<Voucher> {
  return createVoucher(database, {
    code: `TEST-${++voucherCount}`,
    title: 'Giảm 50.000 ₫',
    discountType: 'amount',
    value: 50_000,
    minOrderVnd: 0,
    maxDiscountVnd: null,
    minTier: 'Member',
    validFrom: '2027-01-01',
    validTo: '2027-01-31',
    usesLeft: 100,
    isListed: true,
    ...overrides,
  });
}

export async function claimTestVoucher(
  database: Queryable,
  client: ApiClient,
  overrides: Partial<VoucherInput> = {},
): Promise<ShopVoucher> {
  const { code } = await createTestVoucher(database, overrides);
  return getSuccessBody(await client.post<ShopVoucher>('/vouchers/claim', { code }));
}

export async function setLifetimeStamps(database: Queryable, shopId: string, lifetimeStamps: number): Promise<void> {
  await database.update(shops).set({ lifetimeStamps }).where(eq(shops.id, shopId));
}
