import { createURL } from 'expo-linking';
import { useState } from 'react';

import type { TopUpRequest } from '../domain/schemas/topUps';
import { createIdempotencyKey } from '../services/idempotencyKey';
import { submitPurchase } from '../stores/purchaseStore';
import { CHECKOUT_RETURN_PATH } from './useCheckoutPage';

export type PurchaseOrder = Omit<TopUpRequest, 'idempotencyKey' | 'returnUrl'>;

/** Every order from one mounted screen has the same key, so the screen makes at most one top-up. */
export function useSubmitPurchase(): (order: PurchaseOrder) => Promise<void> {
  const [idempotencyKey] = useState(createIdempotencyKey);
  return (order) =>
    submitPurchase({ ...order, idempotencyKey, returnUrl: createURL(CHECKOUT_RETURN_PATH) });
}
