import { formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, ListRow, RowGroup } from '../../../design-system';
import type { Invoice, InvoiceLine } from '../../../shared/api/generated';
import { formatLineQuantity } from '../../../shared/redux/sales/formatSaleLines';

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const describeLine = ({ qty, unit, unitPriceVnd, discountVnd, vatRate }: InvoiceLine): string =>
    [
      `${formatLineQuantity({ qty, unit })} × ${formatVnd(Math.round(unitPriceVnd))}`,
      discountVnd !== 0 && t('invoices.detail.lineDiscount', { amount: formatVnd(Math.abs(discountVnd)) }),
      vatRate !== null && `${t('invoices.detail.vat')} ${vatRate}%`,
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <RowGroup title={t('invoices.detail.goods')}>
      {invoice.lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.name}
          subtitle={describeLine(line)}
          trailing={<Amount valueVnd={line.amountVnd} />}
        />
      ))}
      {invoice.form === 'vat' && (
        <ListRow title={t('invoices.detail.amountBeforeVat')} trailing={<Amount valueVnd={invoice.amountVnd} />} />
      )}
      {invoice.form === 'vat' && (
        <ListRow title={t('invoices.detail.vat')} trailing={<Amount valueVnd={invoice.vatVnd} />} />
      )}
    </RowGroup>
  );
}
