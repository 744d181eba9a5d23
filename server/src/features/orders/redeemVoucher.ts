import { findVoucherViolation, type AppliedVoucher, type SupplierGroup } from '@tiemloc/domain';
import { ApiError } from '../../http/ApiError';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { getShopVoucher, getVoucherContext, setShopVoucherStatus } from '../vouchers/shopVouchers';
import type { Checkout, OrderLine } from './schemas';

/** Marks the checkout's voucher as used. Returns null for a checkout without one. */
export async function redeemVoucher(
  shopTransaction: ShopTransaction,
  { voucherId, voucherSupplierId }: Checkout,
  groups: SupplierGroup<OrderLine>[],
  now: Date,
): Promise<AppliedVoucher | null> {
  if (!voucherId) {
    return null;
  }
  const { transaction, shopId } = shopTransaction;
  const [group, ...otherGroups] = groups.filter(({ supplierId }) => supplierId === (voucherSupplierId ?? supplierId));
  if (!group || otherGroups.length > 0) {
    const message = `voucherSupplierId is ${voucherSupplierId ?? 'missing'}, expected the supplier of one of the lines`;
    throw new ApiError(422, 'voucher_supplier_invalid', message);
  }
  const voucher = await getShopVoucher(transaction, shopId, voucherId);
  const violation = findVoucherViolation(voucher, group.subtotalVnd, await getVoucherContext(transaction, shopId, now));
  if (violation) {
    throw new ApiError(409, violation.code, violation.message, violation.details);
  }
  await setShopVoucherStatus(shopTransaction, voucherId, 'used');
  return { voucher, supplierId: group.supplierId };
}
