import { getBusinessDate, type ShopVoucherStatus, type VoucherContext } from '@tiemloc/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { createNotFoundError } from '../../http/ApiError';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { getShop } from '../shops/findShop';
import type { ShopVoucher } from './schemas';
import { shopVouchers, vouchers } from './tables';

export function findShopVouchers(database: Queryable, shopId: string, ids: string[]): Promise<ShopVoucher[]> {
  const { usesLeft, isListed, ...termColumns } = getTableColumns(vouchers);
  return database
    .select({ ...termColumns, status: shopVouchers.status })
    .from(shopVouchers)
    .innerJoin(vouchers, eq(vouchers.id, shopVouchers.voucherId))
    .where(and(eq(shopVouchers.shopId, shopId), equalsAny(shopVouchers.voucherId, ids)));
}

export async function getShopVoucher(database: Queryable, shopId: string, id: string): Promise<ShopVoucher> {
  const [voucher] = await findShopVouchers(database, shopId, [id]);
  if (!voucher) {
    throw createNotFoundError('Claimed voucher', id);
  }
  return voucher;
}

export async function setShopVoucherStatus(
  { transaction, shopId, markChanged }: ShopTransaction,
  id: string,
  status: ShopVoucherStatus,
): Promise<void> {
  await transaction
    .update(shopVouchers)
    .set({ status })
    .where(and(eq(shopVouchers.shopId, shopId), eq(shopVouchers.voucherId, id)));
  markChanged('shopVouchers', [id]);
}

export async function getVoucherContext(database: Queryable, shopId: string, now: Date): Promise<VoucherContext> {
  return { tier: (await getShop(database, shopId)).tier, today: getBusinessDate(now) };
}
