import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InvoiceInput } from '../../api/generated';

export type InvoiceBuyer = Required<Omit<InvoiceInput, 'saleId'>>;

export const consumerBuyer: InvoiceBuyer = { buyerName: null, buyerTaxCode: null, buyerAddress: null };

/** An invoice that the server has not received. It repeats what the list shows of its sale, which may not be loaded. */
export interface InvoiceDraft {
  saleId: string;
  saleNumber: string;
  totalVnd: number;
  buyer: InvoiceBuyer;
  savedAt: string;
}

const initialState: { drafts: InvoiceDraft[] } = { drafts: [] };

/** One draft per sale, newest first. */
export const invoiceDraftsSlice = createSlice({
  name: 'invoiceDrafts',
  initialState,
  reducers: {
    invoiceDraftSaved(state, { payload: draft }: PayloadAction<InvoiceDraft>) {
      state.drafts = [draft, ...state.drafts.filter(({ saleId }) => saleId !== draft.saleId)];
    },
    invoiceDraftRemoved(state, { payload: saleId }: PayloadAction<string>) {
      state.drafts = state.drafts.filter(draft => draft.saleId !== saleId);
    },
  },
});

export const { invoiceDraftSaved, invoiceDraftRemoved } = invoiceDraftsSlice.actions;
