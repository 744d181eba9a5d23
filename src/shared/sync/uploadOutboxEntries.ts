import { api, type ApiError } from '../api/generated';
import { isRequestError, isTransientError } from '../api/RequestError';
import type { AppThunk } from '../redux/AppThunk';
import type { OutboxEntry, OutboxRequest } from './OutboxEntry';
import { runStorageTask } from './runStorageTask';
import { storeEntries } from './storeEntries';
import { takeSaleBatch, type SaleEntryBatch } from './takeSaleBatch';

function settleEntry(entry: OutboxEntry, rejection?: ApiError): OutboxEntry {
  return rejection ? { ...entry, status: 'rejected', rejection } : { ...entry, status: 'acknowledged' };
}

/** Rejects the entries after a permanent failure, and rethrows any other. */
function rejectEntries(entries: OutboxEntry[], error: unknown): OutboxEntry[] {
  if (!isRequestError(error) || isTransientError(error)) {
    throw error;
  }
  return entries.map(entry => settleEntry(entry, error));
}

function uploadSales(batch: SaleEntryBatch): AppThunk<Promise<OutboxEntry[]>> {
  return async dispatch => {
    try {
      const saleBatch = { sales: batch.map(({ sale }) => sale) };
      const { results } = await dispatch(api.endpoints.syncSales.initiate({ saleBatch }, { track: false })).unwrap();
      return batch.map(({ entry, sale }, index) => {
        const result = results[index];
        if (result?.id !== sale.id) {
          throw new Error(`results[${index}] does not acknowledge sale ${sale.id}`);
        }
        return settleEntry(entry, result.error);
      });
    } catch (error) {
      return rejectEntries(
        batch.map(({ entry }) => entry),
        error,
      );
    }
  };
}

/** OutboxRequest pairs each endpoint with its own arguments, but TypeScript cannot carry that through the lookup. */
type InitiateRequest = (
  args: OutboxRequest['args'],
  options: { track: false },
) => AppThunk<{ unwrap(): Promise<unknown> }>;

function uploadEntry(entry: OutboxEntry): AppThunk<Promise<OutboxEntry[]>> {
  return async dispatch => {
    const initiateRequest = api.endpoints[entry.request.endpoint].initiate as InitiateRequest;
    try {
      await dispatch(initiateRequest(entry.request.args, { track: false })).unwrap();
      return [settleEntry(entry)];
    } catch (error) {
      return rejectEntries([entry], error);
    }
  };
}

/** Uploads in order until no entry is pending. A transient failure throws, and leaves the entry pending. */
export function uploadOutboxEntries(shopId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (;;) {
      const pendingEntries = getState().sync.outbox.filter(entry => entry.status === 'pending');
      const [firstEntry] = pendingEntries;
      if (!firstEntry) {
        return;
      }
      const saleBatch = takeSaleBatch(pendingEntries);
      const settledEntries = await dispatch(saleBatch.length > 0 ? uploadSales(saleBatch) : uploadEntry(firstEntry));
      await dispatch(runStorageTask(storage => dispatch(storeEntries(storage, settledEntries)), shopId));
    }
  };
}
