import { yupResolver } from '@hookform/resolvers/yup';
import { addQuantities, formatQuantity, parseTypedQuantity } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { DetailRow, Text, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Item } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { countStock } from '../../../shared/redux/items/itemOperations';
import { selectStock } from '../../../shared/redux/items/itemSelectors';
import { createQuantitySchema, readQuantity } from '../../elements/form/fieldSchemas';
import { FormQuantityField } from '../../elements/form/FormQuantityField';
import { FormSheet } from '../../elements/form/FormSheet';

export function StockCountSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const stock = useAppSelector(state => selectStock(state, item.id));
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ qty: createQuantitySchema(t, { allowsZero: true }) })),
    defaultValues: { qty: '' },
  });
  const countedQty = parseTypedQuantity(useWatch({ control, name: 'qty' }));
  const differenceQty = countedQty === null ? 0 : addQuantities(countedQty, -stock);
  const submit = useAsyncAction<[]>(
    handleSubmit(async ({ qty }) => {
      await dispatch(countStock(item, readQuantity(qty)));
      showToast(t('products.countSaved', { qty: formatQuantity(readQuantity(qty)), unit: item.unit }));
      onClose();
    }),
  );
  return (
    <FormSheet title={t('products.countStock')} submitLabel={t('products.saveCount')} submit={submit} onClose={onClose}>
      <Text variant="label" color="textSecondary">
        {item.name}
      </Text>
      <FormQuantityField
        control={control}
        name="qty"
        label={t('products.countedQty')}
        hint={t('products.countHint', { qty: formatQuantity(stock), unit: item.unit })}
        unit={item.unit}
        autoFocus
      />
      {differenceQty !== 0 && (
        <DetailRow
          label={t(differenceQty < 0 ? 'products.countShortage' : 'products.countSurplus')}
          value={`${formatQuantity(Math.abs(differenceQty))} ${item.unit}`}
          color="warning"
        />
      )}
    </FormSheet>
  );
}
