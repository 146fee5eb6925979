import type { Notice } from '../domain/schemas/notices';

export type PushPermission = 'granted' | 'denied';

/** Delivers notices to this device. An entry point may hand an implementation to `createApp`. */
export interface PushService {
  /** Prompts the rider only while undecided. Later calls return the current system setting. */
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  /** Calls `handler` for each notice received while the app is open. Returns the unsubscribe function. */
  onNotice(handler: (notice: Notice) => void): () => void;
}
