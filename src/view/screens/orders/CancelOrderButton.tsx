import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { PurchaseOrder } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { cancelOrder } from '../../../shared/redux/orders/orderOperations';

export function CancelOrderButton({ order }: { order: PurchaseOrder }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  // A toast shows the failure, because a rejected cancellation also removes this button.
  const cancel = useAsyncAction(() => dispatch(cancelOrder(order.id)).finally(() => setIsConfirming(false)), showToast);

  return (
    <>
      <Button label={t('orders.cancel')} icon={Ban} variant="danger" fill onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon={Ban}
          title={t('orders.cancelTitle')}
          message={t(order.voucherId === null ? 'orders.cancelMessage' : 'orders.cancelMessageWithVoucher', {
            supplier: order.supplierName,
          })}
          confirmLabel={t('orders.confirmCancel')}
          cancelLabel={t('common.keep')}
          isDestructive
          isLoading={cancel.isRunning}
          onConfirm={cancel.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
