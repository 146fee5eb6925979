import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { playHaptic } from '../services/haptics';
import type { NfcTapOptions, NfcTapOutcome } from '../types/nfcTap';
import { getErrorMessage } from '../utils/apiError';
import { getNfcProblem, type NfcProblem } from '../utils/nfcProblem';

export interface NfcTapHandlers {
  performTap: (options: NfcTapOptions) => Promise<NfcTapOutcome>;
  /** Not called if the rider has left the screen. */
  onSuccess?: () => void;
}

interface NfcTapState {
  phase: 'waiting' | 'connected' | 'stopped';
  problem?: NfcProblem | null;
  errorMessage?: string;
}

/** Runs one tap when the screen gains focus and one on each `restart`, with a haptic for its result. */
export function useNfcTap({
  performTap,
  onSuccess,
}: NfcTapHandlers): NfcTapState & { restart: () => void } {
  const [state, setState] = useState<NfcTapState>({ phase: 'waiting' });
  const [restartCount, setRestartCount] = useState(0);
  const lastTapRef = useRef(Promise.resolve());
  const isFocused = useIsFocused();

  const runTap = useEffectEvent(async (signal: AbortSignal) => {
    setState({ phase: 'waiting' });
    try {
      const outcome = await performTap({
        signal,
        onConnected: () => setState({ phase: 'connected' }),
      });
      const problem = getNfcProblem(outcome);
      if (outcome === 'cancelled') return setState({ phase: 'stopped' });
      playHaptic(problem ? 'warning' : 'success');
      if (onSuccess && !problem && !signal.aborted) onSuccess();
      else setState({ phase: 'stopped', problem });
    } catch (error) {
      setState({ phase: 'stopped', errorMessage: getErrorMessage(error) });
      playHaptic('error');
    }
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    // The reader serves one tap at a time, and an aborted one may still be exchanging commands.
    lastTapRef.current = lastTapRef.current.then(() => runTap(controller.signal));
    return () => controller.abort();
  }, [isFocused, restartCount]);

  return { ...state, restart: () => setRestartCount(restartCount + 1) };
}
