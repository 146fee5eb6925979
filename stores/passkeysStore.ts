import {
  confirmPasskeyEnrollment,
  deletePasskey,
  fetchPasskeys,
  startPasskeyEnrollment,
} from '../services/api/passkeys';
import { runPasskeyHandoff } from '../services/passkeyHandoff';
import { ignoreNotFound } from '../utils/ignoreNotFound';
import { createResource } from './resource/createResource';

export const passkeysResource = createResource({ fetchData: fetchPasskeys });

export async function addPasskey(): Promise<void> {
  const passkey = await confirmPasskeyEnrollment(await runPasskeyHandoff(startPasskeyEnrollment));
  // Returning from the browser reloads the list, which may already hold the new passkey.
  passkeysResource.updateData((passkeys) => [
    passkey,
    ...passkeys.filter(({ id }) => id !== passkey.id),
  ]);
}

export async function removePasskey(passkeyId: string): Promise<void> {
  await deletePasskey(passkeyId).catch(ignoreNotFound);
  passkeysResource.updateData((passkeys) => passkeys.filter(({ id }) => id !== passkeyId));
}
