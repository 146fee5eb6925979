import { useStore } from 'zustand';

import { connectivityStore } from '../services/http/connectivity';

export function useIsOffline(): boolean {
  return useStore(connectivityStore, (state) => state.isOffline);
}
