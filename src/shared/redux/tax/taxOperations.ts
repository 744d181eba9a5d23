import { formatVnd, type TaxPeriod } from '@tiemloc/domain';
import { api } from '../../api/generated';
import { oneTimeQuery } from '../../api/oneTimeQuery';
import { recordOperation } from '../../sync/recordOperation';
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
