import { setupListeners } from '@reduxjs/toolkit/query';
import { getBusinessDate } from '@tiemloc/domain';
import type { AppThunk } from '../redux/AppThunk';
import { dateChanged, networkChanged } from '../redux/device/deviceSlice';
import { synchronize } from './synchronize';

const POLL_INTERVAL_MS = 30_000;

/** Reads the date and syncs. Dispatched on a timer and when the app returns to the foreground. */
export function refreshDeviceState(): AppThunk {
  return (dispatch, _getState, { dependencies }) => {
    dispatch(dateChanged(getBusinessDate(dependencies.clock.now())));
    void dispatch(synchronize());
  };
}

/** Follows the network, polls and retries until the returned function is called. */
export function startBackgroundSync(): AppThunk<() => void> {
  return (dispatch, _getState, { dependencies, syncScheduler }) => {
    const disableRetries = syncScheduler.enableRetries();
    const pollTimer = setInterval(() => dispatch(refreshDeviceState()), POLL_INTERVAL_MS);
    const unsubscribe = setupListeners(dispatch, (_dispatch, { onOnline, onOffline }) =>
      dependencies.networkMonitor.subscribe(isOnline => {
        dispatch(networkChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
        if (isOnline) {
          void dispatch(synchronize());
        }
      }),
    );
    return () => {
      disableRetries();
      clearInterval(pollTimer);
      unsubscribe();
    };
  };
}
