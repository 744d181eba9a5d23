import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Unsent chat text by ticket id. */
const initialState: Record<string, string> = {};

export const ticketDraftsSlice = createSlice({
  name: 'ticketDrafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: { ticketId, text } }: PayloadAction<{ ticketId: string; text: string }>) {
      if (text === '') {
        delete state[ticketId];
      } else {
        state[ticketId] = text;
      }
    },
  },
});

export const { draftChanged } = ticketDraftsSlice.actions;
