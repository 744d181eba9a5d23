import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CatalogProduct } from '../../api/generated';

export interface SourcingCartLine {
  /** The product as the owner last saw it. */
  product: CatalogProduct;
  /** In the product's base unit. A typed quantity can break the pack and minimum rules. */
  qty: number;
}

interface SourcingCartState {
  lines: SourcingCartLine[];
}

const initialState: SourcingCartState = { lines: [] };

export const sourcingCartSlice = createSlice({
  name: 'sourcingCart',
  initialState,
  reducers: {
    /** Adds the line, or replaces it at its index. A quantity of 0 or less removes it. */
    sourcingQuantitySet(state, { payload: line }: PayloadAction<SourcingCartLine>) {
      const index = state.lines.findIndex(({ product }) => product.id === line.product.id);
      if (line.qty <= 0) {
        state.lines = state.lines.filter(({ product }) => product.id !== line.product.id);
      } else if (index === -1) {
        state.lines.push(line);
      } else {
        state.lines[index] = line;
      }
    },
    /** Replaces the snapshots of the given products. Products that are not in the cart are ignored. */
    sourcingProductsReplaced(state, { payload: products }: PayloadAction<readonly CatalogProduct[]>) {
      for (const line of state.lines) {
        line.product = products.find(({ id }) => id === line.product.id) ?? line.product;
      }
    },
    sourcingLinesRemoved(state, { payload: productIds }: PayloadAction<readonly string[]>) {
      state.lines = state.lines.filter(({ product }) => !productIds.includes(product.id));
    },
    sourcingCartCleared: () => initialState,
  },
});

export const { sourcingQuantitySet, sourcingProductsReplaced, sourcingLinesRemoved, sourcingCartCleared } =
  sourcingCartSlice.actions;
