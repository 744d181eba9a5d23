import { createSelector } from '@reduxjs/toolkit';
import { calculateStamps, calculateSum, findStockTarget, isOrderOpen, type StockTarget } from '@tiemloc/domain';
import type { OrderLine, PurchaseOrder } from '../../api/generated';
import { createCollectionSelector, selectRecord } from '../../sync/syncSelectors';
import { selectItemsWithBarcode } from '../items/itemBarcodes';
import { selectActiveItem } from '../items/itemSelectors';
import type { RootState } from '../rootReducer';

/** Newest first. */
export const selectOrders = createSelector([createCollectionSelector('purchaseOrders')], orders =>
  [...orders].sort((a, b) => b.number - a.number),
);

export const selectOpenOrders = createSelector([selectOrders], orders =>
  orders.filter(order => isOrderOpen(order.status)),
);

export function selectOrder(state: RootState, id: string): PurchaseOrder | undefined {
  return selectRecord(state, 'purchaseOrders', id);
}

/** The stamps that the open orders earn on receipt. */
export function selectPendingStamps(state: RootState): number {
  return calculateSum(selectOpenOrders(state).map(order => calculateStamps(order.totalVnd)));
}

/** The item that took the line into stock, or that will. Null when receipt will create one. Compare shallowly. */
export function selectStockTarget(state: RootState, line: OrderLine): StockTarget | null {
  const { barcode } = line.product;
  const link = selectRecord(state, 'productLinks', line.productId);
  const linkedItem = link && selectActiveItem(state, link.itemId);
  const candidateItems = linkedItem ? [linkedItem] : selectItemsWithBarcode(state, barcode ?? '');
  return line.receipt ?? findStockTarget(link, barcode, candidateItems);
}
