import { api, type CodeVerification } from '../../api/generated';
import type { AppThunk } from '../AppThunk';
import { ACCOUNT_KEY, type Account } from './Account';
import { openAccount } from './openAccount';
import { sessionRenewed, signedOut } from './sessionActions';

/** Also renews an expired session, which keeps the open shop and its outbox. */
export function signIn(codeVerification: CodeVerification): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dependencies, appStorage, apiClient }) => {
    const { user, shop, receiptPrefix, ...tokens } = await dispatch(
      api.endpoints.verifyCode.initiate({ codeVerification }, { track: false }),
    ).unwrap();
    const account: Account = { userId: user.id, phone: user.phone, receiptPrefix, shop: shop ?? null };
    const credentials = { userId: user.id, ...tokens };
    await dependencies.tokenStorage.save(credentials);
    await appStorage.write({ [ACCOUNT_KEY]: account });

    const { openShopId } = getState().session;
    if (shop?.id === openShopId) {
      apiClient.setCredentials(credentials);
      dispatch(sessionRenewed(account));
      return;
    }
    if (openShopId !== null) {
      // The phone number now belongs to another account, which must neither see nor upload the open shop's data.
      dispatch(signedOut());
    }
    apiClient.setCredentials(credentials);
    await dispatch(openAccount(account));
  };
}
