import { yupResolver } from '@hookform/resolvers/yup';
import { formatInteger, formatVnd, type PayMethod } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { recordDebtEntry } from '../../../shared/redux/customers/customerOperations';
import type { CustomerAccount } from '../../../shared/redux/customers/customerSelectors';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { readPrice } from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormSheet } from '../../elements/form/FormSheet';
import { PayMethodCards } from '../../elements/PayMethodCards';
import { BankAccountSheet } from '../../elements/transfer/BankAccountSheet';
import { TransferPayment } from '../../elements/transfer/TransferPayment';
import { createAmountSchema } from './createAmountSchema';

export function RepaymentSheet({ account, onClose }: { account: CustomerAccount; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isAddingBankAccount, setIsAddingBankAccount] = useState(false);
  const [payMethod, setPayMethod] = useState<PayMethod>('cash');
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ amount: createAmountSchema(t, account.debtVnd) })),
    defaultValues: { amount: formatInteger(account.debtVnd) },
  });
  const amountVnd = readPrice(useWatch({ control, name: 'amount' }));
  const isValid = amountVnd > 0 && amountVnd <= account.debtVnd;
  const submit = useAsyncAction<[]>(
    handleSubmit(async () => {
      await dispatch(recordDebtEntry(account, { kind: 'repayment', amountVnd, payMethod }));
      showToast(t('debts.repaymentSaved', { amount: formatVnd(amountVnd), name: account.name }));
      onClose();
    }),
  );

  if (isAddingBankAccount) {
    return <BankAccountSheet onClose={() => setIsAddingBankAccount(false)} />;
  }
  return (
    <FormSheet title={t('debts.collect')} submitLabel={t('debts.confirmRepayment')} submit={submit} onClose={onClose}>
      <FormPriceField
        control={control}
        name="amount"
        label={t('debts.repaymentAmount')}
        hint={t('debts.remainingDebt', { amount: formatVnd(Math.max(0, account.debtVnd - amountVnd)) })}
      />
      <PayMethodCards label={t('sales.payMethod')} value={payMethod} onChange={setPayMethod} />
      {payMethod === 'transfer' && isValid && (
        <TransferPayment
          amountVnd={amountVnd}
          note={t('debts.transferNote', { name: account.name })}
          onAddBankAccount={() => setIsAddingBankAccount(true)}
        />
      )}
    </FormSheet>
  );
}
