import { createSelector } from '@reduxjs/toolkit';
import {
  chooseSignature,
  compareStrings,
  isOpenSignatureRequest,
  isUninvoicedSale,
  listActiveSignatures,
  type IssueViolation,
} from '@tiemloc/domain';
import type { SignatureRequest } from '../../api/generated';
import { createCollectionSelector } from '../../sync/syncSelectors';
import { selectToday } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { selectSale, selectSalesOnDate } from '../sales/saleSelectors';
import { getOpenShop } from '../shop/shopSelectors';
import type { InvoiceDraft } from './invoiceDraftsSlice';

const selectSignatureRequests = createCollectionSelector('signatureRequests');

export const selectLatestSignatureRequest = createSelector(
  [selectSignatureRequests],
  (requests): SignatureRequest | undefined =>
    requests.find(isOpenSignatureRequest) ?? [...requests].sort((a, b) => compareStrings(b.createdAt, a.createdAt))[0],
);

export const selectActiveSignature = createSelector(
  [selectSignatureRequests, selectToday],
  (requests, today): SignatureRequest | undefined => listActiveSignatures(requests, today)[0],
);

/** Why the shop cannot issue an invoice, or undefined when it can. */
export function selectIssueViolationCode(state: RootState): IssueViolation['code'] | undefined {
  return chooseSignature(selectSignatureRequests(state), getOpenShop(state).taxCode, selectToday(state)).violation
    ?.code;
}

/** Omits the draft of a sale that has since been voided or invoiced. Returns a new array on every call. */
export function selectInvoiceDrafts(state: RootState): InvoiceDraft[] {
  return state.local.invoiceDrafts.drafts.filter(({ saleId }) => {
    const sale = selectSale(state, saleId);
    return !sale || isUninvoicedSale(sale);
  });
}

/** The drafts that wait for the owner, because no request for them is in flight. Returns a new array on every call. */
export function selectUnsentDrafts(state: RootState): InvoiceDraft[] {
  return selectInvoiceDrafts(state).filter(({ saleId }) => !state.invoiceRequests.saleIds.includes(saleId));
}

export function selectInvoiceDraft(state: RootState, saleId: string): InvoiceDraft | undefined {
  return selectInvoiceDrafts(state).find(draft => draft.saleId === saleId);
}

/** Newest first. Complete only after `loadSalesOnDate`. */
export const selectUninvoicedSales = createSelector([selectSalesOnDate], sales => sales.filter(isUninvoicedSale));
