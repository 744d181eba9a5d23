import { configureStore, type Store } from '@reduxjs/toolkit';
import { getBusinessDate } from '@tiemloc/domain';
import type { Dependencies } from '../../dependencies';
import { baseApi } from '../api/baseApi';
import { createApiClient } from '../api/createApiClient';
import { createRetryScheduler } from '../sync/createRetryScheduler';
import { createTaskQueue } from '../sync/createTaskQueue';
import { JsonStorage } from '../sync/JsonStorage';
import { runSyncCycle } from '../sync/synchronize';
import type { AppDispatch, ThunkExtra } from './AppThunk';
import { createPersistenceMiddleware } from './createPersistenceMiddleware';
import { dateChanged } from './device/deviceSlice';
import { rootReducer, type RootState } from './rootReducer';
import { sessionExpired } from './session/sessionActions';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createStore(dependencies: Dependencies): AppStore {
  const extraArgument: ThunkExtra = {
    dependencies,
    apiClient: createApiClient(dependencies, () => store.dispatch(sessionExpired())),
    appStorage: new JsonStorage(dependencies.openStorage('app')),
    storageQueue: createTaskQueue(),
    syncScheduler: createRetryScheduler(() => store.dispatch(runSyncCycle())),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // The two checks walk the whole state on every action, which takes seconds in a large shop.
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(
        baseApi.middleware,
        createPersistenceMiddleware(extraArgument),
      ),
  });
  store.dispatch(dateChanged(getBusinessDate(dependencies.clock.now())));
  return store;
}
