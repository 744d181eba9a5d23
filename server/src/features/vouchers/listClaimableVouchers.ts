import { getBusinessDate } from '@tiemloc/domain';
import { and, asc, eq, getTableColumns, gt, gte, isNull, lte } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import type { Voucher } from './schemas';
import { shopVouchers, vouchers } from './tables';

/** Includes the vouchers of higher tiers, which the app shows as locked. */
export function listClaimableVouchers({ database, clock }: Dependencies, shopId: string): Promise<Voucher[]> {
  const today = getBusinessDate(clock.now());
  return database
    .select(getTableColumns(vouchers))
    .from(vouchers)
    .leftJoin(shopVouchers, and(eq(shopVouchers.shopId, shopId), eq(shopVouchers.voucherId, vouchers.id)))
    .where(
      and(
        isNull(shopVouchers.voucherId),
        eq(vouchers.isListed, true),
        gt(vouchers.usesLeft, 0),
        lte(vouchers.validFrom, today),
        gte(vouchers.validTo, today),
      ),
    )
    .orderBy(asc(vouchers.validTo), asc(vouchers.code));
}
