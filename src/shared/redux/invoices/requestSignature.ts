import { api, type SignatureInput } from '../../api/generated';
import { synchronize } from '../../sync/synchronize';
import type { AppThunk } from '../AppThunk';
import { updateShop } from '../shop/shopOperations';
import { getOpenShop } from '../shop/shopSelectors';

/** A shop without a tax code takes the request's, because issuing needs the two to match. */
export function requestSignature(signatureInput: SignatureInput): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { taxCode } = await dispatch(
      api.endpoints.requestSignature.initiate({ signatureInput }, { track: false }),
    ).unwrap();
    if (getOpenShop(getState()).taxCode === null) {
      await dispatch(updateShop({ taxCode }));
    }
    await dispatch(synchronize());
  };
}
