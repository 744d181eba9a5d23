import { yupResolver } from '@hookform/resolvers/yup';
import { formatInteger, formatVnd, parseTypedPrice, type PayMethod } from '@tiemloc/domain';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { Payment } from '../../../shared/redux/counter/completeSale';
import { createCheckedSchema, readPrice } from '../../elements/form/fieldSchemas';

export interface CreditPaymentForm {
  control: Control<{ paidAmount: string }>;
  customerId: string | null;
  setCustomerId: (customerId: string | null) => void;
  /** Describes the part that is paid now. */
  payMethod: PayMethod;
  setPayMethod: (payMethod: PayMethod) => void;
  paidVnd: number;
  setPaidVnd: (paidVnd: number) => void;
  /** Null until a customer is chosen and the paid amount is valid. */
  payment: (Payment & { creditVnd: number }) | null;
}

export function useCreditPayment(totalVnd: number): CreditPaymentForm {
  const { t } = useTranslation();
  const [customerId, setCustomerId] = useState<string | null>(null);
  const [payMethod, setPayMethod] = useState<PayMethod>('cash');

  function findAmountError(text: string): string | undefined {
    const amountVnd = text.trim() === '' ? 0 : parseTypedPrice(text);
    if (amountVnd === null) {
      return t('common.form.priceInvalid');
    }
    return amountVnd < totalVnd ? undefined : t('debts.paidTooLarge', { total: formatVnd(totalVnd) });
  }

  const { control, setValue } = useForm({
    mode: 'onChange',
    resolver: yupResolver(object({ paidAmount: createCheckedSchema(findAmountError) })),
    defaultValues: { paidAmount: '' },
  });
  const paidAmount = useWatch({ control, name: 'paidAmount' });
  const paidVnd = readPrice(paidAmount);
  const isComplete = customerId !== null && findAmountError(paidAmount) === undefined;
  const payment = isComplete ? { payMethod, customerId, creditVnd: totalVnd - paidVnd } : null;
  const setPaidVnd = (amountVnd: number): void => setValue('paidAmount', formatInteger(amountVnd));
  return { control, customerId, setCustomerId, payMethod, setPayMethod, paidVnd, setPaidVnd, payment };
}
