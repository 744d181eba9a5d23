import { createSelector } from '@reduxjs/toolkit';
import {
  calculateOrderTotals,
  findOrderQuantityError,
  findVoucherViolation,
  groupBySupplier,
  type AppliedVoucher,
  type SupplierGroup,
  type VoucherViolation,
} from '@tiemloc/domain';
import type { ShopVoucher } from '../../api/generated';
import { selectShopVouchers, selectVoucherContext } from '../rewards/rewardSelectors';
import type { RootState } from '../rootReducer';
import { selectSourcingLines } from '../sourcingCart/sourcingCartSelectors';
import type { SourcingCartLine } from '../sourcingCart/sourcingCartSlice';

export type CartGroup = SupplierGroup<SourcingCartLine>;

export interface ChosenVoucher {
  voucher: ShopVoucher;
  group: CartGroup;
  violation: VoucherViolation | null;
}

export const selectCartGroups = createSelector([selectSourcingLines], lines => groupBySupplier(lines));

export function selectInvalidLineCount(state: RootState): number {
  return selectSourcingLines(state).filter(
    ({ product, qty }) => !product.active || findOrderQuantityError(qty, product),
  ).length;
}

/** Falls back to the group with the largest subtotal. Undefined only for an empty cart. */
export function findVoucherGroup(groups: readonly CartGroup[], supplierId: string | null): CartGroup | undefined {
  return (
    groups.find(group => group.supplierId === supplierId) ??
    [...groups].sort((a, b) => b.subtotalVnd - a.subtotalVnd)[0]
  );
}

export const selectChosenVoucher = createSelector(
  [
    (state: RootState) => state.local.checkout.voucherChoice,
    selectShopVouchers,
    selectCartGroups,
    selectVoucherContext,
  ],
  (choice, vouchers, groups, context): ChosenVoucher | null => {
    const voucher = vouchers.find(({ id }) => id === choice?.voucherId);
    const group = findVoucherGroup(groups, choice?.supplierId ?? null);
    return voucher && group
      ? { voucher, group, violation: findVoucherViolation(voucher, group.subtotalVnd, context) }
      : null;
  },
);

/** A chosen voucher whose conditions are not met stays visible, and gives no discount. */
export const selectAppliedVoucher = createSelector([selectChosenVoucher], (chosen): AppliedVoucher | null =>
  chosen && !chosen.violation ? { voucher: chosen.voucher, supplierId: chosen.group.supplierId } : null,
);

export const selectCheckoutTotals = createSelector([selectCartGroups, selectAppliedVoucher], calculateOrderTotals);
