import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../AppThunk';

/** Ignores the edit while the cart is being stored as a sale, so that the sale is exactly what the owner saw. */
export function editCart(action: UnknownAction): AppThunk {
  return (dispatch, getState) => {
    if (!getState().saleCompletion.isStoring) {
      dispatch(action);
    }
  };
}
