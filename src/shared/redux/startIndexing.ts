import { runInFrames } from '../steps/runInFrames';
import type { Advance } from '../steps/SteppedSelector';
import type { AppStore } from './createStore';
import { selectHasIndexedDebts } from './customers/customerSelectors';
import { selectItemsByBarcodeKey } from './items/itemBarcodes';
import { selectItemCountsByCategory } from './items/itemSelectors';
import { selectGridItems } from './items/selectGridItems';
import { selectItemsByName } from './items/selectItemsByName';
import { selectReturnsByDate, selectReturnsBySale } from './returns/returnSelectors';
import type { RootState } from './rootReducer';

/** In the order in which the counter needs them. */
const indexingSteps: Advance[] = [
  selectItemCountsByCategory.advance,
  selectGridItems.advance,
  selectItemsByBarcodeKey.advance,
  state => selectGridItems(state).advance(),
  selectReturnsBySale.advance,
  selectHasIndexedDebts.advance,
  selectReturnsByDate.advance,
  selectItemsByName.advance,
  state => selectItemsByName(state).advance(),
];

/** Returns false when every index is up to date. */
export function advanceIndexes(state: RootState): boolean {
  return indexingSteps.some(runStep => runStep(state));
}

/** Keeps the counter's indexes up to date between frames, so that no screen has to wait for one. Returns the stop function. */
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
