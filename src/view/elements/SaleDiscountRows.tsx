import { calculateSaleTotals, formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../design-system';
import type { Sale } from '../../shared/api/generated';

/** Explains a total that differs from the sum of the lines. */
export function SaleDiscountRows({ sale }: { sale: Sale }): ReactElement | null {
  const { t } = useTranslation();
  return sale.discountVnd === 0 ? null : (
    <>
      <DetailRow label={t('sales.subtotal')} value={formatVnd(calculateSaleTotals(sale).subtotalVnd)} />
      <DetailRow label={t('sales.saleDiscount')} value={formatVnd(-sale.discountVnd)} color="success" />
    </>
  );
}
