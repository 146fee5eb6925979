import type { Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addVirtualAuthenticator } from './support/virtualAuthenticator';

/** Presses a button that opens the server's passkey page, and gives that page an authenticator. */
async function openPasskeyPage(page: Page, buttonName: string) {
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  const popup = await popupEvent;
  return { popup, ...(await addVirtualAuthenticator(popup)) };
}

/** Returns the new credential, because a virtual authenticator ends with its pop-up. */
async function enrollPasskey(page: Page) {
  await page.goto('/settings/passkeys');
  const { popup, session } = await openPasskeyPage(page, 'Add a passkey');
  const credentialEvent = new Promise<any>((resolve) =>
    session.once('WebAuthn.credentialAdded', resolve),
  );
  await popup.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  return (await credentialEvent).credential;
}

test('a passkey is enrolled and then used to sign in', async ({ page, rider }) => {
  const credential = await enrollPasskey(page);
  await expectAccessible(page);
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  const { popup, session, authenticatorId } = await openPasskeyPage(page, 'Sign in with a passkey');
  await session.send('WebAuthn.addCredential', { authenticatorId, credential });
  await popup.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText(rider.email)).toBeVisible();
});

test('a passkey is removed after a confirmation', async ({ page, rider }) => {
  await enrollPasskey(page);

  await page.getByRole('button', { name: /^Remove passkey, Added/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove passkey' }).click();

  await expect(page.getByText('No passkeys yet')).toBeVisible();
  expect((await rider.get('/me/passkeys')).body).toEqual([]);
});
