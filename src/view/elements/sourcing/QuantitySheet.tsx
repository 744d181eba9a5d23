import { yupResolver } from '@hookform/resolvers/yup';
import { formatQuantity } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Chip, ChipRow } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { CatalogProduct } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectSourcingQty } from '../../../shared/redux/sourcingCart/sourcingCartSelectors';
import { sourcingQuantitySet } from '../../../shared/redux/sourcingCart/sourcingCartSlice';
import { createQuantitySchema, readQuantity } from '../form/fieldSchemas';
import { FormQuantityField } from '../form/FormQuantityField';
import { FormSheet } from '../form/FormSheet';
import { describeMinimum, describePack } from './productTexts';

const SUGGESTED_PACK_COUNTS = [2, 5, 10, 20];

/** Accepts a quantity that breaks the pack rules. The cart then offers the correction. */
export function QuantitySheet({ product, onClose }: { product: CatalogProduct; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cartQty = useAppSelector(state => selectSourcingQty(state, product.id));
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ qty: createQuantitySchema(t, { allowsZero: true }) })),
    defaultValues: { qty: formatQuantity(cartQty) },
  });
  const submit = useAsyncAction<[]>(handleSubmit(({ qty }) => saveQuantity(readQuantity(qty))));
  const packCounts = SUGGESTED_PACK_COUNTS.filter(
    count => product.packSize > 1 && count * product.packSize >= product.minQty,
  );

  function saveQuantity(qty: number): void {
    dispatch(sourcingQuantitySet({ product, qty }));
    onClose();
  }
  return (
    <FormSheet title={product.name} submitLabel={t('common.done')} submit={submit} onClose={onClose}>
      <FormQuantityField
        control={control}
        name="qty"
        label={t('source.quantity')}
        hint={`${describePack(t, product)} · ${describeMinimum(t, product)}`}
        unit={product.unit}
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
      {packCounts.length > 0 && (
        <ChipRow>
          {packCounts.map(count => (
            <Chip
              key={count}
              label={`${count} ${product.packName}`}
              onPress={() => saveQuantity(count * product.packSize)}
            />
          ))}
        </ChipRow>
      )}
    </FormSheet>
  );
}
