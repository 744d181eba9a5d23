import { findClaimViolation } from '@tiemloc/domain';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import type { ShopVoucher, Voucher } from './schemas';
import { findShopVouchers, getShopVoucher, getVoucherContext } from './shopVouchers';
import { shopVouchers, vouchers } from './tables';

/** The condition and the decrement are one statement, so shops that claim at once never overdraw the counter. */
async function decrementUsesLeft(database: Queryable, { id, code }: Voucher): Promise<void> {
  const { rowCount } = await database
    .update(vouchers)
    .set({ usesLeft: sql`${vouchers.usesLeft} - 1` })
    .where(and(eq(vouchers.id, id), gt(vouchers.usesLeft, 0)));
  if (rowCount === 0) {
    throw new ApiError(409, 'voucher_exhausted', `Voucher ${code} has usesLeft 0`);
  }
}

/** A shop claims a voucher once. Claiming one that it owns returns it unchanged. */
export function claimVoucher({ database, clock }: Dependencies, shopId: string, code: string): Promise<ShopVoucher> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    const [voucher] = await transaction.select().from(vouchers).where(eq(vouchers.code, code));
    if (!voucher) {
      throw new ApiError(404, 'voucher_not_found', `No voucher has the code ${code}`);
    }
    const [claimedVoucher] = await findShopVouchers(transaction, shopId, [voucher.id]);
    if (claimedVoucher?.status === 'used') {
      throw new ApiError(409, 'voucher_used', `The shop has already used voucher ${code}`);
    }
    const violation = findClaimViolation(voucher, await getVoucherContext(transaction, shopId, clock.now()));
    if (violation) {
      throw new ApiError(409, violation.code, violation.message, violation.details);
    }
    if (claimedVoucher) {
      return claimedVoucher;
    }
    await decrementUsesLeft(transaction, voucher);
    await transaction
      .insert(shopVouchers)
      .values({ shopId, voucherId: voucher.id, status: 'owned', claimedAt: clock.now() });
    markChanged('shopVouchers', [voucher.id]);
    return getShopVoucher(transaction, shopId, voucher.id);
  });
}
