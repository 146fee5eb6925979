import type { NfcService } from './nfc';
import type { PushService } from './push';

type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** Holds the tokens. In a browser, every tab of the app shares it. */
export type SecretStorage = KeyValueStorage & {
  /** Calls `listener` when another instance of the app writes. Returns the unsubscribe function. */
  onExternalChange?(listener: () => void): () => void;
};

export type DeviceStorage = {
  secrets: SecretStorage;
  cache: KeyValueStorage & { getAllKeys(): Promise<readonly string[]> };
};

/** What an entry point hands to `createApp`. */
export type DeviceServices = {
  nfc: NfcService;
  push?: PushService;
  storage: DeviceStorage;
};
