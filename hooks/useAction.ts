import { useCallback, useRef, useState } from 'react';

import { pushToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/apiError';

type Action<Arguments extends unknown[]> = {
  /** Never rejects. A call made while an earlier one is running is ignored. */
  run: (...args: Arguments) => Promise<void>;
  isBusy: boolean;
  error: unknown;
  errorMessage: string | undefined;
  resetError: () => void;
};

/** Wraps `perform` with a busy flag, a guard against double taps and a translated error. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
  { toastOnError = false }: { toastOnError?: boolean } = {},
): Action<Arguments> {
  // Two taps can arrive before the next render, so the guard can't read `isBusy`.
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const resetError = useCallback(() => setError(null), []);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await perform(...args);
    } catch (caughtError) {
      setError(caughtError);
      if (toastOnError) pushToast(getErrorMessage(caughtError), 'error');
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  const errorMessage = error ? getErrorMessage(error) : undefined;
  return { run, isBusy, error, errorMessage, resetError };
}
