import { MAX_LINES_PER_CHECKOUT } from '@tiemloc/domain';
import { api, type CatalogProduct, type Checkout, type PurchaseOrder } from '../../api/generated';
import { isRequestError, type RequestError } from '../../api/RequestError';
import { RuleError } from '../../RuleError';
import { runStorageTask } from '../../sync/runStorageTask';
import { synchronize } from '../../sync/synchronize';
import type { AppThunk } from '../AppThunk';
import type { RootState } from '../rootReducer';
import { selectSourcingLines } from '../sourcingCart/sourcingCartSelectors';
import { sourcingLinesRemoved, sourcingProductsReplaced } from '../sourcingCart/sourcingCartSlice';
import { selectAppliedVoucher, selectCheckoutTotals } from './checkoutSelectors';
import { checkoutAttemptDiscarded, checkoutAttempted, previousPricesRecorded, voucherChosen } from './checkoutSlice';

function buildCheckout(state: RootState): Checkout {
  const applied = selectAppliedVoucher(state);
  return {
    lines: selectSourcingLines(state).map(({ product, qty }) => ({
      productId: product.id,
      qty,
      unitPriceVnd: product.priceVnd,
    })),
    payMethod: state.local.checkout.payMethod,
    voucherId: applied?.voucher.id,
    voucherSupplierId: applied?.supplierId,
    expectedTotalVnd: selectCheckoutTotals(state).totalVnd,
  };
}

/** Replaces the cart's products with newer ones, and records the prices that this changes. */
export function updateCartProducts(products: readonly CatalogProduct[]): AppThunk {
  return (dispatch, getState) => {
    const repricedLines = selectSourcingLines(getState()).filter(({ product }) =>
      products.some(({ id, priceVnd }) => id === product.id && priceVnd !== product.priceVnd),
    );
    dispatch(
      previousPricesRecorded(Object.fromEntries(repricedLines.map(({ product }) => [product.id, product.priceVnd]))),
    );
    dispatch(sourcingProductsReplaced(products));
  };
}

function applyRejection({ code, details }: RequestError): AppThunk {
  return dispatch => {
    if (code === 'checkout_key_reused') {
      dispatch(checkoutAttemptDiscarded());
    }
    if (code === 'cart_changed' || code === 'order_quantity_invalid') {
      const { changedLines } = details as { changedLines: { product: CatalogProduct }[] };
      dispatch(updateCartProducts(changedLines.map(line => line.product)));
    }
  };
}

/** Orders the cart. On any failure the draft stays, with the server's corrections applied. */
export function placeOrders(): AppThunk<Promise<PurchaseOrder[]>> {
  return async (dispatch, getState) => {
    const checkout = buildCheckout(getState());
    const productIds = checkout.lines.map(line => line.productId);
    if (productIds.length > MAX_LINES_PER_CHECKOUT) {
      const message = `The cart has ${productIds.length} lines, above the limit of ${MAX_LINES_PER_CHECKOUT}`;
      throw new RuleError('checkout_too_many_lines', message, { max: MAX_LINES_PER_CHECKOUT });
    }
    dispatch(checkoutAttempted(productIds));
    const idempotencyKey = getState().local.checkout.attempt?.idempotencyKey;
    // The key is on disk before the request leaves, so a restart cannot order the cart twice.
    await dispatch(runStorageTask(storage => storage.writeLocalSlices({ checkout: getState().local.checkout })));
    try {
      const request = api.endpoints.placeOrders.initiate(
        { checkout, 'Idempotency-Key': idempotencyKey },
        { track: false },
      );
      const { orders } = await dispatch(request).unwrap();
      dispatch(sourcingLinesRemoved(productIds));
      dispatch(voucherChosen(null));
      return orders;
    } catch (error) {
      if (isRequestError(error)) {
        dispatch(applyRejection(error));
      }
      throw error;
    } finally {
      void dispatch(synchronize());
    }
  };
}
