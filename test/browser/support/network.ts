import type { Page } from '@playwright/test';

import { API_PREFIX, DEV_CONSOLE_PREFIX } from './webServer';

const isApiUrl = (url: URL) => url.pathname.startsWith(`${API_PREFIX}/`);
const isAppFileUrl = (url: URL) => !isApiUrl(url) && !url.pathname.startsWith(DEV_CONSOLE_PREFIX);

/** Returns a growing list of the API requests of `page`, such as "GET /cards". */
export function recordApiRequests(page: Page) {
  const requests: string[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (isApiUrl(url))
      requests.push(`${request.method()} ${url.pathname.slice(API_PREFIX.length)}`);
  });
  return requests;
}

/** Makes the API refuse connections while the network stays up. */
export async function setApiDown(page: Page, isDown: boolean) {
  if (isDown) await page.route(isApiUrl, (route) => route.abort('connectionrefused'));
  else await page.unroute(isApiUrl);
}

/** Disconnects the network. The app's own files still load, as they do from a phone's disk. */
export async function setAirplaneMode(page: Page, isOn: boolean) {
  if (isOn)
    await page.route(isAppFileUrl, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  await page.context().setOffline(isOn);
  if (!isOn) await page.unrouteAll({ behavior: 'wait' });
}
