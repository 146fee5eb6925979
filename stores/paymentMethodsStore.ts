import { createURL } from 'expo-linking';

import type { PaymentMethod } from '../domain/schemas/account';
import {
  deletePaymentMethod,
  fetchPaymentMethods,
  patchDefaultPaymentMethod,
  startPaymentMethodSetup,
} from '../services/api/paymentMethods';
import { openCheckoutPage } from '../services/checkoutPage';
import {
  readAccountCache,
  removeAccountCache,
  writeAccountCache,
} from '../services/storage/accountCache';
import { ignoreNotFound } from '../utils/ignoreNotFound';
import { cardsResource } from './cardsStore';
import { overviewResource } from './overviewStore';
import { createResource } from './resource/createResource';

const SETUP_CACHE_KEY = 'paymentMethodSetup';
/** Twice the lifetime of a checkout page. After that, a restored draft would come as a surprise. */
const SETUP_LIFETIME_MS = 30 * 60_000;

/** Kept on disk while the gateway's page is open, because a browser unloads the app to show it. */
interface PendingSetup<Draft> {
  screenPath: string;
  /** The unsaved values of the form from which the rider left. */
  draft: Draft;
  knownMethodIds: string[];
  expiresAtMs: number;
}

export const paymentMethodsResource = createResource({ fetchData: fetchPaymentMethods });

// The purchase flow reads the overview's copy of the list.
paymentMethodsResource.store.subscribe(({ data: paymentMethods }, previousState) => {
  if (!paymentMethods || paymentMethods === previousState.data) return;
  overviewResource.updateData((overview) => ({ ...overview, paymentMethods }));
});

/** Opens the gateway's page for saving a bank card, which returns to `screenPath`. */
export async function openPaymentMethodSetup<Draft>(
  screenPath: string,
  draft: Draft,
): Promise<void> {
  // The query marks the link as one that +native-intent keeps from the router.
  const returnPath = `${screenPath}?checkout-return=1`;
  const { checkoutUrl } = await startPaymentMethodSetup(createURL(returnPath));
  const setup: PendingSetup<Draft> = {
    screenPath,
    draft,
    knownMethodIds: paymentMethodsResource.getData()?.map(({ id }) => id) ?? [],
    expiresAtMs: Date.now() + SETUP_LIFETIME_MS,
  };
  await writeAccountCache(SETUP_CACHE_KEY, setup);
  await openCheckoutPage(checkoutUrl, returnPath);
}

/** Returns, at most once, the set-up that was started from `screenPath`. */
export async function takePendingSetup<Draft>(
  screenPath: string,
): Promise<PendingSetup<Draft> | null> {
  const setup = await readAccountCache<PendingSetup<Draft>>(SETUP_CACHE_KEY);
  if (setup?.screenPath !== screenPath) return null;
  await removeAccountCache(SETUP_CACHE_KEY);
  return setup.expiresAtMs > Date.now() ? setup : null;
}

/** Reloads the list, which makes the server look the set-up up at the gateway. */
export async function findAddedPaymentMethod(
  knownMethodIds: string[],
): Promise<PaymentMethod | undefined> {
  const methods = await fetchPaymentMethods();
  paymentMethodsResource.setData(methods);
  return methods.find(({ id }) => !knownMethodIds.includes(id));
}

export async function setDefaultPaymentMethod(methodId: string): Promise<void> {
  paymentMethodsResource.setData(await patchDefaultPaymentMethod(methodId));
}

export async function removePaymentMethod(methodId: string): Promise<void> {
  await deletePaymentMethod(methodId).catch(ignoreNotFound);
  paymentMethodsResource.updateData((methods) => methods.filter(({ id }) => id !== methodId));
  // The server picks a new default, and pauses the rules that used the method.
  paymentMethodsResource.invalidate();
  cardsResource.invalidate();
}
