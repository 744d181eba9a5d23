import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReorderCandidate } from '../../api/generated';

interface ReorderState {
  candidates: ReorderCandidate[];
  /** Null until the first response. */
  fetchedAt: string | null;
}

const initialState: ReorderState = { candidates: [], fetchedAt: null };

/** The server's latest candidates, kept on the device for offline use. */
export const reorderSlice = createSlice({
  name: 'reorder',
  initialState,
  reducers: {
    reorderCandidatesReceived: (_state, action: PayloadAction<ReorderState>) => action.payload,
  },
});

export const { reorderCandidatesReceived } = reorderSlice.actions;
