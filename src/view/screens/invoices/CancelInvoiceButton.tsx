import { formatVnd } from '@tiemloc/domain';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Invoice } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { cancelInvoice } from '../../../shared/redux/invoices/invoiceOperations';

export function CancelInvoiceButton({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useAsyncAction(
    () => dispatch(cancelInvoice(invoice.id)).finally(() => setIsConfirming(false)),
    showToast,
  );
  const message = t('invoices.cancel.message', { amount: formatVnd(invoice.totalVnd) });

  return (
    <>
      <Button label={t('invoices.cancel.action')} icon={Ban} variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon={Ban}
          title={t('invoices.cancel.title')}
          message={invoice.buyerTaxCode ? `${message} ${t('invoices.cancel.businessBuyer')}` : message}
          confirmLabel={t('invoices.cancel.confirm')}
          cancelLabel={t('common.keep')}
          isDestructive
          isLoading={cancellation.isRunning}
          onConfirm={cancellation.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
