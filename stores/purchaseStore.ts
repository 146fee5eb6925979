import { create } from 'zustand';

import type { TopUpRequest } from '../domain/schemas/topUps';
import { createTopUp, isPurchaseRefusal } from '../services/api/purchases';
import {
  readAccountCache,
  removeAccountCache,
  writeAccountCache,
} from '../services/storage/accountCache';
import { onSignOut } from './accountScope';
import { cardsResource } from './cardsStore';
import { overviewResource } from './overviewStore';
import { getPassProductsResource, getPassQuoteResource } from './passesStore';
import { putTopUp } from './topUpsStore';

const CACHE_KEY = 'purchase';

interface PurchaseState {
  /** Kept on disk from before it is sent until it is refused or the rider has seen its top-up. */
  request: TopUpRequest | null;
  /** False when `request` was restored from disk. */
  isNew: boolean;
  /** The top-up that the server returned for `request`. */
  topUpId: string | null;
  /** Why the last purchase was not made. */
  refusal: unknown;
}

export const usePurchaseStore = create<PurchaseState>(() => ({
  request: null,
  isNew: false,
  topUpId: null,
  refusal: null,
}));

let restorePromise: Promise<void> | null = null;
let currentAttempt: Promise<void> | null = null;

onSignOut(() => {
  restorePromise = null;
  usePurchaseStore.setState(usePurchaseStore.getInitialState());
});

/** Reads the purchase that an earlier run of the app left unanswered. Reads the disk only once. */
export function restorePurchase(): Promise<void> {
  restorePromise ??= readAccountCache<TopUpRequest>(CACHE_KEY)
    .catch(() => null)
    .then((request) => usePurchaseStore.setState({ request }));
  return restorePromise;
}

/** Saves `request`, then sends it. Does nothing while another purchase awaits its answer. */
export async function submitPurchase(request: TopUpRequest): Promise<void> {
  await restorePurchase();
  if (usePurchaseStore.getState().request) return;
  usePurchaseStore.setState({ request, isNew: true, refusal: null });

  // A request that could not be saved is never sent: its key would be lost if the app closed.
  return runAttempt(() => writeAccountCache(CACHE_KEY, request).then(sendRequest, endPurchase));
}

/** Sends the saved purchase again, with the same idempotency key. Never rejects. */
export function resendPurchase(): Promise<void> {
  return currentAttempt ?? runAttempt(sendRequest);
}

function runAttempt(attempt: () => Promise<void>): Promise<void> {
  currentAttempt = attempt().finally(() => (currentAttempt = null));
  return currentAttempt;
}

async function sendRequest(): Promise<void> {
  const { request } = usePurchaseStore.getState();
  if (!request) return;
  try {
    const topUp = await createTopUp(request);
    putTopUp(topUp);
    usePurchaseStore.setState({ topUpId: topUp.id });
  } catch (error) {
    const isStillSaved = request === usePurchaseStore.getState().request;
    if (!isStillSaved || !isPurchaseRefusal(error)) return;
    invalidatePurchaseInputs(request);
    await endPurchase(error);
  }
}

/** A refusal usually means that the balance, the price or the payment method has changed. */
function invalidatePurchaseInputs({ cardId, passProductId }: TopUpRequest): void {
  cardsResource.invalidate();
  overviewResource.invalidate();
  if (!passProductId) return;
  getPassProductsResource(cardId).invalidate();
  getPassQuoteResource(cardId, passProductId).invalidate();
}

async function endPurchase(refusal: unknown): Promise<void> {
  usePurchaseStore.setState({ ...usePurchaseStore.getInitialState(), refusal });
  // If the entry stays on disk, the next start resends its key, which cannot charge twice.
  await removeAccountCache(CACHE_KEY).catch(() => undefined);
}

/** Ends the saved purchase if it made this top-up. Returns true if the rider has just made it. */
export async function acknowledgePurchase(shownTopUpId: string): Promise<boolean> {
  const { topUpId, isNew } = usePurchaseStore.getState();
  if (topUpId !== shownTopUpId) return false;
  await endPurchase(null);
  return isNew;
}

export function dismissRefusal(): void {
  usePurchaseStore.setState({ refusal: null });
}
