import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { TopUpRequest } from '../domain/schemas/topUps';
import {
  dismissRefusal,
  resendPurchase,
  restorePurchase,
  usePurchaseStore,
} from '../stores/purchaseStore';
import { usePolling } from './usePolling';

/**
 * Returns the saved purchase, if there is one. While the screen has focus, resends it until the
 * server answers and then opens its result with `navigationMethod`.
 */
export function useSavedPurchase(navigationMethod: 'push' | 'replace'): TopUpRequest | null {
  const { request, topUpId } = usePurchaseStore();
  usePolling(resendPurchase, request !== null && topUpId === null);

  useFocusEffect(
    useCallback(() => {
      void restorePurchase();
      return dismissRefusal;
    }, []),
  );
  useFocusEffect(
    useCallback(() => {
      if (topUpId) router[navigationMethod](`/purchases/${topUpId}`);
    }, [topUpId, navigationMethod]),
  );

  return request;
}
