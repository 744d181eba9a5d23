import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { pruneArchivedSales } from '../shared/redux/sales/loadSales';
import { selectToday } from '../shared/redux/device/deviceSlice';
import { refreshDeviceState, startBackgroundSync } from '../shared/sync/startBackgroundSync';
import { synchronize } from '../shared/sync/synchronize';
import { selectHasCompletedFirstSync } from '../shared/sync/syncSelectors';
import { useDependencies } from './useDependencies';

/** Syncs when a shop opens, after each new outbox entry, on reconnect, in the foreground and on a timer. */
export function useBackgroundSync(): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDependencies();
  const lastSequence = useAppSelector(state => state.sync.lastSequence);
  const canSync = useAppSelector(state => state.session.openShopId !== null && !state.session.isExpired);
  const hasCompletedFirstSync = useAppSelector(selectHasCompletedFirstSync);
  const today = useAppSelector(selectToday);

  useEffect(() => dispatch(startBackgroundSync()), [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(refreshDeviceState());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (canSync) {
      void dispatch(synchronize());
    }
  }, [dispatch, canSync, lastSequence]);

  useEffect(() => {
    if (hasCompletedFirstSync) {
      dispatch(pruneArchivedSales()).catch((error: unknown) => crashReporter.report(error));
    }
  }, [dispatch, crashReporter, hasCompletedFirstSync, today]);
}
