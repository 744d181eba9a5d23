import { formatDateTime, formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../design-system';
import type { Sale } from '../../shared/api/generated';
import { useAppSelector } from '../../shared/redux/hooks';
import { formatPayMethod } from '../../shared/redux/sales/formatPayMethod';
import { getSaleNumber } from '../../shared/redux/sales/getSaleNumber';
import { selectRecord } from '../../shared/sync/syncSelectors';
import { SaleDiscountRows } from './SaleDiscountRows';

export function SaleFacts({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const customer = useAppSelector(state => selectRecord(state, 'customers', sale.customerId ?? ''));
  return (
    <>
      <SaleDiscountRows sale={sale} />
      <DetailRow label={t('sales.number')} value={getSaleNumber(sale)} />
      <DetailRow label={t('sales.time')} value={formatDateTime(sale.createdAt)} />
      <DetailRow label={t('sales.payMethod')} value={formatPayMethod(t, sale)} />
      {customer && <DetailRow label={t('debts.customer')} value={customer.name} />}
      {sale.creditVnd > 0 && (
        <DetailRow label={t('debts.creditAmount')} value={formatVnd(sale.creditVnd)} color="warning" />
      )}
    </>
  );
}
