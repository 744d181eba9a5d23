import { useIsFocused } from '@react-navigation/native';
import type { InvoiceStatus } from '@tiemloc/domain';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import type { InvoiceSummary } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import type { InvoiceDraft } from '../../../shared/redux/invoices/invoiceDraftsSlice';
import { useInvoicePagesInfiniteQuery } from '../../../shared/redux/invoices/invoicePagesApi';
import { selectInvoiceDrafts } from '../../../shared/redux/invoices/invoiceSelectors';

export type InvoiceListItem = InvoiceDraft | InvoiceSummary;

export interface InvoiceList {
  items: InvoiceListItem[];
  /** Only for the statuses that need the owner's attention. */
  counts: Partial<Record<InvoiceStatus, number>>;
  isLoading: boolean;
  error: unknown;
  reload: () => void;
  loadNextPage: () => void;
}

/** The phone's drafts, then the server's invoices. A null `status` lists all. */
export function useInvoiceList(status: InvoiceStatus | null): InvoiceList {
  const drafts = useAppSelector(selectInvoiceDrafts, shallowEqual);
  const isFocused = useIsFocused();
  // Every change to an invoice also changes its sale, so a new sale cursor means that the list may be stale.
  const saleCursor = useAppSelector(state => (isFocused ? state.sync.feedPosition.saleCursor : null));
  const showsOnlyDrafts = status === 'draft';
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInvoicePagesInfiniteQuery({
    status: showsOnlyDrafts ? undefined : (status ?? undefined),
  });

  useEffect(() => {
    if (saleCursor !== null) {
      void refetch();
    }
  }, [saleCursor, refetch]);

  const invoices = showsOnlyDrafts ? [] : (currentData?.pages.flatMap(page => page.invoices) ?? []);
  const [firstPage] = data?.pages ?? [];
  return {
    items: status === null || showsOnlyDrafts ? [...drafts, ...invoices] : invoices,
    counts: { draft: drafts.length, pending: firstPage?.pendingCount, rejected: firstPage?.rejectedCount },
    isLoading: !showsOnlyDrafts && !currentData && isFetching,
    error: showsOnlyDrafts ? undefined : error,
    reload: () => void refetch(),
    loadNextPage: () => {
      if (hasNextPage && !showsOnlyDrafts) {
        void fetchNextPage();
      }
    },
  };
}
