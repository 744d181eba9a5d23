import { formatVnd, type BookForm, type BookFormat, type TaxPeriod } from '@tiemloc/domain';
import { downloadFile } from '../../api/downloadFile';
import { api, type TaxServiceRequestInput } from '../../api/generated';
import { oneTimeQuery } from '../../api/oneTimeQuery';
import { RuleError } from '../../RuleError';
import { recordOperation } from '../../sync/recordOperation';
import { synchronize } from '../../sync/synchronize';
import { selectUnsyncedEntries } from '../../sync/syncSelectors';
import type { AppThunk } from '../AppThunk';
import { taxRulesReceived } from './taxRulesSlice';

export function refreshTaxRules(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(taxRulesReceived(await dispatch(api.endpoints.getTaxRules.initiate(undefined, oneTimeQuery)).unwrap()));
  };
}

export function saveOutsideRevenue(quarter: TaxPeriod, revenueVnd: number): AppThunk<Promise<void>> {
  return recordOperation({
    request: { endpoint: 'saveOutsideRevenue', args: { quarter, outsideRevenueInput: { revenueVnd } } },
    patches: [
      { collection: 'outsideRevenues', id: quarter, initial: { id: quarter, revenueVnd }, set: { revenueVnd } },
    ],
    label: formatVnd(revenueVnd),
  });
}

/** The server calculates from synced records, so it must have them all first. */
function requireSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(synchronize());
    const pendingCount = selectUnsyncedEntries(getState()).filter(entry => entry.status === 'pending').length;
    if (pendingCount > 0) {
      throw new RuleError('tax_records_unsynced', `${pendingCount} outbox entries are still pending`);
    }
  };
}

export function shareRevenueBook(form: BookForm, period: TaxPeriod, format: BookFormat): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dependencies }) => {
    await dispatch(requireSync());
    const file = await dispatch(downloadFile(`${form}-${period}.${format}`, '/tax/book', { period, format }));
    await dependencies.fileSharing.shareFile(file);
  };
}

/** Resolves to the id of the support ticket that the request opened. */
export function requestTaxService(taxServiceRequestInput: TaxServiceRequestInput): AppThunk<Promise<string>> {
  return async dispatch => {
    await dispatch(requireSync());
    const request = api.endpoints.requestTaxService.initiate({ taxServiceRequestInput }, { track: false });
    const { ticketId } = await dispatch(request).unwrap();
    await dispatch(synchronize());
    return ticketId;
  };
}
