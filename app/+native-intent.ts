const AUTH_SESSION_RETURN_PATHS = ['passkey-return', 'checkout-return'];

/**
 * Android delivers the redirect that ends an auth session to the router as well as to the code
 * that awaits it. Returning null keeps the current screen.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  const isAwaited = !initial && AUTH_SESSION_RETURN_PATHS.some((name) => path.includes(name));
  return isAwaited ? null : path;
}
