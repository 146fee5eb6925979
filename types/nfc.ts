export type NfcStatus = 'on' | 'off' | 'absent';

export interface NfcReader {
  status: NfcStatus;
  /** The name that is looked up in the operator's list of approved phones. */
  phoneModel: string;
}

/** `no_card` covers a timeout and a card that left the field before it was connected. */
export type NfcConnectResult = 'connected' | 'cancelled' | 'denied' | 'no_card';

/** An ISO-DEP reader. It relays bytes, and holds no keys and no knowledge of the card. */
export interface NfcService {
  getReader(): Promise<NfcReader>;
  /** Opens the system page on which NFC is switched on. */
  openSettings(): Promise<void>;
  /** Waits for a card until `signal` aborts. Whatever the result, the caller must `release`. */
  connect(options: { prompt: string; signal: AbortSignal }): Promise<NfcConnectResult>;
  /** Returns the response APDU with its status word. Rejects when the card has left the field. */
  transceive(command: Uint8Array): Promise<Uint8Array>;
  /** Never rejects. On iOS, `errorMessage` replaces the check mark of the system sheet. */
  release(errorMessage?: string): Promise<void>;
}
