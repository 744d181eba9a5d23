import { selectHasIndexedDebts } from '../shared/redux/customers/customerSelectors';
import { useDeferredSelector } from './useDeferredSelector';

/** False for the moment after start-up in which the debt entries are read and indexed. Select debts only after it. */
export function useHasIndexedDebts(): boolean {
  return useDeferredSelector(selectHasIndexedDebts) ?? false;
}
