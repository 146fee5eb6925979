import { credentialsStore } from '../services/storage/credentials';

/** Calls `listener` whenever the signed-in account signs out or is replaced by another. */
export function onSignOut(listener: () => void): void {
  credentialsStore.subscribe(({ credentials }, { credentials: previousCredentials }) => {
    if (previousCredentials && previousCredentials.userId !== credentials?.userId) listener();
  });
}
