import type { Dependencies } from '../../../dependencies';
import type { Credentials } from '../../../services/tokenStorage/TokenStorage';
import { UnsupportedFormatError } from '../../sync/ShopStorage';
import type { AppThunk } from '../AppThunk';
import { SETTINGS_KEY, settingsRestored, type Settings } from '../settings/settingsSlice';
import { ACCOUNT_KEY, type Account } from './Account';
import { openAccount } from './openAccount';
import { signedOut, startupFailed } from './sessionActions';

/** An unreadable keychain must not close the counter, so it counts as an expired session. */
async function loadCredentials(
  { tokenStorage, crashReporter }: Dependencies,
  account: Account,
): Promise<Credentials | null> {
  try {
    const credentials = await tokenStorage.load();
    return credentials?.userId === account.userId ? credentials : null;
  } catch (error) {
    crashReporter.report(error);
    return null;
  }
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dependencies, appStorage, apiClient }) => {
    try {
      dispatch(settingsRestored((await appStorage.read<Settings>(SETTINGS_KEY)) ?? {}));
      const account = await appStorage.read<Account>(ACCOUNT_KEY);
      const credentials = account ? await loadCredentials(dependencies, account) : null;
      if (!account || (!credentials && !account.shop)) {
        dispatch(signedOut());
        return;
      }
      apiClient.setCredentials(credentials);
      await dispatch(openAccount(account, { isExpired: credentials === null }));
    } catch (error) {
      dependencies.crashReporter.report(error);
      dispatch(startupFailed(error instanceof UnsupportedFormatError ? 'unsupportedFormat' : 'unreadable'));
    }
  };
}
