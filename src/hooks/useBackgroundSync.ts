import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { pruneArchivedSales } from '../shared/redux/sales/loadSales';
import { selectIsOnline, selectToday } from '../shared/redux/device/deviceSlice';
import { refreshDeviceState, startBackgroundSync } from '../shared/sync/startBackgroundSync';
import { startPushSync } from '../shared/sync/startPushSync';
import { synchronize } from '../shared/sync/synchronize';
import { selectHasCompletedFirstSync } from '../shared/sync/syncSelectors';
import { useDependencies } from './useDependencies';

/** Syncs when a shop opens, after each new outbox entry, on reconnect, in the foreground, on a push and on a timer. */
export function useBackgroundSync(): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDependencies();
  const lastSequence = useAppSelector(state => state.sync.lastSequence);
  const canSync = useAppSelector(state => state.session.openShopId !== null && !state.session.isExpired);
  const hasCompletedFirstSync = useAppSelector(selectHasCompletedFirstSync);
  const today = useAppSelector(selectToday);
  const isOnline = useAppSelector(selectIsOnline);
  const [isInBackground, setIsInBackground] = useState(false);
  const canReceivePush = canSync && isOnline && !isInBackground;

  useEffect(() => dispatch(startBackgroundSync()), [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      setIsInBackground(appState === 'background');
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

  useEffect(() => (canReceivePush ? dispatch(startPushSync()) : undefined), [dispatch, canReceivePush]);

  useEffect(() => {
    if (hasCompletedFirstSync) {
      dispatch(pruneArchivedSales()).catch((error: unknown) => crashReporter.report(error));
    }
  }, [dispatch, crashReporter, hasCompletedFirstSync, today]);
}
