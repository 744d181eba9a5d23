import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { deleteItem } from '../../../shared/redux/items/itemOperations';
import { DeleteButton } from '../../elements/DeleteButton';

export function DeleteProductButton({ item, onDeleted }: { item: Item; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <DeleteButton
      label={t('products.delete')}
      title={t('products.deleteTitle', { name: item.name })}
      message={t('products.deleteMessage')}
      onDelete={() => dispatch(deleteItem(item)).then(onDeleted)}
    />
  );
}
