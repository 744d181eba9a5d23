import { formatDateTime } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, DetailRow, Divider, Text } from '../../../design-system';
import type { Invoice } from '../../../shared/api/generated';

export function InvoiceFacts({ invoice }: { invoice: Invoice }): ReactElement {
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
