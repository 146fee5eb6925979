import XMLHttpRequestForNode from 'xhr2';

type NetworkListener = (state: { isConnected: boolean }) => void;

const listeners = new Set<NetworkListener>();
let isConnected = true;

export function setAirplaneMode(isOn: boolean) {
  isConnected = !isOn;
  listeners.forEach((listener) => listener({ isConnected }));
}

/** Replaces expo-network, which needs a native module. */
export const networkModule = {
  getNetworkStateAsync: async () => ({ isConnected }),
  addNetworkStateListener(listener: NetworkListener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** Replaces React Native's XMLHttpRequest. It sends real requests, except in airplane mode. */
export class PhoneXMLHttpRequest extends XMLHttpRequestForNode {
  send(body: unknown) {
    if (isConnected) super.send(body);
    else setTimeout(() => this.onerror?.({ message: 'Network request failed' }));
  }
}
