import { createStore } from 'zustand';

/** Written only by the HTTP layer, from the outcome of each request and the network state. */
export const connectivityStore = createStore(() => ({
  isOffline: false,
  /** False when the device reports no connection at all, as in airplane mode. */
  hasNetwork: true,
}));
