import { createStore } from 'zustand';

import type { SignIn } from '../../domain/schemas/auth';
import { getDeviceServices } from '../deviceServices';

export const CREDENTIALS_KEY = 'saldika.credentials';

export type Credentials = {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** When the tokens arrived, by the device's clock. */
  receivedAtMs: number;
};

/** The in-memory copy of the stored credentials; null while signed out. */
export const credentialsStore = createStore<{ credentials: Credentials | null }>(() => ({
  credentials: null,
}));

export function getCredentials(): Credentials | null {
  return credentialsStore.getState().credentials;
}

/** Replaces the in-memory copy with the stored one, which another browser tab may have changed. */
export async function loadCredentials(): Promise<Credentials | null> {
  const json = await getDeviceServices().storage.secrets.getItem(CREDENTIALS_KEY);
  const credentials = json === null ? null : (JSON.parse(json) as Credentials);
  credentialsStore.setState({ credentials });
  return credentials;
}

export function toCredentials({ user, accessToken, refreshToken }: SignIn): Credentials {
  return { userId: user.id, accessToken, refreshToken, receivedAtMs: Date.now() };
}

export async function saveCredentials(signIn: SignIn): Promise<void> {
  const credentials = toCredentials(signIn);
  await getDeviceServices().storage.secrets.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  credentialsStore.setState({ credentials });
}

export async function deleteCredentials(): Promise<void> {
  await getDeviceServices().storage.secrets.removeItem(CREDENTIALS_KEY);
  credentialsStore.setState({ credentials: null });
}
