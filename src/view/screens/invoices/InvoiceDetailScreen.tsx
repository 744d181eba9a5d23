import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Row, SkeletonList, SummaryCard, Text } from '../../../design-system';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Invoice } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSale } from '../../../shared/redux/sales/saleSelectors';
import { ErrorState } from '../../elements/ErrorState';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { CancelInvoiceButton } from './CancelInvoiceButton';
import { formatInvoiceTitle } from './InvoiceCard';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoiceLines } from './InvoiceLines';
import { InvoiceLinks } from './InvoiceLinks';
import { findCancellation, InvoiceNotice } from './InvoiceNotice';
import { InvoiceStatusPill } from './InvoiceStatusPill';
import { PdfActions } from './PdfActions';
import { RetryActions } from './RetryActions';
import { useInvoice } from './useInvoice';

export function InvoiceDetailScreen({ route }: RootScreenProps<'InvoiceDetail'>): ReactElement {
  const { t } = useTranslation();
  const { invoice, error, reload } = useInvoice(route.params.invoiceId);
  const placeholder = error ? (
    <ErrorState error={error} onRetry={reload} />
  ) : (
    <ScreenContent>
      <SkeletonList count={3} />
    </ScreenContent>
  );
  return (
    <Screen>
      <ScreenHeader title={invoice ? formatInvoiceTitle(t, invoice) : t('invoices.name')} />
      {invoice ? <InvoiceDetail invoice={invoice} /> : placeholder}
    </Screen>
  );
}

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const isSaleVoided = useAppSelector(state => selectSale(state, invoice.saleId)?.status === 'voided');
  const isOriginal = invoice.adjustmentReason === undefined;
  const canCancel = isOriginal && invoice.status === 'issued' && findCancellation(invoice)?.status !== 'pending';
  const canRetry = isOriginal && invoice.status === 'rejected' && !isSaleVoided;

  return (
    <>
      <ScreenContent>
        <SummaryCard>
          <Row justify="space-between" wrap>
            <Text weight="bold" color="gold">
              {isOriginal ? t(`invoices.forms.${invoice.form}`) : t('invoices.forms.adjustment')}
            </Text>
            <InvoiceStatusPill status={invoice.status} />
          </Row>
          <Amount variant="display" color="onPrimary" valueVnd={invoice.totalVnd} />
        </SummaryCard>
        <InvoiceNotice invoice={invoice} />
        <InvoiceFacts invoice={invoice} />
        <InvoiceLines invoice={invoice} />
        <InvoiceLinks invoice={invoice} />
        {canCancel && <CancelInvoiceButton invoice={invoice} />}
      </ScreenContent>
      {invoice.pdfUrl !== null && <PdfActions invoice={invoice} />}
      {canRetry && <RetryActions invoice={invoice} />}
    </>
  );
}
