import type { Shop } from '../../api/generated';
import { selectRecord } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

/** Undefined only while no shop is open. */
export function selectShop(state: RootState): Shop | undefined {
  return selectRecord(state, 'shops', state.session.openShopId ?? '');
}

/** For thunks that only run while a shop is open. */
export function getOpenShop(state: RootState): Shop {
  const shop = selectShop(state);
  if (!shop) {
    throw new Error('No shop is open');
  }
  return shop;
}
