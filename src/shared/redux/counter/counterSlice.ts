import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addQuantities } from '@tiemloc/domain';
import { v4 as createUuid } from 'uuid';
import type { Sale } from '../../api/generated';
import { capDiscounts, type Cart, type CartLine, type SavedCart } from './Cart';

interface CounterState {
  cart: Cart | null;
  /** Carts that wait while another customer is served, oldest first. */
  savedCarts: SavedCart[];
  lastReceiptCounter: number;
}

const initialState: CounterState = { cart: null, savedCarts: [], lastReceiptCounter: 0 };

function saveCart(state: CounterState, savedAt: string): void {
  if (state.cart) {
    state.savedCarts.push({ cart: state.cart, savedAt });
    state.cart = null;
  }
}

function removeSavedCart(state: CounterState, saleId: string): void {
  state.savedCarts = state.savedCarts.filter(({ cart }) => cart.saleId !== saleId);
}

function hasReceiptNumber(cart: Cart): boolean {
  return cart.correctedSale !== undefined || cart.reservedReceiptNumber !== undefined;
}

/** Screens dispatch these actions through `editCart`. */
export const counterSlice = createSlice({
  name: 'counter',
  initialState,
  reducers: {
    lineAdded: {
      prepare: (line: CartLine) => ({ payload: { line, newSaleId: createUuid() } }),
      reducer(state, { payload: { line, newSaleId } }: PayloadAction<{ line: CartLine; newSaleId: string }>) {
        state.cart ??= { saleId: newSaleId, lines: [], discountVnd: 0, source: 'manual' };
        const existingLine = state.cart.lines.find(({ key }) => key === line.key);
        if (existingLine) {
          existingLine.qty = addQuantities(existingLine.qty, line.qty);
        } else {
          state.cart.lines.push(line);
        }
      },
    },
    /** A quantity of 0 or less removes the line, and removing the last line ends the cart. */
    lineChanged(state, { payload: changes }: PayloadAction<Pick<CartLine, 'key'> & Partial<CartLine>>) {
      if (state.cart) {
        const lines = state.cart.lines
          .map(line => (line.key === changes.key ? { ...line, ...changes } : line))
          .filter(line => line.qty > 0);
        state.cart = lines.length > 0 ? capDiscounts({ ...state.cart, lines }) : null;
      }
    },
    saleDiscountChanged(state, { payload: discountVnd }: PayloadAction<number>) {
      state.cart &&= capDiscounts({ ...state.cart, discountVnd });
    },
    cartSaved(state, { payload: { savedAt } }: PayloadAction<{ savedAt: string }>) {
      saveCart(state, savedAt);
    },
    /** The current cart, if there is one, is saved at `savedAt`. */
    savedCartResumed(state, { payload: { saleId, savedAt } }: PayloadAction<{ saleId: string; savedAt: string }>) {
      const resumed = state.savedCarts.find(({ cart }) => cart.saleId === saleId);
      if (resumed) {
        removeSavedCart(state, saleId);
        saveCart(state, savedAt);
        state.cart = resumed.cart;
      }
    },
    savedCartRemoved(state, { payload: saleId }: PayloadAction<string>) {
      removeSavedCart(state, saleId);
    },
    cartSourceChanged(state, { payload: source }: PayloadAction<Cart['source']>) {
      state.cart &&= { ...state.cart, source };
    },
    cartCleared(state) {
      state.cart = null;
    },
    rejectedSaleReopened(state, { payload: sale }: PayloadAction<Sale>) {
      const { id, lines, discountVnd, source, receiptNumber, createdAt } = sale;
      const cartLines = lines.map(({ costVnd, ...line }, index) => ({ ...line, key: `${id}/${index}` }));
      // A saved copy would become a second sale with the same id.
      removeSavedCart(state, id);
      state.cart = { saleId: id, lines: cartLines, discountVnd, source, correctedSale: { receiptNumber, createdAt } };
    },
    receiptNumberReserved(state, { payload: receiptNumber }: PayloadAction<string>) {
      if (state.cart && !hasReceiptNumber(state.cart)) {
        state.cart.reservedReceiptNumber = receiptNumber;
        state.lastReceiptCounter += 1;
      }
    },
    saleCompleted(state) {
      state.lastReceiptCounter += state.cart && hasReceiptNumber(state.cart) ? 0 : 1;
      state.cart = null;
    },
  },
});

export const {
  lineAdded,
  lineChanged,
  saleDiscountChanged,
  cartSaved,
  savedCartResumed,
  savedCartRemoved,
  cartSourceChanged,
  cartCleared,
  rejectedSaleReopened,
  receiptNumberReserved,
  saleCompleted,
} = counterSlice.actions;
