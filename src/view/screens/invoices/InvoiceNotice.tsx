import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import type { Invoice, InvoiceSummary } from '../../../shared/api/generated';

export function findCancellation(invoice: Invoice): InvoiceSummary | undefined {
  return invoice.adjustments.find(adjustment => adjustment.adjustmentReason === 'cancellation');
}

/** Explains every state but a plainly issued invoice. */
export function InvoiceNotice({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation();
  const cancellation = findCancellation(invoice);
  if (invoice.status === 'pending') {
    return <Notice tone="info" icon={Clock} message={t('invoices.detail.pending')} />;
  }
  if (invoice.status === 'rejected') {
    return <Notice tone="danger" message={t('invoices.detail.rejected', { message: invoice.errorMessage })} />;
  }
  if (invoice.status === 'cancelled') {
    return <Notice tone="neutral" icon={Ban} message={t('invoices.detail.cancelled')} />;
  }
  if (cancellation?.status === 'pending') {
    return <Notice tone="info" icon={Clock} message={t('invoices.detail.cancelling')} />;
  }
  if (cancellation?.status === 'rejected') {
    return (
      <Notice
        tone="danger"
        message={t('invoices.detail.cancellationRejected', { message: cancellation.errorMessage })}
      />
    );
  }
  return null;
}
