import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addQuantities } from '@tiemloc/domain';
import { v4 as createUuid } from 'uuid';
import type { Sale } from '../../api/generated';
import type { Cart, CartLine } from './Cart';

interface CounterState {
  cart: Cart | null;
  lastReceiptCounter: number;
}

const initialState: CounterState = { cart: null, lastReceiptCounter: 0 };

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
        state.cart = lines.length > 0 ? { ...state.cart, lines } : null;
      }
    },
    cartCleared(state) {
      state.cart = null;
    },
    rejectedSaleReopened(state, { payload: sale }: PayloadAction<Sale>) {
      const { id, lines, discountVnd, source, receiptNumber, createdAt } = sale;
      const cartLines = lines.map(({ costVnd, ...line }, index) => ({ ...line, key: `${id}/${index}` }));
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

export const { lineAdded, lineChanged, cartCleared, rejectedSaleReopened, receiptNumberReserved, saleCompleted } =
  counterSlice.actions;
