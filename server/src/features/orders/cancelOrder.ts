import { getBusinessDate, getShopVoucherStatus } from '@tiemloc/domain';
import type { Dependencies } from '../../dependencies';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { getShopVoucher, setShopVoucherStatus } from '../vouchers/shopVouchers';
import type { PurchaseOrder } from './schemas';
import { changeOrderStatus } from './updateOrder';

type Cancellation = { actor: 'owner'; reason?: never } | { actor: 'operations'; reason: string };

async function returnVoucher(shopTransaction: ShopTransaction, voucherId: string, now: Date): Promise<void> {
  const voucher = await getShopVoucher(shopTransaction.transaction, shopTransaction.shopId, voucherId);
  const status = getShopVoucherStatus({ ...voucher, status: 'owned' }, getBusinessDate(now));
  await setShopVoucherStatus(shopTransaction, voucherId, status);
}

export function cancelOrder(
  dependencies: Dependencies,
  shopId: string,
  id: string,
  { actor, reason }: Cancellation,
): Promise<PurchaseOrder> {
  return changeOrderStatus(dependencies, {
    shopId,
    id,
    status: 'cancelled',
    actor,
    applyEffects: async (shopTransaction, { voucherId }, now) => {
      if (voucherId !== null) {
        await returnVoucher(shopTransaction, voucherId, now);
      }
      return { cancelReason: reason ?? null };
    },
  });
}
