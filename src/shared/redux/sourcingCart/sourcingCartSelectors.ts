import type { RootState } from '../rootReducer';
import type { SourcingCartLine } from './sourcingCartSlice';

export function selectSourcingLines(state: RootState): SourcingCartLine[] {
  return state.local.sourcingCart.lines;
}

/** Returns 0 for a product that is not in the cart. */
export function selectSourcingQty(state: RootState, productId: string): number {
  return selectSourcingLines(state).find(({ product }) => product.id === productId)?.qty ?? 0;
}
