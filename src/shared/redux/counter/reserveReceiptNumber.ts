import type { AppThunk } from '../AppThunk';
import { selectNextReceiptNumber } from './completeSale';
import { receiptNumberReserved } from './counterSlice';
import { editCart } from './editCart';

/** Binds the next receipt number to the cart, so a transfer's note still matches if other sales complete first. */
export function reserveReceiptNumber(): AppThunk {
  return (dispatch, getState) => dispatch(editCart(receiptNumberReserved(selectNextReceiptNumber(getState()))));
}
