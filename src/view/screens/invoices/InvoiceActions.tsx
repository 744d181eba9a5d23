import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Row } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Invoice } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { sendInvoiceRequest } from '../../../shared/redux/invoices/invoiceOperations';
import { ErrorNotice } from '../../elements/ErrorNotice';
import { BuyerSheet } from './BuyerSheet';
import { useIssueGuard } from './useIssueGuard';
import { useShareInvoiceFile } from './useShareInvoiceFile';

export function PdfActions({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharing = useShareInvoiceFile(invoice, 'pdf');
  const { id, series, number } = invoice;
  return (
    <ActionBar>
      <Row gap="sm" align="stretch">
        <Button
          label={t('invoices.detail.viewPdf')}
          variant="tonal"
          fill
          onPress={() => navigation.navigate('InvoicePdf', { id, series, number })}
        />
        <Button
          label={t('invoices.detail.sharePdf')}
          icon={Share}
          fill
          isLoading={sharing.isRunning}
          onPress={sharing.run}
        />
      </Row>
    </ActionBar>
  );
}

export function RetryActions({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runIfIssuable = useIssueGuard();
  const [isEditingBuyer, setIsEditingBuyer] = useState(false);
  const retry = useAsyncAction(() => dispatch(sendInvoiceRequest(invoice.saleId)));
  return (
    <ActionBar>
      <ErrorNotice message={retry.errorMessage} />
      <Row gap="sm" align="stretch">
        <Button
          label={t('invoices.detail.editBuyer')}
          variant="tonal"
          fill
          onPress={() => runIfIssuable(() => setIsEditingBuyer(true))}
        />
        <Button
          label={t('invoices.detail.retry')}
          icon={RotateCw}
          fill
          isLoading={retry.isRunning}
          onPress={() => runIfIssuable(retry.run)}
        />
      </Row>
      {isEditingBuyer && (
        <BuyerSheet
          buyer={invoice}
          submitLabel={t('invoices.form.submit')}
          onSubmit={buyer => dispatch(sendInvoiceRequest(invoice.saleId, buyer))}
          onClose={() => setIsEditingBuyer(false)}
        />
      )}
    </ActionBar>
  );
}
