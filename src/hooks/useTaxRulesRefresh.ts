import { selectToday } from '../shared/redux/device/deviceSlice';
import { useAppSelector } from '../shared/redux/hooks';
import { refreshTaxRules } from '../shared/redux/tax/taxOperations';
import { useLoader } from './useLoader';

/** Fetches the tax rules on mount, on reconnect and once a day. A failure leaves the cached rules in use. */
export function useTaxRulesRefresh(): ReturnType<typeof useLoader> {
  return useLoader(refreshTaxRules, useAppSelector(selectToday));
}
