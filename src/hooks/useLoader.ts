import { useEffect, useState } from 'react';
import type { AppThunk } from '../shared/redux/AppThunk';
import { selectIsOnline } from '../shared/redux/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';

interface Loader {
  isLoading: boolean;
  /** Undefined unless the last attempt failed. */
  error: unknown;
  retry: () => void;
}

/** Dispatches `load(key)` when the key changes and when the connection returns. */
export function useLoader(load: (key: string) => AppThunk<Promise<void>>, key: string): Loader {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{ attemptKey: string; error?: unknown }>();
  const attemptKey = `${key}/${attemptCount}`;

  useEffect(() => {
    let isCurrent = true;
    dispatch(load(key)).then(
      () => isCurrent && setOutcome({ attemptKey }),
      (error: unknown) => isCurrent && setOutcome({ attemptKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, load, key, attemptKey, isOnline]);

  const isLoading = outcome?.attemptKey !== attemptKey;
  return { isLoading, error: isLoading ? undefined : outcome.error, retry: () => setAttemptCount(count => count + 1) };
}
