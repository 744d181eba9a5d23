import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TaxRules } from '@tiemloc/domain';

const initialState: { rules: TaxRules | null } = { rules: null };

/** The server's latest rules, kept on the device for offline use. */
export const taxRulesSlice = createSlice({
  name: 'taxRules',
  initialState,
  reducers: {
    taxRulesReceived: (_state, action: PayloadAction<TaxRules>) => ({ rules: action.payload }),
  },
});

export const { taxRulesReceived } = taxRulesSlice.actions;
