import { yupResolver } from '@hookform/resolvers/yup';
import { formatQuantity, parseTypedPrice, parseTypedQuantity } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { object } from 'yup';
import { Chip, ChipRow, Text, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Item } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { recordPurchase } from '../../../shared/redux/stock/purchaseOperations';
import { createPriceSchema, createQuantitySchema, readPrice, readQuantity } from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormQuantityField } from '../../elements/form/FormQuantityField';
import { FormSheet } from '../../elements/form/FormSheet';
import { PurchasePreview } from './PurchasePreview';

export function PurchaseSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const baseUnit = { unit: item.unit, factor: 1 };
  const [{ unit, factor }, setUnit] = useState(baseUnit);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: yupResolver(object({ qty: createQuantitySchema(t), amount: createPriceSchema(t) })),
    defaultValues: { qty: '', amount: '' },
  });
  const [qtyText, amountText] = useWatch({ control, name: ['qty', 'amount'] });
  const submit = useAsyncAction<[]>(
    handleSubmit(async values => {
      const terms = { unit, factor, qty: readQuantity(values.qty), amountVnd: readPrice(values.amount) };
      await dispatch(recordPurchase({ id: createUuid(), itemId: item.id, ...terms }, item.name));
      showToast(t('stock.purchase.saved', { qty: formatQuantity(terms.qty), unit }));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t('stock.purchase.title')}
      submitLabel={t('stock.purchase.save')}
      submit={submit}
      isDirty={isDirty}
      onClose={onClose}
    >
      <Text variant="label" color="textSecondary">
        {item.name}
      </Text>
      {item.sellingUnits.length > 0 && (
        <ChipRow>
          {[baseUnit, ...item.sellingUnits].map(option => (
            <Chip
              key={option.unit}
              label={option === baseUnit ? option.unit : `${option.unit} ${formatQuantity(option.factor)} ${item.unit}`}
              isSelected={option.unit === unit}
              onPress={() => setUnit(option)}
            />
          ))}
        </ChipRow>
      )}
      <FormQuantityField control={control} name="qty" label={t('stock.purchase.qty')} unit={unit} autoFocus />
      <FormPriceField control={control} name="amount" label={t('stock.purchase.amount')} />
      <PurchasePreview
        item={item}
        factor={factor}
        qty={parseTypedQuantity(qtyText)}
        amountVnd={parseTypedPrice(amountText)}
      />
    </FormSheet>
  );
}
