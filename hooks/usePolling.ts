import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useIsOffline } from './useIsOffline';

const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 15_000;
const BACKOFF_FACTOR = 1.5;

/** Calls `poll`, which must not reject, with back-off while the screen has focus and is online. */
export function usePolling(poll: () => Promise<void>, isEnabled: boolean): void {
  const isActive = !useIsOffline() && isEnabled;

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      let timer: ReturnType<typeof setTimeout>;
      let isStopped = false;

      function schedulePoll(delayMs: number): void {
        timer = setTimeout(async () => {
          await poll();
          if (!isStopped) schedulePoll(Math.min(delayMs * BACKOFF_FACTOR, MAX_DELAY_MS));
        }, delayMs);
      }

      schedulePoll(FIRST_DELAY_MS);
      return () => {
        isStopped = true;
        clearTimeout(timer);
      };
    }, [poll, isActive]),
  );
}
