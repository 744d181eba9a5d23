import { useStore } from 'react-redux';
import { useAsyncAction, type AsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import type { Sale } from '../../../shared/api/generated';
import { completeSale, type Payment } from '../../../shared/redux/counter/completeSale';
import { selectShortItemCount } from '../../../shared/redux/counter/counterSelectors';
import { useAppDispatch } from '../../../shared/redux/hooks';
import type { RootState } from '../../../shared/redux/rootReducer';

export interface CompletedSale {
  sale: Sale;
  /** Items whose stock is negative after this sale. */
  shortItemCount: number;
  /** Cash to hand back to the customer. */
  changeVnd: number;
}

export function useCompleteSale(
  onCompleted: (result: CompletedSale) => void,
  onError?: (errorMessage: string) => void,
): AsyncAction<[Payment]> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { haptics } = useDependencies();
  return useAsyncAction(
    async payment => {
      const shortItemCount = selectShortItemCount(store.getState());
      const sale = await dispatch(completeSale(payment));
      if (sale) {
        haptics.trigger('success');
        onCompleted({ sale, shortItemCount, changeVnd: 0 });
      }
    },
    errorMessage => {
      haptics.trigger('error');
      onError?.(errorMessage);
    },
  );
}
