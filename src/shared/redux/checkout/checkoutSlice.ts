import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OrderPayMethod } from '@tiemloc/domain';
import { v4 as createUuid } from 'uuid';
import { sourcingCartCleared, sourcingLinesRemoved, sourcingQuantitySet } from '../sourcingCart/sourcingCartSlice';

export interface VoucherChoice {
  voucherId: string;
  /** Null selects the supplier with the largest subtotal. */
  supplierId: string | null;
}

interface CheckoutState {
  payMethod: OrderPayMethod;
  voucherChoice: VoucherChoice | null;
  /** The key of the last request, kept while any of its products is in the cart: it may have placed its orders. */
  attempt: { idempotencyKey: string; productIds: string[] } | null;
  /** By product id, the price that the cart showed before the server reported a new one. */
  previousPricesVnd: Record<string, number>;
}

const initialState: CheckoutState = { payMethod: 'cash', voucherChoice: null, attempt: null, previousPricesVnd: {} };

function removeProducts(state: CheckoutState, removedIds: readonly string[]): void {
  for (const id of removedIds) {
    delete state.previousPricesVnd[id];
  }
  const productIds = state.attempt?.productIds.filter(id => !removedIds.includes(id)) ?? [];
  state.attempt = state.attempt && productIds.length > 0 ? { ...state.attempt, productIds } : null;
}

/** What the sourcing cart's draft holds besides its lines. */
export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    payMethodChosen(state, { payload }: PayloadAction<OrderPayMethod>) {
      state.payMethod = payload;
    },
    voucherChosen(state, { payload }: PayloadAction<VoucherChoice | null>) {
      state.voucherChoice = payload;
    },
    checkoutAttempted: {
      prepare: (productIds: string[]) => ({ payload: { productIds, newKey: createUuid() } }),
      reducer(state, { payload }: PayloadAction<{ productIds: string[]; newKey: string }>) {
        const idempotencyKey = state.attempt?.idempotencyKey ?? payload.newKey;
        state.attempt = { idempotencyKey, productIds: payload.productIds };
      },
    },
    checkoutAttemptDiscarded(state) {
      state.attempt = null;
    },
    previousPricesRecorded(state, { payload }: PayloadAction<Record<string, number>>) {
      Object.assign(state.previousPricesVnd, payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sourcingCartCleared, ({ payMethod }) => ({ ...initialState, payMethod }))
      .addCase(sourcingLinesRemoved, (state, { payload }) => removeProducts(state, payload))
      .addCase(sourcingQuantitySet, (state, { payload: { product, qty } }) => {
        if (qty <= 0) {
          removeProducts(state, [product.id]);
        }
      });
  },
});

export const { payMethodChosen, voucherChosen, checkoutAttempted, checkoutAttemptDiscarded, previousPricesRecorded } =
  checkoutSlice.actions;
