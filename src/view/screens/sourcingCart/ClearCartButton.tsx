import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton } from '../../../design-system';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { sourcingCartCleared } from '../../../shared/redux/sourcingCart/sourcingCartSlice';

export function ClearCartButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={t('orders.cart.clear')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon={Trash}
          title={t('orders.cart.clearTitle')}
          message={t('orders.cart.clearMessage')}
          confirmLabel={t('orders.cart.confirmClear')}
          cancelLabel={t('common.keep')}
          isDestructive
          onConfirm={() => dispatch(sourcingCartCleared())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
