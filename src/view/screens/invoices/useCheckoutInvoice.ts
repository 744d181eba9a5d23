import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Sale } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import type { InvoiceBuyer } from '../../../shared/redux/invoices/invoiceDraftsSlice';
import { issueInvoice } from '../../../shared/redux/invoices/invoiceOperations';

export interface CheckoutInvoice {
  /** Null unless the owner asked for an invoice. */
  buyer: InvoiceBuyer | null;
  setBuyer: (buyer: InvoiceBuyer | null) => void;
  /** Sends the invoice that the owner asked for, without delaying the next sale. */
  issueForSale: (sale: Sale) => void;
}

export function useCheckoutInvoice(): CheckoutInvoice {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [buyer, setBuyer] = useState<InvoiceBuyer | null>(null);
  const issue = useAsyncAction(
    async (sale: Sale) => {
      if (buyer) {
        await dispatch(issueInvoice(sale, buyer));
        showToast(t('invoices.checkout.sent'));
      }
    },
    error => showToast(t('invoices.checkout.draftKept', { error })),
  );
  return { buyer, setBuyer, issueForSale: issue.run };
}
