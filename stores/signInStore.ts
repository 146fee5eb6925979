import { create } from 'zustand';

import { parseEmail } from '../domain/input';
import {
  exchangePasskeyCode,
  requestSignInCode,
  startPasskeySignIn,
  verifySignInCode,
} from '../services/api/auth';
import { runPasskeyHandoff } from '../services/passkeyHandoff';
import { ApiError } from '../utils/apiError';
import { onSignOut } from './accountScope';
import { startSession } from './sessionStore';

export type CodeRequest = { email: string; sentAtMs: number };

/** Holds the address between the two sign-in screens, which keeps it out of URLs and history. */
export const useSignInStore = create<{ codeRequest: CodeRequest | null }>(() => ({
  codeRequest: null,
}));

onSignOut(() => useSignInStore.setState({ codeRequest: null }));

export async function sendSignInCode(typedEmail: string): Promise<void> {
  const email = parseEmail(typedEmail);
  if (!email.ok) throw new ApiError(email.code);
  await requestSignInCode(email.value);
  useSignInStore.setState({ codeRequest: { email: email.value, sentAtMs: Date.now() } });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await startSession(await verifySignInCode(email, code));
}

export async function signInWithPasskey(): Promise<void> {
  const exchange = await runPasskeyHandoff(startPasskeySignIn);
  await startSession(await exchangePasskeyCode(exchange));
}
