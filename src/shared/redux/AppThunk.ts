import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Dependencies } from '../../dependencies';
import type { ApiClient } from '../api/createApiClient';
import type { RetryScheduler } from '../sync/createRetryScheduler';
import type { TaskQueue } from '../sync/createTaskQueue';
import type { JsonStorage } from '../sync/JsonStorage';
import type { RootState } from './rootReducer';

export interface ThunkExtra {
  dependencies: Dependencies;
  apiClient: ApiClient;
  /** Holds what belongs to no shop: the settings and the signed-in account. */
  appStorage: JsonStorage;
  storageQueue: TaskQueue;
  syncScheduler: RetryScheduler;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
