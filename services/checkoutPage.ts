import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/**
 * Shows the gateway's page in the in-app browser. Resolves when the page redirects to `returnPath`
 * or the rider closes it; only the server knows whether the payment was made.
 */
export async function openCheckoutPage(checkoutUrl: string, returnPath: string): Promise<void> {
  // An ephemeral session shares no cookies with Safari, so iOS shows no sign-in consent alert.
  await openAuthSessionAsync(checkoutUrl, createURL(returnPath), { preferEphemeralSession: true });
}
