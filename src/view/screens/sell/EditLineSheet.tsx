import { yupResolver } from '@hookform/resolvers/yup';
import { formatInteger, formatQuantity } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { CartLine } from '../../../shared/redux/counter/Cart';
import { lineChanged } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { createPriceSchema, createQuantitySchema, readPrice, readQuantity } from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormQuantityField } from '../../elements/form/FormQuantityField';
import { FormSheet } from '../../elements/form/FormSheet';

export function EditLineSheet({ line, onClose }: { line: CartLine; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ qty: createQuantitySchema(t, { allowsZero: true }), price: createPriceSchema(t) })),
    defaultValues: { qty: formatQuantity(line.qty), price: formatInteger(line.unitPriceVnd) },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(({ qty, price }) => {
      dispatch(editCart(lineChanged({ key: line.key, qty: readQuantity(qty), unitPriceVnd: readPrice(price) })));
      onClose();
    }),
  );

  return (
    <FormSheet title={line.name} submitLabel={t('common.done')} submit={submit} onClose={onClose}>
      <FormQuantityField
        control={control}
        name="qty"
        label={t('sell.quantity')}
        hint={t('sell.quantityHint')}
        unit={line.unit}
        autoFocus
      />
      <FormPriceField
        control={control}
        name="price"
        label={t('sell.unitPrice')}
        hint={line.itemId ? t('sell.unitPriceHint') : undefined}
      />
    </FormSheet>
  );
}
