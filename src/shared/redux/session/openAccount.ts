import { loadDebtEntries } from '../../sync/loadDebtEntries';
import { ShopStorage } from '../../sync/ShopStorage';
import type { AppThunk } from '../AppThunk';
import type { Account } from './Account';
import { shopOpened, shopSetupRequired } from './sessionActions';

/** Loads the account's shop from the device, without the network. */
export function openAccount(account: Account, { isExpired = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dependencies, storageQueue }) => {
    const { shop } = account;
    if (!shop) {
      dispatch(shopSetupRequired(account));
      return;
    }
    const snapshot = await storageQueue(() => new ShopStorage(dependencies.openStorage, shop.id).load());
    // Listed first, so that a stored copy from the change feed overwrites it.
    const shopRecord = { collection: 'shops', value: shop, includedSequence: 0 } as const;
    dispatch(shopOpened({ account, snapshot: { ...snapshot, records: [shopRecord, ...snapshot.records] }, isExpired }));
    await dispatch(loadDebtEntries(shop.id, snapshot.debtEntryKeys));
  };
}
