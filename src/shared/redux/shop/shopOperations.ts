import { api, type ShopInput, type ShopUpdate } from '../../api/generated';
import { recordOperation } from '../../sync/recordOperation';
import type { AppThunk } from '../AppThunk';
import { ACCOUNT_KEY } from '../session/Account';
import { openAccount } from '../session/openAccount';
import { getOpenShop } from './shopSelectors';

/** Needs a connection, because the server assigns the shop's id. */
export function createShop(shopInput: ShopInput): AppThunk<Promise<void>> {
  return async (dispatch, getState, { appStorage }) => {
    const accountWithoutShop = getState().session.account;
    if (!accountWithoutShop) {
      throw new Error('createShop requires a signed-in account');
    }
    const shop = await dispatch(api.endpoints.createShop.initiate({ shopInput }, { track: false })).unwrap();
    const account = { ...accountWithoutShop, shop };
    await appStorage.write({ [ACCOUNT_KEY]: account });
    await dispatch(openAccount(account));
  };
}

export function updateShop(shopUpdate: ShopUpdate): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const shop = getOpenShop(getState());
    return dispatch(
      recordOperation({
        request: { endpoint: 'updateShop', args: { shopUpdate } },
        patches: [{ collection: 'shops', id: shop.id, set: shopUpdate }],
        label: shopUpdate.name ?? shop.name,
      }),
    );
  };
}
