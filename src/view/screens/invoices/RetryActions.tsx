import RotateCw from 'lucide-react-native/icons/rotate-cw';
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

export function RetryActions({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runIfIssuable = useIssueGuard();
  const [isEditingBuyer, setIsEditingBuyer] = useState(false);
  const retry = useAsyncAction(() => dispatch(sendInvoiceRequest(invoice.saleId)));
  return (
    <ActionBar>
      <ErrorNotice message={retry.errorMessage} />
      <Row gap="sm" align="stretch" stackOnLargeText>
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
