import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Item } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { deleteItem } from '../../../shared/redux/items/itemOperations';

export function DeleteProductButton({ item, onDeleted }: { item: Item; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    setIsConfirming(false);
    await dispatch(deleteItem(item));
    onDeleted();
  }, showToast);

  return (
    <>
      <IconButton icon={Trash2} label={t('products.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon={Trash2}
          title={t('products.deleteTitle', { name: item.name })}
          message={t('products.deleteMessage')}
          confirmLabel={t('products.delete')}
          cancelLabel={t('common.keep')}
          isDestructive
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
