import { useNavigation } from '@react-navigation/native';
import { formatDateTime, formatQuantity, formatVnd } from '@tiemloc/domain';
import FileCode from 'lucide-react-native/icons/file-code';
import FileMinus from 'lucide-react-native/icons/file-minus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Column, DetailRow, Divider, IconBadge, ListRow, RowGroup, Text } from '../../../design-system';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Invoice, InvoiceLine } from '../../../shared/api/generated';
import { useShareInvoiceFile } from './useShareInvoiceFile';

interface SectionProps {
  invoice: Invoice;
}

export function InvoiceFacts({ invoice }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { number, authorityCode, issuedAt, buyerTaxCode, buyerAddress } = invoice;
  return (
    <Card>
      {number !== null && <DetailRow label={t('invoices.detail.number')} value={number} color="link" />}
      <DetailRow label={t('invoices.detail.series')} value={invoice.series} />
      <DetailRow
        label={issuedAt ? t('invoices.detail.issuedAt') : t('invoices.detail.createdAt')}
        value={formatDateTime(issuedAt ?? invoice.createdAt)}
      />
      {authorityCode !== null && (
        <Column gap="xs">
          <Text variant="label" weight="medium" color="textSecondary">
            {t('invoices.detail.authorityCode')}
          </Text>
          <Text variant="small" weight="bold" selectable>
            {authorityCode}
          </Text>
        </Column>
      )}
      <Divider />
      <DetailRow label={t('invoices.buyer.title')} value={invoice.buyerName ?? t('invoices.buyer.consumer')} />
      {buyerTaxCode !== null && <DetailRow label={t('invoices.detail.taxCode')} value={buyerTaxCode} />}
      {buyerAddress !== null && <DetailRow label={t('invoices.detail.address')} value={buyerAddress} />}
    </Card>
  );
}

export function InvoiceLines({ invoice }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const describeLine = ({ qty, unit, unitPriceVnd, discountVnd, vatRate }: InvoiceLine): string =>
    [
      `${[formatQuantity(qty), unit].filter(Boolean).join(' ')} × ${formatVnd(Math.round(unitPriceVnd))}`,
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

export function InvoiceLinks({ invoice }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'InvoiceDetail'>['navigation']>();
  const xmlSharing = useShareInvoiceFile(invoice, 'xml');
  return (
    <RowGroup title={t('invoices.detail.related')}>
      <ListRow
        leading={<IconBadge icon={ShoppingBasket} tone="info" />}
        title={t('invoices.detail.viewSale')}
        onPress={() => navigation.navigate('SaleDetail', { saleId: invoice.saleId }, { pop: true })}
      />
      {invoice.adjustments
        .filter(adjustment => adjustment.status === 'issued')
        .map(({ id, number, totalVnd }) => (
          <ListRow
            key={id}
            leading={<IconBadge icon={FileMinus} tone="warning" />}
            title={t('invoices.detail.adjustment', { number })}
            subtitle={formatVnd(totalVnd)}
            onPress={() => navigation.push('InvoiceDetail', { invoiceId: id })}
          />
        ))}
      {invoice.number !== null && (
        <ListRow
          leading={<IconBadge icon={FileCode} tone="success" />}
          title={t('invoices.detail.shareXml')}
          subtitle={xmlSharing.isRunning ? t('common.loading') : t('invoices.detail.shareXmlHint')}
          onPress={xmlSharing.run}
        />
      )}
    </RowGroup>
  );
}
