import type { ServerSettings } from '../serverSettings';
import { ApiError } from './apiError';

/** Each entry of `appUrls` ends in a slash, so a prefix match also fixes the scheme and host. */
export function assertReturnUrlAllowed(settings: ServerSettings, returnUrl: string | null): void {
  if (returnUrl === null) return;
  const isAllowed = settings.appUrls.some((appUrl) => returnUrl.startsWith(appUrl));
  if (!isAllowed || !URL.canParse(returnUrl)) throw new ApiError('return_url_not_allowed');
}

/**
 * Returns the URL to which the gateway sends the payer. Gateways take only web URLs, so it is a
 * page of this server, which forwards to `appUrl`.
 */
export function buildGatewayReturnUrl(settings: ServerSettings, appUrl: string | null): string {
  const url = new URL('/payments/return', settings.publicUrl);
  if (appUrl !== null) url.searchParams.set('to', appUrl);
  return url.href;
}
