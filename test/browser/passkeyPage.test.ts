import type { Page } from '@playwright/test';
import { hash } from 'node:crypto';

import type { ApiClient } from '../support/apiClient';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addVirtualAuthenticator } from './support/virtualAuthenticator';

const CODE_VERIFIER = 'v'.repeat(64);

/** Opens the page of the server directly, and keeps the app from loading at the redirect. */
async function openCeremony(page: Page, appUrl: string, client: ApiClient, startPath: string) {
  const redirectUri = `${appUrl}/passkey-return`;
  const codeChallenge = hash('sha256', CODE_VERIFIER, 'base64url');
  const { body } = await client.post(startPath, { redirectUri, codeChallenge, state: 'state-1' });
  await page.route(`${redirectUri}?*`, (route) => route.fulfill({ contentType: 'text/html' }));
  await page.goto(body.pageUrl);
}

test('the passkey page explains a failure, and a retry by keyboard succeeds', async ({
  page,
  harness,
  rider,
}) => {
  const { session, authenticatorId } = await addVirtualAuthenticator(page);
  await session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false });
  await openCeremony(page, harness.appUrl, rider, '/me/passkeys');

  await page.getByRole('button', { name: 'Continue' }).press('Enter');
  await expect(page.getByRole('alert')).toContainText('No passkey was created');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeFocused();
  await expectAccessible(page);

  await session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: true });
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/passkey-return\?code=.+&state=state-1$/);
});

test('the passkey page says when this device already has a passkey', async ({
  page,
  harness,
  rider,
}) => {
  await addVirtualAuthenticator(page);
  await openCeremony(page, harness.appUrl, rider, '/me/passkeys');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.waitForURL(/passkey-return/);
  const code = new URL(page.url()).searchParams.get('code');
  await rider.post('/me/passkeys/confirm', { code, codeVerifier: CODE_VERIFIER });

  await openCeremony(page, harness.appUrl, rider, '/me/passkeys');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('alert')).toContainText('already has a passkey');
});

test('cancelling on the passkey page returns to the app with no code', async ({
  page,
  harness,
}) => {
  const guest = harness.createClient({ language: 'es' });
  await openCeremony(page, harness.appUrl, guest, '/auth/passkey/start');
  await page.getByRole('link', { name: 'Cancelar' }).click();
  await expect(page).toHaveURL(/passkey-return\?error=access_denied&state=state-1$/);
});
