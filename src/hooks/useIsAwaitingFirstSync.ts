import { selectIsOnline } from '../shared/redux/device/deviceSlice';
import { useAppSelector } from '../shared/redux/hooks';
import { selectHasCompletedFirstSync } from '../shared/sync/syncSelectors';

/** True while a new device may still be downloading the shop's records, so an empty list does not mean none. */
export function useIsAwaitingFirstSync(): boolean {
  return useAppSelector(state => selectIsOnline(state) && !selectHasCompletedFirstSync(state));
}
