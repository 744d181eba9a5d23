import { runInFrames } from '../runInFrames';
import type { AppStore } from './createStore';
import { selectDebtsByCustomer, selectEntriesByCustomer } from './customers/customerSelectors';
import { selectItemsByBarcodeKey } from './items/itemBarcodes';
import { selectItemCountsByCategory } from './items/itemSelectors';
import { selectGridItems } from './items/selectGridItems';
import { selectReturnsBySale } from './returns/returnSelectors';
import type { RootState } from './rootReducer';

const advanceSearchKeys = (state: RootState): boolean => selectGridItems(state).advance();

/** In the order in which the counter needs them. */
const indexingSteps = [
  selectItemCountsByCategory.advance,
  selectGridItems.advance,
  selectItemsByBarcodeKey.advance,
  advanceSearchKeys,
  selectDebtsByCustomer.advance,
  selectEntriesByCustomer.advance,
  selectReturnsBySale.advance,
];

/** Returns false when every index is up to date. */
export function advanceIndexes(state: RootState): boolean {
  return indexingSteps.some(runStep => runStep(state));
}

/** Keeps the counter's indexes up to date between frames, so that no tap has to build one. Returns the stop function. */
export function startIndexing(store: Pick<AppStore, 'getState' | 'subscribe'>): () => void {
  const startRun = (): (() => void) => runInFrames(() => advanceIndexes(store.getState()));
  let cancelRun = startRun();
  const unsubscribe = store.subscribe(() => {
    cancelRun();
    cancelRun = startRun();
  });
  return () => {
    unsubscribe();
    cancelRun();
  };
}
