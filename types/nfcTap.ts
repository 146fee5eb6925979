import type { NfcOutcome } from '../domain/schemas/nfc';
import type { NfcConnectResult } from './nfc';

/** The card system's verdict, or why no card was reached. `not_read` is an interrupted read. */
export type NfcTapOutcome = NfcOutcome | Exclude<NfcConnectResult, 'connected'> | 'not_read';

export interface NfcTapResult {
  outcome: NfcTapOutcome;
  /** Set once the card system has verified the card. */
  cardNumber: string | null;
}

export interface NfcTapOptions {
  /** Ends the wait for a card. An exchange that has started always runs to its verdict. */
  signal: AbortSignal;
  onConnected: () => void;
}
