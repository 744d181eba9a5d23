import { useToast } from '../../../design-system';
import { useAsyncAction, type AsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import type { Invoice } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { downloadInvoiceFile } from '../../../shared/redux/invoices/invoiceOperations';

export function useShareInvoiceFile(invoice: Invoice, format: 'pdf' | 'xml'): AsyncAction<[]> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { fileSharing } = useDependencies();
  return useAsyncAction(
    async () => fileSharing.shareFile(await dispatch(downloadInvoiceFile(invoice, format))),
    showToast,
  );
}
