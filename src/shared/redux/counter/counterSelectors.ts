import { createSelector } from '@reduxjs/toolkit';
import { calculateSaleTotals, calculateSum, sumBaseThousandthsByItem } from '@tiemloc/domain';
import { selectStockThousandths } from '../items/itemSelectors';
import type { RootState } from '../rootReducer';
import type { Cart, SavedCart } from './Cart';

export function selectCart(state: RootState): Cart | null {
  return state.local.counter.cart;
}

export function selectSavedCarts(state: RootState): SavedCart[] {
  return state.local.counter.savedCarts;
}

export const selectCartTotals = createSelector([selectCart], cart =>
  calculateSaleTotals(cart ?? { lines: [], discountVnd: 0 }),
);

/** The pieces that the owner hands over. A weighed line counts as one. */
export function countPieces(lines: readonly { qty: number }[]): number {
  return calculateSum(lines.map(line => (Number.isInteger(line.qty) ? line.qty : 1)));
}

const selectCartThousandthsByItem = createSelector([selectCart], cart => sumBaseThousandthsByItem(cart?.lines ?? []));

/** The item's quantity across all lines, in thousandths of its base unit. */
export function selectCartThousandths(state: RootState, itemId: string): number {
  return selectCartThousandthsByItem(state).get(itemId) ?? 0;
}

/** True when completing the cart would make the item's stock negative. */
export function selectExceedsStock(state: RootState, itemId: string): boolean {
  const cartThousandths = selectCartThousandths(state, itemId);
  return cartThousandths > 0 && cartThousandths > selectStockThousandths(state, itemId);
}

export function selectShortItemCount(state: RootState): number {
  return [...selectCartThousandthsByItem(state).keys()].filter(itemId => selectExceedsStock(state, itemId)).length;
}
