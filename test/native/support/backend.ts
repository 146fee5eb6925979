import { createDevConsoleClient } from '../../support/devConsoleClient';
import { signInRider } from '../../support/rider';

export const consoleUrl = process.env.EXPO_PUBLIC_DEV_CONSOLE_URL!;
export const devConsole = createDevConsoleClient(consoleUrl);

/** Signs in over HTTP, by default to a new account. */
export function signIn(email?: string) {
  return signInRider({ apiUrl: process.env.EXPO_PUBLIC_API_URL!, consoleUrl }, email);
}
