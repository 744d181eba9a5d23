import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, translateError } from '../shared/i18n/translateError';
import { useDependencies } from './useDependencies';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call made while the previous one is running is ignored. */
  run: (...args: Args) => void;
  isRunning: boolean;
  /** The last failure, in the owner's language. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Runs what a button does: guards against double taps, and turns a failure into a message. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (errorMessage: string) => void,
): AsyncAction<Args> {
  const { i18n } = useTranslation();
  const { crashReporter } = useDependencies();
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(...args: Args): Promise<void> {
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
    } catch (error) {
      if (!hasErrorCode(error)) {
        crashReporter.report(error);
      }
      const message = translateError(i18n, error);
      setErrorMessage(message);
      onError?.(message);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    run: (...args) => {
      if (!isRunningRef.current) {
        void runAction(...args);
      }
    },
    isRunning,
    errorMessage,
    clearError: () => setErrorMessage(undefined),
  };
}
