import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  calculateReorderQty,
  createStockTargetFinder,
  listRunningOut,
  LOW_STOCK_DAYS,
  MAX_LINES_PER_CHECKOUT,
  sumOrderedThousandthsByItem,
  type StockForecast,
} from '@tiemloc/domain';
import { shallowEqual } from 'react-redux';
import type { Item, ReorderCandidate } from '../../api/generated';
import { createCollectionSelector, selectHasCompletedFirstSync, selectVisibleRecords } from '../../sync/syncSelectors';
import { selectActiveItem, selectStockThousandths } from '../items/itemSelectors';
import { selectOpenOrders } from '../orders/orderSelectors';
import type { RootState } from '../rootReducer';
import { selectSourcingLines } from '../sourcingCart/sourcingCartSelectors';
import type { SourcingCartLine } from '../sourcingCart/sourcingCartSlice';

// A sale changes only stock levels. It therefore reruns nothing here but the pass over the candidates, of which
// there are at most MAX_REORDER_CANDIDATES whatever the shop's size.

export interface LowStockItem extends ReorderCandidate, StockForecast {
  item: Item;
}

export function selectReorderFetchedAt(state: RootState): string | null {
  return state.local.reorder.fetchedAt;
}

/** A lookup of the items that are not deleted, which keeps its identity until an item changes. */
const selectItemFinder = lruMemoize(
  (state: RootState) => (id: string) => selectActiveItem(state, id),
  (first: RootState, second: RootState) =>
    selectVisibleRecords(first, 'items') === selectVisibleRecords(second, 'items'),
);

/** Empty during the first download, when an item can arrive before its stock. */
const selectCandidates = createSelector(
  [(state: RootState) => state.local.reorder.candidates, selectItemFinder, selectHasCompletedFirstSync],
  (candidates, findItem, hasCompletedFirstSync) =>
    candidates.flatMap(candidate => {
      const item = findItem(candidate.itemId);
      return item && hasCompletedFirstSync ? [{ ...candidate, item }] : [];
    }),
);

const selectTargetFinder = createSelector(
  [selectCandidates, createCollectionSelector('productLinks'), selectItemFinder],
  (candidates, links, findItem) =>
    createStockTargetFinder(
      links.filter(link => findItem(link.itemId)),
      candidates.map(candidate => candidate.item),
    ),
);

const selectOrderedThousandths = createSelector([selectOpenOrders, selectTargetFinder], sumOrderedThousandthsByItem);

const selectCandidateStocks = createSelector(
  [(state: RootState) => state, selectCandidates],
  (state, candidates) => candidates.map(({ itemId }) => selectStockThousandths(state, itemId)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The first item runs out first. */
export const selectLowStockItems = createSelector(
  [selectCandidates, selectCandidateStocks, selectOrderedThousandths],
  (candidates, stocks, orderedByItem): LowStockItem[] =>
    listRunningOut(
      candidates.map((candidate, index) => ({
        ...candidate,
        stockThousandths: stocks[index] ?? 0,
        orderedThousandths: orderedByItem.get(candidate.itemId) ?? 0,
      })),
      LOW_STOCK_DAYS,
    ),
);

/** The line of the sourcing cart that restocks each item, from whichever supplier. */
export const selectCartLinesByItem = createSelector(
  [selectSourcingLines, selectTargetFinder],
  (lines, findTarget) => new Map(lines.map(line => [findTarget(line.product)?.itemId, line])),
);

export function createReorderLine(lowStockItem: LowStockItem): SourcingCartLine | null {
  const { offer } = lowStockItem;
  return offer && { product: offer.product, qty: calculateReorderQty(lowStockItem, offer) };
}

/** The lines that the cart lacks, as many as one checkout allows. */
export const selectReorderLines = createSelector(
  [selectLowStockItems, selectCartLinesByItem, selectSourcingLines],
  (lowStockItems, cartLinesByItem, cartLines) =>
    lowStockItems
      .filter(({ itemId }) => !cartLinesByItem.has(itemId))
      .flatMap(lowStockItem => createReorderLine(lowStockItem) ?? [])
      .slice(0, Math.max(0, MAX_LINES_PER_CHECKOUT - cartLines.length)),
);
