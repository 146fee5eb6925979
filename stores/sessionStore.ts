import { useStore } from 'zustand';

import type { SignIn } from '../domain/schemas/auth';
import { i18n } from '../locales/i18n';
import { revokeSession } from '../services/api/auth';
import { getDeviceServices } from '../services/deviceServices';
import { deleteSharedFiles } from '../services/files/fileSharing';
import { clearAccountCaches } from '../services/storage/accountCache';
import {
  credentialsStore,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from '../services/storage/credentials';
import { onSignOut } from './accountScope';
import { cardsResource } from './cardsStore';
import { selectLanguage } from './languageStore';
import { overviewResource } from './overviewStore';
import { pushToast } from './toastStore';

const CACHED_RESOURCES = [cardsResource, overviewResource];

let isSignOutRequested = false;

onSignOut(() => void clearAccountCaches());
onSignOut(deleteSharedFiles);
onSignOut(() => {
  if (!isSignOutRequested) pushToast(i18n.t('errors.unauthorized'), 'info');
  isSignOutRequested = false;
});

export function useIsSignedIn(): boolean {
  return useStore(credentialsStore, ({ credentials }) => credentials !== null);
}

/** Reads the stored sign-in and its cached data. Sends no request. */
export async function restoreSession(): Promise<void> {
  if (await loadCredentials()) {
    await Promise.all(CACHED_RESOURCES.map((resource) => resource.restoreFromCache()));
  } else {
    // The app may have been closed in the middle of a sign-out.
    await clearAccountCaches();
  }
}

/** Keeps the sign-in and any unanswered purchase. Never rejects. */
export async function discardCachedResources(): Promise<void> {
  await Promise.allSettled(CACHED_RESOURCES.map((resource) => resource.discard()));
}

/** Follows sign-ins, token refreshes and sign-outs in other browser tabs. */
export function watchSharedSession(): (() => void) | undefined {
  return getDeviceServices().storage.secrets.onExternalChange?.(() => void loadCredentials());
}

export async function startSession(signIn: SignIn): Promise<void> {
  // A failed download of the account's language must not lose the single-use sign-in.
  await selectLanguage(signIn.user.language).catch(() => undefined);
  await saveCredentials(signIn);
}

/** Signs out on this device only, for when the server has already ended the sign-in. */
export async function endSession(): Promise<void> {
  isSignOutRequested = true;
  await deleteCredentials();
}

/** Works offline too: the tokens then leave the device, and expire on the server. */
export async function signOut(): Promise<void> {
  await revokeSession().catch(() => undefined);
  await endSession();
}
