import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import type { LocalSlices } from '../sync/ShopStorage';
import { checkoutSlice } from './checkout/checkoutSlice';
import { counterSlice } from './counter/counterSlice';
import { printerSlice } from './printer/printerSlice';
import { invoiceDraftsSlice } from './invoices/invoiceDraftsSlice';
import { reorderSlice } from './reorder/reorderSlice';
import { shopOpened } from './session/sessionActions';
import { sourcingCartSlice } from './sourcingCart/sourcingCartSlice';
import { stockHistorySlice } from './stock/stockHistorySlice';
import { ticketDraftsSlice } from './support/ticketDraftsSlice';
import { taxRulesSlice } from './tax/taxRulesSlice';
import { voiceSlice } from './voice/voiceSlice';

/** Slices that stay on this device and survive a restart, such as carts and drafts. Each is stored under one key. */
const reduceSlices = combineSlices(
  checkoutSlice,
  counterSlice,
  invoiceDraftsSlice,
  printerSlice,
  reorderSlice,
  sourcingCartSlice,
  stockHistorySlice,
  taxRulesSlice,
  ticketDraftsSlice,
  voiceSlice,
);

export type LocalState = ReturnType<typeof reduceSlices>;

export function localReducer(state: LocalState | undefined, action: UnknownAction): LocalState {
  if (!shopOpened.match(action)) {
    return reduceSlices(state, action);
  }
  // A field that the stored slice lacks keeps its initial value.
  const { localSlices } = action.payload.snapshot;
  const initialSlices = Object.entries<object>(reduceSlices(undefined, action));
  return Object.fromEntries(
    initialSlices.map(([name, slice]) => [name, { ...slice, ...(localSlices[name] as object | undefined) }]),
  ) as LocalState;
}

export function getChangedSlices(previousState: LocalState, state: LocalState): LocalSlices {
  return Object.fromEntries(
    Object.entries(state).filter(([name, slice]) => slice !== previousState[name as keyof LocalState]),
  );
}
