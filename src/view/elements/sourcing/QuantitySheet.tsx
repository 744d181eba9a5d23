import { yupResolver } from '@hookform/resolvers/yup';
import { formatQuantity } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { CatalogProduct } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectSourcingQty } from '../../../shared/redux/sourcingCart/sourcingCartSelectors';
import { sourcingQuantitySet } from '../../../shared/redux/sourcingCart/sourcingCartSlice';
import { createQuantitySchema, readQuantity } from '../form/fieldSchemas';
import { FormQuantityField } from '../form/FormQuantityField';
import { FormSheet } from '../form/FormSheet';
import { describeMinimum, describePack } from './productTexts';

/** Accepts a quantity that breaks the pack rules. The cart then offers the correction. */
export function QuantitySheet({ product, onClose }: { product: CatalogProduct; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cartQty = useAppSelector(state => selectSourcingQty(state, product.id));
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ qty: createQuantitySchema(t, { allowsZero: true }) })),
    defaultValues: { qty: formatQuantity(cartQty) },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(({ qty }) => {
      dispatch(sourcingQuantitySet({ product, qty: readQuantity(qty) }));
      onClose();
    }),
  );
  return (
    <FormSheet title={product.name} submitLabel={t('common.done')} submit={submit} onClose={onClose}>
      <FormQuantityField
        control={control}
        name="qty"
        label={t('source.quantity')}
        hint={`${describePack(t, product)} · ${describeMinimum(t, product)}`}
        unit={product.unit}
        autoFocus
      />
    </FormSheet>
  );
}
