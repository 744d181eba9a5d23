import { yupResolver } from '@hookform/resolvers/yup';
import { formatInteger, formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Cart } from '../../../shared/redux/counter/Cart';
import { selectCartTotals } from '../../../shared/redux/counter/counterSelectors';
import { saleDiscountChanged } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { createPriceSchema, readPrice } from '../../elements/form/fieldSchemas';
import { FormSheet } from '../../elements/form/FormSheet';
import { DiscountField } from './DiscountField';

export function SaleDiscountSheet({ cart, onClose }: { cart: Cart; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { subtotalVnd } = useAppSelector(selectCartTotals);
  const discountSchema = createPriceSchema(t, { isOptional: true }).test(
    'within-subtotal',
    t('sell.errors.sale_discount_too_large'),
    text => readPrice(text) <= subtotalVnd,
  );
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ discount: discountSchema })),
    defaultValues: { discount: cart.discountVnd > 0 ? formatInteger(cart.discountVnd) : '' },
  });
  const submit = useAsyncAction<[]>(
    handleSubmit(({ discount }) => {
      dispatch(editCart(saleDiscountChanged(readPrice(discount))));
      onClose();
    }),
  );

  return (
    <FormSheet title={t('sales.saleDiscount')} submitLabel={t('common.done')} submit={submit} onClose={onClose}>
      <DiscountField
        control={control}
        name="discount"
        label={t('sell.discountAmount')}
        hint={t('sell.subtotalHint', { amount: formatVnd(subtotalVnd) })}
        amountVnd={subtotalVnd}
      />
    </FormSheet>
  );
}
