import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StockMovement } from '../../api/generated';

const MAX_CACHED_ITEMS = 20;

interface CachedHistory {
  itemId: string;
  movements: StockMovement[];
}

const initialState: { histories: CachedHistory[] } = { histories: [] };

/** The first history page of the items that the owner viewed last, kept on the device for offline use. */
export const stockHistorySlice = createSlice({
  name: 'stockHistory',
  initialState,
  reducers: {
    stockHistoryReceived(state, { payload: history }: PayloadAction<CachedHistory>) {
      const otherHistories = state.histories.filter(({ itemId }) => itemId !== history.itemId);
      state.histories = [history, ...otherHistories].slice(0, MAX_CACHED_ITEMS);
    },
  },
});

export const { stockHistoryReceived } = stockHistorySlice.actions;
