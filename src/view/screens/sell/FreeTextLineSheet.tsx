import { yupResolver } from '@hookform/resolvers/yup';
import { limits } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { object } from 'yup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createFreeTextLine } from '../../../shared/redux/counter/Cart';
import { lineAdded } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  createPriceSchema,
  createQuantitySchema,
  createTextSchema,
  readPrice,
  readQuantity,
} from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormQuantityField } from '../../elements/form/FormQuantityField';
import { FormSheet } from '../../elements/form/FormSheet';
import { FormTextField } from '../../elements/form/FormTextField';

interface FreeTextLineSheetProps {
  initialName: string;
  onAdded: () => void;
  onClose: () => void;
}

/** Sells something that is not in the item list. Only the price is required. */
export function FreeTextLineSheet({ initialName, onAdded, onClose }: FreeTextLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: yupResolver(
      object({
        price: createPriceSchema(t),
        name: createTextSchema(t, limits.nameLength),
        qty: createQuantitySchema(t),
      }),
    ),
    defaultValues: { price: '', name: initialName, qty: '1' },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(({ name, price, qty }) => {
      const line = createFreeTextLine({
        key: createUuid(),
        name: name || t('sell.freeText'),
        qty: readQuantity(qty),
        unitPriceVnd: readPrice(price),
      });
      dispatch(editCart(lineAdded(line)));
      onAdded();
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t('sell.sellFreeText')}
      submitLabel={t('sell.addToSale')}
      submit={submit}
      isDirty={isDirty}
      onClose={onClose}
    >
      <FormPriceField control={control} name="price" label={t('sell.unitPrice')} autoFocus />
      <FormTextField control={control} name="name" label={t('sell.freeTextName')} />
      <FormQuantityField control={control} name="qty" label={t('sell.quantity')} />
    </FormSheet>
  );
}
