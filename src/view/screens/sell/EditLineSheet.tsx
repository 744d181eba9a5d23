import { yupResolver } from '@hookform/resolvers/yup';
import { calculateLineAmount, formatInteger, formatQuantity } from '@tiemloc/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { CartLine } from '../../../shared/redux/counter/Cart';
import { lineChanged } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { createPriceSchema, createQuantitySchema, readPrice, readQuantity } from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormQuantityField } from '../../elements/form/FormQuantityField';
import { FormSheet } from '../../elements/form/FormSheet';
import { DiscountField } from './DiscountField';

function calculateTypedAmount(qty: string, price: string): number {
  return calculateLineAmount({ qty: readQuantity(qty), unitPriceVnd: readPrice(price) });
}

export function EditLineSheet({ line, onClose }: { line: CartLine; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const schema = object({
    qty: createQuantitySchema(t, { allowsZero: true }),
    price: createPriceSchema(t),
    discount: createPriceSchema(t, { isOptional: true }),
  }).test(
    // A quantity of 0 removes the line together with its discount.
    ({ qty, price, discount }, context) =>
      readQuantity(qty) === 0 ||
      readPrice(discount) <= calculateTypedAmount(qty, price) ||
      context.createError({ path: 'discount', message: t('sell.errors.sale_discount_too_large') }),
  );
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      qty: formatQuantity(line.qty),
      price: formatInteger(line.unitPriceVnd),
      discount: line.discountVnd > 0 ? formatInteger(line.discountVnd) : '',
    },
  });
  const [typedQty, typedPrice] = useWatch({ control, name: ['qty', 'price'] });
  const submit = useAsyncAction<[]>(
    handleSubmit(({ qty, price, discount }) => {
      const changes = { qty: readQuantity(qty), unitPriceVnd: readPrice(price), discountVnd: readPrice(discount) };
      dispatch(editCart(lineChanged({ key: line.key, ...changes })));
      onClose();
    }),
  );

  function removeLine(): void {
    dispatch(editCart(lineChanged({ key: line.key, qty: 0 })));
    onClose();
  }

  return (
    <FormSheet title={line.name} submitLabel={t('common.done')} submit={submit} isDirty={isDirty} onClose={onClose}>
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
      <DiscountField
        control={control}
        name="discount"
        label={t('sell.lineDiscount')}
        amountVnd={calculateTypedAmount(typedQty, typedPrice)}
      />
      <Button label={t('sell.removeLine')} icon={Trash2} variant="danger" size="medium" onPress={removeLine} />
    </FormSheet>
  );
}
