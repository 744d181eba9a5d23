import { createSlice } from '@reduxjs/toolkit';

/** Kept apart from the counter slice, because it must not survive a restart. */
export const saleCompletionSlice = createSlice({
  name: 'saleCompletion',
  initialState: { isStoring: false },
  reducers: {
    saleStoreStarted: () => ({ isStoring: true }),
    saleStoreEnded: () => ({ isStoring: false }),
  },
});

export const { saleStoreStarted, saleStoreEnded } = saleCompletionSlice.actions;
