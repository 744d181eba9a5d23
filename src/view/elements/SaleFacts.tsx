import { formatDateTime } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../design-system';
import type { Sale } from '../../shared/api/generated';
import { getSaleNumber } from '../../shared/redux/sales/getSaleNumber';
import { SaleDiscountRows } from './SaleDiscountRows';

export function SaleFacts({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SaleDiscountRows sale={sale} />
      <DetailRow label={t('sales.number')} value={getSaleNumber(sale)} />
      <DetailRow label={t('sales.time')} value={formatDateTime(sale.createdAt)} />
      <DetailRow label={t('sales.payMethod')} value={t(`sales.payMethods.${sale.payMethod}`)} />
    </>
  );
}
