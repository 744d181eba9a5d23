import { yupResolver } from '@hookform/resolvers/yup';
import { formatInteger, formatQuantity, limits } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { object } from 'yup';
import { ListRow, Sheet } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Item, OrderLine } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { relinkOrderLine } from '../../../shared/redux/orders/orderOperations';
import { selectStockTarget } from '../../../shared/redux/orders/orderSelectors';
import { createQuantitySchema, readQuantity } from '../../elements/form/fieldSchemas';
import { FormQuantityField } from '../../elements/form/FormQuantityField';
import { FormSheet } from '../../elements/form/FormSheet';
import { ItemThumbnail } from '../../elements/ItemThumbnail';
import { ItemChoices } from './ItemChoices';

interface RelinkSheetProps {
  orderId: string;
  line: OrderLine;
  onClose: () => void;
}

/** Asks for the item, and then for the factor between the two units. */
export function RelinkSheet(props: RelinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const [item, setItem] = useState<Item | null>(null);
  return item ? (
    <FactorSheet {...props} item={item} />
  ) : (
    <Sheet title={t('orders.relinkTitle')} onClose={props.onClose}>
      <ItemChoices productName={props.line.name} onSelect={setItem} />
    </Sheet>
  );
}

function FactorSheet({ orderId, line, item, onClose }: RelinkSheetProps & { item: Item }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentTarget = useAppSelector(state => selectStockTarget(state, line), shallowEqual);
  const factorSchema = createQuantitySchema(t).test({
    message: t('common.form.atMost', { max: formatInteger(limits.unitFactor) }),
    test: text => readQuantity(text) <= limits.unitFactor,
  });
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ factor: factorSchema })),
    defaultValues: { factor: formatQuantity(currentTarget?.itemId === item.id ? currentTarget.factor : 1) },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(async ({ factor }) => {
      const stockTarget = { itemId: item.id, factor: readQuantity(factor) };
      await dispatch(relinkOrderLine({ id: orderId, productId: line.productId, stockTarget }));
      onClose();
    }),
  );

  return (
    <FormSheet title={t('orders.relinkTitle')} submitLabel={t('common.save')} submit={submit} onClose={onClose}>
      <ListRow
        leading={<ItemThumbnail itemId={item.id} name={item.name} size={44} />}
        title={item.name}
        subtitle={t('orders.receivesProduct', { name: line.name })}
      />
      <FormQuantityField
        control={control}
        name="factor"
        label={t('orders.factor', { productUnit: line.product.unit, itemUnit: item.unit })}
        hint={t('orders.factorHint')}
        unit={item.unit}
      />
    </FormSheet>
  );
}
