import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../shared/redux/rootReducer';
import { createDeferredSelection } from '../shared/steps/createDeferredSelection';
import type { SteppedSelector } from '../shared/steps/SteppedSelector';

/**
 * Never blocks a frame. While `selector` has pending work, it returns that selector's previous result, or undefined
 * before the first one. `selector` must keep its identity between renders.
 */
export function useDeferredSelector<Result>(selector: SteppedSelector<Result>): Result | undefined {
  const store = useStore<RootState>();
  const { subscribe, getResult } = useMemo(() => createDeferredSelection(store, selector), [store, selector]);
  return useSyncExternalStore(subscribe, getResult);
}
