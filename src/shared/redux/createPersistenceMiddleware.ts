import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { runStorageTask } from '../sync/runStorageTask';
import type { AppDispatch, ThunkExtra } from './AppThunk';
import { storageWriteSettled } from './device/deviceSlice';
import { getChangedSlices, type LocalState } from './localReducer';
import type { RootState } from './rootReducer';
import { shopOpened, signedOut } from './session/sessionActions';
import { SETTINGS_KEY, settingsRestored } from './settings/settingsSlice';

const isRestoreAction = isAnyOf(shopOpened, signedOut, settingsRestored);

/** Stores the local slices and the settings after each change. A failed write shows a warning until one succeeds. */
export function createPersistenceMiddleware({ appStorage, dependencies }: ThunkExtra): Middleware<object, RootState> {
  const listener = createListenerMiddleware<RootState, AppDispatch>();

  async function trackWrite(dispatch: AppDispatch, write: Promise<void>): Promise<void> {
    try {
      await write;
      dispatch(storageWriteSettled({ hasFailed: false }));
    } catch (error) {
      dependencies.crashReporter.report(error);
      dispatch(storageWriteSettled({ hasFailed: true }));
    }
  }

  listener.startListening({
    predicate: (action, state, previousState) => state.local !== previousState.local && !isRestoreAction(action),
    effect: (_action, store) => {
      const sliceNames = Object.keys(
        getChangedSlices(store.getOriginalState().local, store.getState().local),
      ) as (keyof LocalState)[];
      // The slices are read when the write starts, so a queued write never stores an outdated cart.
      const write = runStorageTask(storage =>
        storage.writeLocalSlices(Object.fromEntries(sliceNames.map(name => [name, store.getState().local[name]]))),
      );
      return trackWrite(store.dispatch, store.dispatch(write));
    },
  });

  listener.startListening({
    predicate: (action, state, previousState) => state.settings !== previousState.settings && !isRestoreAction(action),
    effect: (_action, store) =>
      trackWrite(store.dispatch, appStorage.write({ [SETTINGS_KEY]: store.getState().settings })),
  });

  return listener.middleware;
}
