import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { saleIds: string[] } = { saleIds: [] };

/** The sales whose invoice request is in flight. Kept apart from the drafts, because it must not survive a restart. */
export const invoiceRequestsSlice = createSlice({
  name: 'invoiceRequests',
  initialState,
  reducers: {
    invoiceRequestStarted(state, { payload: saleId }: PayloadAction<string>) {
      state.saleIds.push(saleId);
    },
    invoiceRequestEnded(state, { payload: saleId }: PayloadAction<string>) {
      state.saleIds = state.saleIds.filter(id => id !== saleId);
    },
  },
});

export const { invoiceRequestStarted, invoiceRequestEnded } = invoiceRequestsSlice.actions;
