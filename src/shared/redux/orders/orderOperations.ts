import { api, type PurchaseOrder, type RelinkOrderLineApiArg } from '../../api/generated';
import { oneTimeQuery } from '../../api/oneTimeQuery';
import { NETWORK_ERROR_CODE } from '../../api/RequestError';
import { RuleError } from '../../RuleError';
import { synchronize } from '../../sync/synchronize';
import type { AppThunk } from '../AppThunk';
import { updateCartProducts } from '../checkout/placeOrders';
import { selectSourcingQty } from '../sourcingCart/sourcingCartSelectors';
import { sourcingQuantitySet } from '../sourcingCart/sourcingCartSlice';
import { selectOrder } from './orderSelectors';

const untracked = { track: false };

/** Pulls after a rejection too, because a rejection usually means that the device's copy is outdated. */
function synchronizeAfter(request: Promise<PurchaseOrder>): AppThunk<Promise<PurchaseOrder>> {
  return async dispatch => {
    try {
      const order = await request;
      await dispatch(synchronize());
      return order;
    } catch (error) {
      void dispatch(synchronize());
      throw error;
    }
  };
}

/** For an order that was placed a moment ago, and that the change feed has not returned yet. */
export function loadOrder(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectOrder(getState(), id)) {
      return;
    }
    const hasSynchronized = await dispatch(synchronize());
    if (!selectOrder(getState(), id)) {
      throw new RuleError(hasSynchronized ? 'not_found' : NETWORK_ERROR_CODE, `Order ${id} is not on this device`);
    }
  };
}

export function cancelOrder(id: string): AppThunk<Promise<PurchaseOrder>> {
  return dispatch =>
    dispatch(synchronizeAfter(dispatch(api.endpoints.cancelOrder.initiate({ id }, untracked)).unwrap()));
}

/** Uploads first, so that the server matches the lines against the items that the owner sees. */
export function receiveOrder(id: string): AppThunk<Promise<PurchaseOrder>> {
  return async dispatch => {
    await dispatch(synchronize());
    return dispatch(synchronizeAfter(dispatch(api.endpoints.receiveOrder.initiate({ id }, untracked)).unwrap()));
  };
}

/** Uploads first, because the item may exist only on this device. */
export function relinkOrderLine(args: RelinkOrderLineApiArg): AppThunk<Promise<PurchaseOrder>> {
  return async dispatch => {
    await dispatch(synchronize());
    return dispatch(synchronizeAfter(dispatch(api.endpoints.relinkOrderLine.initiate(args, untracked)).unwrap()));
  };
}

/** Fills the cart at once, also offline, and then updates its prices. Checkout verifies them in any case. */
export function copyOrderToCart({ id, lines }: PurchaseOrder): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { product, qty } of lines) {
      dispatch(sourcingQuantitySet({ product, qty: Math.max(qty, selectSourcingQty(getState(), product.id)) }));
    }
    const result = await dispatch(api.endpoints.listOrderProducts.initiate({ id }, oneTimeQuery));
    if (result.isSuccess) {
      dispatch(updateCartProducts(result.data.products));
    }
  };
}
