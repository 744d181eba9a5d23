import { formatQuantity, formatVnd } from '@tiemloc/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Purchase } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { voidPurchase } from '../../../shared/redux/stock/purchaseOperations';

interface VoidPurchaseDialogProps {
  purchase: Purchase;
  itemName: string;
  onClose: () => void;
}

export function VoidPurchaseDialog({ purchase, itemName, onClose }: VoidPurchaseDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirm = useAsyncAction(async () => {
    await dispatch(voidPurchase(purchase, itemName));
    onClose();
  }, showToast);
  const { qty, unit, amountVnd } = purchase;
  return (
    <ConfirmDialog
      icon={Undo2}
      title={t('stock.void.title')}
      message={t('stock.void.message', { qty: formatQuantity(qty), unit, amount: formatVnd(amountVnd) })}
      confirmLabel={t('stock.void.confirm')}
      cancelLabel={t('common.keep')}
      isDestructive
      isLoading={confirm.isRunning}
      onConfirm={confirm.run}
      onCancel={onClose}
    />
  );
}
