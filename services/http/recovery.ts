import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { onForeground } from '../../utils/onForeground';
import { publicApiClient } from './publicApiClient';
import { connectivityStore } from './connectivity';

const FIRST_PROBE_DELAY_MS = 2_000;
const MAX_PROBE_DELAY_MS = 30_000;
/** A connection that fails again within this time continues its back-off instead of restarting it. */
const STABLE_CONNECTION_MS = 30_000;

/**
 * Follows the network state and, while offline and in the foreground, probes the server with
 * exponential back-off. Sends nothing while online. Returns the function that stops it.
 */
export function startConnectionRecovery(): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let probeDelayMs = FIRST_PROBE_DELAY_MS;
  let reconnectedAtMs = 0;
  let isStopped = false;

  function scheduleProbe(): void {
    clearTimeout(probeTimer);
    if (isStopped || !connectivityStore.getState().isOffline) return;
    probeTimer = setTimeout(probeServer, probeDelayMs);
    probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
  }

  function probeServer(): void {
    clearTimeout(probeTimer);
    if (!connectivityStore.getState().isOffline || AppState.currentState === 'background') return;
    // The client's interceptor records a successful reply in connectivityStore.
    publicApiClient.get('/health').catch(scheduleProbe);
  }

  function applyNetworkState({ isConnected }: NetworkState): void {
    const hasNetwork = isConnected !== false;
    if (hasNetwork === connectivityStore.getState().hasNetwork) return;
    probeDelayMs = FIRST_PROBE_DELAY_MS;
    connectivityStore.setState(hasNetwork ? { hasNetwork } : { hasNetwork, isOffline: true });
    if (hasNetwork) probeServer();
  }

  const unsubscribeFromStore = connectivityStore.subscribe(({ isOffline }, previousState) => {
    if (isOffline === previousState.isOffline) return;
    if (!isOffline) reconnectedAtMs = Date.now();
    if (Date.now() - reconnectedAtMs > STABLE_CONNECTION_MS) probeDelayMs = FIRST_PROBE_DELAY_MS;
    scheduleProbe();
  });
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  const unsubscribeFromForeground = onForeground(probeServer);
  void getNetworkStateAsync().then(applyNetworkState);

  return () => {
    isStopped = true;
    clearTimeout(probeTimer);
    unsubscribeFromStore();
    unsubscribeFromForeground();
    networkSubscription.remove();
  };
}
