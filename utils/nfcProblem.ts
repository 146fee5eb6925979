import type { NfcTapOutcome } from '../types/nfcTap';

export type NfcProblem = Exclude<NfcTapOutcome, 'read' | 'applied' | 'cancelled'>;

/** Returns null for a tap that succeeded or that the rider cancelled. */
export function getNfcProblem(outcome: NfcTapOutcome): NfcProblem | null {
  return outcome === 'read' || outcome === 'applied' || outcome === 'cancelled' ? null : outcome;
}
