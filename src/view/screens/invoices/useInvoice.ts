import { useEffect } from 'react';
import { api, useGetInvoiceQuery, type Invoice } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { synchronize } from '../../../shared/sync/synchronize';

const POLL_INTERVAL_MS = 1500;

function isAwaitingAnswer(invoice: Invoice | undefined): boolean {
  return invoice !== undefined && [invoice, ...invoice.adjustments].some(({ status }) => status === 'pending');
}

/** Polls while the invoice or one of its adjustments is pending. */
export function useInvoice(id: string): { invoice?: Invoice; error: unknown; reload: () => void } {
  const dispatch = useAppDispatch();
  const isPolling = useAppSelector(state => isAwaitingAnswer(api.endpoints.getInvoice.select({ id })(state).data));
  const { currentData, error, refetch } = useGetInvoiceQuery(
    { id },
    { pollingInterval: isPolling ? POLL_INTERVAL_MS : 0 },
  );
  const status = currentData?.status;

  // The void rule reads the status from the synced sale.
  useEffect(() => {
    if (status !== undefined) {
      void dispatch(synchronize());
    }
  }, [dispatch, status]);

  return { invoice: currentData, error, reload: () => void refetch() };
}
