import { formatVnd, payMethods } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DetailRow, ListRow, SegmentedControl, Thumbnail } from '../../../design-system';
import { selectCustomerAccount } from '../../../shared/redux/customers/customerSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { FormPriceField } from '../../elements/form/FormPriceField';
import type { CreditPaymentForm } from './useCreditPayment';

/** The credit option of the payment sheet: the chosen customer, and the part that is paid now. */
export function CreditPayment({ form }: { form: CreditPaymentForm }): ReactElement | null {
  const { t } = useTranslation();
  const account = useAppSelector(state => selectCustomerAccount(state, form.customerId));
  if (!account) {
    return null;
  }
  return (
    <>
      <ListRow
        leading={<Thumbnail name={account.name} size={44} />}
        title={account.name}
        subtitle={account.debtVnd > 0 ? t('debts.currentDebt', { amount: formatVnd(account.debtVnd) }) : undefined}
        trailing={
          <Button
            label={t('debts.changeCustomer')}
            variant="tonal"
            size="medium"
            onPress={() => form.setCustomerId(null)}
          />
        }
      />
      <FormPriceField control={form.control} name="paidAmount" label={t('debts.paidNow')} placeholder="0" />
      {form.paidVnd > 0 && (
        <SegmentedControl
          label={t('debts.paidBy')}
          options={payMethods.map(value => ({ value, label: t(`sales.payMethods.${value}`) }))}
          value={form.payMethod}
          onChange={form.setPayMethod}
        />
      )}
      {form.payment && (
        <Card>
          <DetailRow label={t('debts.creditAmount')} value={formatVnd(form.payment.creditVnd)} color="warning" />
          <DetailRow label={t('debts.debtAfterSale')} value={formatVnd(account.debtVnd + form.payment.creditVnd)} />
        </Card>
      )}
    </>
  );
}
