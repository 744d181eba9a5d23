import { createSelector } from '@reduxjs/toolkit';
import { compareStrings, getShopVoucherStatus, type VoucherContext } from '@tiemloc/domain';
import { createCollectionSelector } from '../../sync/syncSelectors';
import { selectToday } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { getOpenShop } from '../shop/shopSelectors';

export const selectVoucherContext = createSelector(
  [(state: RootState) => getOpenShop(state).tier, selectToday],
  (tier, today): VoucherContext => ({ tier, today }),
);

/** Each has today's status. The one that expires first comes first. */
export const selectShopVouchers = createSelector(
  [createCollectionSelector('shopVouchers'), selectToday],
  (vouchers, today) =>
    vouchers
      .map(voucher => ({ ...voucher, status: getShopVoucherStatus(voucher, today) }))
      .sort((a, b) => compareStrings(a.validTo, b.validTo) || compareStrings(a.code, b.code)),
);

export const selectOwnedVouchers = createSelector([selectShopVouchers], vouchers =>
  vouchers.filter(voucher => voucher.status === 'owned'),
);

/** Newest first. */
export const selectStampEvents = createSelector([createCollectionSelector('stampEvents')], events =>
  [...events].sort((a, b) => compareStrings(b.at, a.at)),
);
