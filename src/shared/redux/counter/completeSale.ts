import { calculateSaleTotals, findSaleViolation, formatReceiptNumber, type PayMethod } from '@tiemloc/domain';
import type { Sale } from '../../api/generated';
import { RuleError } from '../../RuleError';
import { recordOperation } from '../../sync/recordOperation';
import { selectRecord } from '../../sync/syncSelectors';
import type { AppThunk } from '../AppThunk';
import type { RootState } from '../rootReducer';
import { createSaleOperation } from '../sales/saleOperations';
import { getOpenShop } from '../shop/shopSelectors';
import type { Cart } from './Cart';
import { selectCart } from './counterSelectors';
import { saleCompleted } from './counterSlice';
import { saleStoreEnded, saleStoreStarted } from './saleCompletionSlice';

export interface Payment {
  payMethod: PayMethod;
  /** The part of the total that `customerId` still owes. */
  creditVnd?: number;
  customerId?: string;
  /** The owner issues this sale's invoice, so automatic issuing must skip it. */
  hasInvoiceDraft?: boolean;
}

/** The number that the current cart's sale will have. */
export function selectNextReceiptNumber(state: RootState): string {
  const cart = selectCart(state);
  return (
    cart?.correctedSale?.receiptNumber ??
    cart?.reservedReceiptNumber ??
    formatReceiptNumber(state.session.account?.receiptPrefix ?? '', state.local.counter.lastReceiptCounter + 1)
  );
}

function buildSale(state: RootState, cart: Cart, payment: Payment, now: Date): Sale {
  const { totalVnd, vatVnd } = calculateSaleTotals(cart);
  return {
    id: cart.saleId,
    shopId: getOpenShop(state).id,
    receiptNumber: selectNextReceiptNumber(state),
    createdAt: now.toISOString(),
    ...cart.correctedSale,
    lines: cart.lines.map(({ key, ...line }) => ({
      ...line,
      costVnd: selectRecord(state, 'stockLevels', line.itemId ?? '')?.costVnd ?? null,
    })),
    discountVnd: cart.discountVnd,
    totalVnd,
    vatVnd,
    payMethod: payment.payMethod,
    creditVnd: payment.creditVnd ?? 0,
    customerId: payment.customerId ?? null,
    source: cart.source,
    status: 'completed',
    voidReason: null,
    invoiceStatus: payment.hasInvoiceDraft ? 'draft' : null,
  };
}

/** Stores the sale and empties the cart in one write. Resolves to null for a repeated tap, which records nothing. */
export function completeSale(payment: Payment): AppThunk<Promise<Sale | null>> {
  return async (dispatch, getState, { dependencies }) => {
    const state = getState();
    const cart = selectCart(state);
    if (!cart || state.saleCompletion.isStoring) {
      return null;
    }
    const sale = buildSale(state, cart, payment, dependencies.clock.now());
    const violation = findSaleViolation(sale);
    if (violation) {
      throw new RuleError(violation.code, violation.message);
    }
    dispatch(saleStoreStarted());
    try {
      await dispatch(
        recordOperation(createSaleOperation(sale), { localAction: saleCompleted(), replacesRejected: true }),
      );
      return sale;
    } finally {
      dispatch(saleStoreEnded());
    }
  };
}
