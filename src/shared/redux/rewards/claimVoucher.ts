import { api, type ShopVoucher } from '../../api/generated';
import { synchronize } from '../../sync/synchronize';
import type { AppThunk } from '../AppThunk';

export function claimVoucher(code: string): AppThunk<Promise<ShopVoucher>> {
  return async dispatch => {
    const request = api.endpoints.claimVoucher.initiate({ voucherClaim: { code } }, { track: false });
    const voucher = await dispatch(request).unwrap();
    await dispatch(synchronize());
    return voucher;
  };
}
