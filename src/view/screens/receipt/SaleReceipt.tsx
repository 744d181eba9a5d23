import {
  calculateLineAmount,
  calculateSaleTotals,
  calculateSum,
  formatDateTime,
  formatInteger,
  formatVnd,
  vatRates,
} from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShop } from '../../../hooks/useShop';
import type { Sale, SaleLine } from '../../../shared/api/generated';
import { formatPayMethod } from '../../../shared/redux/sales/formatPayMethod';
import { formatLineQuantity } from '../../../shared/redux/sales/formatSaleLines';
import { getSaleNumber } from '../../../shared/redux/sales/getSaleNumber';
import { PaperRow, PaperRule, PaperText } from '../../elements/paper/Paper';

export function SaleReceipt({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  return (
    <>
      <PaperText variant="title" align="center">
        {shop.name}
      </PaperText>
      <PaperText align="center">{shop.address}</PaperText>
      {shop.taxCode && <PaperText align="center">{t('receipt.taxCode', { taxCode: shop.taxCode })}</PaperText>}
      <PaperRule />
      <PaperText variant="subtitle" align="center">
        {t(sale.status === 'voided' ? 'receipt.voidedHeading' : 'receipt.heading')}
      </PaperText>
      <PaperRow label={t('sales.number')} value={getSaleNumber(sale)} />
      <PaperRow label={t('sales.time')} value={formatDateTime(sale.createdAt)} />
      <PaperRule />
      {sale.lines.map((line, index) => (
        <ReceiptLine key={index} line={line} />
      ))}
      <PaperRule />
      {sale.discountVnd > 0 && (
        <>
          <PaperRow label={t('sales.subtotal')} value={formatInteger(calculateSaleTotals(sale).subtotalVnd)} />
          <PaperRow label={t('sales.saleDiscount')} value={formatInteger(-sale.discountVnd)} />
        </>
      )}
      <PaperRow variant="title" label={t('receipt.total')} value={formatVnd(sale.totalVnd)} />
      {shop.taxRegime === 'company' && <VatRows sale={sale} />}
      <PaperRow label={t('sales.payMethod')} value={formatPayMethod(t, sale)} />
      {sale.creditVnd > 0 && <PaperRow label={t('debts.creditAmount')} value={formatInteger(sale.creditVnd)} />}
      <PaperRule />
      <PaperText weight="bold" align="center">
        {t('receipt.thanks')}
      </PaperText>
      <PaperText variant="small" align="center">
        {t('receipt.notAnInvoice')}
      </PaperText>
    </>
  );
}

function ReceiptLine({ line }: { line: SaleLine }): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <PaperText variant="label" weight="medium">
        {line.name}
      </PaperText>
      <PaperRow
        label={`${formatLineQuantity(line)} × ${formatInteger(line.unitPriceVnd)}`}
        value={formatInteger(calculateLineAmount(line))}
      />
      {line.discountVnd > 0 && <PaperRow label={t('receipt.discount')} value={formatInteger(-line.discountVnd)} />}
    </View>
  );
}

/** One row for each rate that the sale uses. */
function VatRows({ sale }: { sale: Sale }): ReactElement[] {
  const { t } = useTranslation();
  const lineTotals = calculateSaleTotals(sale).lines;
  return vatRates
    .filter(rate => sale.lines.some(line => line.vatRate === rate))
    .map(rate => {
      const totalsAtRate = lineTotals.filter((_, index) => sale.lines[index]?.vatRate === rate);
      const vatVnd = calculateSum(totalsAtRate.map(totals => totals.vatVnd));
      return <PaperRow key={rate} label={t('receipt.includedVat', { rate })} value={formatInteger(vatVnd)} />;
    });
}
