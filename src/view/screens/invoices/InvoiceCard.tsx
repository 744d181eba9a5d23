import { useNavigation } from '@react-navigation/native';
import { formatDateTime } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceSummary } from '../../../shared/api/generated';
import type { InvoiceDraft } from '../../../shared/redux/invoices/invoiceDraftsSlice';
import { ListCard } from '../../elements/ListCard';
import { InvoiceStatusPill } from './InvoiceStatusPill';

export function formatInvoiceTitle(t: TFunction, { number }: Pick<InvoiceSummary, 'number'>): string {
  return number === null ? t('invoices.unnumbered') : t('invoices.numbered', { number });
}

export function InvoiceCard({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard
      title={formatInvoiceTitle(t, invoice)}
      summary={invoice.buyerName ?? t('invoices.buyer.consumer')}
      caption={formatDateTime(invoice.createdAt)}
      totalVnd={invoice.totalVnd}
      isCancelled={invoice.status === 'cancelled'}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    >
      <InvoiceStatusPill status={invoice.status} />
    </ListCard>
  );
}

export function InvoiceDraftCard({ draft }: { draft: InvoiceDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard
      title={t('invoices.draftOfSale', { number: draft.saleNumber })}
      summary={draft.buyer.buyerName ?? t('invoices.buyer.consumer')}
      caption={formatDateTime(draft.savedAt)}
      totalVnd={draft.totalVnd}
      onPress={() => navigation.navigate('InvoiceForm', { saleId: draft.saleId })}
    >
      <InvoiceStatusPill status="draft" />
    </ListCard>
  );
}
