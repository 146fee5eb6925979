import { test as base, expect, type BrowserContext } from '@playwright/test';

import { CREDENTIALS_KEY, toCredentials } from '../../../services/storage/credentials';
import type { Rider } from '../../support/rider';
import { startTestBackend, type TestBackend } from '../../support/testBackend';
import { API_PREFIX, DEV_CONSOLE_PREFIX, startWebServer } from './webServer';

export { expect };

type Harness = TestBackend & { appUrl: string };

interface Fixtures {
  /** A backend with its own database, clock and stand-in phone. */
  harness: Harness;
  /** A new account that is signed in on `page`, with a second sign-in for calling the API. */
  rider: Rider;
  /** Collects console errors and uncaught exceptions. The test fails unless it ends empty. */
  consoleErrors: string[];
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from it.
  async harness({}, provide) {
    const webServer = await startWebServer(process.env.WEB_EXPORT_DIRECTORY!);
    const backend = await startTestBackend({
      isWorkerPolling: true,
      appUrls: [`${webServer.url}/`],
    });
    webServer.upstreams[API_PREFIX] = backend.apiUrl;
    webServer.upstreams[DEV_CONSOLE_PREFIX] = backend.consoleUrl;

    await provide({ ...backend, appUrl: webServer.url });
    await webServer.close();
    await backend.close();
  },

  baseURL: ({ harness }, provide) => provide(harness.appUrl),

  async rider({ harness, context }, provide) {
    const rider = await harness.signIn();
    await signInContext(context, harness, rider.email);
    await provide(rider);
  },

  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        // Chromium logs each failed request and each 4xx reply, which the app handles.
        const isNetworkLog = message.text().startsWith('Failed to load resource');
        if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
      });
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

/** Replaces the storage of `context` with a new sign-in for `email`. */
export async function signInContext(context: BrowserContext, harness: Harness, email: string) {
  const value = JSON.stringify(toCredentials(await harness.signIn(email)));
  await context.setStorageState({
    cookies: [],
    origins: [{ origin: harness.appUrl, localStorage: [{ name: CREDENTIALS_KEY, value }] }],
  });
}
